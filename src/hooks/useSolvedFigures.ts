import {useCallback} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useStored} from './useAppStore';
import {useStoreRead} from './useStoreRead';

/**
 * The ids of the figures that every one of these players has solved, oldest
 * first. Undefined while the players are being read.
 */
export function useSolvedFigures(
  profileIds: readonly string[],
): string[] | undefined {
  const [one, other] = profileIds;
  const {status} = useStoreRead(
    useCallback(
      store =>
        Promise.all(
          [one, other].filter(Boolean).map(id => store.openPlayer(id)),
        ),
      [one, other],
    ),
  );
  return useStored(
    useShallow(({players}) => {
      if (status === 'loading' && profileIds.some(id => !players[id])) {
        return undefined;
      }
      const [first = [], ...rest] = profileIds.map(
        id => players[id]?.summary.learning.solvedFigures ?? [],
      );
      return first.filter(figure =>
        rest.every(solved => solved.includes(figure)),
      );
    }),
  );
}
