import * as v from 'valibot';

export const LANGUAGES = ['en', 'es', 'de', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Choices that belong to the device, so they are never synced. */
export const PreferencesSchema = v.object({
  sound: v.boolean(),
  haptics: v.boolean(),
  motion: v.picklist(['system', 'reduced', 'full']),
  highContrast: v.boolean(),
  leftHanded: v.boolean(),
  language: v.picklist(['system', ...LANGUAGES]),
  stickerSharing: v.boolean(),
});
export type Preferences = v.InferOutput<typeof PreferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  sound: true,
  haptics: true,
  motion: 'system',
  highContrast: false,
  leftHanded: false,
  language: 'system',
  stickerSharing: true,
};
