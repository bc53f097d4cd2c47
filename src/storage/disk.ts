import {KEYS_PER_CALL, SAVE_RETRY} from '../config/storage';
import type {KeyValueStore} from '../services/storage';
import {distinct, inBatches} from './batches';
import {delayAfter, type Timers} from './timers';

/**
 * The text of a row that does not exist. Removing is a call of its own, so a
 * transaction blanks a row and the key is tidied away afterwards.
 */
export const BLANK = '';

export class ReadFailure extends Error {}

async function reading<T>(call: () => Promise<T>): Promise<T> {
  try {
    return await call();
  } catch (error) {
    throw new ReadFailure(String(error));
  }
}

/**
 * Rows of text. Writes reach the store in order, each whole or not at all, and
 * are retried until they do. Reads see them at once.
 */
export class Disk {
  /** The first is being written; later writes are gathered into the last. */
  private readonly queue: Map<string, string>[] = [];
  private draining: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly timers: Timers,
    private readonly onFailing: (failing: boolean) => void,
  ) {}

  async read(keys: readonly string[]): Promise<Map<string, string>> {
    const texts = new Map<string, string>();
    for (const rows of this.queue) {
      for (const key of keys) {
        const queued = rows.get(key);
        if (queued !== undefined) {
          texts.set(key, queued);
        }
      }
    }
    const others = keys.filter(key => !texts.has(key));
    for (const batch of inBatches(others, KEYS_PER_CALL)) {
      const found = await reading(() => this.storage.getMany(batch));
      batch.forEach(key => texts.set(key, found[key] ?? BLANK));
    }
    return texts;
  }

  async keys(): Promise<string[]> {
    const queued = this.queue.flatMap(rows => [...rows.keys()]);
    const stored = await reading(() => this.storage.getAllKeys());
    return distinct([...stored, ...queued]);
  }

  write(rows: Map<string, string>): void {
    const last = this.queue[this.queue.length - 1];
    if (this.queue.length > 1 && last.size + rows.size <= KEYS_PER_CALL) {
      rows.forEach((text, key) => last.set(key, text));
    } else if (this.queue.push(rows) === 1) {
      this.draining = this.drain();
    }
  }

  /** Resolves when every write so far is stored, however long that takes. */
  written(): Promise<void> {
    return this.draining;
  }

  /** For rows that nothing reads or writes any more. */
  async erase(keys: readonly string[]): Promise<void> {
    for (const batch of inBatches(keys, KEYS_PER_CALL)) {
      await this.storage.removeMany(batch);
    }
  }

  private async drain(): Promise<void> {
    let failures = 0;
    while (this.queue.length > 0) {
      const rows = this.queue[0];
      try {
        await this.storage.setMany(Object.fromEntries(rows));
      } catch {
        this.onFailing(true);
        await this.timers.sleep(delayAfter(++failures, SAVE_RETRY));
        continue;
      }
      failures = 0;
      this.onFailing(false);
      // A blank row that stays behind still reads as absent.
      await this.erase(
        [...rows.keys()].filter(key => rows.get(key) === BLANK),
      ).catch(() => {});
      this.queue.shift();
    }
  }
}
