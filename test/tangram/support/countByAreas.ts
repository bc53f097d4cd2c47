import {cornersOf, PIECE_SET} from '../../../src/tangram/pieces';

/*
 * A second solver that shares no method with the real one. It knows no rim,
 * sweep or pose rules: it finds a sharp corner of the empty part by probing
 * around points, and tests a piece there by clipping polygons and adding areas.
 */

const PROBE = 1e-4;
const AREA_SLACK = 2e-5;
const EIGHTHS = [0, 1, 2, 3, 4, 5, 6, 7];

const cross = (a, b, p) =>
  (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
const after = (shape, i) => shape[(i + 1) % shape.length];
const areaOf = shape =>
  shape.reduce((sum, p, i) => sum + cross(shape[0], p, after(shape, i)), 0) / 2;
const wound = shape => (areaOf(shape) > 0 ? shape : shape.toReversed());
const holds = (shape, p) =>
  shape.every((a, i) => cross(a, after(shape, i), p) > 0);

function sharedArea(shape, window) {
  let kept = shape;
  window.forEach((a, side) => {
    const b = after(window, side);
    const next = [];
    kept.forEach((p, i) => {
      const q = after(kept, i);
      const [here, there] = [cross(a, b, p), cross(a, b, q)];
      if (here >= 0) {
        next.push(p);
      }
      if (here * there < 0) {
        const t = here / (here - there);
        next.push({x: p.x + (q.x - p.x) * t, y: p.y + (q.y - p.y) * t});
      }
    });
    kept = next;
  });
  return areaOf(kept);
}

const probeFrom = ({x, y}, eighth) => ({
  x: x + PROBE * Math.cos(((eighth + 0.5) * Math.PI) / 4),
  y: y + PROBE * Math.sin(((eighth + 0.5) * Math.PI) / 4),
});
const moved = (shape, x, y) => shape.map(p => ({x: p.x + x, y: p.y + y}));

/** The piece's distinct shapes with a corner at the origin. */
function shapesOf(piece) {
  const shapes = [false, true]
    .flatMap(flipped =>
      EIGHTHS.map(turns =>
        wound(cornersOf({piece, x: 0, y: 0, rotation: turns * 45, flipped})),
      ),
    )
    .flatMap(shape => shape.map(({x, y}) => moved(shape, -x, -y)));
  const coincide = (a, b) => areaOf(a) - sharedArea(a, b) < AREA_SLACK;
  return shapes.filter(a => shapes.find(b => coincide(a, b)) === a);
}

const SHAPES = Object.fromEntries(
  PIECE_SET.map(piece => [piece, shapesOf(piece)]),
);

export function countByAreas(targets) {
  const figure = targets.map(target => wound(cornersOf(target)));

  function sharpestCorner(laid) {
    const isEmpty = p =>
      figure.some(shape => holds(shape, p)) &&
      !laid.some(shape => holds(shape, p));
    let sharpest = {width: Infinity};
    for (const point of [...figure, ...laid].flat()) {
      const empty = EIGHTHS.map(eighth => isEmpty(probeFrom(point, eighth)));
      for (const start of EIGHTHS) {
        const width = EIGHTHS.findIndex(step => !empty[(start + step) % 8]);
        if (!empty[(start + 7) % 8] && width > 0 && width < sharpest.width) {
          sharpest = {width, point, probe: probeFrom(point, start)};
        }
      }
    }
    return sharpest;
  }

  function count(laid, left) {
    if (left.length === 0) {
      return 1;
    }
    const {point, probe} = sharpestCorner(laid);
    const areaIn = (shapes, shape) =>
      shapes.reduce((sum, other) => sum + sharedArea(shape, other), 0);
    let total = 0;
    for (const piece of new Set(left)) {
      for (const atOrigin of SHAPES[piece]) {
        const shape = moved(atOrigin, point.x, point.y);
        if (
          holds(shape, probe) &&
          areaIn(laid, shape) < AREA_SLACK &&
          areaOf(shape) - areaIn(figure, shape) < AREA_SLACK
        ) {
          total += count(
            [...laid, shape],
            left.toSpliced(left.indexOf(piece), 1),
          );
        }
      }
    }
    return total;
  }

  return count([], PIECE_SET);
}
