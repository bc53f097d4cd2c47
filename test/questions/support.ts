import fc from 'fast-check';
import {
  blankValue,
  emptyMemory,
  nextQuestion,
  remember,
} from '../../src/questions';
import {SKILLS} from '../../src/types/profile';
import {seededRandom} from '../../src/utils/random';

export const level = (skills, rangeMin, rangeMax, more = {}) => ({
  skills,
  rangeMin,
  rangeMax,
  difficulty: 5,
  mcOnly: false,
  ...more,
});

const anyRange = fc.oneof(
  fc.constantFrom(
    [0, 1],
    [999, 1000],
    [0, 1000],
    [0, 20],
    [1, 12],
    [50, 60],
    [12, 13],
  ),
  ...[15, 100, 1000].map(max =>
    fc
      .uniqueArray(fc.integer({min: 0, max}), {minLength: 2, maxLength: 2})
      .map(ends => ends.sort((a, b) => a - b)),
  ),
);

export const anyLevel = fc
  .record({
    skills: fc.subarray([...SKILLS], {minLength: 1}),
    difficulty: fc.constantFrom(1, 2, 3, 4, 5, 5),
    range: anyRange,
    mcOnly: fc.boolean(),
    tables: fc.oneof(
      fc.constant(undefined),
      fc.subarray([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]),
    ),
  })
  .map(({range: [rangeMin, rangeMax], ...rest}) => ({
    ...rest,
    rangeMin,
    rangeMax,
  }));

/** Arithmetic written apart from the app's, for checking it. */
export const calculate = (skill, a, b) =>
  ({add: a + b, sub: a - b, mul: a * b, div: a / b})[skill];

export const isTrivial = ({skill, operandA: a, operandB: b}) =>
  ({
    add: a === 0 || b === 0,
    sub: b === 0 || a === b,
    mul: a <= 1 || b <= 1,
    div: a === 0 || b === 1 || a === b,
  })[skill];

export const uuid = number =>
  `00000000-0000-4000-8000-${`${number}`.padStart(12, '0')}`;

export const ask = (operandA, skill, operandB) => ({
  skill,
  operandA,
  operandB,
  answer: calculate(skill, operandA, operandB),
  format: 'mc',
  missing: 'answer',
});

export function logOf(
  question,
  {
    correct = true,
    ms = 2000,
    game = 0,
    at = '2027-01-04T12:00:00.000Z',
    id = 0,
  } = {},
) {
  const asked = {...question};
  delete asked.options;
  return {
    ...asked,
    id: uuid(id),
    gameId: uuid(game),
    profileId: uuid(0),
    given: blankValue(question) + (correct ? 0 : 1),
    correct,
    ms,
    at,
    updatedAt: at,
  };
}

/** Games of ten questions, each answer remembered as in the app. */
export function play(
  settings,
  count,
  {seed = 1, answer = () => ({}), memory = emptyMemory} = {},
) {
  const random = seededRandom(seed);
  const questions = [];
  for (let index = 0; index < count; index++) {
    const question = nextQuestion(settings, memory, random);
    questions.push(question);
    memory = remember(
      memory,
      logOf(question, {
        game: Math.floor(index / 10),
        ...answer(question, index, random),
      }),
    );
  }
  return {questions, memory};
}

export const share = (items, test) => items.filter(test).length / items.length;
