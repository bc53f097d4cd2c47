import {
  ROWS_PER_TURN,
  SNAPSHOT_MAX_BYTES,
  SNAPSHOT_REST_MS_PER_BYTE,
} from '../config/storage';
import type {Files} from '../services/files';
import {derivedId} from '../utils/ids';
import {entriesOn} from './archive/lines';
import {mergeArchived} from './archive/merge';
import {openArchive} from './archive/read';
import {writeArchive} from './archive/write';
import {inBatches, present} from './batches';
import type {OnStep} from './catchUp';
import {readSnapshotNote} from './changes';
import type {Database} from './database';
import {readRoster} from './roster';
import {ROWS, type SnapshotNote} from './rows';

export const SNAPSHOT_PATH = 'snapshot/piecewise.jsonl';

/** Outside the folder that the phone backs up, which so never holds half a file. */
const DRAFT_PATH = 'drafts/snapshot.jsonl';

/** The one file that the phone's own backup carries. */
export class Snapshot {
  constructor(
    private readonly db: Database,
    private readonly files: Files,
    private readonly now: () => number,
  ) {}

  /**
   * Merges the file into a store that is new or has lost rows. Until that has
   * run to its end, in this launch or a later one, the file is not replaced.
   */
  async import(afterBatch: () => Promise<void>): Promise<void> {
    const {db, files} = this;
    if ((await db.read(readSnapshotNote)).state !== 'importing') {
      return;
    }
    if (await files.exists(SNAPSHOT_PATH)) {
      const {lines, fault} = openArchive(await files.readText(SNAPSHOT_PATH));
      if (fault === 'newer') {
        return;
      }
      let lost = fault ? 1 : 0;
      for (const batch of inBatches(lines, ROWS_PER_TURN)) {
        const read = present(batch.map(entriesOn));
        lost += batch.length - read.length;
        await db.read(tx => mergeArchived(tx, files, read.flat()));
        await afterBatch();
      }
      if (lost > 0) {
        await db.turn(tx => tx.reportLoss(lost));
      }
    }
    const {players, deleted} = await db.read(readRoster);
    const isUnused = players.length + deleted.length === 0;
    await this.note(() => ({state: isUnused ? 'fresh' : 'urgent'}));
  }

  /** Writes it if it is due. Otherwise returns how long it has still to rest. */
  async renew(onStep: OnStep, mayRest: boolean): Promise<number | void> {
    const {db, files} = this;
    const {state, writtenAt, bytes} = await db.read(readSnapshotNote);
    if (state === 'fresh' || state === 'importing') {
      return;
    }
    // By distance, so that a clock set back does not stretch the rest.
    const restMs =
      bytes * SNAPSHOT_REST_MS_PER_BYTE - Math.abs(this.now() - writtenAt);
    if (mayRest && state === 'stale' && restMs > 0) {
      return restMs;
    }

    await this.note(({state: current}) => ({
      state: current === 'importing' ? current : 'writing',
      bytes: 0,
    }));
    const {deviceId} = db.state.getState();
    // The dash sorts below any id, so a copy never replaces its original.
    const alias = `-${derivedId('snapshot', deviceId).slice(0, 6)}`;
    const written = await writeArchive(db, files, {
      path: DRAFT_PATH,
      createdAt: new Date(this.now()).toISOString(),
      maxBytes: SNAPSHOT_MAX_BYTES,
      rewrite: line => line.replaceAll(deviceId, alias),
      onStep,
    });
    // A row found damaged on the way may have its last good copy in the old file.
    if ((await db.read(readSnapshotNote)).state !== 'importing') {
      await files.move(DRAFT_PATH, SNAPSHOT_PATH);
      await this.note(({state: current}) => ({
        state: current === 'writing' ? 'fresh' : current,
        writtenAt: this.now(),
        bytes: written.bytes,
      }));
    }
  }

  private note(
    change: (note: SnapshotNote) => Partial<SnapshotNote>,
  ): Promise<void> {
    return this.db.read(async tx => {
      const note = await readSnapshotNote(tx);
      tx.put(ROWS.snapshot, {...note, ...change(note)});
    });
  }
}
