import {createStore, type StoreApi} from 'zustand/vanilla';
import {SAVE_RETRY} from '../config/storage';
import type {KeyValueStore} from '../services/storage';
import {Disk, ReadFailure} from './disk';
import {RowCache} from './rowCache';
import {EMPTY_STATE, patched, type Patch, type StoreState} from './state';
import {delayAfter, Timers} from './timers';
import {Transaction} from './transaction';

export type Work<T> = (tx: Transaction) => Promise<T>;

/** Runs transactions one at a time and keeps the screens' state in step. */
export class Database {
  readonly state: StoreApi<StoreState> = createStore(() => EMPTY_STATE);
  readonly timers = new Timers();
  readonly disk: Disk;
  /** The state without the saves that still wait for their turn. */
  private committed = EMPTY_STATE;
  private readonly expected = new Map<Work<unknown>, Patch>();
  private readonly cache = new RowCache();
  private readonly failing = {reads: false, writes: false};
  private readonly listeners: (() => void)[] = [];
  private lastTurn: Promise<unknown> = Promise.resolve();
  private lastSave: Promise<unknown> = Promise.resolve();

  constructor(storage: KeyValueStore) {
    this.disk = new Disk(storage, this.timers, failing =>
      this.noteFailing('writes', failing),
    );
  }

  /** Rejects, having changed nothing, if a row cannot be fetched. */
  turn<T>(work: Work<T>): Promise<T> {
    const result = this.lastTurn.then(async () => {
      const tx = new Transaction(this.disk, this.cache);
      const value = await work(tx);
      this.commit(tx, this.expected.delete(work));
      return value;
    });
    this.lastTurn = result.catch(() => {});
    return result;
  }

  /** A turn that sees every save made so far. */
  read<T>(work: Work<T>): Promise<T> {
    return this.lastSave.then(() => this.turn(work));
  }

  /**
   * A turn that is tried until it succeeds, in order with other saves.
   * `expect` shows its outcome at once.
   */
  save<T>(work: Work<T>, expect?: Patch): Promise<T> {
    if (expect) {
      this.expected.set(work, expect);
    }
    const result = this.lastSave.then(() => this.persist(work));
    this.lastSave = result.catch(() => {});
    if (expect) {
      // Last, because a subscriber may answer with a save of its own.
      this.state.setState(expect);
    }
    // A promise of its own, so that a fault nobody awaits is still reported.
    return result.then(value => value);
  }

  /** Resolves when every save so far is on the disk. */
  async saved(): Promise<void> {
    await this.lastSave;
    await this.disk.written();
  }

  show(patch: Patch): void {
    this.committed = patched(this.committed, patch);
    this.publish();
  }

  onRecordsChanged(listener: () => void): void {
    this.listeners.push(listener);
  }

  private async persist<T>(work: Work<T>): Promise<T> {
    for (let failures = 1; ; failures++) {
      try {
        const value = await this.turn(work);
        this.noteFailing('reads', false);
        return value;
      } catch (error) {
        if (!(error instanceof ReadFailure)) {
          this.expected.delete(work);
          this.publish();
          throw error;
        }
        this.noteFailing('reads', true);
        await this.timers.sleep(delayAfter(failures, SAVE_RETRY));
      }
    }
  }

  private commit(tx: Transaction, wasExpected: boolean): void {
    const texts = tx.texts();
    if (texts.size > 0) {
      this.disk.write(texts);
    }
    tx.values.forEach((value, key) => this.cache.set(key, value));
    if (tx.patches.length > 0 || wasExpected) {
      this.committed = tx.patches.reduce(patched, this.committed);
      this.publish();
    }
    if (tx.changedRecords) {
      this.listeners.forEach(listener => listener());
    }
  }

  private publish(): void {
    this.state.setState(
      [...this.expected.values()].reduce(patched, this.committed),
      true,
    );
  }

  private noteFailing(what: 'reads' | 'writes', isFailing: boolean): void {
    if (this.failing[what] !== isFailing) {
      this.failing[what] = isFailing;
      const failing = this.failing.reads || this.failing.writes;
      this.show(({trouble}) => ({trouble: {...trouble, failing}}));
    }
  }
}
