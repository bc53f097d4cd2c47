import {OUTBOX_LIMIT} from '../config/storage';
import {distinct} from './batches';
import {
  partsOf,
  playerPrefix,
  ROWS,
  SNAPSHOT_TO_IMPORT,
  type Outbox,
  type SnapshotNote,
} from './rows';
import type {Transaction} from './transaction';

/**
 * A store that has never synced owes everything, which one key says. So the
 * outbox costs nothing until a cloud store starts to empty it.
 */
export async function readOutbox(tx: Transaction): Promise<Outbox> {
  return (
    (await tx.get(ROWS.outbox)) ?? {waiting: [ROWS.roster.key], sending: []}
  );
}

export async function readSnapshotNote(tx: Transaction): Promise<SnapshotNote> {
  return (await tx.get(ROWS.snapshot)) ?? SNAPSHOT_TO_IMPORT;
}

function wholePlayerKey(key: string): string {
  const {id} = partsOf(key);
  return key.startsWith(playerPrefix(id)) ? ROWS.contents(id).key : key;
}

export async function queueForSync(
  tx: Transaction,
  keys: readonly string[],
): Promise<void> {
  const outbox = await readOutbox(tx);
  const owed = new Set(outbox.waiting);
  if (owed.has(ROWS.roster.key)) {
    return;
  }
  const added = distinct(keys).filter(
    key => !owed.has(key) && !owed.has(wholePlayerKey(key)),
  );
  if (added.length > 0) {
    const waiting = [...outbox.waiting, ...added];
    tx.put(ROWS.outbox, {
      ...outbox,
      waiting:
        waiting.length > OUTBOX_LIMIT
          ? distinct(waiting.map(wholePlayerKey))
          : waiting,
    });
  }
}

/** A deletion is `urgent`: the snapshot is written again without its rest. */
export async function noteChange(
  tx: Transaction,
  state: 'stale' | 'urgent',
): Promise<void> {
  tx.changedRecords = true;
  const note = await readSnapshotNote(tx);
  if (![state, 'urgent', 'importing'].includes(note.state)) {
    tx.put(ROWS.snapshot, {...note, state});
  }
}
