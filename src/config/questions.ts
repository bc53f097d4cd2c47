import type {Skill} from '../types/profile';

/** Under the promised 15%, so that a short run of questions keeps it too. */
export const TRIVIAL_SHARE = 0.1;

/** With fewer facts worth asking, holding back the trivial ones would bore. */
export const ENOUGH_FACTS = 6;

export const MULTIPLE_CHOICE_SHARE = 0.5;
export const TWO_STEP_SHARE = 0.25;

/** By difficulty: `? − 3 = 4` is much harder for a beginner than `7 − 3`. */
export const HIDDEN_OPERAND_SHARES = [0.2, 0.3, 0.4, 0.5, 0.5];

/**
 * Odds of the right option being the smallest, second, third or largest. They
 * favour the ranks that a skill's plausible mistakes seldom make possible.
 */
export const RANK_ODDS: Record<Skill, readonly number[]> = {
  add: [1, 1, 1, 2.5],
  sub: [1, 1, 4, 4],
  mul: [2, 1, 1, 1],
  div: [1, 1, 3, 3],
};

/** An option this many times the answer fools nobody, so it is seldom used. */
export const FAR_OPTION_RATIO = 10;
export const FAR_OPTION_ODDS = 0.1;

/** A fact rests for this many questions, where the band has enough others. */
export const RESTING_QUESTIONS = 2;

/** Questions before a shaky fact is due, by right answers since its miss. */
export const REVIEW_GAPS = [RESTING_QUESTIONS, 6, 12, 24, 60, 150];

/** How often a due fact is asked. The rest is left for the whole band. */
export const REVIEW_CHANCE = {firstMiss: 0.9, missed: 0.6, slow: 0.15};

/** A fact that was wrong last time goes before one that is on the mend. */
export const STILL_WRONG_ODDS = 3;

/** Two lucky guesses in a row are too likely to call a missed fact known. */
export const RIGHT_ANSWERS_TO_MEND = 3;

/** More than a child can work on at once; it bounds the stored memory. */
export const SHAKY_FACT_LIMIT = 32;

/** Three seconds is the usual classroom line between recall and counting. */
export const QUICK_MS = 3000;
export const SLOW_MS = 6000;

/** Allowed on top for each key of the pad, and each digit of a large fact. */
export const KEY_PRESS_MS = 600;
export const LARGE_DIGIT_MS = 1500;

/** Three frames of ten: more would be too small to count on a phone. */
export const MOST_COUNTERS = 30;
