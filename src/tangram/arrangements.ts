import {OTHER_ARRANGEMENTS} from '../config/arrangements';
import type {PieceKind, Placement, Tangram} from '../types/tangram';
import {unpackArrangements} from './packing';
import {PIECE_SET} from './pieces';
import {isSameSlot} from './poses';

/** Seven slots that fill a figure. */
export type Arrangement = readonly Placement[];

const unpacked = new WeakMap<Tangram, readonly Arrangement[]>();

/** Every way to fill the figure, its stored one first. */
export function arrangementsOf(tangram: Tangram): readonly Arrangement[] {
  let arrangements = unpacked.get(tangram);
  if (!arrangements) {
    const {id, category, targets} = tangram;
    const others = OTHER_ARRANGEMENTS[category]?.[id];
    arrangements = [
      targets,
      ...(others ? unpackArrangements(others, targets) : []),
    ];
    unpacked.set(tangram, arrangements);
  }
  return arrangements;
}

/** The empty slots of each arrangement that agrees with the placed pieces. */
function waysToFinish(
  tangram: Tangram,
  placed: readonly Placement[],
): Placement[][] {
  const arrangements = arrangementsOf(tangram);
  const filled = new Set(
    [...new Set(arrangements.flat())].filter(slot =>
      placed.some(piece => isSameSlot(piece, slot)),
    ),
  );
  return arrangements
    .map(slots => slots.filter(slot => !filled.has(slot)))
    .filter(empty => empty.length === PIECE_SET.length - placed.length);
}

/** Every slot that can be filled next, each listed once. */
export function openSlots(
  tangram: Tangram,
  placed: readonly Placement[],
): Placement[] {
  return [...new Set(waysToFinish(tangram, placed).flat())];
}

/** The open slot that a placement fills, or nothing if it may not stand. */
export function slotFilledBy(
  tangram: Tangram,
  placed: readonly Placement[],
  placement: Placement,
): Placement | undefined {
  return openSlots(tangram, placed).find(slot => isSameSlot(slot, placement));
}

/**
 * The empty slots that outlines, hints and ready-turned pieces follow. They
 * come from the first arrangement still possible, so they change only when a
 * placement rules that one out.
 */
export function guidingSlots(
  tangram: Tangram,
  placed: readonly Placement[],
): Placement[] {
  return waysToFinish(tangram, placed)[0] ?? [];
}

/** One entry for each piece of the set that is not among `present`, largest first. */
export function missingKinds(
  present: readonly {piece: PieceKind}[],
): PieceKind[] {
  const missing = [...PIECE_SET];
  for (const {piece} of present) {
    const index = missing.indexOf(piece);
    if (index >= 0) {
      missing.splice(index, 1);
    }
  }
  return missing;
}
