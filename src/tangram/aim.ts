import {judgeDrop, type DropTargets, type DropVerdict} from './drop';
import {
  boundsOf,
  centroidOf,
  cornersOf,
  type Bounds,
  type Point,
} from './pieces';
import {encloses, isWithin} from './polygon';
import {centredOn, looksTheSame, plainPose, turnedBy, type Pose} from './poses';

/** What a piece can be put down on, in the figure's units. */
export interface Ground extends DropTargets {
  board: Bounds;
}

export interface Landing {
  verdict: DropVerdict;
  /** Where the piece comes to lie. Absent when it goes back to the tray. */
  centre?: Point;
}

/** What a piece in the right place needs next. Only a tap turns it by 45°. */
export type Correction = 'flip' | 'tap' | 'turnLeft' | 'turnRight';

export function correctionFor(pose: Pose, slot: Pose): Correction {
  if (plainPose(pose).flipped !== plainPose(slot).flipped) {
    return 'flip';
  }
  const turn = [90, -90, 180].find(degrees =>
    looksTheSame(turnedBy(pose, degrees), slot),
  );
  if (turn === undefined) {
    return 'tap';
  }
  return turn > 0 ? 'turnRight' : 'turnLeft';
}

/** The nearest centre at which the whole piece is on the board. */
export function slidOntoBoard(pose: Pose, centre: Point, board: Bounds): Point {
  const piece = boundsOf([centredOn(pose, centre)]);
  const push = (start: 'x' | 'y', length: 'width' | 'height') =>
    Math.max(0, board[start] - piece[start]) +
    Math.min(0, board[start] + board[length] - piece[start] - piece[length]);
  return {x: centre.x + push('x', 'width'), y: centre.y + push('y', 'height')};
}

/** The best that any of the aims achieves; a miss lies at the first of them. */
function land(pose: Pose, aims: readonly Point[], ground: Ground): Landing {
  const tries = aims.flatMap(aim => {
    const centre = slidOntoBoard(pose, aim, ground.board);
    return [aim, centre].map(point => ({
      centre,
      verdict: judgeDrop(centredOn(pose, point), ground),
    }));
  });
  for (const {verdict} of tries) {
    if (verdict.outcome === 'snap') {
      return {verdict, centre: centroidOf(verdict.slot)};
    }
  }
  return tries.find(({verdict}) => verdict.outcome !== 'loose') ?? tries[0];
}

/** Where a piece ends up when it is let go with its centroid at a point. */
export function landDropped(
  pose: Pose,
  centre: Point,
  ground: Ground,
): Landing {
  const verdict = judgeDrop(centredOn(pose, centre), ground);
  return verdict.outcome === 'snap' || isWithin(ground.board, centre)
    ? land(pose, [centre], ground)
    : {verdict: {outcome: 'loose'}};
}

/** A tap anywhere inside a slot aims at that slot's centroid. */
export function landTapped(pose: Pose, tap: Point, ground: Ground): Landing {
  const under = judgeDrop(centredOn(pose, tap), {
    ...ground,
    open: ground.open.filter(slot => encloses(cornersOf(slot), tap)),
    reach: Infinity,
  });
  const aims =
    under.outcome === 'loose' ? [tap] : [centroidOf(under.slot), tap];
  return land(pose, aims, ground);
}
