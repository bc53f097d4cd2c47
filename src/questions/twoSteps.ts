import type {Fact} from '../types/question';
import {oneOf, type Random, wholeBetween} from '../utils/random';
import {isResting} from './chooseFact';
import {commutes, resultOf} from './facts';
import type {QuestionMemory} from './memory';
import {type FactRow, type Pool, rowFact, rowHolds} from './pool';

export interface Steps extends Fact {
  firstStep?: Fact;
}

/** The end of a fact by which it joins the other step. */
type Joint = 'operandA' | 'result';

/** The partner that puts `value` at the joint. It may be a fraction. */
function partnerFor(
  {skill, operandB}: FactRow,
  joint: Joint,
  value: number,
): number {
  if (commutes(skill) === (joint === 'operandA')) {
    return value;
  }
  return skill === 'add' || skill === 'sub'
    ? value - operandB
    : value / operandB;
}

function rowsWith(pool: Pool, joint: Joint, value: number): Pool {
  return pool.filter(row => rowHolds(row, partnerFor(row, joint, value)));
}

function stepYielding(
  value: number,
  pools: readonly Pool[],
  random: Random,
): Fact | undefined {
  const bySkill = pools
    .map(pool => rowsWith(pool, 'result', value))
    .filter(rows => rows.length > 0);
  if (bySkill.length === 0) {
    return undefined;
  }
  const row = oneOf(oneOf(bySkill, random), random);
  return rowFact(row, partnerFor(row, 'result', value));
}

function span(pool: Pool, valueOf: (fact: Fact) => number): [number, number] {
  let low = Infinity;
  let high = -Infinity;
  for (const row of pool) {
    low = Math.min(low, valueOf(rowFact(row, row.from)));
    high = Math.max(high, valueOf(rowFact(row, row.to)));
  }
  return [low, high];
}

/** Tries each number that could join two steps, from a random one on. */
function anySteps(
  seconds: Pool,
  firsts: readonly Pool[],
  memory: QuestionMemory,
  random: Random,
): Steps | undefined {
  const [low, high] = span(seconds, fact => fact.operandA);
  // Most rows of large products overshoot, and would be searched for each joint.
  const reaching = firsts.map(pool =>
    pool.filter(
      row =>
        resultOf(rowFact(row, row.from)) <= high &&
        resultOf(rowFact(row, row.to)) >= low,
    ),
  );
  const results = reaching.map(pool => span(pool, resultOf));
  const joints = Array.from(
    {length: high - low + 1},
    (_, step) => low + step,
  ).filter(value =>
    results.some(([least, most]) => value >= least && value <= most),
  );
  const start = wholeBetween(0, joints.length - 1, random);
  for (let step = 0; step < joints.length; step++) {
    const value = joints[(start + step) % joints.length];
    const firstStep = stepYielding(value, reaching, random);
    const facts = (firstStep ? rowsWith(seconds, 'operandA', value) : [])
      .map(({skill, operandB}) => ({skill, operandA: value, operandB}))
      .filter(fact => !isResting(memory, fact));
    if (facts.length > 0) {
      return {...oneOf(facts, random), firstStep};
    }
  }
  return undefined;
}

/**
 * Puts a bracketed step from `firsts` before `fact`. If none yields its first
 * operand, another fact of `seconds` takes its place; failing that, `fact`
 * stays a single step.
 */
export function withFirstStep(
  fact: Fact,
  seconds: Pool,
  firsts: readonly Pool[],
  memory: QuestionMemory,
  random: Random,
): Steps {
  const firstStep = stepYielding(fact.operandA, firsts, random);
  return firstStep
    ? {...fact, firstStep}
    : (anySteps(seconds, firsts, memory, random) ?? fact);
}
