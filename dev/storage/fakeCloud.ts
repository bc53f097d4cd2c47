import type {
  ArrivedRecord,
  CloudRecord,
  CloudStore,
  KeyValueStore,
} from '../../src/services/storage';
import {outranks} from '../../src/storage/entries';
import type {ProviderState} from '../switches';
import {MemoryStore} from './memoryStore';

const PAGE_SIZE = 500;
const SLOW_MS = 3000;

type Lock = <T>(work: () => Promise<T>) => Promise<T>;

function oneAtATime(): Lock {
  let last: Promise<unknown> = Promise.resolve();
  return work => (last = last.then(work, work));
}

const recordKey = ({ownerId, kind, id}: CloudRecord) =>
  kind === 'tombstone' ? tombstoneKey(ownerId) : `record/${ownerId}/${id}`;
const tombstoneKey = (ownerId: string) => `tombstone/${ownerId}`;

/** One account's cloud storage: a map of records, and their order of arrival. */
export class FakeCloud {
  constructor(
    private readonly map: KeyValueStore = new MemoryStore(),
    private readonly lock: Lock = oneAtATime(),
  ) {}

  /** One device's way to it. The switch is read at each call. */
  connect(state: () => ProviderState = () => 'working'): CloudStore {
    const call = async <T>(work: () => Promise<T>): Promise<T> => {
      if (state() === 'slow') {
        await new Promise(resolve => setTimeout(resolve, SLOW_MS));
      } else if (state() !== 'working') {
        throw new Error(state() === 'refuse' ? 'Refused' : 'Unreachable');
      }
      return this.lock(work);
    };
    return {
      pull: since => call(() => this.pull(since)),
      push: records => call(() => this.push(records)),
    };
  }

  private async lastArrival(): Promise<number> {
    return Number((await this.map.getMany(['last'])).last);
  }

  private async pull(since: number): Promise<ArrivedRecord[]> {
    const until = Math.min(since + PAGE_SIZE, await this.lastArrival());
    if (until <= since) {
      return [];
    }
    const keys = await this.map.getMany(
      Array.from({length: until - since}, (_, at) => `at/${since + at + 1}`),
    );
    const texts = await this.map.getMany(Object.values(keys).map(String));
    const records = Object.values(texts)
      .flatMap((text): ArrivedRecord[] => (text ? [JSON.parse(text)] : []))
      .filter(({arrivedAt}) => arrivedAt <= until)
      .sort((one, other) => one.arrivedAt - other.arrivedAt);
    return records.length > 0 ? records : this.pull(until);
  }

  private async push(records: CloudRecord[]): Promise<void> {
    let arrivedAt = await this.lastArrival();
    const held = await this.map.getMany(
      records.flatMap(record => [
        recordKey(record),
        tombstoneKey(record.ownerId),
      ]),
    );
    const rows: Record<string, string> = {};
    for (const record of records) {
      const key = recordKey(record);
      const isShutOut =
        record.kind !== 'tombstone' && held[tombstoneKey(record.ownerId)];
      if (
        !isShutOut &&
        (!held[key] || outranks(record, JSON.parse(held[key])))
      ) {
        held[key] = rows[key] = JSON.stringify({
          ...record,
          arrivedAt: ++arrivedAt,
        });
        rows[`at/${arrivedAt}`] = key;
      }
    }
    await this.map.setMany({...rows, last: `${arrivedAt}`});
    for (const {ownerId} of records.filter(({kind}) => kind === 'tombstone')) {
      const keys = await this.map.getAllKeys();
      await this.map.removeMany(
        keys.filter(key => key.startsWith(`record/${ownerId}/`)),
      );
    }
  }
}
