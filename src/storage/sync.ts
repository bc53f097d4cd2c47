import * as v from 'valibot';
import {
  FORMAT_VERSION,
  RECORDS_PER_BATCH,
  REREAD_MS,
  SYNC_CALL_TIMEOUT_MS,
} from '../config/storage';
import type {Files} from '../services/files';
import type {CloudRecord, CloudStore} from '../services/storage';
import {inBatches} from './batches';
import type {Database} from './database';
import {EntrySchema, identityOf, ownerOf, type Entry} from './entries';
import {merge} from './merge';
import {confirmSent, spellOutOutbox, takeFromOutbox} from './outbox';
import {ROWS} from './rows';
import type {SyncStatus} from './state';
import type {Transaction} from './transaction';

function toCloudRecord(entry: Entry): CloudRecord {
  return {
    kind: entry.kind,
    deviceId: entry.deviceId,
    value: entry.value,
    id: identityOf(entry),
    ownerId: ownerOf(entry),
    updatedAt: entry.value.updatedAt,
    format: FORMAT_VERSION,
  };
}

/** A record that does not fit its schema stays in the cloud and blocks nothing. */
function readable(records: CloudRecord[]): Entry[] {
  return records.flatMap(record => {
    const result = v.safeParse(EntrySchema, record);
    return result.success ? [result.output] : [];
  });
}

async function readCursor(tx: Transaction): Promise<number> {
  return (await tx.get(ROWS.sync))?.since ?? 0;
}

export class Sync {
  private status: SyncStatus = {state: 'idle', moved: 0};
  private reportedAt = 0;

  constructor(
    private readonly db: Database,
    private readonly files: Files,
    private readonly now: () => number,
    private readonly cloud: CloudStore,
  ) {
    this.report({});
  }

  /**
   * Pulls first, so that nothing is sent of a child deleted elsewhere, and
   * nothing overwrites what a newer app wrote.
   */
  async exchange(): Promise<void> {
    try {
      await this.db.read(spellOutOutbox);
      const note = await this.db.read(tx => tx.get(ROWS.sync));
      this.report({state: 'syncing', moved: 0, syncedAt: note?.syncedAt});
      if (!(await this.pullAll())) {
        this.report({state: 'newerFormat'});
        return;
      }
      await this.pushAll();
      const syncedAt = new Date(this.now()).toISOString();
      await this.db.turn(async tx =>
        tx.put(ROWS.sync, {since: await readCursor(tx), syncedAt}),
      );
      this.report({state: 'idle', syncedAt});
    } catch (error) {
      this.report({state: 'unavailable'});
      throw error;
    }
  }

  /** Whether an exchange that has moved records is still going on. */
  isMoving(): boolean {
    return this.status.state === 'syncing' && this.status.moved > 0;
  }

  /** False where it had to stop before a record of a newer format. */
  private async pullAll(): Promise<boolean> {
    for (;;) {
      let since = await this.db.turn(readCursor);
      const page = await this.inTime(this.cloud.pull(since));
      // The last page was being written while this one was fetched.
      await this.db.saved();
      const records = page.filter(({arrivedAt}) => arrivedAt > since);
      if (records.length === 0) {
        return true;
      }
      if (records.some(({format}) => format > FORMAT_VERSION)) {
        return false;
      }
      for (const batch of inBatches(records, RECORDS_PER_BATCH)) {
        const reached = batch[batch.length - 1].arrivedAt;
        await this.db.read(tx => this.takeIn(tx, batch, since, reached));
        since = reached;
      }
    }
  }

  /** The cursor moves in the same write as the records that it has passed. */
  private async takeIn(
    tx: Transaction,
    records: CloudRecord[],
    from: number,
    to: number,
  ): Promise<void> {
    await merge(tx, this.files, readable(records));
    // Damage found meanwhile has wound the cursor back, to pull everything.
    if ((await readCursor(tx)) === from) {
      tx.put(ROWS.sync, {since: to, syncedAt: this.status.syncedAt});
    }
    this.count(records.length);
  }

  private async pushAll(): Promise<void> {
    let entries = await this.db.read(takeFromOutbox);
    while (entries) {
      await this.db.saved();
      for (const batch of inBatches(entries, RECORDS_PER_BATCH)) {
        await this.inTime(this.cloud.push(batch.map(toCloudRecord)));
        this.count(batch.length);
      }
      entries = await this.db.read(async tx => {
        await confirmSent(tx);
        return takeFromOutbox(tx);
      });
    }
  }

  private inTime<T>(call: Promise<T>): Promise<T> {
    return this.db.timers.within(SYNC_CALL_TIMEOUT_MS, call);
  }

  private count(records: number): void {
    this.status = {...this.status, moved: this.status.moved + records};
    if (Math.abs(this.now() - this.reportedAt) >= REREAD_MS) {
      this.report({});
    }
  }

  private report(change: Partial<SyncStatus>): void {
    const sync = {...this.status, ...change};
    this.status = sync;
    this.reportedAt = this.now();
    this.db.show(() => ({sync}));
  }
}
