/** A piece snaps when its centroid is within this share of the board's width. */
export const SNAP_SHARE = 0.08;

/**
 * Rim lengths, in square sides, that part the three difficulty marks. The big
 * square's rim is 11.3, and seven pieces lying apart have 34.1.
 */
export const EASY_RIM = 19.5;
export const HARD_RIM = 16.6;

/** Drops that fit nowhere, in a row, before the hint button lights up. */
export const MISSES_BEFORE_HINT = 3;

/** A board this size shows the smallest piece of the longest figure clearly. */
export const ROOMY_BOARD = {width: 320, height: 216};

/** In points. A finger rolls this far in a tap. */
export const DRAG_START = 10;

/** In points. A carried piece rides this far above the finger, to stay in view. */
export const DRAG_LIFT = 44;

/** A piece leaps to the finger quickly enough to feel held at once. */
export const PICK_UP_MS = 110;

/** A tile is at rest within a thousandth of the way that it came. */
const TILE_SPRING = {mass: 1, energyThreshold: 1e-6};

/** Slow enough for the eye to follow a new piece from the question to the tray. */
export const ARRIVAL_SPRING = {...TILE_SPRING, stiffness: 425, damping: 31};

/** One small overshoot, like a tile clicking home. */
export const SETTLE_SPRING = {...TILE_SPRING, stiffness: 2000, damping: 58};

export const DEPARTURE_MS = 380;
export const SPARKLE_MS = 520;
export const WIGGLE_BEAT_MS = 110;

/** Half a breath of whatever asks to be looked at. */
export const PULSE_MS = 520;

/** A slow reader's time for one short sentence. */
export const CAPTION_MS = 3200;

/** The first game's hand: it waits for the piece to land, then drags slowly. */
export const DEMO_DELAY_MS = 700;
export const DEMO_MS = 2800;
