/** Long enough to see the figure move twice, short enough for a tenth game. */
export const ALIVE_MS = 1900;

/** The sticker peels off, is held up to be admired, and drops into the album. */
export const PEEL_MS = 1900;

/** Older stickers came by sync or backup, and are drawn only when shared. */
export const FRESH_STICKER_MS = 60_000;
