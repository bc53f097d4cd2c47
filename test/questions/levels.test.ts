import fc from 'fast-check';
import * as v from 'valibot';
import {
  DEFAULT_LEVEL,
  GRADE_PRESETS,
  gradeOf,
  GRADES,
  rangeAdvice,
  widenedForTables,
} from '../../src/questions';
import {LevelSchema} from '../../src/types/profile';
import {anyLevel, level, play} from './support';

const gradeLevel = grade => ({...DEFAULT_LEVEL, ...GRADE_PRESETS[grade]});

test.each(GRADES)('grade %d is a legal level that needs no advice', grade => {
  expect(v.is(LevelSchema, gradeLevel(grade))).toBe(true);
  expect(rangeAdvice(gradeLevel(grade))).toBeUndefined();
  expect(gradeOf(gradeLevel(grade))).toBe(grade);
  expect(gradeOf({...gradeLevel(grade), difficulty: 1})).toBeUndefined();
});

test.each([
  [1, 20],
  [2, 100],
  [3, 100],
])('grade %d stays within %d', (grade, limit) => {
  const {questions} = play(gradeLevel(grade), 1000);
  expect(
    Math.max(...questions.flatMap(({operandA, answer}) => [operandA, answer])),
  ).toBeLessThanOrEqual(limit);
});

test('choosing tables widens the range to fit, and never narrows it', () => {
  const range = (skill, min, max) => {
    const {rangeMin, rangeMax} = widenedForTables(
      level([skill], min, max, {tables: [3, 7]}),
    );
    return [rangeMin, rangeMax];
  };
  expect(range('div', 0, 20)).toEqual([0, 84]);
  expect(range('mul', 5, 10)).toEqual([1, 12]);
  expect(range('div', 0, 500)).toEqual([0, 500]);
  expect(range('add', 5, 10)).toEqual([5, 10]);
});

test.each([
  [level(['div'], 50, 60), 'fewFacts', {rangeMin: 1, rangeMax: 60}],
  [level(['add', 'div'], 1, 12, {difficulty: 1}), 'fewFacts', {rangeMax: 30}],
  [level(['div'], 0, 20, {tables: [7]}), 'tablesCut', {rangeMax: 84}],
])('%j gets advice', (poor, problem, change) => {
  expect(rangeAdvice(poor)).toEqual({
    problem,
    skill: 'div',
    better: {...poor, ...change},
  });
});

test('advice, once taken, leaves a legal level that needs no more', () => {
  fc.assert(
    fc.property(anyLevel, settings => {
      const better = rangeAdvice(settings)?.better ?? settings;
      expect(
        v.is(LevelSchema, better) && better.rangeMin < better.rangeMax,
      ).toBe(true);
      expect(better.skills).toEqual(settings.skills);
      expect(rangeAdvice(better)).toBeUndefined();
    }),
    {seed: 2027, numRuns: 500},
  );
});
