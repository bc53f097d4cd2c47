import type {TFunction} from 'i18next';
import {resultOf} from '../questions';
import type {Fact, Question} from '../types/question';

type Sentence = Fact & Pick<Question, 'firstStep'>;

// Signs are put into words because voices disagree on how to read − and ÷.
function spokenSteps(
  t: TFunction,
  sentence: Sentence,
  blank?: Question['missing'],
): string {
  const {skill, firstStep} = sentence;
  const [a, b] = (['operandA', 'operandB'] as const).map(operand =>
    operand === blank ? t('teaching.blank') : sentence[operand],
  );
  return firstStep
    ? t(`teaching.secondStep.${skill}`, {first: spokenSteps(t, firstStep), b})
    : t(`teaching.step.${skill}`, {a, b});
}

/** "What is 7 times 8?", or "7 times what equals 56?" */
export function spokenQuestion(t: TFunction, question: Question): string {
  const {missing, answer} = question;
  const steps = spokenSteps(t, question, missing);
  return missing === 'answer'
    ? t('teaching.askAnswer', {steps})
    : t('teaching.askOperand', {steps, answer});
}

/** "7 times 8 equals 56." */
export function spokenFact(t: TFunction, sentence: Sentence): string {
  return t('teaching.fact', {
    steps: spokenSteps(t, sentence),
    answer: resultOf(sentence),
  });
}

/** "7 × 8", with the language's own sign. */
export function writtenStep(
  t: TFunction,
  {skill, operandA, operandB}: Fact,
): string {
  return `${operandA} ${t(`common.signs.${skill}`)} ${operandB}`;
}
