import {PIECE_KINDS, type Placement} from '../types/tangram';
import {isSameSlot, TURN_STEP} from './poses';

/*
 * Arrangements share most of their slots, so a figure's are packed as
 * "slots|arrangements". A slot is "kind,turns,flipped,x,y". An arrangement is
 * seven positions in the list of the figure's targets followed by those slots.
 */

function writeRows(rows: readonly number[][]): string {
  return rows.map(row => row.join(',')).join(' ');
}

function readRows(text: string): number[][] {
  return text.split(' ').map(row => row.split(',').map(Number));
}

export function packArrangements(
  arrangements: readonly (readonly Placement[])[],
  targets: readonly Placement[],
): string {
  const slots = [...targets];
  const positions = arrangements.map(arrangement =>
    arrangement.map(slot => {
      const known = slots.findIndex(other => isSameSlot(other, slot));
      return known >= 0 ? known : slots.push(slot) - 1;
    }),
  );
  const added = slots
    .slice(targets.length)
    .map(({piece, rotation, flipped, x, y}) => [
      PIECE_KINDS.indexOf(piece),
      rotation / TURN_STEP,
      Number(flipped),
      Number(x.toFixed(6)),
      Number(y.toFixed(6)),
    ]);
  return `${writeRows(added)}|${writeRows(positions)}`;
}

/** Arrangements that share a slot share its object. */
export function unpackArrangements(
  packed: string,
  targets: readonly Placement[],
): Placement[][] {
  const [added, positions] = packed.split('|').map(readRows);
  const slots = targets.concat(
    added.map(([kind, turns, flipped, x, y]) => ({
      piece: PIECE_KINDS[kind],
      x,
      y,
      rotation: turns * TURN_STEP,
      flipped: flipped === 1,
    })),
  );
  return positions.map(row => row.map(position => slots[position]));
}
