import type {Bounds, Point} from './pieces';

/** For a convex polygon, wound either way. The drag calls it on the UI thread. */
export function encloses(corners: readonly Point[], {x, y}: Point): boolean {
  'worklet';
  const sides = corners.map((from, index) => {
    const to = corners[(index + 1) % corners.length];
    return (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);
  });
  return sides.every(side => side >= 0) || sides.every(side => side <= 0);
}

export function isWithin({x, y, width, height}: Bounds, point: Point): boolean {
  'worklet';
  return (
    point.x >= x &&
    point.x <= x + width &&
    point.y >= y &&
    point.y <= y + height
  );
}

export function middleOf({x, y, width, height}: Bounds): Point {
  return {x: x + width / 2, y: y + height / 2};
}

export function squareAround({x, y}: Point, side: number): Bounds {
  return {x: x - side / 2, y: y - side / 2, width: side, height: side};
}
