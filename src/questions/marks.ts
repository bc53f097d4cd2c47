import * as v from 'valibot';
import {TOP_TABLE} from '../config/limits';
import type {Fact} from '../types/question';
import {commutes, partnerOf} from './facts';

export const MASTERIES = ['unseen', 'learning', 'known', 'fast'] as const;
export type Mastery = (typeof MASTERIES)[number];

/** A fact's last two answers as one stored character. */
type Mark = '.' | 'x' | 'r' | 'q' | 'R' | 'Q' | 'F';

interface MarkRule {
  mastery: Mastery;
  /** The chance that the fact is asked once drawn. Never 0, so all come up. */
  appeal: number;
  afterRight: Mark;
  afterQuick: Mark;
}

const UNSEEN = '.';
const MISSED = 'x';

/** Lower case is one right answer and upper case two; q is a quick last one. */
const RULES: Record<Mark, MarkRule> = {
  [UNSEEN]: {mastery: 'unseen', appeal: 1, afterRight: 'r', afterQuick: 'q'},
  [MISSED]: {mastery: 'learning', appeal: 1, afterRight: 'r', afterQuick: 'q'},
  r: {mastery: 'learning', appeal: 0.8, afterRight: 'R', afterQuick: 'Q'},
  q: {mastery: 'learning', appeal: 0.5, afterRight: 'R', afterQuick: 'F'},
  R: {mastery: 'known', appeal: 0.6, afterRight: 'R', afterQuick: 'Q'},
  Q: {mastery: 'known', appeal: 0.4, afterRight: 'R', afterQuick: 'F'},
  F: {mastery: 'fast', appeal: 0.2, afterRight: 'R', afterQuick: 'F'},
};

const SIDE = TOP_TABLE + 1;

/** One skill's marks, for every fact whose two parts are 0 to 12. */
export const MarksSchema = v.pipe(
  v.string(),
  v.length(SIDE * SIDE),
  v.regex(/^[.xrqRQF]*$/),
);

export const NO_MARKS = UNSEEN.repeat(SIDE * SIDE);

export function isOnGrid(fact: Fact): boolean {
  const partner = partnerOf(fact);
  // A log from a backup may hold 3 − 5 or 7 ÷ 2, which have no cell.
  const isWhole = partner >= 0 && partner % 1 === 0;
  return isWhole && partner <= TOP_TABLE && fact.operandB <= TOP_TABLE;
}

function cellOf(fact: Fact): number {
  const partner = partnerOf(fact);
  return commutes(fact.skill) && partner > fact.operandB
    ? fact.operandB * SIDE + partner
    : partner * SIDE + fact.operandB;
}

export function markOf(marks: string, fact: Fact): MarkRule {
  return RULES[isOnGrid(fact) ? (marks[cellOf(fact)] as Mark) : UNSEEN];
}

export function marked(
  marks: string,
  fact: Fact,
  correct: boolean,
  quick: boolean,
): string {
  if (!isOnGrid(fact)) {
    return marks;
  }
  const {afterQuick, afterRight} = markOf(marks, fact);
  const ifRight = quick ? afterQuick : afterRight;
  const cell = cellOf(fact);
  return (
    marks.slice(0, cell) + (correct ? ifRight : MISSED) + marks.slice(cell + 1)
  );
}

const MARKS = Object.keys(RULES) as Mark[];

export function countMarks(marks: string, mastery: Mastery): number {
  return MARKS.filter(mark => RULES[mark].mastery === mastery).reduce(
    (count, mark) => count + marks.split(mark).length - 1,
    0,
  );
}
