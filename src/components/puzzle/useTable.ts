import {useLayoutEffect, useMemo, useState} from 'react';
import {createStore, useStore} from 'zustand';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import {openSlots} from '../../tangram/arrangements';
import {
  startingTable,
  tableInStep,
  type PuzzleInPlay,
  type Table,
} from '../../tangram/table';
import {loosePlacements, placementOf} from '../../tangram/tiles';
import type {Placement} from '../../types/tangram';

export interface TableProps extends PuzzleInPlay {
  /** A piece has snapped. Unless the game takes it at once, it returns to the tray. */
  onPlace(pieceId: string, placement: Placement): void;
  /** Where held pieces lay on the board when the game was saved, by their id. */
  initialLoose?: Readonly<Record<string, Placement>>;
  onLooseChange?(loose: Record<string, Placement>): void;
}

export interface LiveTable {
  table: Table;
  open: readonly Placement[];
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
  const game = useMemo(
    () => ({tangram, placed, held, help}),
    [tangram, placed, held, help],
  );
  const [store] = useState(() =>
    createStore(() => startingTable(game, initialLoose)),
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

  // This also runs after each move, which undoes a snap that the game did not take.
  useLayoutEffect(
    () => play(current => tableInStep(current, game)),
    [play, game, table.tiles],
  );

  return useMemo(() => ({table, open, play}), [table, open, play]);
}
