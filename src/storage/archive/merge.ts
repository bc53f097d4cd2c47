import type {Files} from '../../services/files';
import type {AttemptKey} from '../../types/activity';
import {ACTIVITIES_ROW, attemptRow, queueing} from '../activityRows';
import {putDeviceRow} from '../deviceRows';
import {
  isEntry,
  ofKind,
  type Archived,
  type Classwork,
  type EntryOf,
} from '../entries';
import {mergeAndQueue, newsAmong} from '../merge';
import {enrol, readRoster} from '../roster';
import type {Transaction} from '../transaction';

function keyOf({value}: EntryOf<'attempt'>): AttemptKey {
  return {activityId: value.attempt.id, profileId: value.profileId};
}

/** An activity never changes, so it is news only if the device lacks it. */
async function newActivities(
  tx: Transaction,
  activities: EntryOf<'activity'>[],
): Promise<Classwork[]> {
  const byId = new Map(activities.map(each => [each.value.id, each]));
  (await tx.get(ACTIVITIES_ROW))?.forEach(({id}) => byId.delete(id));
  return [...byId.values()];
}

/** The attempt with more answers wins, so a finished one is never replaced. */
async function furtherAttempts(
  tx: Transaction,
  attempts: EntryOf<'attempt'>[],
): Promise<Classwork[]> {
  const {deleted} = await readRoster(tx);
  const living = attempts.filter(
    ({value}) => !deleted.includes(value.profileId),
  );
  const stored = await tx.getAll(living.map(keyOf).map(attemptRow));
  return living.filter(
    ({value}, at) => value.attempt.answered > (stored[at]?.answered ?? 0),
  );
}

async function newClasswork(
  tx: Transaction,
  records: readonly Archived[],
): Promise<Classwork[]> {
  return [
    ...(await newActivities(tx, ofKind('activity', records))),
    ...(await furtherAttempts(tx, ofKind('attempt', records))),
  ];
}

async function putAttempt(
  tx: Transaction,
  entry: EntryOf<'attempt'>,
): Promise<void> {
  const key = keyOf(entry);
  const {progress, score, scoreReported} = entry.value.attempt;
  await enrol(tx, key.profileId);
  await putDeviceRow(tx, attemptRow(key), entry.value.attempt);
  // The device that owed this report may be gone.
  if (progress === 1 && scoreReported === undefined) {
    await queueing({...key, progress, score}).apply(tx);
  }
}

/** What `mergeArchived` would add or change. */
export async function archivedNews(
  tx: Transaction,
  records: readonly Archived[],
): Promise<Archived[]> {
  return [
    ...(await newsAmong(tx, records.filter(isEntry))),
    ...(await newClasswork(tx, records)),
  ];
}

export async function mergeArchived(
  tx: Transaction,
  files: Files,
  records: readonly Archived[],
): Promise<void> {
  await mergeAndQueue(tx, files, records.filter(isEntry));
  const news = await newClasswork(tx, records);
  const added = ofKind('activity', news).map(({value}) => value);
  if (added.length > 0) {
    const all = [...((await tx.get(ACTIVITIES_ROW)) ?? []), ...added];
    await putDeviceRow(
      tx,
      ACTIVITIES_ROW,
      all.sort(
        (one, other) => Date.parse(other.addedAt) - Date.parse(one.addedAt),
      ),
    );
  }
  for (const entry of ofKind('attempt', news)) {
    await putAttempt(tx, entry);
  }
}
