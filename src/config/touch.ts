/** Young children rest a finger on a button; the library gives up at 500 ms. */
export const SLOW_PRESS_MS = 10_000;

/** How far, in points, a finger may roll and still have pressed. */
export const PRESS_SLOP = 24;

/**
 * One visible overshoot, over in a fifth of a second. With the library's own
 * threshold, the button would go on redrawing unseen for as long again.
 */
export const PRESS_SPRING = {
  mass: 1,
  stiffness: 2000,
  damping: 40,
  energyThreshold: 1e-3,
};

/** Long enough that no tap or slow press deletes anything. */
export const HOLD_TO_CONFIRM_MS = 2000;

/** iOS takes a frame or two to put a dialog away, even without animation. */
export const DIALOG_GAP_MS = 100;
