import type {BackOff} from './storage';

/** Ten multiplications within the times tables: the usual warm-up. */
export const STARTER_ACTIVITY = {
  skill: 'mul',
  questionCount: 10,
  rangeMin: 1,
  rangeMax: 12,
} as const;

/** Far more than a lesson holds; a provider that asks for more is at fault. */
export const MOST_ACTIVITY_QUESTIONS = 1000;

/** The next pupil picks one of these and need not type its code again. */
export const RECENT_ACTIVITIES = {count: 3, days: 7};

export const ACTIVITIES_PER_PAGE = 24;

/** As long as a child waits before being offered something else to do. */
export const ACTIVITY_PATIENCE_MS = 6_000;

/** How often an activity that has not come is asked for again. */
export const ACTIVITY_RETRY: BackOff = {firstMs: 2_000, longestMs: 10_000};

/** Keeps reporting out of the frames that show an answer's result. */
export const REPORT_DELAY_MS = 300;

export const REPORT_RETRY: BackOff = {firstMs: 5_000, longestMs: 300_000};

/** A provider that never answers must not hold up the other calls for good. */
export const BRIDGE_TIMEOUT_MS = 30_000;

/** A year group with every column of the school's register fits. */
export const CLASS_LIST_LIMITS = {characters: 100_000, pupils: 200};

/** Enough for a five-minute recap with the class. */
export const CLASS_MISSED_FACTS = 6;

export const PIN_LENGTH = 4;

/** After this long without a touch in the adults' area, the PIN is asked again. */
export const GATE_OPEN_MS = 3 * 60_000;

/** Slips that cost no wait. */
export const FREE_PIN_TRIES = 4;

/** Guessing takes weeks, yet a child's mashing never costs a teacher the lesson. */
export const PIN_RETRY: BackOff = {firstMs: 30_000, longestMs: 300_000};

/** Long enough for an adult to see the notice on Home and cancel it. */
export const PIN_RESET_MS = 24 * 3_600_000;
