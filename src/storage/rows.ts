import * as v from 'valibot';
import {LearningSchema, TotalsSchema, type Learning} from '../progress';
import {CountSchema, IdSchema, KeySchema, StampSchema} from '../types/fields';
import {PreferencesSchema} from '../types/preferences';
import {QuestionLogSchema, type QuestionLog} from '../types/question';
import {ENTRY_SCHEMAS, type EntryOf} from './entries';

export interface Row<T> {
  key: string;
  schema: v.GenericSchema<unknown, T>;
  /** Can be worked out again, so damage to it loses nothing. */
  derived?: boolean;
}

function row<T>(key: string, schema: v.GenericSchema<unknown, T>): Row<T> {
  return {key, schema};
}

function derived<T>(key: string, schema: v.GenericSchema<unknown, T>): Row<T> {
  return {key, schema, derived: true};
}

const Ids = v.array(IdSchema);

const RosterSchema = v.object({
  /** Sync can bring a player's games before their profile. */
  players: Ids,
  teams: Ids,
  deleted: Ids,
  /** Deleted players whose rows and files are still to be removed. */
  erasing: Ids,
});
export type Roster = v.InferOutput<typeof RosterSchema>;

/** The little that Home shows of a player. */
const CardSchema = v.object({
  totals: TotalsSchema,
  unfinishedId: v.optional(IdSchema),
  /** The latest solo game, offered again once a game with others is over. */
  soloId: v.optional(IdSchema),
  lastAnswerAt: v.optional(StampSchema),
  /** Records that arrived out of order, and await a rebuild of the summary. */
  late: v.optional(CountSchema),
});
export type Card = v.InferOutput<typeof CardSchema>;

/** Where a player's other rows are. */
const ContentsSchema = v.object({
  /** `YYYY-MM`, newest first. */
  months: v.array(v.string()),
  stickers: v.array(KeySchema),
});
export type Contents = v.InferOutput<typeof ContentsSchema>;

/** `startedAt/gameId` for each game, newest first. */
const MonthSchema = v.array(v.string());

const LogPageSchema = v.array(QuestionLogSchema);

/** Keys of rows to push. A row that lists others stands for them all. */
const OutboxSchema = v.object({
  waiting: v.array(v.string()),
  sending: v.array(v.string()),
});
export type Outbox = v.InferOutput<typeof OutboxSchema>;

const SyncSchema = v.object({
  since: CountSchema,
  syncedAt: v.optional(StampSchema),
});

const SnapshotSchema = v.object({
  state: v.picklist(['importing', 'fresh', 'stale', 'urgent', 'writing']),
  writtenAt: CountSchema,
  bytes: CountSchema,
});
export type SnapshotNote = v.InferOutput<typeof SnapshotSchema>;

export const SNAPSHOT_TO_IMPORT: SnapshotNote = {
  state: 'importing',
  writtenAt: 0,
  bytes: 0,
};

export function playerPrefix(profileId: string): string {
  return `player/${profileId}/`;
}

/** Every row of the store. docs/stored-data.md describes each. */
export const ROWS = {
  format: derived('format', CountSchema),
  device: derived('device', IdSchema),
  roster: derived('roster', RosterSchema),
  // Partial, so that a setting added later does not spoil the others.
  preferences: row('preferences', v.partial(PreferencesSchema)),
  setAside: derived('set-aside', CountSchema),
  outbox: derived('outbox', OutboxSchema),
  sync: derived('sync', SyncSchema),
  snapshot: derived('snapshot', SnapshotSchema),
  team: (id: string): Row<EntryOf<'team'>> =>
    row(`team/${id}`, ENTRY_SCHEMAS.team),
  tombstone: (id: string): Row<EntryOf<'tombstone'>> =>
    row(`deleted/${id}`, ENTRY_SCHEMAS.tombstone),
  profile: (id: string): Row<EntryOf<'profile'>> =>
    row(`${playerPrefix(id)}profile`, ENTRY_SCHEMAS.profile),
  card: (id: string): Row<Card> =>
    derived(`${playerPrefix(id)}card`, CardSchema),
  learning: (id: string): Row<Learning> =>
    derived(`${playerPrefix(id)}learning`, LearningSchema),
  contents: (id: string): Row<Contents> =>
    derived(`${playerPrefix(id)}contents`, ContentsSchema),
  month: (id: string, month: string): Row<string[]> =>
    derived(`${playerPrefix(id)}month/${month}`, MonthSchema),
  game: (id: string, gameId: string): Row<EntryOf<'game'>> =>
    row(`${playerPrefix(id)}game/${gameId}`, ENTRY_SCHEMAS.game),
  logs: (id: string, gameId: string, page: number): Row<QuestionLog[]> =>
    row(`${playerPrefix(id)}logs/${gameId}/${page}`, LogPageSchema),
  sticker: (id: string, tangramId: string): Row<EntryOf<'sticker'>> =>
    row(`${playerPrefix(id)}sticker/${tangramId}`, ENTRY_SCHEMAS.sticker),
};

export interface KeyParts {
  kind: string;
  /** The player, team or deleted id that the row is about. */
  id: string;
  /** What tells it from that player's other rows of the kind. */
  name: string;
}

export function partsOf(key: string): KeyParts {
  const [folder, id, kind, ...name] = key.split('/');
  return {kind: folder === 'player' ? kind : folder, id, name: name.join('/')};
}
