/** Young children rest a finger on a button; the library gives up at 500 ms. */
export const SLOW_PRESS_MS = 10_000;

/** How far, in points, a finger may roll and still have pressed. */
export const PRESS_SLOP = 24;

/** One visible overshoot, over in about a third of a second. */
export const PRESS_SPRING = {duration: 220, dampingRatio: 0.45};

/** Long enough that no tap or slow press deletes anything. */
export const HOLD_TO_CONFIRM_MS = 2000;

/** iOS takes a frame or two to put a dialog away, even without animation. */
export const DIALOG_GAP_MS = 100;
