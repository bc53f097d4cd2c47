import {
  LULL_MS,
  SETTLE_MS,
  SYNC_POLL_MS,
  SYNC_RETRY,
  UPKEEP_RETRY,
} from '../config/storage';
import type {Files} from '../services/files';
import type {CloudStore} from '../services/storage';
import {catchUp} from './catchUp';
import type {Database} from './database';
import {Job} from './job';
import {Lull} from './lull';
import {eraseDeleted} from './people';
import {Snapshot} from './snapshot';
import {Sync} from './sync';

/** Decides when the store's background work runs. */
export class Upkeep {
  readonly lull: Lull;
  private readonly erasing: Job;
  private readonly tidying: Job;
  private readonly syncing?: Job;
  private hurried = 0;
  private onImported = () => {};

  constructor(
    private readonly db: Database,
    files: Files,
    now: () => number,
    cloud?: CloudStore,
  ) {
    const {timers} = db;
    const snapshot = new Snapshot(db, files, now);
    const sync = cloud && new Sync(db, files, now, cloud);
    this.lull = new Lull(timers);
    this.erasing = new Job(timers, UPKEEP_RETRY, () => eraseDeleted(db, files));
    this.tidying = new Job(timers, UPKEEP_RETRY, async () => {
      await this.lull.wait();
      await snapshot
        .import(() => this.paceImport())
        .finally(() => this.onImported());
      // Between the pages of a long sync, it would read all of it each time.
      if (sync?.isMoving() && this.hurried === 0) {
        return SETTLE_MS;
      }
      await catchUp(db, this.lull.wait);
      return snapshot.renew(this.lull.wait, this.hurried === 0);
    });
    if (sync) {
      this.syncing = new Job(timers, SYNC_RETRY, async () => {
        await sync.exchange();
        return SYNC_POLL_MS;
      });
    }
    db.onRecordsChanged(() => {
      void this.erasing.run();
      this.tidying.runAfter(SETTLE_MS);
      this.syncing?.runAfter(SETTLE_MS);
    });
  }

  /**
   * Resolves at once, except that an empty store waits for the first profiles
   * of a snapshot. Their history follows in the background.
   */
  async start(): Promise<void> {
    this.erasing.runAfter(SETTLE_MS);
    this.syncing?.runAfter(SETTLE_MS);
    if (this.hasProfiles()) {
      this.tidying.runAfter(LULL_MS);
      return;
    }
    await new Promise<void>(resolve => {
      this.onImported = resolve;
      void this.tidying.run();
    });
  }

  /** For an app that is leaving the screen: waits for no lull. Never rejects. */
  async runNow(): Promise<void> {
    this.lull.begin();
    const tidy = () => Promise.all([this.erasing.run(), this.tidying.run()]);
    this.hurried++;
    await Promise.all([tidy(), this.syncing?.run().then(tidy)]);
    this.hurried--;
  }

  /** Also ends a back-off. Does nothing without a cloud store. Never rejects. */
  async sync(): Promise<void> {
    await this.syncing?.run();
  }

  /** Launch waits for the first profiles, so until then nothing else may. */
  private async paceImport(): Promise<void> {
    if (this.hasProfiles()) {
      this.onImported();
      await this.db.saved();
      await this.lull.wait();
    }
  }

  private hasProfiles(): boolean {
    return this.db.state.getState().profiles.length > 0;
  }
}
