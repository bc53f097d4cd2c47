import {GRID_NUMBERS} from '../../progress';

export interface GridMetrics {
  width: number;
  /** The side of a cell. */
  side: number;
  /** The middle of a column. Column 0 holds the rows' numbers. */
  middleOf(column: number): number;
  fontSizeOf(number: number): number;
}

/** As a share of a cell. The rows' numbers have no box, so they need less. */
const HEAD_COLUMN = 0.8;

/** Whole points, because a phone cuts an Svg's size down to them. */
export function gridMetrics(room: number): GridMetrics {
  const side = Math.floor(room / (GRID_NUMBERS.length + HEAD_COLUMN));
  const head = Math.floor(side * HEAD_COLUMN);
  return {
    width: head + side * GRID_NUMBERS.length,
    side,
    middleOf: column =>
      column === 0 ? head / 2 : head + (column - 0.5) * side,
    // Small cells give all their room to the number, and large ones keep some air.
    fontSizeOf: number => Math.min(20, side * (number < 100 ? 0.62 : 0.53)),
  };
}
