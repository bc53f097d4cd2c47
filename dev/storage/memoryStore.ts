import type {KeyValueStore} from '../../src/services/storage';

export type StorageCall = keyof KeyValueStore;

/** async-storage in memory, with a switch that makes any call fail. */
export class MemoryStore implements KeyValueStore {
  readonly rows: Map<string, string>;
  /** Asked before each call. True makes it reject, having changed nothing. */
  fails: (call: StorageCall, keys: string[]) => boolean = () => false;

  constructor(rows: Iterable<[string, string]> = []) {
    this.rows = new Map(rows);
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.admit('getMany', keys);
    return Object.fromEntries(
      keys.map(key => [key, this.rows.get(key) ?? null]),
    );
  }

  async setMany(rows: Record<string, string>): Promise<void> {
    this.admit('setMany', Object.keys(rows));
    Object.entries(rows).forEach(([key, text]) => this.rows.set(key, text));
  }

  async removeMany(keys: string[]): Promise<void> {
    this.admit('removeMany', keys);
    keys.forEach(key => this.rows.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    this.admit('getAllKeys', []);
    return [...this.rows.keys()];
  }

  private admit(call: StorageCall, keys: string[]): void {
    if (this.fails(call, keys)) {
      throw new Error(`${call} failed`);
    }
  }
}
