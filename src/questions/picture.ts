import {TOP_TABLE} from '../config/limits';
import {MOST_COUNTERS} from '../config/questions';
import type {Fact} from '../types/question';
import {factOf, resultOf} from './facts';

/** `start` counters, then `change` more, or `change` of them crossed out. */
export interface CountersPicture {
  kind: 'counters';
  skill: 'add' | 'sub';
  start: number;
  change: number;
}

/** Hops of hundreds, tens and ones between `stops`; the last is the answer. */
export interface NumberLinePicture {
  kind: 'numberLine';
  stops: number[];
}

/** In this and the next, a dot is worth `unit`: 1, or 10 as in 30 × 4. */
export interface ArrayPicture {
  kind: 'array';
  rows: number;
  columns: number;
  unit: number;
}

export interface GroupsPicture {
  kind: 'groups';
  groups: number;
  dots: number;
  unit: number;
}

/** Equal groups too large, or too empty, for dots: each shows its number. */
export interface BoxesPicture {
  kind: 'boxes';
  groups: number;
  each: number;
}

/** Easier facts, one for each place, whose results add up to the answer. */
export interface PlacesPicture {
  kind: 'places';
  parts: Fact[];
}

export type Picture =
  | CountersPicture
  | NumberLinePicture
  | ArrayPicture
  | GroupsPicture
  | BoxesPicture
  | PlacesPicture;

const PLACES = [1000, 100, 10, 1];

/** 407 is 0, 400, 0 and 7. */
function byPlace(value: number): number[] {
  return PLACES.map(place => (Math.floor(value / place) % 10) * place);
}

function placeParts(value: number): number[] {
  return byPlace(value).filter(part => part > 0);
}

/** What a dot must be worth for `value` to be 12 dots or fewer, if anything. */
function dotUnit(value: number): number | undefined {
  return PLACES.filter(
    unit => value % unit === 0 && value / unit <= TOP_TABLE,
  ).pop();
}

function sumOrDifference(
  skill: 'add' | 'sub',
  start: number,
  change: number,
): Picture {
  const sign = skill === 'add' ? 1 : -1;
  if (Math.max(start, start + sign * change) <= MOST_COUNTERS) {
    return {kind: 'counters', skill, start, change};
  }
  if (
    skill === 'add' &&
    [start, change].every(value => placeParts(value).length === 3)
  ) {
    const others = placeParts(change);
    return {
      kind: 'places',
      parts: placeParts(start).map((part, place) =>
        factOf(skill, part, others[place]),
      ),
    };
  }
  const stops = [start];
  for (const hop of placeParts(change)) {
    stops.push(stops[stops.length - 1] + sign * hop);
  }
  return {kind: 'numberLine', stops};
}

function product(operandA: number, operandB: number): Picture {
  const [small, large] = [
    Math.min(operandA, operandB),
    Math.max(operandA, operandB),
  ];
  if (small === 0) {
    return {kind: 'boxes', groups: large, each: 0};
  }
  const needsNoSplitting =
    small === 1 || (small <= TOP_TABLE && PLACES.includes(large));
  if (large > TOP_TABLE && needsNoSplitting) {
    return {kind: 'boxes', groups: small, each: large};
  }
  const unit = dotUnit(large);
  if (unit && small <= TOP_TABLE) {
    return {kind: 'array', rows: small, columns: large / unit, unit};
  }
  const split = placeParts(large).length > 1 ? large : small;
  return {
    kind: 'places',
    parts: easierParts(split).map(part =>
      split === operandA
        ? factOf('mul', part, operandB)
        : factOf('mul', operandA, part),
    ),
  };
}

/** Two or three parts of a number over 12: its places, or its halves if round. */
function easierParts(value: number): number[] {
  const parts = placeParts(value);
  return parts.length > 1 ? parts : [value / 2, value / 2];
}

function quotient(answer: number, divisor: number): Picture {
  if (answer === 0 || (divisor === 1 && answer > TOP_TABLE)) {
    return {kind: 'boxes', groups: divisor, each: answer};
  }
  const unit = dotUnit(answer);
  if (unit && divisor <= TOP_TABLE) {
    return {kind: 'groups', groups: divisor, dots: answer / unit, unit};
  }
  if (answer <= TOP_TABLE) {
    return {kind: 'boxes', groups: answer, each: divisor};
  }
  return {
    kind: 'places',
    parts: easierParts(answer).map(part => factOf('div', part, divisor)),
  };
}

/** What to draw for a fact: of a two-step sentence, its second step. */
export function pictureOf(fact: Fact): Picture {
  const {skill, operandA, operandB} = fact;
  switch (skill) {
    case 'mul':
      return product(operandA, operandB);
    case 'div':
      return quotient(resultOf(fact), operandB);
    default:
      return sumOrDifference(skill, operandA, operandB);
  }
}
