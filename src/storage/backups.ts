import {
  BACKUP_MAX_BYTES,
  ROWS_PER_TURN,
  WORK_SLICE_MS,
} from '../config/storage';
import type {Files, PickedFile} from '../services/files';
import {entriesOn} from './archive/lines';
import {mergeArchived} from './archive/merge';
import {writeArchive, type WrittenArchive} from './archive/write';
import {inBatches} from './batches';
import {catchUp, stretch, type OnStep} from './catchUp';
import type {Database} from './database';
import {ownerOf, type Archived} from './entries';
import type {Lull} from './lull';
import {
  planRestore,
  refusal,
  type Refusal,
  type RestorePlan,
} from './restorePlan';
import {ownedBy} from './revival';

const EXPORT_PATH = 'drafts/backup.jsonl';

/** The share of a restore spent merging. The rest rebuilds any summaries. */
const MERGE_SHARE = 0.85;

/** Backup files, which an adult moves between devices or keeps. */
export class Backups {
  constructor(
    private readonly db: Database,
    private readonly files: Files,
    private readonly now: () => number,
    private readonly lull: Lull,
  ) {}

  /** Writes one pupil, or all, to a file that lasts until `send` is done. */
  async make(
    profileId: string | undefined,
    send: (path: string) => Promise<void>,
    onStep: OnStep = () => {},
  ): Promise<WrittenArchive> {
    try {
      const written = await writeArchive(this.db, this.files, {
        path: EXPORT_PATH,
        createdAt: new Date(this.now()).toISOString(),
        maxBytes: BACKUP_MAX_BYTES,
        profileId,
        onStep: this.undisturbed(onStep),
      });
      await send(EXPORT_PATH);
      return written;
    } finally {
      await this.discardDraft();
    }
  }

  /** A file left by an app that was closed would outlive a deleted child. */
  discardDraft(): Promise<void> {
    return this.files.remove(EXPORT_PATH).catch(() => {});
  }

  async inspect(
    file: PickedFile,
    onStep: OnStep = () => {},
  ): Promise<RestorePlan | Refusal> {
    return file.bytes > BACKUP_MAX_BYTES
      ? refusal('oversized')
      : planRestore(
          this.db,
          await file.readText(),
          this.inSlices(this.undisturbed(onStep)),
        );
  }

  /**
   * Merges the file, a batch at a time; running it again finishes one that was
   * cut off. A deleted pupil comes back, and one of `deletedThere` goes, only
   * if their id in the plan is among those `agreed`.
   */
  async restore(
    {pupils, deletedThere, lines}: RestorePlan,
    agreed: readonly string[] = [],
    onStep: OnStep = () => {},
  ): Promise<void> {
    const {db, files} = this;
    const step = this.undisturbed(onStep);
    const idsHere = new Map(pupils.map(one => [one.profile.id, one.idHere]));
    const offered = pupils.filter(({standing}) => standing === 'deleted');
    const declined = [...offered.map(({profile}) => profile), ...deletedThere]
      .map(({id}) => id)
      .filter(id => !agreed.includes(id));
    const accepted = (entry: Archived): Archived[] => {
      const owner = ownerOf(entry);
      return declined.includes(owner)
        ? []
        : [ownedBy(idsHere.get(owner) ?? owner, entry)];
    };

    const batches = inBatches(lines, ROWS_PER_TURN);
    for (const [at, batch] of batches.entries()) {
      const entries = batch.flatMap(line => entriesOn(line) ?? []);
      // The last batch was being written while this one was parsed.
      await db.saved();
      await db.save(tx => mergeArchived(tx, files, entries.flatMap(accepted)));
      await step((MERGE_SHARE * (at + 1)) / batches.length);
    }
    await catchUp(db, stretch(step, MERGE_SHARE, 1));
    await db.saved();
    await step(1);
  }

  /** Checking new pupils reads no row, so nothing else lets the screen draw. */
  private inSlices(onStep: OnStep): OnStep {
    let sliceStart = this.now();
    return async done => {
      await onStep(done);
      if (Math.abs(this.now() - sliceStart) >= WORK_SLICE_MS) {
        await this.db.timers.sleep(0);
        sliceStart = this.now();
      }
    };
  }

  /** Keeps upkeep waiting while an adult does. */
  private undisturbed(onStep: OnStep): OnStep {
    return done => {
      this.lull.disturb();
      return onStep(done);
    };
  }
}
