import type {Archived} from '../entries';
import {layout, listOf, numbered, plain, STAMP, type Layout} from './packing';

const FLAG = numbered(false, true);

const PLACEMENT = layout({
  piece: numbered('bigTri', 'medTri', 'smallTri', 'square', 'parallelogram'),
  ...plain('x', 'y', 'rotation'),
  flipped: FLAG,
});

const PARTICIPANT = layout({
  ...plain('gameId', 'profileId', 'deviceId', 'piecesEarned', 'piecesPlaced'),
  ...plain('correct', 'wrong', 'answerMs', 'score'),
  solved: FLAG,
});

/** Part of the file format: never change a layout, or the order of a list. */
export const LAYOUTS: Record<Archived['kind'], Layout> = {
  tombstone: layout({}),
  team: layout({}),
  profile: layout({}),
  activity: layout({}),
  attempt: layout({
    ...plain('profileId'),
    attempt: layout({
      ...plain('id', 'skill', 'questionCount', 'rangeMin', 'rangeMax'),
      ...plain('answered', 'correct', 'progress', 'score', 'scoreReported'),
      ...plain('gameId'),
      updatedAt: STAMP,
    }),
  }),
  sticker: layout({
    ...plain('id', 'profileId', 'tangramId', 'imagePath'),
    earnedAt: STAMP,
    updatedAt: STAMP,
    placed: listOf(PLACEMENT),
  }),
  game: layout({
    game: layout({
      ...plain('id', 'mode', 'tangramId', 'state'),
      startedAt: STAMP,
      endedAt: STAMP,
    }),
    participant: PARTICIPANT,
    updatedAt: STAMP,
    ...plain('held', 'transfers'),
    placed: listOf(PLACEMENT),
    others: listOf(PARTICIPANT),
  }),
  log: layout({
    ...plain('id'),
    skill: numbered('add', 'sub', 'mul', 'div'),
    ...plain('operandA', 'operandB', 'answer'),
    format: numbered('mc', 'sentence'),
    missing: numbered('operandA', 'operandB', 'answer'),
    ...plain('given'),
    correct: FLAG,
    ...plain('ms'),
    at: STAMP,
  }),
};
