import * as v from 'valibot';
import {
  FORMAT_VERSION,
  RECORDS_PER_BATCH,
  SYNC_CALL_TIMEOUT_MS,
} from '../config/storage';
import type {Files} from '../services/files';
import type {CloudRecord, CloudStore} from '../services/storage';
import {inBatches} from './batches';
import type {Database} from './database';
import {EntrySchema, identityOf, ownerOf, type Entry} from './entries';
import {merge} from './merge';
import {confirmSent, takeFromOutbox} from './outbox';
import {ROWS} from './rows';
import type {SyncStatus} from './state';
import type {Transaction} from './transaction';

function toCloudRecord(entry: Entry): CloudRecord {
  return {
    ...entry,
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

  /** False where it had to stop before a record of a newer format. */
  private async pullAll(): Promise<boolean> {
    for (;;) {
      let since = await this.db.turn(readCursor);
      const page = await this.inTime(this.cloud.pull(since));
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
        await this.db.saved();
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
    this.report({moved: this.status.moved + records.length});
  }

  private async pushAll(): Promise<void> {
    for (;;) {
      const entries = await this.db.read(takeFromOutbox);
      if (!entries) {
        return;
      }
      await this.db.saved();
      for (const batch of inBatches(entries, RECORDS_PER_BATCH)) {
        await this.inTime(this.cloud.push(batch.map(toCloudRecord)));
        this.report({moved: this.status.moved + batch.length});
      }
      await this.db.turn(confirmSent);
    }
  }

  private inTime<T>(call: Promise<T>): Promise<T> {
    return this.db.timers.within(SYNC_CALL_TIMEOUT_MS, call);
  }

  private report(change: Partial<SyncStatus>): void {
    const sync = {...this.status, ...change};
    this.status = sync;
    this.db.show(() => ({sync}));
  }
}
