import * as v from 'valibot';
import {newId} from '../utils/ids';
import {BLANK, type Disk} from './disk';
import type {RowCache} from './rowCache';
import {ROWS, SNAPSHOT_TO_IMPORT, type Row} from './rows';
import type {Patch} from './state';

/** Undefined unless the text is JSON that fits the schema. */
export function parsed<T>(
  schema: v.GenericSchema<unknown, T>,
  text: string,
): T | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, {
    abortEarly: true,
  });
  return result.success ? result.output : undefined;
}

/** One turn at the store. What it puts is written together or not at all. */
export class Transaction {
  /** Every row read or put in this turn; undefined where there is none. */
  readonly values = new Map<string, unknown>();
  readonly patches: Patch[] = [];
  /** Whether it changed something that sync and the snapshot carry. */
  changedRecords = false;
  private readonly changed = new Set<string>();
  private readonly unreadable = new Map<string, string>();

  constructor(
    private readonly disk: Disk,
    private readonly cache: RowCache,
  ) {}

  async get<T>(row: Row<T>): Promise<T | undefined> {
    if (!this.values.has(row.key)) {
      await this.load([row]);
    }
    return this.values.get(row.key) as T | undefined;
  }

  async getAll<T>(rows: readonly Row<T>[]): Promise<(T | undefined)[]> {
    await this.load(rows);
    return rows.map(({key}) => this.values.get(key) as T | undefined);
  }

  /** Reads rows in one call, ahead of the `get`s that need them. */
  async load(rows: readonly Row<unknown>[]): Promise<void> {
    const unread = new Map<string, Row<unknown>>();
    for (const row of rows.filter(({key}) => !this.values.has(key))) {
      if (this.cache.has(row.key)) {
        this.values.set(row.key, this.cache.get(row.key));
      } else {
        unread.set(row.key, row);
      }
    }
    if (unread.size === 0) {
      return;
    }
    const texts = await this.disk.read([...unread.keys()]);
    let lost = 0;
    for (const [key, row] of unread) {
      const text = texts.get(key) ?? BLANK;
      const value = text === BLANK ? undefined : parsed(row.schema, text);
      this.values.set(key, value);
      if (text !== BLANK && value === undefined) {
        this.unreadable.set(`aside/${newId()}/${key}`, text);
        this.changed.add(key);
        lost += Number(!row.derived);
      }
    }
    if (lost > 0) {
      // The cloud store or the snapshot may hold a good copy.
      this.put(ROWS.sync, undefined);
      this.put(ROWS.snapshot, SNAPSHOT_TO_IMPORT);
      this.changedRecords = true;
      await this.reportLoss(lost);
    }
  }

  /** Undefined removes the row. */
  put<T>(row: Row<T>, value: T | undefined): void {
    if (!this.values.has(row.key) || this.values.get(row.key) !== value) {
      this.values.set(row.key, value);
      this.changed.add(row.key);
    }
  }

  /** Changes what the screens see, once the turn is over. */
  show(patch: Patch): void {
    this.patches.push(patch);
  }

  /** Slow with a year of games: for repairs and deletion only. */
  async allKeys(): Promise<string[]> {
    return [...new Set([...(await this.disk.keys()), ...this.changed])];
  }

  /** Tells the adult of records that could not be read. */
  async reportLoss(count: number): Promise<void> {
    const setAside = count + ((await this.get(ROWS.setAside)) ?? 0);
    this.put(ROWS.setAside, setAside);
    this.show(({trouble}) => ({trouble: {...trouble, setAside}}));
  }

  foundDamage(): boolean {
    return this.unreadable.size > 0;
  }

  texts(): Map<string, string> {
    const texts = new Map(this.unreadable);
    for (const key of this.changed) {
      texts.set(key, JSON.stringify(this.values.get(key)) ?? BLANK);
    }
    return texts;
  }
}
