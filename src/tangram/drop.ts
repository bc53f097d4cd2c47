import type {Placement} from '../types/tangram';
import {centroidOf} from './pieces';
import {distanceBetween, looksTheSame, plainPose} from './poses';

export type DropVerdict =
  | {outcome: 'snap' | 'needsTurn' | 'needsFlip'; slot: Placement}
  | {outcome: 'loose'};

export interface DropTargets {
  open: readonly Placement[];
  /** Those of the open slots that the player can see. They win over the rest. */
  drawn?: readonly Placement[];
  /** How far apart the centroids may be, in the figure's units. */
  reach: number;
}

export function judgeDrop(
  dropped: Placement,
  {open, drawn = [], reach}: DropTargets,
): DropVerdict {
  const centre = centroidOf(dropped);
  const near = open
    .filter(slot => slot.piece === dropped.piece)
    .map(slot => ({
      slot,
      hidden: Number(!drawn.includes(slot)),
      distance: distanceBetween(centroidOf(slot), centre),
    }))
    .filter(({distance}) => distance <= reach)
    .sort((a, b) => a.hidden - b.hidden || a.distance - b.distance)
    .map(({slot}) => slot);

  const fitting = near.find(slot => looksTheSame(slot, dropped));
  if (fitting) {
    return {outcome: 'snap', slot: fitting};
  }
  if (near.length === 0) {
    return {outcome: 'loose'};
  }
  const aimedAt = drawn.includes(near[0]) ? [near[0]] : near;
  const turnable = aimedAt.find(
    slot => plainPose(slot).flipped === plainPose(dropped).flipped,
  );
  return turnable
    ? {outcome: 'needsTurn', slot: turnable}
    : {outcome: 'needsFlip', slot: near[0]};
}
