import type {HeldPiece, PieceKind, Placement} from '../types/tangram';
import {centroidOf, type Point} from './pieces';
import {
  centredOn,
  isSameSlot,
  looksTheSame,
  plainPose,
  type Pose,
} from './poses';

/** One piece as its player sees it. It keeps its id from the tray to the figure. */
export interface Tile {
  id: string;
  pose: Pose;
  status: 'held' | 'placed' | 'gone';
  /** Where its centroid lies on the board. Absent in the tray. */
  centre?: Point;
  /** Its own place in the tray, kept while it is out, so no other piece shifts. */
  cell: number;
  /** How often it has been put down. */
  drops: number;
}

export interface PiecesInPlay {
  placed: readonly Placement[];
  held: readonly HeldPiece[];
}

export function isHeld({status}: Tile): boolean {
  return status === 'held';
}

export function placementOf({pose, centre}: Tile): Placement | undefined {
  return centre && centredOn(pose, centre);
}

function liesOn(tile: Tile, slot: Placement): boolean {
  const placement = tile.status === 'placed' && placementOf(tile);
  return placement ? isSameSlot(placement, slot) : false;
}

/** Triangles arrive standing on their long side. */
function restingPose(piece: PieceKind): Pose {
  return {piece, rotation: piece.endsWith('Tri') ? 45 : 0, flipped: false};
}

function firstFreeCell(tiles: Iterable<Tile>): number {
  const taken = [...tiles].filter(isHeld).map(({cell}) => cell);
  let cell = 0;
  while (taken.includes(cell)) {
    cell++;
  }
  return cell;
}

/**
 * Brings the tiles in step with the game, where teammates, gifts and lost
 * clashes add and remove pieces at any moment. Tiles already in step are
 * returned as they are.
 */
export function tilesInStep(
  tiles: readonly Tile[],
  {placed, held}: PiecesInPlay,
): readonly Tile[] {
  const present = tiles.filter(({status}) => status !== 'gone');
  const staying = present.filter(tile =>
    isHeld(tile)
      ? held.some(({id, piece}) => id === tile.id && piece === tile.pose.piece)
      : !held.some(({id}) => id === tile.id) &&
        placed.some(slot => liesOn(tile, slot)),
  );
  const newlyHeld = held.filter(
    ({id}) => !staying.some(tile => tile.id === id),
  );
  const newlyPlaced = placed.filter(
    slot => !staying.some(tile => liesOn(tile, slot)),
  );
  if (
    staying.length === present.length &&
    newlyHeld.length + newlyPlaced.length === 0
  ) {
    return tiles;
  }

  const next = new Map<string, Tile>(
    present.map(tile => [
      tile.id,
      staying.includes(tile) ? tile : {...tile, status: 'gone'},
    ]),
  );
  for (const {id, piece} of newlyHeld) {
    const cell = firstFreeCell(next.values());
    next.set(id, {
      id,
      pose: restingPose(piece),
      status: 'held',
      cell,
      drops: 0,
    });
  }
  for (const slot of newlyPlaced) {
    const centre = centroidOf(slot);
    const pose = plainPose(slot);
    const id = JSON.stringify(slot);
    next.set(id, {id, pose, status: 'placed', centre, cell: 0, drops: 0});
  }
  return [...next.values()];
}

/** The tiles of a game that is opened or resumed. */
export function startingTiles(
  pieces: PiecesInPlay,
  loose: Readonly<Record<string, Placement>> = {},
): readonly Tile[] {
  return tilesInStep([], pieces).map(tile => {
    const lying: Placement | undefined = loose[tile.id];
    return isHeld(tile) && lying?.piece === tile.pose.piece
      ? {...tile, pose: plainPose(lying), centre: centroidOf(lying)}
      : tile;
  });
}

/** Where held pieces lie on the board, by their id. */
export function loosePlacements(
  tiles: readonly Tile[],
): Record<string, Placement> {
  return Object.fromEntries(
    tiles.filter(isHeld).flatMap(tile => {
      const placement = placementOf(tile);
      return placement ? [[tile.id, placement]] : [];
    }),
  );
}

/** Turns each tile in the tray to fit a guiding slot of its own. */
export function readyTurned(
  tiles: readonly Tile[],
  guide: readonly Placement[],
): readonly Tile[] {
  const free = new Set(guide);
  function claim(suits: (slot: Placement) => boolean): Placement | undefined {
    const slot = [...free].find(suits);
    if (slot) {
      free.delete(slot);
    }
    return slot;
  }

  const askew = tiles.filter(
    tile =>
      isHeld(tile) &&
      !claim(slot => looksTheSame(slot, tile.pose)) &&
      !tile.centre,
  );
  return tiles.map(tile => {
    const slot =
      askew.includes(tile) && claim(({piece}) => piece === tile.pose.piece);
    return slot ? {...tile, pose: plainPose(slot)} : tile;
  });
}
