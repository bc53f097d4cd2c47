import type {Point} from '../../../src/tangram/pieces';
import {ROUNDING} from '../../../src/tangram/poses';

/**
 * A convex shape's extent along the two axes and the two diagonals. Every side
 * in a tangram is square to one of the four, so they describe it exactly.
 */
export type Spans = readonly {low: number; high: number}[];

const AXES: readonly Point[] = [
  {x: 1, y: 0},
  {x: 0, y: 1},
  {x: Math.SQRT1_2, y: Math.SQRT1_2},
  {x: Math.SQRT1_2, y: -Math.SQRT1_2},
];

export function spansOf(corners: readonly Point[]): Spans {
  return AXES.map(axis => {
    const along = corners.map(({x, y}) => x * axis.x + y * axis.y);
    return {low: Math.min(...along), high: Math.max(...along)};
  });
}

/** Whether one shape, which may be a line, cuts into the other. */
export function cutsInto(a: Spans, b: Spans): boolean {
  return a.every(
    ({low, high}, axis) =>
      low < b[axis].high - ROUNDING && b[axis].low < high - ROUNDING,
  );
}
