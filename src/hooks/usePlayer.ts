import {useCallback, useMemo} from 'react';
import type {ProgressSummary} from '../progress';
import type {OpenPlayer} from '../storage';
import {useStored} from './useAppStore';
import {useHistoryVersion} from './useHistoryVersion';
import {useStoreRead, type Loaded} from './useStoreRead';

/** Live. The value is undefined once the profile has been deleted. */
export function usePlayer(id: string): Loaded<OpenPlayer | undefined> {
  const opening = useStoreRead(
    useCallback(store => store.openPlayer(id), [id]),
  );
  const value = useStored(state => state.players[id]);
  return useMemo(
    () =>
      value || opening.status === 'ready' ? {status: 'ready', value} : opening,
    [opening, value],
  );
}

/** Every player's summary by profile id, for an overview of the class. */
export function useSummaries(): Loaded<Record<string, ProgressSummary>> {
  return useStoreRead(
    useCallback(
      store => store.readSummaries(Object.keys(store.state.getState().totals)),
      [],
    ),
    useHistoryVersion(),
  );
}
