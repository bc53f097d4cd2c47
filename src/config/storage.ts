/** Raise it when an older app could no longer read a row or cloud record. */
export const FORMAT_VERSION = 1;

/** The same, for backup files and the snapshot. Raise it with the other. */
export const FILE_VERSION = 2;

/** SQLite binds at most 999 values in one statement on older Android. */
export const KEYS_PER_CALL = 900;

/** A game can run to any length, but an answer rewrites one page of it. */
export const LOGS_PER_PAGE = 50;

/** Enough that two players' answers never read the disk. */
export const CACHED_ROWS = 64;

export const GAMES_PER_PAGE = 20;

/** A list or count in view follows a long sync at this pace, not batch by batch. */
export const REREAD_MS = 500;

/** Long jobs take the store for this many rows at a time, then let play in. */
export const ROWS_PER_TURN = 50;

/** Work that waits on nothing pauses this often, for taps and progress. */
export const WORK_SLICE_MS = 50;

/** In one push or merge. A record changes at most five rows of its own. */
export const RECORDS_PER_BATCH = 150;

/** Past this, the outbox names whole players instead of their rows. */
export const OUTBOX_LIMIT = 1000;

export interface BackOff {
  firstMs: number;
  longestMs: number;
}

/** Quick, because unsaved answers are lost if the app closes meanwhile. */
export const SAVE_RETRY: BackOff = {firstMs: 100, longestMs: 5_000};

export const SYNC_RETRY: BackOff = {firstMs: 2_000, longestMs: 300_000};

/** A provider that never answers must not stop sync for good. */
export const SYNC_CALL_TIMEOUT_MS = 60_000;

/** Background work lets a launch or a burst of changes finish first. */
export const SETTLE_MS = 2_000;

/** About the time a pupil takes to move to another tablet. */
export const SYNC_POLL_MS = 20_000;

/** Android drops an app's whole backup above 25 MB. */
export const SNAPSHOT_MAX_BYTES = 19_000_000;

/** With no move for this long, nobody is playing and upkeep may run. */
export const LULL_MS = 20_000;

export const UPKEEP_RETRY: BackOff = {firstMs: 5_000, longestMs: 3_600_000};

/** The file library encodes text in JavaScript, so each append stays small. */
export const FILE_CHUNK_LENGTH = 128_000;

/** A family's snapshot is renewed within minutes, a full one in five hours. */
export const SNAPSHOT_REST_MS_PER_BYTE = 1;

/** Four school years of a class of 30. A backup is held in memory to restore. */
export const BACKUP_MAX_BYTES = 100_000_000;

/** No record comes near this, and Android cannot read a row over 2 MB. */
export const BACKUP_LINE_MAX_LENGTH = 500_000;

/** Every profile and team is read at start-up. */
export const BACKUP_MAX_PEOPLE = 2_000;

/** They share one row, which has to stay under Android's 2 MB. */
export const BACKUP_MAX_ACTIVITIES = 2_000;
