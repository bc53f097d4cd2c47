import {cornersOf, type Point} from '../../src/tangram/pieces';
import type {Placement} from '../../src/types/tangram';

type Polygon = readonly Point[];

/** Above the error of six decimals, and below what the solver takes as one point. */
const TOLERANCE = 1e-5;
const PROBE_DISTANCE = 0.01;
const EIGHTH_TURNS = [0, 1, 2, 3, 4, 5, 6, 7];

function sidesOf(polygon: Polygon): [Point, Point][] {
  return polygon.map((from, i) => [from, polygon[(i + 1) % polygon.length]]);
}

function turned({x, y}: Point, eighths: number): Point {
  const cos = Math.cos((eighths * Math.PI) / 4);
  const sin = Math.sin((eighths * Math.PI) / 4);
  return {x: x * cos - y * sin, y: x * sin + y * cos};
}

/** How far two convex shapes reach into each other; negative when apart. */
function depthOf(a: Polygon, b: Polygon): number {
  const sides = [a, b].filter(shape => shape.length > 1).flatMap(sidesOf);
  return Math.min(
    ...sides.map(([from, to]) => {
      const length = Math.hypot(to.x - from.x, to.y - from.y);
      const across = ({x, y}: Point) =>
        (x * (to.y - from.y) - y * (to.x - from.x)) / length;
      const [first, second] = [a.map(across), b.map(across)];
      return Math.min(
        Math.max(...first) - Math.min(...second),
        Math.max(...second) - Math.min(...first),
      );
    }),
  );
}

export function piecesOverlap(a: Polygon, b: Polygon): boolean {
  return depthOf(a, b) > TOLERANCE;
}

export function piecesTouch(a: Polygon, b: Polygon): boolean {
  return depthOf(a, b) > -TOLERANCE;
}

function nearestOnSide(point: Point, [from, to]: [Point, Point]): Point {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along =
    ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy);
  const share = Math.max(0, Math.min(1, along));
  return {x: from.x + dx * share, y: from.y + dy * share};
}

/** Whether background narrower than `width` shows from a corner of `a` to `b`. */
export function gapShows(
  a: Polygon,
  b: Polygon,
  figure: readonly Polygon[],
  width: number,
): boolean {
  return a.some(corner =>
    sidesOf(b).some(side => {
      const {x, y} = nearestOnSide(corner, side);
      const middle = {x: (x + corner.x) / 2, y: (y + corner.y) / 2};
      return (
        Math.hypot(x - corner.x, y - corner.y) < width &&
        !figure.some(piece => piecesTouch(piece, [middle]))
      );
    }),
  );
}

/** Sides run at multiples of 45°, so one probe settles each eighth of a turn. */
function probesInside(corner: Point, figure: readonly Polygon[]): boolean[] {
  return EIGHTH_TURNS.map(eighths => {
    const step = turned({x: PROBE_DISTANCE, y: 0}, eighths + 0.5);
    const probe = {x: corner.x + step.x, y: corner.y + step.y};
    return figure.some(piece => piecesTouch(piece, [probe]));
  });
}

function isOutlineCorner(filled: boolean[]): boolean {
  const count = filled.filter(Boolean).length;
  const edges = filled.filter((here, i) => here !== filled[(i + 1) % 8]).length;
  const onStraightSide = edges === 2 && count === 4;
  return edges > 0 && !onStraightSide;
}

function keysOfEveryTurn(figure: readonly Polygon[]): string[] {
  const outline = figure
    .flat()
    .map(corner => ({corner, filled: probesInside(corner, figure)}))
    .filter(({filled}) => isOutlineCorner(filled));
  // An irrational scale keeps round offsets, such as 0.125, off a rounding edge.
  const cell = (length: number) => Math.round(length * 10 * Math.PI);
  return EIGHTH_TURNS.map(eighths => {
    const corners = outline.map(({corner}) => turned(corner, eighths));
    const left = Math.min(...corners.map(({x}) => x));
    const top = Math.min(...corners.map(({y}) => y));
    const marks = corners.map(({x, y}, i) => {
      const filled = EIGHTH_TURNS.map(
        k => +outline[i].filled[(k + 8 - eighths) % 8],
      );
      return `${cell(x - left)},${cell(y - top)},${filled.join('')}`;
    });
    return [...new Set(marks)].sort().join(' ');
  });
}

/** The same text for one outline, however it is filled, moved, turned or mirrored. */
export function silhouetteKey(targets: readonly Placement[]): string {
  const figure = targets.map(cornersOf);
  const mirrored = figure.map(piece => piece.map(({x, y}) => ({x: -x, y})));
  return [figure, mirrored].flatMap(keysOfEveryTurn).sort()[0];
}
