import {RANGE_LIMIT} from '../config/limits';
import type {Activity} from '../services/classroom';
import {SKILLS} from '../types/profile';
import {wholeBetween, type Random} from '../utils/random';
import {fromShortCode, toShortCode} from '../utils/shortCode';

export type ActivityPlan = Omit<Activity, 'id'>;

// These values are the code's format, which every tablet in a class must share.
export const QUESTION_COUNTS = [5, 7, 10, 12, 15, 20, 25, 30, 40, 50];
const EDITIONS = 2048;
/** The smallest value that takes eight symbols. */
const FIRST_VALUE = 17 ** 5;
/** Least significant first. The range's start comes last: a low one keeps the code short. */
const RADICES = [
  EDITIONS,
  QUESTION_COUNTS.length,
  SKILLS.length,
  RANGE_LIMIT + 1,
  Infinity,
];

function codeFor(plan: ActivityPlan, edition: number): string {
  const value = [
    edition,
    QUESTION_COUNTS.indexOf(plan.questionCount),
    SKILLS.indexOf(plan.skill),
    plan.rangeMax,
    plan.rangeMin,
  ].reduceRight((higher, digit, place) => higher * RADICES[place] + digit);
  return toShortCode(FIRST_VALUE + value, 'activity');
}

/** Its id is a code that holds the whole plan, and differs from those in `used`. */
export function codedActivity(
  plan: ActivityPlan,
  used: readonly string[],
  random: Random,
): Activity {
  if (!QUESTION_COUNTS.includes(plan.questionCount)) {
    throw new RangeError(`A code cannot hold ${plan.questionCount} questions`);
  }
  const drawn = wholeBetween(0, EDITIONS - 1, random);
  let id = codeFor(plan, drawn);
  for (let step = 1; step < EDITIONS && used.includes(id); step++) {
    id = codeFor(plan, (drawn + step) % EDITIONS);
  }
  return {...plan, id};
}

/** Undefined for a typo, or for anything else that is not an activity code. */
export function activityInCode(typed: string): Activity | undefined {
  const value = fromShortCode(typed, 'activity');
  if (value === undefined || value < FIRST_VALUE) {
    return undefined;
  }
  let rest = value - FIRST_VALUE;
  const [, count, skill, rangeMax, rangeMin] = RADICES.map(radix => {
    const digit = rest % radix;
    rest = Math.floor(rest / radix);
    return digit;
  });
  return rangeMin < rangeMax
    ? {
        id: toShortCode(value, 'activity'),
        skill: SKILLS[skill],
        questionCount: QUESTION_COUNTS[count],
        rangeMin,
        rangeMax,
      }
    : undefined;
}
