import type {PieceKind, Placement} from '../types/tangram';
import {centroidOf, type Point} from './pieces';

/** A piece and the way it faces, wherever it lies. */
export type Pose = Pick<Placement, 'piece' | 'rotation' | 'flipped'>;

export const TURN_STEP = 45;

/** Points nearer than this are one point: figures are rounded to six decimals. */
export const ROUNDING = 3e-5;

export function distanceBetween(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function wrapped(angle: number, period: number): number {
  return ((angle % period) + period) % period;
}

/** The one way of writing a pose that all poses of the same look share. */
export function plainPose({piece, rotation, flipped}: Pose): Pose {
  switch (piece) {
    case 'square':
      return {piece, rotation: wrapped(rotation, 90), flipped: false};
    case 'parallelogram':
      return {piece, rotation: wrapped(rotation, 180), flipped};
    default:
      return {
        piece,
        rotation: wrapped(rotation + (flipped ? 90 : 0), 360),
        flipped: false,
      };
  }
}

export function looksTheSame(a: Pose, b: Pose): boolean {
  if (a.piece !== b.piece) {
    return false;
  }
  const first = plainPose(a);
  const second = plainPose(b);
  return first.rotation === second.rotation && first.flipped === second.flipped;
}

/** One pose for each way that a piece can look. */
export function posesOf(piece: PieceKind): Pose[] {
  const poses = [false, true].flatMap(flipped =>
    Array.from({length: 360 / TURN_STEP}, (_, turns) => ({
      piece,
      rotation: turns * TURN_STEP,
      flipped,
    })),
  );
  return poses.filter(
    pose => poses.find(other => looksTheSame(other, pose)) === pose,
  );
}

/** Whether two placements cover the same ground, however each is written. */
export function isSameSlot(a: Placement, b: Placement): boolean {
  return (
    looksTheSame(a, b) &&
    distanceBetween(centroidOf(a), centroidOf(b)) < ROUNDING
  );
}

/** The placement that puts a pose's centroid on a point. */
export function centredOn(
  {piece, rotation, flipped}: Pose,
  centre: Point,
): Placement {
  const offset = centroidOf({piece, rotation, flipped, x: 0, y: 0});
  return {
    piece,
    x: centre.x - offset.x,
    y: centre.y - offset.y,
    rotation,
    flipped,
  };
}

export function turnedBy(
  {piece, rotation, flipped}: Pose,
  degrees: number,
): Pose {
  return {piece, rotation: wrapped(rotation + degrees, 360), flipped};
}

/** The pose's mirror image, left to right as the player sees it. */
export function mirrored({piece, rotation, flipped}: Pose): Pose {
  return {piece, rotation: wrapped(-rotation, 360), flipped: !flipped};
}
