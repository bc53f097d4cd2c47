import {activitySettings, widenedForTables} from '../../src/questions';
import {SKILLS} from '../../src/types/profile';
import {isTrivial, level, play, share} from './support';

const sample = (settings, options) => play(settings, 2000, options).questions;

test('skills and formats are picked evenly, however one skill is going', () => {
  const questions = sample(level([...SKILLS], 0, 20), {
    answer: ({skill}) => ({correct: skill !== 'div'}),
  });
  for (const skill of SKILLS) {
    expect(share(questions, question => question.skill === skill)).toBeCloseTo(
      0.25,
      1,
    );
  }
  expect(share(questions, ({format}) => format === 'mc')).toBeCloseTo(0.5, 1);
});

describe.each([
  ['add', 0, 5],
  ['sub', 0, 5],
  ['mul', 0, 5],
  ['div', 0, 20],
  ['div', 0, 1000],
])('%s in %d–%d', (skill, min, max) => {
  test.each([
    ['is always right', () => ({})],
    [
      'misses every trivial fact',
      question => ({correct: !isTrivial(question)}),
    ],
  ])('keeps trivial facts to 15%% for a child who %s', (_child, answer) => {
    const trivial = share(
      sample(level([skill], min, max), {answer}),
      isTrivial,
    );
    expect(trivial).toBeGreaterThan(0.03);
    expect(trivial).toBeLessThan(0.15);
  });
});

test('division in 50–60 still asks, though only n ÷ n exists', () => {
  const questions = sample(level(['div'], 50, 60));
  expect(new Set(questions.map(({answer}) => answer))).toEqual(new Set([1]));
  expect(new Set(questions.map(({operandA}) => operandA)).size).toBe(11);
});

describe('two-step sentences', () => {
  const twoStepShare = settings =>
    share(
      sample(settings).filter(({format}) => format === 'sentence'),
      ({firstStep}) => firstStep,
    );

  test.each([
    [[...SKILLS], 0, 20],
    [['mul'], 1, 12],
    [['div'], 0, 20],
    [['add'], 0, 1],
    [['add'], 499, 1000],
  ])('are about one in four for %j in %d–%d', (skills, min, max) => {
    expect(twoStepShare(level(skills, min, max))).toBeCloseTo(0.25, 1);
  });

  test('give way to one step where none exists', () => {
    expect(twoStepShare(level([...SKILLS], 999, 1000))).toBe(0);
  });

  test('are left out of an activity, which uses its whole range', () => {
    const settings = activitySettings(
      {skill: 'mul', rangeMin: 1, rangeMax: 12},
      {mcOnly: false},
    );
    expect(twoStepShare(settings)).toBe(0);
    expect(new Set(sample(settings).map(({operandA}) => operandA)).size).toBe(
      12,
    );
  });
});

describe.each([
  ['add', 0, 20],
  ['add', 0, 1000],
  ['sub', 0, 20],
  ['sub', 0, 1000],
  ['mul', 1, 12],
  ['div', 0, 20],
  ['div', 1, 144],
])('options for %s in %d–%d', (skill, min, max) => {
  const questions = sample(level([skill], min, max, {mcOnly: true}));

  test('do not give the answer away by its place or its size', () => {
    for (const place of [0, 1, 2, 3]) {
      expect(
        share(questions, ({options, answer}) => options[place] === answer),
      ).toBeCloseTo(0.25, 1);
      expect(
        share(
          questions,
          ({options, answer}) =>
            options.filter(n => n < answer).length === place,
        ),
      ).toBeLessThan(0.4);
    }
  });

  test('seldom hold both of its neighbours', () => {
    expect(
      share(
        questions,
        ({options, answer}) =>
          options.includes(answer - 1) && options.includes(answer + 1),
      ),
    ).toBeLessThan(0.15);
  });
});

describe('times tables', () => {
  const sevens = (skill, difficulty) =>
    sample(
      widenedForTables(
        level([skill], 1, 10, {tables: [7], difficulty, mcOnly: true}),
      ),
    );
  const upTo = top =>
    new Set(Array.from({length: top}, (_, index) => index + 1));

  test.each([
    [1, 5],
    [3, 9],
    [5, 12],
  ])('at difficulty %d run up to %d sevens', (difficulty, top) => {
    expect(
      new Set(sevens('mul', difficulty).map(({answer}) => answer / 7)),
    ).toEqual(upTo(top));
    const divisions = sevens('div', difficulty);
    expect(new Set(divisions.map(({operandB}) => operandB))).toEqual(
      new Set([7]),
    );
    expect(new Set(divisions.map(({answer}) => answer))).toEqual(upTo(top));
  });

  test('are asked both ways round', () => {
    expect(
      share(
        sevens('mul', 5).filter(({answer}) => answer !== 49),
        ({operandA}) => operandA === 7,
      ),
    ).toBeCloseTo(0.5, 1);
  });
});
