import type {Files} from '../services/files';
import {stickerPath, type Sticker} from '../types/sticker';
import type {Placement} from '../types/tangram';
import {derivedId} from '../utils/ids';
import {present} from './batches';
import {readDerived} from './derived';
import type {EntryOf} from './entries';
import {ROWS} from './rows';
import {withSticker} from './state';
import type {Transaction} from './transaction';

/** A player has one sticker of a figure, with the same id on every device. */
export function stickerFor(
  profileId: string,
  tangramId: string,
  placed: Placement[],
  earnedAt: string,
): Sticker {
  const id = derivedId('sticker', profileId, tangramId);
  return {
    id,
    profileId,
    tangramId,
    placed,
    imagePath: stickerPath(profileId, id),
    earnedAt,
    updatedAt: earnedAt,
  };
}

export async function putSticker(
  tx: Transaction,
  files: Files,
  entry: EntryOf<'sticker'>,
): Promise<void> {
  const {profileId, tangramId, placed} = entry.value;
  const row = ROWS.sticker(profileId, tangramId);
  const previous = (await tx.get(row))?.value;
  const contents = await readDerived(tx, ROWS.contents(profileId));
  if (!contents.stickers.includes(tangramId)) {
    const stickers = [...contents.stickers, tangramId];
    tx.put(ROWS.contents(profileId), {...contents, stickers});
  }
  if (previous && JSON.stringify(previous.placed) !== JSON.stringify(placed)) {
    // A missing PNG is drawn again. One that stays shows an earlier solution.
    await files.remove(previous.imagePath).catch(() => {});
  }
  tx.put(row, entry);
  tx.show(withSticker(entry.value));
}

export async function readStickers(
  tx: Transaction,
  id: string,
): Promise<Sticker[]> {
  const {stickers} = await readDerived(tx, ROWS.contents(id));
  const entries = await tx.getAll(stickers.map(each => ROWS.sticker(id, each)));
  return present(entries).map(({value}) => value);
}
