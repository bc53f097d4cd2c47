/** A school week of games, and as many as the chart can show on a phone. */
export const RECENT_GAMES = 10;

export const CALENDAR_WEEKS = 4;

/** Enough to fill the calendar for a child who plays every day. */
export const RECENT_DAYS = CALENDAR_WEEKS * 7;

/** About three games: one good or bad game should not move a level. */
export const ANSWERS_TO_JUDGE_LEVEL = 20;

/** Between these, practice is neither idle nor discouraging. */
export const STEP_UP_ACCURACY = 0.9;
export const STEP_DOWN_ACCURACY = 0.6;

/** A child who is right but still counting is not ready for more. */
export const STEP_UP_SLOW_SHARE = 0.25;

/** As many facts as an adult would go through in one sitting. */
export const FACTS_TO_WORK_ON = 6;
