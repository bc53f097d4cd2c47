import fc from 'fast-check';
import * as v from 'valibot';
import {
  blankValue,
  emptyMemory,
  nextQuestion,
  padDigits,
  QuestionMemorySchema,
  remember,
  sameFact,
} from '../../src/questions';
import {SKILLS} from '../../src/types/profile';
import {seededRandom} from '../../src/utils/random';
import {anyLevel, calculate, level, logOf, play} from './support';

/** Holds for each question of a player who is sometimes wrong or slow. */
function always(rule, levels = anyLevel) {
  fc.assert(
    fc.property(
      levels,
      anyLevel,
      fc.integer(),
      fc.constantFrom(0, 0.6, 1),
      (settings, earlier, seed, accuracy) => {
        const answer = (_question, _index, random) => ({
          correct: random() < accuracy,
          ms: Math.floor(random() * 15_000),
        });
        const {memory} = play(earlier, 10, {seed, answer});
        const {questions} = play(settings, 40, {seed, answer, memory});
        expect(
          questions.filter(
            (question, index) =>
              !rule(question, settings, questions[index - 1]),
          ),
        ).toEqual([]);
      },
    ),
    {seed: 2027, numRuns: 200},
  );
}

const stepsOf = question =>
  question.firstStep ? [question, question.firstStep] : [question];
const operandsOf = question =>
  stepsOf(question).flatMap(step => [step.operandA, step.operandB]);
const isCount = value => Number.isInteger(value) && value >= 0;
const withoutTables = anyLevel.map(settings => ({
  ...settings,
  tables: undefined,
}));

test('every step uses one of the player’s skills', () => {
  always((question, {skills}) =>
    stepsOf(question).every(step => skills.includes(step.skill)),
  );
});

test('the answer is right, whole and not negative', () => {
  always(
    ({skill, operandA, operandB, answer}) =>
      isCount(answer) && answer === calculate(skill, operandA, operandB),
  );
});

test('every operand is in the range, with or without tables', () => {
  always((question, {rangeMin, rangeMax}) =>
    operandsOf(question).every(
      n => isCount(n) && n >= rangeMin && n <= rangeMax,
    ),
  );
});

test('difficulty keeps operands to its share of the range', () => {
  const sixths = [2, 3, 4, 5, 6];
  always(
    (question, {rangeMin, rangeMax, difficulty}) =>
      Math.max(...operandsOf(question)) <=
      rangeMin +
        Math.ceil(((rangeMax - rangeMin) * sixths[difficulty - 1]) / 6),
    withoutTables,
  );
});

test('one factor is 12 or less where the range allows', () => {
  always((question, {rangeMin}) =>
    stepsOf(question).every(
      step =>
        step.skill !== 'mul' ||
        rangeMin > 12 ||
        Math.min(step.operandA, step.operandB) <= 12,
    ),
  );
});

test('a fact is never repeated straight away, turned around or not', () => {
  always(
    (question, _settings, previous) =>
      !previous || !sameFact(question, previous),
  );
});

test('the lock makes every question multiple choice', () => {
  always((question, {mcOnly}) => !mcOnly || question.format === 'mc');
});

test('there are four different options and exactly one is right', () => {
  always(question =>
    question.format === 'mc'
      ? question.options.length === 4 &&
        new Set(question.options).size === 4 &&
        question.options.every(isCount) &&
        question.options.includes(blankValue(question))
      : question.options === undefined,
  );
});

test('wrong options are likely mistakes, widened only when those run short', () => {
  always(({options = [], operandA: a, operandB: b, answer}) => {
    const likely = new Set(
      [
        answer - 1,
        answer + 1,
        answer - b,
        answer + b,
        // Nobody does a long multiplication by mistake.
        ...SKILLS.filter(skill => skill !== 'mul' || Math.min(a, b) <= 12).map(
          skill => calculate(skill, a, b),
        ),
      ].filter(n => isCount(n) && n !== answer),
    );
    const widened = options.filter(n => n !== answer && !likely.has(n));
    return (
      widened.length <= Math.max(0, 3 - likely.size) &&
      widened.every(n => Math.abs(n - answer) <= 3)
    );
  });
});

test('exactly one value fits the blank', () => {
  always(question => {
    const fits = value => {
      const {skill, operandA, operandB, answer} = {
        ...question,
        [question.missing]: value,
      };
      return calculate(skill, operandA, operandB) === answer;
    };
    const right = blankValue(question);
    return (
      fits(right) &&
      ![0, 1, 2, right - 1, right + 1].some(
        value => value !== right && fits(value),
      )
    );
  });
});

test('the pad has room for every blank', () => {
  always(
    (question, settings) =>
      `${blankValue(question)}`.length <= padDigits(settings),
  );
  expect(padDigits(level(['add'], 0, 20))).toBe(2);
  expect(padDigits(level(['mul'], 999, 1000))).toBe(7);
});

test('two steps come only in level 5 sentences, and yield a shown operand', () => {
  always(
    ({firstStep, format, missing, operandA}, {difficulty}) =>
      !firstStep ||
      (difficulty === 5 &&
        format === 'sentence' &&
        missing !== 'operandA' &&
        calculate(firstStep.skill, firstStep.operandA, firstStep.operandB) ===
          operandA),
  );
});

test.each([0, 0.5, 1 - Number.EPSILON])(
  'a new question comes even if random is stuck at %d',
  stuck => {
    fc.assert(
      fc.property(anyLevel, settings => {
        let memory = emptyMemory;
        for (let index = 0; index < 6; index++) {
          const question = nextQuestion(settings, memory, () => stuck);
          expect(isCount(blankValue(question))).toBe(true);
          expect(index > 0 && sameFact(question, memory.recent[0])).toBe(false);
          memory = remember(memory, logOf(question, {correct: false}));
        }
      }),
      {seed: 2027},
    );
  },
);

test('a question depends only on its arguments, and a stored memory asks the same', () => {
  fc.assert(
    fc.property(anyLevel, fc.integer(), (settings, seed) => {
      const {memory} = play(settings, 20, {
        seed,
        answer: (_question, index) => ({correct: index % 3 > 0}),
      });
      const stored = JSON.stringify(memory);
      const question = nextQuestion(settings, memory, seededRandom(seed));
      remember(memory, logOf(question));
      expect(JSON.stringify(memory)).toBe(stored);
      expect(
        nextQuestion(
          settings,
          v.parse(QuestionMemorySchema, JSON.parse(stored)),
          seededRandom(seed),
        ),
      ).toEqual(question);
    }),
    {seed: 2027, numRuns: 50},
  );
});
