import type {Sticker} from '../types/sticker';
import {requiredContext} from './requiredContext';

/** Resolves once the sticker's PNG is at its `imagePath`, drawing it if it is missing. */
export const [StickerPictureContext, useStickerPicture] =
  requiredContext<(sticker: Sticker) => Promise<void>>('StickerPicture');
