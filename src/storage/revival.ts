import type {GameRecord} from '../types/game';
import {derivedId} from '../utils/ids';
import {ownerOf, type Archived} from './entries';
import {stickerFor} from './stickers';

/**
 * A tombstone is for ever, so a deleted pupil comes back under a new id. It is
 * derived, so every device and every repeat of the restore gives the same one.
 */
export function livingId(id: string, deleted: readonly string[]): string {
  return deleted.includes(id)
    ? livingId(derivedId('revived', id), deleted)
    : id;
}

function gameOf(record: GameRecord, profileId: string): GameRecord {
  const {game, participant, transfers} = record;
  const moved = (id: string) => (id === participant.profileId ? profileId : id);
  return {
    ...record,
    game: {...game, winnerId: game.winnerId && moved(game.winnerId)},
    participant: {...participant, profileId},
    transfers: transfers.map(transfer => ({
      ...transfer,
      fromProfileId: moved(transfer.fromProfileId),
      toProfileId: moved(transfer.toProfileId),
    })),
  };
}

/** The same record, as that of the profile with this id. */
export function ownedBy(profileId: string, entry: Archived): Archived {
  if (ownerOf(entry) === profileId) {
    return entry;
  }
  switch (entry.kind) {
    case 'profile':
      return {...entry, value: {...entry.value, id: profileId}};
    case 'game':
      return {...entry, value: gameOf(entry.value, profileId)};
    case 'log':
      return {...entry, value: {...entry.value, profileId}};
    case 'attempt':
      return {...entry, value: {...entry.value, profileId}};
    case 'sticker': {
      const {tangramId, placed, earnedAt, updatedAt} = entry.value;
      const sticker = stickerFor(profileId, tangramId, placed, earnedAt);
      return {...entry, value: {...sticker, updatedAt}};
    }
    default:
      return entry;
  }
}
