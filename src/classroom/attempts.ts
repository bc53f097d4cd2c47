import {
  POINTS_PER_ANSWER,
  POINTS_PER_CORRECT,
  POINTS_PER_TANGRAM,
} from '../config/scoring';
import {figureAfter} from '../progress/nextFigure';
import {NO_ANSWERS, withAnswer} from '../progress/tally';
import type {Activity} from '../services/classroom';
import {rowChange, type AppStore, type RowChange} from '../storage';
import {queueing} from '../storage/activityRows';
import {bringForward, waitingGames} from '../storage/waitingGames';
import type {QuestionLog} from '../types/question';
import {attemptRow, type Attempt, type AttemptKey} from './rows';

export function isComplete(attempt: Attempt | undefined): boolean {
  return attempt?.progress === 1;
}

/** A pupil who has begun already keeps the attempt they have. */
export function beginAttempt(
  store: AppStore,
  activity: Activity,
  profileId: string,
  now: number,
): AttemptKey {
  const key = {activityId: activity.id, profileId};
  const fresh = {
    ...activity,
    ...NO_ANSWERS,
    progress: 0,
    score: 0,
    updatedAt: new Date(now).toISOString(),
  };
  store.updateRow(attemptRow(key), (attempt = fresh) => attempt);
  return key;
}

/** Counts an answer and queues its report, when saved together with the log. */
export function rowsForAnswer(before: Attempt, log: QuestionLog): RowChange[] {
  if (isComplete(before)) {
    return [];
  }
  const key = {activityId: before.id, profileId: log.profileId};
  const tally = withAnswer(before, log.correct);
  const after = {
    ...before,
    ...tally,
    progress: tally.answered / before.questionCount,
    score:
      before.score + POINTS_PER_ANSWER + (log.correct ? POINTS_PER_CORRECT : 0),
    gameId: log.gameId,
    updatedAt: log.at,
  };
  return [
    rowChange(attemptRow(key), () => after),
    queueing({
      ...key,
      progress: after.progress,
      score: isComplete(after) ? after.score : undefined,
    }),
  ];
}

/** Read from the stored game, so that closing the app on the celebration loses nothing. */
async function scoreLastPuzzle(
  store: AppStore,
  key: AttemptKey,
): Promise<void> {
  const row = attemptRow(key);
  const attempt = await store.readRow(row);
  if (attempt?.gameId && !isComplete(attempt)) {
    const played = await store.readGame(key.profileId, attempt.gameId);
    // Another activity may have taken the puzzle over.
    if (
      played?.record.participant.solved &&
      played.record.game.activityId === key.activityId
    ) {
      store.writeRow(row, {
        ...attempt,
        score: attempt.score + POINTS_PER_TANGRAM,
        gameId: undefined,
      });
    }
  }
}

export type AttemptGame =
  | {resumeFor: string; gameId: string}
  | {profileIds: string[]; tangramId: string; activityId: string};

/**
 * The game that an attempt goes on in. A solo puzzle left unfinished joins the
 * activity, because a new game would end it and its pieces would be lost.
 */
export async function prepareGame(
  store: AppStore,
  key: AttemptKey,
): Promise<AttemptGame> {
  const {activityId, profileId} = key;
  await scoreLastPuzzle(store, key);
  const waiting = await waitingGames(store, profileId);
  const left = waiting.find(({game}) => game.mode === 'solo');
  if (left) {
    await bringForward(store, profileId, left.game.id);
    if (left.game.activityId !== activityId) {
      store.saveGame({...left, game: {...left.game, activityId}});
    }
    return {resumeFor: profileId, gameId: left.game.id};
  }
  const player = await store.openPlayer(profileId);
  const solved = player?.summary.learning.solvedFigures ?? [];
  const tangramId = figureAfter(solved.at(-1) ?? '', [solved]).id;
  return {profileIds: [profileId], tangramId, activityId};
}

/** By profile id. A pupil who has given no answer has no entry. */
export async function readAttempts(
  store: AppStore,
  activityId: string,
): Promise<Map<string, Attempt>> {
  const attempts = new Map<string, Attempt>();
  for (const {id: profileId} of store.state.getState().profiles) {
    const attempt = await store.readRow(attemptRow({activityId, profileId}));
    if (attempt?.answered) {
      attempts.set(profileId, attempt);
    }
  }
  return attempts;
}
