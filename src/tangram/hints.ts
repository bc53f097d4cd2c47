import type {Placement} from '../types/tangram';
import type {Ground} from './aim';
import {centroidOf, PIECE_SET} from './pieces';
import {distanceBetween, looksTheSame, plainPose} from './poses';
import {handle, repose, selectedTile, type Hint, type Table} from './table';
import {isHeld, type Tile} from './tiles';

/** Of two slots for one kind: the nearer to a loose tile, or the one that a tray tile fits. */
export function slotFor(
  {pose, centre}: Tile,
  guide: readonly Placement[],
): Placement | undefined {
  const effort = (slot: Placement) =>
    centre
      ? distanceBetween(centre, centroidOf(slot))
      : Number(!looksTheSame(slot, pose));
  return guide
    .filter(({piece}) => piece === pose.piece)
    .sort((a, b) => effort(a) - effort(b))[0];
}

/** Large pieces have the fewest places to go, so they unlock the rest. */
function largestHeld(tiles: readonly Tile[]): Tile | undefined {
  const rank = ({pose}: Tile) => PIECE_SET.indexOf(pose.piece);
  return tiles.filter(isHeld).sort((a, b) => rank(a) - rank(b))[0];
}

/** The next step of help for the selected piece. The last step turns it. */
export function nextHint(table: Table, ground: Ground): Table {
  const tile =
    selectedTile(table) ??
    selectedTile({...table, selectedId: table.hint?.id}) ??
    largestHeld(table.tiles);
  const slot = tile && slotFor(tile, table.guide);
  if (!tile || !slot) {
    return table;
  }
  const hint: Hint =
    table.hint?.id === tile.id
      ? {...table.hint, step: table.hint.step === 1 ? 2 : 3}
      : {id: tile.id, step: 1, slot};
  const hinted = {...table, hint, misses: 0};
  return hint.step === 3
    ? repose(hinted, tile, plainPose(hint.slot), ground)
    : handle(hinted, tile);
}
