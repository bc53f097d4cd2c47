import {useLayoutEffect, useMemo, useState} from 'react';
import {createStore, useStore} from 'zustand';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import {guidingSlots, openSlots} from '../../tangram/arrangements';
import {withTiles, type Table} from '../../tangram/table';
import {
  loosePlacements,
  placementOf,
  readyTurned,
  startingTiles,
  tilesInStep,
  type PiecesInPlay,
  type Tile,
} from '../../tangram/tiles';
import type {HelpLevel} from '../../types/profile';
import type {Placement, Tangram} from '../../types/tangram';

export interface TableProps extends PiecesInPlay {
  tangram: Tangram;
  help: HelpLevel;
  /** A piece has snapped. Unless the game takes it at once, it returns to the tray. */
  onPlace(pieceId: string, placement: Placement): void;
  /** Where held pieces lay on the board when the game was saved, by their id. */
  initialLoose?: Readonly<Record<string, Placement>>;
  onLooseChange?(loose: Record<string, Placement>): void;
}

export interface LiveTable {
  table: Table;
  open: readonly Placement[];
  guide: readonly Placement[];
  /** Makes a move on the newest table, which may be ahead of the one drawn. */
  play(move: (table: Table) => Table): void;
}

/** Keeps one player's table in step with the game, and tells the game of each snap. */
export function useTable({
  tangram,
  placed,
  held,
  help,
  onPlace,
  initialLoose,
  onLooseChange,
}: TableProps): LiveTable {
  const open = useMemo(() => openSlots(tangram, placed), [tangram, placed]);
  const guide = useMemo(() => guidingSlots(tangram, placed), [tangram, placed]);
  const helped = (tiles: readonly Tile[]) =>
    help === 'turned' ? readyTurned(tiles, guide) : tiles;

  const [store] = useState(() =>
    createStore<Table>(() => ({
      tiles: helped(startingTiles({placed, held}, initialLoose)),
      misses: 0,
    })),
  );
  const table = useStore(store);

  const play = useSteadyCallback((move: (table: Table) => Table) => {
    const before = store.getState();
    const after = move(before);
    store.setState(after, true);

    const moved = after.tiles.find(({id}) => id === after.selectedId);
    const snapped = moved?.status === 'placed' && !before.tiles.includes(moved);
    const placement = snapped && placementOf(moved);
    if (placement) {
      onPlace(moved.id, placement);
    }
    const loose = loosePlacements(after.tiles);
    if (
      JSON.stringify(loose) !== JSON.stringify(loosePlacements(before.tiles))
    ) {
      onLooseChange?.(loose);
    }
  });

  const catchUp = useSteadyCallback((current: Table) => {
    const tiles = tilesInStep(current.tiles, {placed, held});
    return tiles === current.tiles
      ? current
      : withTiles(current, helped(tiles), guide);
  });
  useLayoutEffect(
    () => play(catchUp),
    [play, catchUp, placed, held, table.tiles],
  );

  return {table, open, guide, play};
}
