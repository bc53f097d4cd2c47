import type {Skill} from '../types/profile';
import type {Fact} from '../types/question';
import {factOf, partnerOf, turnedAround} from './facts';

/** The facts that pair one `operandB` with each partner from `from` to `to`. */
export interface FactRow {
  skill: Skill;
  operandB: number;
  from: number;
  to: number;
}

/** A set of facts that is never listed: 0–1000 has a million sums. */
export type Pool = readonly FactRow[];

function rowSize({from, to}: FactRow): number {
  return to - from + 1;
}

export function poolSize(pool: Pool): number {
  return pool.reduce((size, row) => size + rowSize(row), 0);
}

export function rowFact(row: FactRow, partner: number): Fact {
  return factOf(row.skill, partner, row.operandB);
}

export function rowHolds(row: FactRow, partner: number): boolean {
  return Number.isInteger(partner) && partner >= row.from && partner <= row.to;
}

export function factAt(pool: Pool, index: number): Fact {
  let row = 0;
  let offset = index;
  while (offset >= rowSize(pool[row])) {
    offset -= rowSize(pool[row++]);
  }
  return rowFact(pool[row], pool[row].from + offset);
}

/** For a pool of one skill, whose rows each have their own `operandB`. */
export function factsWithin<T extends Fact>(
  pool: Pool,
  facts: readonly T[],
): T[] {
  if (facts.length === 0) {
    return [];
  }
  const rows = new Map(pool.map(row => [row.operandB, row]));
  const holds = (fact: Fact) => {
    const row = rows.get(fact.operandB);
    return row?.skill === fact.skill && rowHolds(row, partnerOf(fact));
  };
  return facts.filter(fact => holds(fact) || holds(turnedAround(fact)));
}
