import {TOP_DIFFICULTY, TOP_TABLE} from '../config/limits';
import {ENOUGH_FACTS} from '../config/questions';
import type {Level, Skill} from '../types/profile';
import {type FactRow, type Pool, poolSize} from './pool';

/** Every fact of one skill that a level may ask. */
export interface Band {
  main: Pool;
  /** Facts such as n × 1, held back. Empty where too few others exist. */
  trivial: Pool;
  /** Whether too few facts are worth asking. */
  poor: boolean;
}

/** Levels 1 to 5 reach 2/6 to 6/6 of the way from `min` to `max`. */
function scaledTop(min: number, max: number, difficulty: number): number {
  return (
    min + Math.ceil(((max - min) * (difficulty + 1)) / (TOP_DIFFICULTY + 1))
  );
}

/** The largest operand at this difficulty, times tables aside. */
function topOperand({rangeMin, rangeMax, difficulty}: Level): number {
  return scaledTop(rangeMin, rangeMax, difficulty);
}

export function usesTables(skill: Skill): boolean {
  return skill === 'mul' || skill === 'div';
}

/** The partners of `operandB` that keep `operandA` from `min` to `max`. */
function rowWithin(
  skill: Skill,
  operandB: number,
  min: number,
  max: number,
): FactRow {
  switch (skill) {
    case 'add':
      return {skill, operandB, from: min, to: max};
    case 'sub':
      return {skill, operandB, from: 0, to: max - operandB};
    case 'mul': {
      const needsSmallFactor = operandB > TOP_TABLE && min <= TOP_TABLE;
      return {
        skill,
        operandB,
        from: min,
        to: needsSmallFactor ? TOP_TABLE : max,
      };
    }
    case 'div':
      return {
        skill,
        operandB,
        from: Math.ceil(min / operandB),
        to: Math.floor(max / operandB),
      };
  }
}

function rangeRows(level: Level, skill: Skill): Pool {
  const top = topOperand(level);
  const first = Math.max(level.rangeMin, skill === 'div' ? 1 : 0);
  const rows: FactRow[] = [];
  for (let operandB = first; operandB <= top; operandB++) {
    rows.push(rowWithin(skill, operandB, level.rangeMin, top));
  }
  return rows;
}

function tableRows(level: Level, skill: Skill): Pool {
  const {rangeMin, rangeMax, difficulty} = level;
  return [...new Set(usesTables(skill) ? level.tables : [])]
    .filter(table => table >= rangeMin && table <= rangeMax)
    .map(table => {
      const row = rowWithin(skill, table, rangeMin, rangeMax);
      return {
        ...row,
        to: scaledTop(row.from, Math.min(row.to, TOP_TABLE), difficulty),
      };
    });
}

export function bandOf(level: Level, skill: Skill): Band {
  const tables = tableRows(level, skill);
  // The range outranks the tables, and one fact alone would have to repeat.
  const rows = poolSize(tables) > 1 ? tables : rangeRows(level, skill);

  // A part of 0 makes any fact trivial, and so does a factor of 1.
  const least = usesTables(skill) ? 2 : 1;
  const main: FactRow[] = [];
  const trivial: FactRow[] = [];
  for (const row of rows) {
    const {operandB, from, to} = row;
    if (operandB < least || to < least) {
      trivial.push(row);
    } else if (from < least) {
      trivial.push({skill, operandB, from, to: least - 1});
      main.push({skill, operandB, from: least, to});
    } else {
      main.push(row);
    }
  }
  return poolSize(main) >= ENOUGH_FACTS
    ? {main, trivial, poor: false}
    : {main: rows, trivial: [], poor: true};
}
