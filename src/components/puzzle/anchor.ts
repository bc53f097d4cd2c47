import type {Bounds, Point} from '../../tangram/pieces';

/** The point that a bubble's tail touches, and the side that the bubble is on. */
export interface Anchor extends Point {
  side: 'above' | 'below' | 'left' | 'right';
}

/** Two lines at the largest text size, and the tail. */
const TALLEST_BUBBLE = 84;

/** The middle of a shape's outermost side along one axis, or its corner there. */
function tipOf(
  corners: readonly Point[],
  axis: keyof Point,
  extreme: (...values: number[]) => number,
): Point {
  const edge = extreme(...corners.map(corner => corner[axis]));
  const [a, b = a] = corners.filter(
    corner => Math.abs(corner[axis] - edge) < 1,
  );
  return {x: (a.x + b.x) / 2, y: (a.y + b.y) / 2};
}

/** Keeps the bubble off its subject, and off a column of pieces or tools. */
export function anchorOn(corners: readonly Point[], board: Bounds): Anchor {
  const [left, right, top, bottom] = (['x', 'y'] as const).flatMap(axis => [
    tipOf(corners, axis, Math.min),
    tipOf(corners, axis, Math.max),
  ]);
  const isLevelWithBoard = top.y < board.y + board.height;
  if (isLevelWithBoard && right.x < board.x) {
    return {...right, side: 'right'};
  }
  if (isLevelWithBoard && left.x > board.x + board.width) {
    return {...left, side: 'left'};
  }
  return top.y >= TALLEST_BUBBLE
    ? {...top, side: 'above'}
    : {...bottom, side: 'below'};
}
