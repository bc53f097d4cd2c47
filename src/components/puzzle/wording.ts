import type {TFunction} from 'i18next';
import {boundsOf, centroidOf} from '../../tangram/pieces';
import {plainPose, type Pose} from '../../tangram/poses';
import {isHeld, type Tile} from '../../tangram/tiles';
import type {Placement, Tangram} from '../../types/tangram';

const AREAS = [
  ['topLeft', 'top', 'topRight'],
  ['left', 'middle', 'right'],
  ['bottomLeft', 'bottom', 'bottomRight'],
] as const;

/** Poses that look the same read the same, so a listener can match piece to place. */
function describePose(t: TFunction, pose: Pose): string {
  const {piece, rotation, flipped} = plainPose(pose);
  return t(flipped ? 'puzzle.poseFlipped' : 'puzzle.pose', {
    piece: t(`puzzle.pieces.${piece}`),
    degrees: rotation,
  });
}

export function describeTile(t: TFunction, tile: Tile): string {
  const whereHeld = tile.centre ? 'loose' : 'tray';
  return t(`puzzle.tile.${isHeld(tile) ? whereHeld : 'placed'}`, {
    pose: describePose(t, tile.pose),
  });
}

export function describeSlot(
  t: TFunction,
  slot: Placement,
  {targets}: Tangram,
): string {
  const figure = boundsOf(targets);
  const {x, y} = centroidOf(slot);
  const row = Math.floor((3 * (y - figure.y)) / figure.height);
  const column = Math.floor((3 * (x - figure.x)) / figure.width);
  return t(`puzzle.slot.${AREAS[row][column]}`, {pose: describePose(t, slot)});
}
