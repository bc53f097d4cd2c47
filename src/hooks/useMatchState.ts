import {useCallback, useSyncExternalStore} from 'react';
import type {GameState, Match} from '../game';

/** Renders again only when the selected value changes. It must not be a new object. */
export function useMatchState<T>(
  match: Match,
  select: (state: GameState) => T,
): T {
  return useSyncExternalStore(
    useCallback(notify => match.subscribe(notify), [match]),
    () => select(match.getState()),
  );
}
