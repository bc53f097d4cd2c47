import {useLayoutEffect, useRef} from 'react';
import {useCues} from '../../hooks/useCues';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import {landDropped, landTapped, type Ground} from '../../tangram/aim';
import {nextHint} from '../../tangram/hints';
import {centroidOf} from '../../tangram/pieces';
import {isWithin} from '../../tangram/polygon';
import {mirrored, turnedBy, type Pose} from '../../tangram/poses';
import {
  gatherOnto,
  handle,
  putDown,
  putInTray,
  repose,
  selectedTile,
  tapTile,
  tileInHand,
  type Table,
} from '../../tangram/table';
import {isHeld, type Tile} from '../../tangram/tiles';
import type {HeldPiece, Placement} from '../../types/tangram';
import {snapGroundOf, toFigure, type PuzzleLayout} from './layout';
import type {ToolName} from './ToolButtons';
import type {LiveTable} from './useTable';
import type {TileTouch} from './useTileTouches';

interface PuzzleMoves {
  onTouch(touch: TileTouch): void;
  onTool(tool: ToolName): void;
  /** For keys and screen readers, which name a piece or a slot outright. */
  onTile(id: string): void;
  onSlot(slot: Placement): void;
}

interface Setting {
  layout: PuzzleLayout;
  /** The slots that the player can see. */
  drawn: readonly Placement[];
  onGive?(piece: HeldPiece): void;
}

const POSING_TOOLS = {
  turnLeft: (pose: Pose) => turnedBy(pose, -90),
  turnRight: (pose: Pose) => turnedBy(pose, 90),
  flip: mirrored,
};

/** Turns what a player does on the screen into moves on the table. */
export function usePuzzleMoves(
  {open, play}: LiveTable,
  {layout, drawn, onGive}: Setting,
): PuzzleMoves {
  const cues = useCues();
  // Not part of the table, since picking a piece up must render nothing.
  const carriedId = useRef<string>(undefined);
  const ground: Ground = {open, drawn, ...snapGroundOf(layout)};

  useLayoutEffect(
    () => play(table => gatherOnto(table, snapGroundOf(layout).board)),
    [play, layout],
  );

  function tap(table: Table, tile: Tile): Table {
    cues.sound(tile.id === table.selectedId ? 'turn' : 'tap');
    return tapTile(table, tile, ground);
  }

  function touchTile(table: Table, tile: Tile, touch: TileTouch): Table {
    switch (touch.type) {
      case 'tap':
        return tap(table, tile);
      case 'pickUp':
        cues.haptic('tick');
        return table;
      case 'cancel':
        return handle(table, {...tile, drops: tile.drops + 1});
      case 'drop': {
        const landing = landDropped(
          tile.pose,
          toFigure(layout, touch.centre),
          ground,
        );
        // The piece rides above the finger, so it is over the board while the finger is in the tray.
        if (
          landing.verdict.outcome === 'snap' ||
          !isWithin(layout.tray, touch.finger)
        ) {
          return putDown(table, tile, landing);
        }
        if (!touch.strayed && !tile.centre) {
          return tap(table, {...tile, drops: tile.drops + 1});
        }
        return landing.verdict.outcome === 'loose'
          ? putInTray(table, tile)
          : putDown(table, tile, landing);
      }
    }
  }

  function touchGround(table: Table, touch: TileTouch): Table {
    const tile = selectedTile(table);
    if (!tile || touch.type !== 'tap') {
      return table;
    }
    if (isWithin(layout.board, touch.finger)) {
      const point = toFigure(layout, touch.finger);
      return putDown(table, tile, landTapped(tile.pose, point, ground));
    }
    return isWithin(layout.tray, touch.finger) ? putInTray(table, tile) : table;
  }

  function applyTool(table: Table, tile: Tile, tool: ToolName): Table {
    switch (tool) {
      case 'hint':
        return nextHint(table, ground);
      case 'give':
        onGive?.({id: tile.id, piece: tile.pose.piece});
        return handle(table, tile);
      default: {
        cues.sound('turn');
        const pose = POSING_TOOLS[tool](tile.pose);
        return tile.id === carriedId.current
          ? handle(table, {...tile, pose})
          : repose(table, tile, pose, ground);
      }
    }
  }

  /** A piece can be gone by the time its move arrives. Nothing happens then. */
  function playWith(
    find: (table: Table) => Tile | undefined,
    move: (table: Table, tile: Tile) => Table,
  ): void {
    play(table => {
      const tile = find(table);
      return tile ? move(table, tile) : table;
    });
  }
  const heldWithId = (id: string | undefined) => (table: Table) =>
    table.tiles.find(tile => tile.id === id && isHeld(tile));

  return {
    onTouch: useSteadyCallback(touch => {
      carriedId.current = touch.type === 'pickUp' ? touch.id : undefined;
      if (touch.id === undefined) {
        play(table => touchGround(table, touch));
      } else {
        playWith(heldWithId(touch.id), (table, tile) =>
          touchTile(table, tile, touch),
        );
      }
    }),
    onTool: useSteadyCallback(tool =>
      playWith(
        table => heldWithId(carriedId.current)(table) ?? tileInHand(table),
        (table, tile) => applyTool(table, tile, tool),
      ),
    ),
    onTile: useSteadyCallback(id => playWith(heldWithId(id), tap)),
    onSlot: useSteadyCallback(slot =>
      playWith(selectedTile, (table, tile) =>
        putDown(
          table,
          tile,
          landDropped(tile.pose, centroidOf(slot), {...ground, open: [slot]}),
        ),
      ),
    ),
  };
}
