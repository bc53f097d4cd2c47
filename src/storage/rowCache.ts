import {CACHED_ROWS} from '../config/storage';
import {partsOf} from './rows';

const HISTORY_KINDS = ['game', 'logs', 'sticker'];

/**
 * The rows used last. History has a shelf of its own, so that a long job does
 * not push out the few rows that each of its turns needs.
 */
export class RowCache {
  private readonly history = new Map<string, unknown>();
  private readonly others = new Map<string, unknown>();

  has(key: string): boolean {
    return this.others.has(key) || this.history.has(key);
  }

  get(key: string): unknown {
    return this.others.get(key) ?? this.history.get(key);
  }

  set(key: string, value: unknown): void {
    const isHistory = HISTORY_KINDS.includes(partsOf(key).kind);
    const shelf = isHistory ? this.history : this.others;
    shelf.delete(key);
    shelf.set(key, value);
    if (shelf.size > CACHED_ROWS) {
      // A Map keeps its keys in order of insertion.
      const [stalest] = shelf.keys();
      shelf.delete(stalest);
    }
  }
}
