import fc from 'fast-check';
import * as v from 'valibot';
import {BADGES} from '../../src/config/badges';
import {
  answeredOn,
  badgesEarnedIn,
  dateOfDay,
  dayOf,
  emptySummary,
  factGrid,
  foldGame,
  foldLog,
  fullestGrid,
  LearningSchema,
  mostMissedFacts,
  practiceThisWeek,
  rebuildSummary,
  TotalsSchema,
} from '../../src/progress';
import {seededRandom, shuffled} from '../../src/utils/random';
import {ask, logOf, uuid} from '../questions/support';
import {history, moment, schoolWeeks} from './support';

const anyHistory = fc
  .array(
    fc.record({
      day: fc.nat(80),
      answers: fc.nat(12),
      accuracy: fc.constantFrom(0, 0.7, 1),
      solved: fc.boolean(),
      figure: fc.constantFrom('cat', 'swan', undefined),
      mode: fc.constantFrom('solo', 'race'),
      activityId: fc.constantFrom(undefined, 'act-7'),
    }),
    {maxLength: 60, size: 'max'},
  )
  .map(games => history(games.sort((a, b) => a.day - b.day)));

const RUNS = {seed: 2027, numRuns: 40};
const answered = (...answers) =>
  answers.reduce(
    (summary, [question, how]) => foldLog(summary, logOf(question, how)),
    emptySummary,
  );

test('a rebuild, from records in any order, gives what was saved answer by answer', () => {
  fc.assert(
    fc.property(anyHistory, ({summary, records, logs}) => {
      const random = seededRandom(logs.length);
      expect(
        rebuildSummary(shuffled(records, random), shuffled(logs, random)),
      ).toEqual(summary);
      expect(rebuildSummary(records, logs, summary.learning)).toEqual(summary);
    }),
    RUNS,
  );
});

test('a summary comes back whole from storage', () => {
  fc.assert(
    fc.property(anyHistory, ({summary}) => {
      const {totals, learning} = JSON.parse(JSON.stringify(summary));
      expect({
        totals: v.parse(TotalsSchema, totals),
        learning: v.parse(LearningSchema, learning),
      }).toEqual(summary);
    }),
    RUNS,
  );
});

test('no badge, day or figure is lost when its records are', () => {
  fc.assert(
    fc.property(
      anyHistory,
      fc.nat(60),
      fc.nat(400),
      ({summary, records, logs}, lostGames, lostLogs) => {
        const {badges, daysPractised, solvedFigures} = summary.learning;
        const {learning} = rebuildSummary(
          records.slice(lostGames),
          logs.slice(lostLogs),
          summary.learning,
        );
        expect(learning).toMatchObject({badges, daysPractised, solvedFigures});
      },
    ),
    RUNS,
  );
});

test('games alone restore the totals and the days', () => {
  const {summary, records} = history(schoolWeeks(8));
  const {totals, learning} = rebuildSummary(records, []);
  expect(totals).toEqual({...summary.totals, lastDay: undefined});
  expect(learning.daysPractised).toBe(40);
  expect(learning.recentDays).toEqual(summary.learning.recentDays);
});

test('a day that another tablet reports late is added, however old', () => {
  const {records, logs} = history(schoolWeeks(8));
  const here = rebuildSummary(records.slice(2), logs.slice(20));
  expect(here.learning.daysPractised).toBe(39);
  expect(
    rebuildSummary(records, logs, here.learning).learning.daysPractised,
  ).toBe(40);
});

test('a game counts once, and not at all before its first answer', () => {
  const {summary, records} = history([
    {answers: 7},
    {answers: 2, accuracy: 0, solved: false},
    {answers: 0, solved: false},
  ]);
  expect(summary.totals).toMatchObject({
    score: 179,
    answered: 9,
    correct: 7,
    games: 2,
    solved: 1,
  });
  expect(foldGame(summary, records[0], records[0])).toEqual(summary);
});

test('three school years take no more room than one', () => {
  const size = weeks =>
    JSON.stringify(history(schoolWeeks(weeks, {accuracy: 0.3})).summary).length;
  const year = size(36);
  expect(year).toBeLessThan(12_000);
  expect(size(108)).toBeLessThan(year * 1.05);
});

describe('days', () => {
  test('change at midnight on the device', () => {
    const [late, early] = [
      new Date(2027, 2, 27, 23, 59),
      new Date(2027, 2, 28, 0, 1),
    ];
    const at = date => [ask(2, 'add', 2), {at: date.toISOString()}];
    const {totals, learning} = answered(at(late), at(late), at(early));
    expect(learning.daysPractised).toBe(2);
    expect(answeredOn(totals, dayOf(early))).toBe(1);
    expect(answeredOn(totals, dayOf(early) + 1)).toBe(0);
    expect(dateOfDay(dayOf(early)).toDateString()).toBe(early.toDateString());
  });

  test('make a week from Monday', () => {
    const {learning} = history([
      {day: 6},
      {day: 7},
      {day: 9, accuracy: 0},
    ]).summary;
    expect(practiceThisWeek(learning, dayOf(moment(13)))).toEqual({
      days: 2,
      answered: 20,
      correct: 10,
    });
    expect(practiceThisWeek(learning, dayOf(moment(14))).days).toBe(0);
  });
});

describe('badges', () => {
  test('are credited to the game that earned them', () => {
    const {learning} = history([
      {answers: 7},
      {answers: 7},
      {answers: 7},
    ]).summary;
    const earned = game =>
      badgesEarnedIn(learning, uuid(game)).map(({id}) => id);
    expect([0, 1, 2].map(earned)).toEqual([['figures1'], ['run10'], []]);
  });

  test('keep coming through a twelve-week term', () => {
    const counts = [1, 3, 6, 9, 12].map(
      weeks =>
        Object.keys(history(schoolWeeks(weeks)).summary.learning.badges).length,
    );
    expect(counts[0]).toBeGreaterThanOrEqual(3);
    expect(counts[0]).toBeLessThanOrEqual(BADGES.length / 3);
    expect(new Set(counts).size).toBe(counts.length);
    expect(counts.at(-1)).toBeGreaterThanOrEqual(BADGES.length - 2);
  });
});

test('a class’s most missed facts add up over its pupils', () => {
  const miss = (...fact) => [ask(...fact), {correct: false}];
  const pupils = [
    answered(miss(7, 'mul', 8), miss(9, 'sub', 4), miss(7, 'mul', 8)),
    answered(miss(8, 'mul', 7), [ask(6, 'add', 6), {ms: 20_000}]),
  ];
  expect(
    mostMissedFacts(
      pupils.map(({learning}) => learning),
      5,
    ),
  ).toEqual([
    {fact: {skill: 'mul', operandA: 7, operandB: 8}, misses: 3, players: 2},
    {fact: {skill: 'sub', operandA: 9, operandB: 4}, misses: 1, players: 1},
  ]);
});

test('56 ÷ 7 is in the grid’s row for 7, under 8', () => {
  const {memory} = answered([ask(56, 'div', 7)], [ask(56, 'div', 7)]).learning;
  const grid = factGrid(memory, 'div');
  expect(fullestGrid(memory, ['add', 'div'])).toBe('div');
  expect(grid[6][7]).toEqual({
    fact: {skill: 'div', operandA: 56, operandB: 7},
    mastery: 'fast',
  });
  expect(grid.flat().filter(({mastery}) => mastery !== 'unseen')).toHaveLength(
    1,
  );
});
