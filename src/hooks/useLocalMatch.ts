import {useCallback} from 'react';
import {localMatch, type GameState, type Match} from '../game';
import type {AppStore} from '../storage';
import {newLocalGame, savedLocalGame} from '../storage/localGames';
import {bringForward} from '../storage/waitingGames';
import {newId} from '../utils/ids';
import {useStoreRead, type Loaded} from './useStoreRead';

/** One profile plays solo, two in split screen. */
export type LocalGameRequest =
  | {profileIds: string[]; tangramId: string; activityId?: string}
  | {resumeFor: string; gameId: string};

async function gameFor(
  store: AppStore,
  request: LocalGameRequest,
): Promise<GameState | undefined> {
  if ('resumeFor' in request) {
    await bringForward(store, request.resumeFor, request.gameId);
    return savedLocalGame(store, request.resumeFor);
  }
  return newLocalGame(store, request.profileIds, {
    id: newId(),
    tangramId: request.tangramId,
    activityId: request.activityId,
    startedAt: new Date().toISOString(),
  });
}

async function openMatch(
  store: AppStore,
  request: LocalGameRequest,
): Promise<Match | undefined> {
  const state = await gameFor(store, request);
  if (!state) {
    return undefined;
  }
  const match = localMatch(state, Date.now);
  // The first question already depends on what each player knows.
  await Promise.all(match.profileIds.map(id => store.openPlayer(id)));
  return match;
}

/** One match for each request object. Undefined when there is nothing to play. */
export function useLocalMatch(
  request: LocalGameRequest,
): Loaded<Match | undefined> {
  return useStoreRead(
    useCallback(store => openMatch(store, request), [request]),
  );
}
