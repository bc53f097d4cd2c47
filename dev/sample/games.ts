import {PIECE_COUNT} from '../../src/config/limits';
import {
  POINTS_PER_ANSWER,
  POINTS_PER_CORRECT,
  POINTS_PER_TANGRAM,
} from '../../src/config/scoring';
import {
  blankValue,
  nextQuestion,
  remember,
  type QuestionMemory,
} from '../../src/questions';
import type {PlayedGame} from '../../src/storage';
import type {Profile} from '../../src/types/profile';
import type {Question, QuestionLog} from '../../src/types/question';
import type {Tangram} from '../../src/types/tangram';
import {oneOf, wholeBetween, type Random} from '../../src/utils/random';
import {seededId} from './pupils';

export const QUESTIONS_PER_GAME = 10;

export interface Sitting {
  pupil: Profile;
  memory: QuestionMemory;
  tangram: Tangram;
  deviceId: string;
  startMs: number;
}

/** Facts with a 6, 7, 8 or 9 are missed more, and pupils differ. */
function missChance({operandA, operandB}: Question, {id}: Profile): number {
  const hard = [operandA, operandB].filter(operand => operand % 10 > 5).length;
  const weakness = 0.5 + parseInt(id[0], 16) / 12;
  return (0.07 + 0.13 * hard) * weakness;
}

function wrongAnswer(question: Question, random: Random): number {
  const right = blankValue(question);
  const near = question.options ?? [right + 1, right + 2, Math.abs(right - 1)];
  return oneOf(
    near.filter(option => option !== right),
    random,
  );
}

/** A solo game, played until its figure is solved. */
export function sampleGame(sitting: Sitting, random: Random): PlayedGame {
  const {pupil, tangram, deviceId, startMs} = sitting;
  const ids = {gameId: seededId(random), profileId: pupil.id};
  const logs: QuestionLog[] = [];
  let {memory} = sitting;
  let [clockMs, answerMs, wrong] = [startMs, 0, 0];
  while (logs.length < QUESTIONS_PER_GAME) {
    const {options, ...asked} = nextQuestion(pupil, memory, random);
    const chance = missChance(asked, pupil);
    const correct =
      wrong === QUESTIONS_PER_GAME - PIECE_COUNT || random() > chance;
    const ms = wholeBetween(1200, 4000 + Math.round(20_000 * chance), random);
    clockMs += ms + 8000;
    answerMs += ms;
    wrong += Number(!correct);
    const at = new Date(clockMs).toISOString();
    const given = correct
      ? blankValue(asked)
      : wrongAnswer({...asked, options}, random);
    const log = {
      id: seededId(random),
      ...ids,
      ...asked,
      given,
      correct,
      ms,
      at,
      updatedAt: at,
    };
    logs.push(log);
    memory = remember(memory, log);
  }

  const correct = QUESTIONS_PER_GAME - wrong;
  const endedAt = new Date(clockMs + 10_000).toISOString();
  return {
    logs,
    record: {
      game: {
        id: ids.gameId,
        mode: 'solo',
        tangramId: tangram.id,
        state: 'finished',
        startedAt: new Date(startMs).toISOString(),
        endedAt,
      },
      participant: {
        ...ids,
        deviceId,
        piecesEarned: PIECE_COUNT,
        piecesPlaced: PIECE_COUNT,
        correct,
        wrong,
        answerMs,
        score:
          QUESTIONS_PER_GAME * POINTS_PER_ANSWER +
          correct * POINTS_PER_CORRECT +
          POINTS_PER_TANGRAM,
        solved: true,
      },
      placed: tangram.targets,
      held: [],
      transfers: [],
      others: [],
      updatedAt: endedAt,
    },
  };
}

/** The same answers at another sitting, which is far quicker than playing. */
export function repeatedGame(
  {record, logs}: PlayedGame,
  {tangram, startMs}: Sitting,
  random: Random,
): PlayedGame {
  const gameId = seededId(random);
  const shiftMs = startMs - Date.parse(record.game.startedAt);
  const shifted = (at: string) =>
    new Date(Date.parse(at) + shiftMs).toISOString();
  const endedAt = shifted(record.updatedAt);
  return {
    record: {
      ...record,
      game: {
        ...record.game,
        id: gameId,
        tangramId: tangram.id,
        startedAt: shifted(record.game.startedAt),
        endedAt,
      },
      participant: {...record.participant, gameId},
      placed: tangram.targets,
      updatedAt: endedAt,
    },
    logs: logs.map((log, index) => {
      const at = shifted(log.at);
      const id = gameId.slice(0, -1) + index.toString(16);
      return {...log, id, gameId, at, updatedAt: at};
    }),
  };
}
