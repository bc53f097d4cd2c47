import {TOP_TABLE} from '../config/limits';
import {
  FAR_OPTION_ODDS,
  FAR_OPTION_RATIO,
  RANK_ODDS,
} from '../config/questions';
import {SKILLS} from '../types/profile';
import type {Fact} from '../types/question';
import {type Random, shuffled} from '../utils/random';
import {resultOf} from './facts';
import {oneByOdds} from './weighted';

const WRONG_OPTIONS = 3;

function subsets(items: readonly number[], size: number): number[][] {
  return size === 0
    ? [[]]
    : items.flatMap((item, index) =>
        subsets(items.slice(index + 1), size - 1).map(rest => [item, ...rest]),
      );
}

/** Nobody works out 521 × 455 by mistake. */
function isLongProduct({skill, operandA, operandB}: Fact): boolean {
  return skill === 'mul' && Math.min(operandA, operandB) > TOP_TABLE;
}

/** Every way to offer three plausible mistakes. */
function wrongSets(fact: Fact, answer: number): number[][] {
  const usable = (values: number[]) =>
    [...new Set(values)].filter(
      value => Number.isInteger(value) && value >= 0 && value !== answer,
    );
  const around = (...gaps: number[]) =>
    gaps.flatMap(gap => [answer - gap, answer + gap]);

  const likely = usable([
    ...around(1, fact.operandB),
    ...SKILLS.map(skill => ({...fact, skill}))
      .filter(slip => !isLongProduct(slip))
      .map(resultOf),
  ]);
  if (likely.length >= WRONG_OPTIONS) {
    return subsets(likely, WRONG_OPTIONS);
  }
  const spares = usable(around(2, 3)).filter(value => !likely.includes(value));
  return subsets(spares, WRONG_OPTIONS - likely.length).map(extra => [
    ...likely,
    ...extra,
  ]);
}

/** Four options, in which neither size nor spacing points to the answer. */
export function optionsFor(fact: Fact, random: Random): number[] {
  const answer = resultOf(fact);
  const all = wrongSets(fact, answer);
  const unflanked = all.filter(
    set => !(set.includes(answer - 1) && set.includes(answer + 1)),
  );
  const sets = unflanked.length > 0 ? unflanked : all;

  const rankIn = (set: number[]) => set.filter(value => value < answer).length;
  const rank = oneByOdds(
    [...new Set(sets.map(rankIn))],
    each => RANK_ODDS[fact.skill][each],
    random,
  );
  const isFar = (value: number) => value > (answer + 1) * FAR_OPTION_RATIO;
  const wrong = oneByOdds(
    sets.filter(set => rankIn(set) === rank),
    set => (set.some(isFar) ? FAR_OPTION_ODDS : 1),
    random,
  );
  return shuffled([answer, ...wrong], random);
}
