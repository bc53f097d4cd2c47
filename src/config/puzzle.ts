/** A piece snaps when its centroid is within this share of the board's width. */
export const SNAP_SHARE = 0.08;

/**
 * Rim lengths, in square sides, that part the three difficulty marks. The big
 * square's rim is 11.3, and seven pieces lying apart have 34.1.
 */
export const EASY_RIM = 20;
export const HARD_RIM = 16;
