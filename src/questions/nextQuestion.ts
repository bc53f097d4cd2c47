import {TOP_DIFFICULTY} from '../config/limits';
import {
  HIDDEN_OPERAND_SHARES,
  MULTIPLE_CHOICE_SHARE,
  TWO_STEP_SHARE,
} from '../config/questions';
import type {Level} from '../types/profile';
import type {Question} from '../types/question';
import {oneOf, type Random} from '../utils/random';
import {bandOf, usesTables} from './band';
import {chooseFact} from './chooseFact';
import {resultOf} from './facts';
import type {QuestionMemory} from './memory';
import {optionsFor} from './options';
import {type Steps, withFirstStep} from './twoSteps';

export interface QuestionSettings extends Level {
  /** Leaves out the top difficulty's two-step sentences. */
  oneStepOnly?: boolean;
}

/** The operands that exactly one value fits: not the blank in 0 × ? = 0. */
function hideableOperands({
  skill,
  operandA,
  operandB,
  firstStep,
}: Steps): Question['missing'][] {
  const operands: Question['missing'][] = [];
  if (!firstStep && !(skill === 'mul' && operandB === 0)) {
    operands.push('operandA');
  }
  if (!(usesTables(skill) && operandA === 0)) {
    operands.push('operandB');
  }
  return operands;
}

export function nextQuestion(
  settings: QuestionSettings,
  memory: QuestionMemory,
  random: Random,
): Question {
  const skill = oneOf(settings.skills, random);
  const band = bandOf(settings, skill);
  const fact = chooseFact(band, memory, random);

  if (settings.mcOnly || random() < MULTIPLE_CHOICE_SHARE) {
    return {
      ...fact,
      answer: resultOf(fact),
      format: 'mc',
      missing: 'answer',
      options: optionsFor(fact, random),
    };
  }

  let steps: Steps = fact;
  if (
    settings.difficulty === TOP_DIFFICULTY &&
    !settings.oneStepOnly &&
    random() < TWO_STEP_SHARE
  ) {
    const firsts = settings.skills.map(
      each => (each === skill ? band : bandOf(settings, each)).main,
    );
    steps = withFirstStep(fact, band.main, firsts, memory, random);
  }

  const operands = hideableOperands(steps);
  const hidesOperand =
    operands.length > 0 &&
    random() < HIDDEN_OPERAND_SHARES[settings.difficulty - 1];
  return {
    ...steps,
    answer: resultOf(steps),
    format: 'sentence',
    missing: hidesOperand ? oneOf(operands, random) : 'answer',
  };
}
