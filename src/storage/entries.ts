import * as v from 'valibot';
import {AttemptSchema, KeptActivitySchema} from '../types/activity';
import {IdSchema, KeySchema, StampSchema} from '../types/fields';
import {GameRecordSchema} from '../types/game';
import {ProfileRecordSchema, TeamSchema} from '../types/profile';
import {QuestionLogSchema} from '../types/question';
import {StickerSchema} from '../types/sticker';

/** All that is left of a deleted profile or team. */
const TombstoneSchema = v.object({id: IdSchema, updatedAt: StampSchema});

function entryOf<const K extends string, S extends v.GenericSchema>(
  kind: K,
  value: S,
) {
  return v.object({kind: v.literal(kind), deviceId: KeySchema, value});
}

export const ENTRY_SCHEMAS = {
  profile: entryOf('profile', ProfileRecordSchema),
  team: entryOf('team', TeamSchema),
  game: entryOf('game', GameRecordSchema),
  log: entryOf('log', QuestionLogSchema),
  sticker: entryOf('sticker', StickerSchema),
  tombstone: entryOf('tombstone', TombstoneSchema),
};

export const EntrySchema = v.variant('kind', Object.values(ENTRY_SCHEMAS));

/** One version of a record, as it is stored, synced and backed up. */
export type Entry = v.InferOutput<typeof EntrySchema>;

export const ArchivedSchema = v.variant('kind', [
  ...EntrySchema.options,
  entryOf('activity', KeptActivitySchema),
  entryOf('attempt', v.object({profileId: IdSchema, attempt: AttemptSchema})),
]);

/** What a backup holds: entries, and the classwork that is never synced. */
export type Archived = v.InferOutput<typeof ArchivedSchema>;
export type Classwork = Exclude<Archived, Entry>;
export type EntryOf<K extends Archived['kind']> = Extract<Archived, {kind: K}>;

export function isEntry(record: Archived): record is Entry {
  return record.kind in ENTRY_SCHEMAS;
}

export function ofKind<K extends Archived['kind']>(
  kind: K,
  entries: readonly Archived[],
): EntryOf<K>[] {
  return entries.filter((entry): entry is EntryOf<K> => entry.kind === kind);
}

/** The profile or team whose deletion takes this record with it. */
export function ownerOf({kind, value}: Archived): string {
  switch (kind) {
    case 'game':
      return value.participant.profileId;
    case 'log':
    case 'sticker':
    case 'attempt':
      return value.profileId;
    default:
      return value.id;
  }
}

/** The same for every version of a record. */
export function identityOf(entry: Entry): string {
  const owned = `${ownerOf(entry)}/${entry.kind}`;
  switch (entry.kind) {
    case 'game':
      return `${owned}/${entry.value.game.id}`;
    case 'log':
      return `${owned}/${entry.value.id}`;
    case 'sticker':
      return `${owned}/${entry.value.tangramId}`;
    default:
      return owned;
  }
}

export interface Version {
  updatedAt: string;
  deviceId: string;
}

export function versionOf({deviceId, value}: Entry): Version {
  return {deviceId, updatedAt: value.updatedAt};
}

export function outranks(version: Version, other: Version): boolean {
  return version.updatedAt === other.updatedAt
    ? version.deviceId > other.deviceId
    : version.updatedAt > other.updatedAt;
}

/** After it, a stamp's year has six digits and no longer sorts as text. */
const LAST_STAMP = Date.UTC(10_000, 0) - 1;

/** An edit must win over what it replaces, even on a clock that runs behind. */
export function stampAbove(seen: string | undefined, now: number): string {
  const floor = Math.min(Date.parse(seen ?? '') + 1, LAST_STAMP);
  return new Date(floor > now ? floor : now).toISOString();
}
