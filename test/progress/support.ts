import {emptySummary, foldGame, foldLog} from '../../src/progress';
import {nextQuestion} from '../../src/questions';
import {SKILLS} from '../../src/types/profile';
import {seededRandom} from '../../src/utils/random';
import {level, logOf, uuid} from '../questions/support';

/** Day 0 is Monday 4 January 2027, on this machine's calendar. */
export const moment = (day, seconds = 0) =>
  new Date(2027, 0, 4 + day, 9, 0, seconds).toISOString();

/** Plays games as the app saves them: each answer, then the game so far. */
export function history(
  games,
  {settings = level([...SKILLS], 0, 12), seed = 1} = {},
) {
  const random = seededRandom(seed);
  const logs = [];
  const records = [];
  let summary = emptySummary;
  let clock = 0;
  games.forEach(
    (
      {
        day = 0,
        answers = 10,
        accuracy = 1,
        ms = 2000,
        solved = true,
        figure,
        ...more
      },
      index,
    ) => {
      clock = day === (games[index - 1]?.day ?? 0) ? clock : 0;
      const game = {
        id: uuid(index),
        mode: 'solo',
        tangramId: figure ?? `figure-${index % 168}`,
        startedAt: moment(day, clock),
        ...more,
      };
      let record;
      const save = (tally, updatedAt) => {
        const score =
          11 * tally.correct + tally.wrong + (tally.solved ? 100 : 0);
        const next = {game, participant: {...tally, score}, updatedAt};
        summary = foldGame(summary, next, record);
        record = next;
      };
      const tally = {correct: 0, wrong: 0, solved: false};
      for (let answer = 0; answer < answers; answer++) {
        const correct = random() < accuracy;
        const question = nextQuestion(
          settings,
          summary.learning.memory,
          random,
        );
        const log = logOf(question, {
          correct,
          ms,
          game: index,
          id: logs.length,
          at: moment(day, ++clock),
        });
        logs.push(log);
        summary = foldLog(summary, log);
        tally[correct ? 'correct' : 'wrong']++;
        save(tally, log.at);
      }
      save({...tally, solved}, moment(day, ++clock));
      records.push(record);
    },
  );
  return {summary, logs, records};
}

/** Two games on each of five days a week. */
export const schoolWeeks = (weeks, game = {}) =>
  Array.from({length: weeks * 10}, (_, index) => ({
    day: Math.floor(index / 10) * 7 + Math.floor((index % 10) / 2),
    accuracy: 0.85,
    ...game,
  }));
