import type {Skill} from '../types/profile';
import type {Fact, Question} from '../types/question';

export function resultOf({skill, operandA, operandB}: Fact): number {
  switch (skill) {
    case 'add':
      return operandA + operandB;
    case 'sub':
      return operandA - operandB;
    case 'mul':
      return operandA * operandB;
    case 'div':
      return operandA / operandB;
  }
}

/** The number a player must give. */
export function blankValue(question: Question): number {
  return question[question.missing];
}

export function commutes(skill: Skill): boolean {
  return skill === 'add' || skill === 'mul';
}

/**
 * Every fact is two parts and their whole: `operandB` and its partner. The
 * partner is 3 in each of 3 + 4, 7 − 4, 3 × 4 and 12 ÷ 4.
 */
export function partnerOf(fact: Fact): number {
  return commutes(fact.skill) ? fact.operandA : resultOf(fact);
}

export function factOf(skill: Skill, partner: number, operandB: number): Fact {
  switch (skill) {
    case 'sub':
      return {skill, operandA: partner + operandB, operandB};
    case 'div':
      return {skill, operandA: partner * operandB, operandB};
    default:
      return {skill, operandA: partner, operandB};
  }
}

/** 4 × 3 for 3 × 4. A difference or a quotient comes back as it is. */
export function turnedAround(fact: Fact): Fact {
  return commutes(fact.skill)
    ? {skill: fact.skill, operandA: fact.operandB, operandB: fact.operandA}
    : fact;
}

/** 3 × 4 and 4 × 3 are one fact. */
export function sameFact(one: Fact, other: Fact): boolean {
  const matches = ({operandA, operandB}: Fact) =>
    operandA === one.operandA && operandB === one.operandB;
  return (
    one.skill === other.skill &&
    (matches(other) || matches(turnedAround(other)))
  );
}

export function bareFact({skill, operandA, operandB}: Fact): Fact {
  return {skill, operandA, operandB};
}

/** Equal for two facts exactly when they are the same fact. */
export function factKey(fact: Fact): string {
  const {skill, operandA, operandB} =
    fact.operandA > fact.operandB ? turnedAround(fact) : fact;
  return `${operandA} ${skill} ${operandB}`;
}
