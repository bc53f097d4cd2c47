/** Long enough to see the tick and swallow a double tap; short enough to keep a rhythm. */
export const RIGHT_PAUSE_MS = 750;

/** Time to read the right fact and look at its picture. */
export const MISS_PAUSE_MS = 3000;

/** A voice takes longer over the fact than the eye does. */
export const SPOKEN_FACT_MS = 1500;

/** A miss this soon after the question was a guess, not a try. */
export const HASTY_MS = 1500;

/**
 * Every answer scores a point, so mashing would pay better than thinking.
 * Each hasty miss after the first adds a step to the pause, up to a limit.
 */
export const HASTE_STEP_MS = 2000;
export const HASTE_STEPS = 3;

/** The burst of a right answer is over before the next question comes. */
export const BURST_MS = 700;

/** A half-screen puzzle stays in view while its last held piece snaps home. */
export const RETURN_TO_QUESTION_MS = 900;

/** Time to read who gave a piece. The note lies over the board, so it is brief. */
export const GIFT_NOTE_MS = 2500;

/** The seventh piece is seen to land before the celebration takes over. */
export const LAST_SNAP_MS = 450;
