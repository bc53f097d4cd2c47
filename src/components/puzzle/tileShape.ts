import {cornersOf, type Point} from '../../tangram/pieces';
import {centredOn, distanceBetween, type Pose} from '../../tangram/poses';
import type {PieceKind} from '../../types/tangram';

const ORIGIN: Point = {x: 0, y: 0};

/** Where the light comes from on the screen: above, and a little to the left. */
const LIGHT_DEGREES = -115;

/** A piece's unturned corners about its centroid, clockwise, in points. */
export function tileCorners(piece: PieceKind, unit: number): Point[] {
  return cornersOf(centredOn({piece, rotation: 0, flipped: false}, ORIGIN)).map(
    ({x, y}) => ({x: x * unit, y: y * unit}),
  );
}

/** Half the side of the square that a tile is drawn in, with room for its halo. */
export function tileReach(piece: PieceKind, unit: number): number {
  const extents = tileCorners(piece, unit).flatMap(({x, y}) => [x, y]);
  return Math.ceil(Math.max(...extents.map(Math.abs))) + 6;
}

/** The unit vector that points out of each side. */
export function outwardNormals(corners: readonly Point[]): Point[] {
  return corners.map((from, index) => {
    const to = corners[(index + 1) % corners.length];
    const length = distanceBetween(from, to);
    return {x: (to.y - from.y) / length, y: (from.x - to.x) / length};
  });
}

/** The same shape with every side moved inward by `depth`. */
export function inset(corners: readonly Point[], depth: number): Point[] {
  const normals = outwardNormals(corners);
  return corners.map(({x, y}, index) => {
    const a = normals[(index + corners.length - 1) % corners.length];
    const b = normals[index];
    const mitre = depth / (1 + a.x * b.x + a.y * b.y);
    return {x: x - (a.x + b.x) * mitre, y: y - (a.y + b.y) * mitre};
  });
}

/**
 * A tile's view is turned first and mirrored second, so that a flip on the
 * screen leaves this angle as it is.
 */
export function viewAngleOf({rotation, flipped}: Pose): number {
  return flipped ? -rotation : rotation;
}

/** The way to the light in the unturned drawing, so that it never turns with the tile. */
export function lightOn(pose: Pose): Point {
  const onScreen = pose.flipped ? 180 - LIGHT_DEGREES : LIGHT_DEGREES;
  const radians = ((onScreen - viewAngleOf(pose)) * Math.PI) / 180;
  return {x: Math.cos(radians), y: Math.sin(radians)};
}

/** The angle that looks like `angle` and is the shortest turn from `from`. */
export function nearestAngle(angle: number, from: number): number {
  return angle + 360 * Math.round((from - angle) / 360);
}
