import type {Placement} from '../types/tangram';
import {cornersOf, type Point} from './pieces';
import {distanceBetween, ROUNDING} from './poses';

export type Edge = readonly [from: Point, to: Point];

export function clockwiseCorners(placement: Placement): Point[] {
  const corners = cornersOf(placement);
  return placement.flipped ? corners.reverse() : corners;
}

/** Clockwise on the screen, so the piece is always on an edge's right. */
export function edgesOf(placement: Placement): Edge[] {
  const corners = clockwiseCorners(placement);
  return corners.map((corner, index) => [
    corner,
    corners[(index + 1) % corners.length],
  ]);
}

/** The parts of an edge along which no other edge runs back. */
function bareParts([from, to]: Edge, edges: readonly Edge[]): Edge[] {
  const length = distanceBetween(from, to);
  const dx = (to.x - from.x) / length;
  const dy = (to.y - from.y) / length;
  const along = ({x, y}: Point) => (x - from.x) * dx + (y - from.y) * dy;
  const onLine = ({x, y}: Point) =>
    Math.abs((x - from.x) * dy - (y - from.y) * dx) < ROUNDING;
  const pointAt = (far: number) => ({
    x: from.x + dx * far,
    y: from.y + dy * far,
  });

  const covered = edges
    .filter(edge => onLine(edge[0]) && onLine(edge[1]))
    .map(edge => ({start: along(edge[1]), end: along(edge[0])}))
    .filter(({start, end}) => start < end && start < length)
    .sort((a, b) => a.start - b.start);

  const parts: Edge[] = [];
  let reached = 0;
  for (const {start, end} of [...covered, {start: length, end: length}]) {
    if (start - reached > ROUNDING) {
      parts.push([pointAt(reached), pointAt(start)]);
    }
    reached = Math.max(reached, end);
  }
  return parts;
}

/** The rim of the silhouette and of its holes, in no particular order. */
export function rimOf(placements: readonly Placement[]): Edge[] {
  const edges = placements.flatMap(edgesOf);
  return edges.flatMap(edge => bareParts(edge, edges));
}
