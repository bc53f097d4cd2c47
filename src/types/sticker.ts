import * as v from 'valibot';
import {IdSchema, KeySchema, StampSchema} from './fields';
import {ArrangementSchema} from './tangram';

/** Relative, because the iOS Documents folder moves on every update. */
export function stickerPath(profileId: string, stickerId: string): string {
  return `${stickerFolder(profileId)}/${stickerId}.png`;
}

export function stickerFolder(profileId: string): string {
  return `stickers/${profileId}`;
}

export const StickerSchema = v.pipe(
  v.object({
    id: IdSchema,
    profileId: IdSchema,
    tangramId: KeySchema,
    /** The child's own arrangement, from which the PNG can be drawn again. */
    placed: ArrangementSchema,
    imagePath: v.string(),
    earnedAt: StampSchema,
    updatedAt: StampSchema,
  }),
  // A record from a backup must not point the share sheet at another file.
  v.check(
    ({id, profileId, imagePath}) => imagePath === stickerPath(profileId, id),
  ),
);
export type Sticker = v.InferOutput<typeof StickerSchema>;
