/** Every try counts for something, so a miss never feels like a loss. */
export const POINTS_PER_ANSWER = 1;

/** On top of the point for answering. */
export const POINTS_PER_CORRECT = 10;

export const POINTS_PER_TANGRAM = 100;

/**
 * Two children can pass one piece to and fro for ever. Only the latest gifts
 * are listed, so a game's state always fits one network frame.
 */
export const GIFTS_LISTED = 100;
