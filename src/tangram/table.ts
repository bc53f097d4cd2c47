import {MISSES_BEFORE_HINT} from '../config/puzzle';
import type {HelpLevel} from '../types/profile';
import type {Placement, Tangram} from '../types/tangram';
import {
  correctionFor,
  landDropped,
  slidOntoBoard,
  type Correction,
  type Ground,
  type Landing,
} from './aim';
import {guidingSlots} from './arrangements';
import type {Bounds} from './pieces';
import {TURN_STEP, turnedBy, type Pose} from './poses';
import {
  isHeld,
  readyTurned,
  startingTiles,
  tilesInStep,
  type PiecesInPlay,
  type Tile,
} from './tiles';

export interface Hint {
  id: string;
  /** "This piece", "it goes here", "turned like this". */
  step: 1 | 2 | 3;
  slot: Placement;
}

/** One player's side of a puzzle: all that the game itself need not know. */
export interface Table {
  tiles: readonly Tile[];
  /** The empty slots that outlines, hints and ready-turned pieces follow. */
  guide: readonly Placement[];
  selectedId?: string;
  hint?: Hint;
  /** Set while the selected piece is in the right place but facing wrongly. */
  correction?: Correction;
  /** Drops on the board since the last snap or hint. */
  misses: number;
}

/** The game, as far as one player's table depends on it. */
export interface PuzzleInPlay extends PiecesInPlay {
  tangram: Tangram;
  help: HelpLevel;
}

export function selectedTile({tiles, selectedId}: Table): Tile | undefined {
  return tiles.find(tile => tile.id === selectedId && isHeld(tile));
}

/** The piece that the buttons work on: the selected one, or else the newest. */
export function tileInHand(table: Table): Tile | undefined {
  return selectedTile(table) ?? table.tiles.filter(isHeld).pop();
}

export function offersHint({misses}: Table): boolean {
  return misses >= MISSES_BEFORE_HINT;
}

/**
 * Catches up with the game, and forgets any advice that a change has made
 * untrue. A table already in step is returned as it is.
 */
export function tableInStep(table: Table, game: PuzzleInPlay): Table {
  const tiles = tilesInStep(table.tiles, game);
  const guide = guidingSlots(game.tangram, game.placed);
  const sameGuide =
    guide.length === table.guide.length &&
    guide.every(slot => table.guide.includes(slot));
  if (tiles === table.tiles && sameGuide) {
    return table;
  }
  const {hint, misses} = table;
  const hintHolds =
    hint &&
    guide.includes(hint.slot) &&
    tiles.some(tile => tile.id === hint.id && isHeld(tile));
  return {
    tiles: game.help === 'turned' ? readyTurned(tiles, guide) : tiles,
    // The same list spares the board a redraw.
    guide: sameGuide ? table.guide : guide,
    selectedId: selectedTile({...table, tiles})?.id,
    hint: hintHolds ? hint : undefined,
    misses,
  };
}

export function startingTable(
  game: PuzzleInPlay,
  loose?: Readonly<Record<string, Placement>>,
): Table {
  return tableInStep(
    {tiles: startingTiles(game, loose), guide: [], misses: 0},
    game,
  );
}

/** Brings loose pieces back onto a board that has changed shape. */
export function gatherOnto(table: Table, board: Bounds): Table {
  const tiles = table.tiles.map(tile =>
    isHeld(tile) && tile.centre
      ? {...tile, centre: slidOntoBoard(tile.pose, tile.centre, board)}
      : tile,
  );
  return {...table, tiles};
}

/** Selects a tile, as it now is. */
export function handle(table: Table, tile: Tile): Table {
  return {
    ...table,
    tiles: table.tiles.map(other => (other.id === tile.id ? tile : other)),
    selectedId: tile.id,
    correction: undefined,
  };
}

function settle(table: Table, tile: Tile, {verdict, centre}: Landing): Table {
  switch (verdict.outcome) {
    case 'snap':
      return {...handle(table, {...tile, centre, status: 'placed'}), misses: 0};
    case 'loose':
      return handle(table, {...tile, centre});
    default:
      return {
        ...handle(table, {...tile, centre}),
        correction: correctionFor(tile.pose, verdict.slot),
      };
  }
}

export function putDown(table: Table, tile: Tile, landing: Landing): Table {
  return settle(
    {...table, misses: table.misses + (landing.centre ? 1 : 0)},
    {...tile, drops: tile.drops + 1},
    landing,
  );
}

export function putInTray(table: Table, tile: Tile): Table {
  return putDown(table, tile, {verdict: {outcome: 'loose'}});
}

/** Turns or flips a tile. One that lies loose tries the snap again. */
export function repose(
  table: Table,
  tile: Tile,
  pose: Pose,
  ground: Ground,
): Table {
  return tile.centre
    ? settle(table, {...tile, pose}, landDropped(pose, tile.centre, ground))
    : handle(table, {...tile, pose});
}

/** The first tap selects a piece, and later ones turn it. */
export function tapTile(table: Table, tile: Tile, ground: Ground): Table {
  return tile.id === table.selectedId
    ? repose(table, tile, turnedBy(tile.pose, TURN_STEP), ground)
    : handle(table, tile);
}
