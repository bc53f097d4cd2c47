import {findTangram} from '../config/catalogue';
import {slotFilledBy} from '../tangram';
import type {GameRecord} from '../types/game';
import type {Placement} from '../types/tangram';

/**
 * An update may have redrawn the figure of an unfinished game. Pieces that no
 * longer fit it go back to the tray.
 */
export function refitted(record: GameRecord): GameRecord {
  const {game, participant} = record;
  const tangram = findTangram(game.tangramId);
  if (!tangram || game.state !== 'playing') {
    return record;
  }
  const placed: Placement[] = [];
  const held = [...record.held];
  for (const placement of record.placed) {
    const slot = slotFilledBy(tangram, placed, placement);
    if (slot) {
      placed.push(slot);
    } else {
      // Each save has a later stamp, so a second redrawing repeats no id.
      const id = `${participant.profileId}:${record.updatedAt}:${held.length}`;
      held.push({id, piece: placement.piece});
    }
  }
  const piecesPlaced = Math.min(participant.piecesPlaced, placed.length);
  return {...record, participant: {...participant, piecesPlaced}, placed, held};
}
