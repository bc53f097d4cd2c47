import {simulateLearners} from '../../scripts/bench/learner';
import {
  emptyMemory,
  masteryOf,
  missedFacts,
  remember,
  sameFact,
} from '../../src/questions';
import {SKILLS} from '../../src/types/profile';
import {ask, isTrivial, level, logOf, play, share} from './support';

const SEEDS = Array.from({length: 100}, (_, seed) => seed);
const after = (question, answers, memory = emptyMemory) =>
  answers.reduce(
    (sofar, answer) => remember(sofar, logOf(question, answer)),
    memory,
  );

describe.each([
  [ask(7, 'mul', 8), level(['mul'], 1, 12)],
  [ask(487, 'add', 356), level(['add'], 0, 1000)],
  [ask(56, 'div', 7), level(['div'], 1, 96, {tables: [7, 8]})],
])('a miss of %j', (fact, settings) => {
  const memory = after(fact, [{correct: false}]);
  const runs = SEEDS.map(seed => play(settings, 60, {seed, memory}));

  test('returns a few questions later', () => {
    const waits = runs.map(({questions}) =>
      questions.findIndex(question => sameFact(question, fact)),
    );
    expect(Math.min(...waits)).toBe(2);
    expect(share(waits, wait => wait <= 4)).toBeGreaterThan(0.9);
    expect(Math.max(...waits)).toBeLessThan(10);
  });

  test('returns in later games, until it is known', () => {
    for (const run of runs) {
      expect(
        run.questions.slice(10).some(question => sameFact(question, fact)),
      ).toBe(true);
      expect(missedFacts(run.memory)).toEqual([]);
      expect(run.memory.mended).toBe(1);
    }
  });
});

test.each([
  [ask(7, 'mul', 8), level(['mul'], 1, 12)],
  [ask(15, 'add', 8), level(['add'], 5, 16)],
])('%j comes more often when it is slow', (fact, settings) => {
  const shareAt = ms =>
    share(
      play(settings, 3000, {
        answer: question => (sameFact(question, fact) ? {ms} : {}),
      }).questions,
      question => sameFact(question, fact),
    );
  expect(shareAt(15_000)).toBeGreaterThan(1.5 * shareAt(2000));
});

test('weak facts come three times as often as by chance, and every fact still comes', () => {
  const figures = simulateLearners(5);
  expect(figures.lowestRatio).toBeGreaterThanOrEqual(3);
  expect(figures.fewestFactsSeen).toBe(78);
});

test('a child who misses everything still meets new facts', () => {
  const {questions} = play(level(['mul'], 1, 12), 2000, {
    answer: () => ({correct: false}),
  });
  const facts = questions
    .filter(question => !isTrivial(question))
    .map(({operandA, operandB}) => `${[operandA, operandB].sort()}`);
  expect(new Set(facts).size).toBe(66);
});

test('the memory stays small however much is missed', () => {
  const {memory} = play(level([...SKILLS], 0, 1000), 2000, {
    answer: () => ({correct: false}),
  });
  expect(JSON.stringify(memory).length).toBeLessThan(4500);
});

describe('mastery', () => {
  const fact = ask(7, 'mul', 8);
  const miss = {correct: false};
  const steady = {ms: 5000};
  const quick = {ms: 2000};

  test.each([
    ['unseen', []],
    ['learning', [quick]],
    ['known', [steady, steady]],
    ['known', [steady, quick]],
    ['fast', [quick, quick]],
    ['learning', [quick, quick, miss]],
    ['learning', [miss, quick, quick, quick, quick]],
    ['fast', [miss, quick, quick, {...quick, game: 1}]],
  ])('is %s after %j', (mastery, answers) => {
    expect(masteryOf(after(fact, answers), fact)).toBe(mastery);
  });

  test('is shared by 7 × 8 and 8 × 7, but not by 56 ÷ 7 and 56 ÷ 8', () => {
    const memory = after(
      ask(56, 'div', 7),
      [quick, quick],
      after(fact, [quick, quick]),
    );
    expect(masteryOf(memory, ask(8, 'mul', 7))).toBe('fast');
    expect(masteryOf(memory, ask(56, 'div', 8))).toBe('unseen');
  });

  test('is not touched by a log that makes no sense', () => {
    for (const nonsense of [
      ask(3, 'sub', 5),
      ask(1, 'div', 0),
      ask(0, 'div', 0),
      ask(7, 'div', 2),
    ]) {
      expect(after(nonsense, [quick]).marks).toEqual(emptyMemory.marks);
    }
  });
});
