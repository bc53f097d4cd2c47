import {useCallback, useMemo, useState} from 'react';
import type {GamePage, PlayedGame} from '../storage';
import type {GameRecord} from '../types/game';
import {useAppStore} from './useAppStore';
import {useHistoryVersion} from './useHistoryVersion';
import {useStoreRead, type Loaded} from './useStoreRead';

export interface PastGames {
  /** Newest first. */
  games: GameRecord[];
  /** Adds the next page. Absent once every game is listed. */
  loadMore?: () => void;
}

export function usePastGames(profileId: string): Loaded<PastGames> {
  const store = useAppStore();
  const first = useStoreRead(
    useCallback(opened => opened.listGames(profileId), [profileId]),
    useHistoryVersion(profileId),
  );
  const [later, setLater] = useState<GamePage & {after?: string}>();

  return useMemo(() => {
    if (first.status !== 'ready') {
      return first;
    }
    const after = first.value.next;
    const {games, next} =
      later && later.after === after ? later : {games: [], next: after};
    // After a failed read the list stays as it was, and can be asked again.
    const loadMore = () =>
      store.listGames(profileId, {before: next}).then(
        page => setLater({...page, after, games: [...games, ...page.games]}),
        () => {},
      );
    return {
      status: 'ready',
      value: {
        games: [...first.value.games, ...games],
        loadMore: next ? loadMore : undefined,
      },
    };
  }, [store, profileId, first, later]);
}

export function usePlayedGame(
  profileId: string,
  gameId: string,
): Loaded<PlayedGame | undefined> {
  return useStoreRead(
    useCallback(
      store => store.readGame(profileId, gameId),
      [profileId, gameId],
    ),
    useHistoryVersion(profileId),
  );
}
