import type {
  ArrivedRecord,
  CloudRecord,
  CloudStore,
  KeyValueStore,
} from '../../src/services/storage';
import {distinct, inBatches} from '../../src/storage/batches';
import {outranks} from '../../src/storage/entries';
import type {ProviderState} from '../switches';
import {MemoryStore} from './memoryStore';

/** Each page has this many arrival stamps to give. */
const PAGE_SIZE = 500;
const PAGES_PER_PULL = 4;
const SLOW_MS = 3000;

type Lock = <T>(work: () => Promise<T>) => Promise<T>;
type Listing = Omit<ArrivedRecord, 'value' | 'format'>;

function oneAtATime(): Lock {
  let last: Promise<unknown> = Promise.resolve();
  return work => (last = last.then(work, work));
}

const pageKey = (page: number): string => `page/${page}`;
const pageOf = (arrivedAt: number): number =>
  Math.floor((arrivedAt - 1) / PAGE_SIZE);
const pagesBetween = (first: number, end: number): number[] =>
  Array.from({length: end - first}, (_, at) => first + at);

/**
 * One account's cloud storage. A push is kept as one row, since the fake runs
 * in the app's own thread and a row for each record would dwarf the app's work.
 */
export class FakeCloud {
  /** The latest version of each record on the first `pagesListed` pages. */
  private readonly listings = new Map<string, Listing>();
  private readonly deleted = new Set<string>();
  private pagesListed = 0;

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
      push: records =>
        call(async () => {
          for (const page of inBatches(records, PAGE_SIZE)) {
            await this.push(page);
          }
        }),
    };
  }

  private async countPages(): Promise<number> {
    return Number((await this.map.getMany(['pages'])).pages);
  }

  private async readPages(pages: number[]): Promise<ArrivedRecord[][]> {
    const keys = pages.map(pageKey);
    const texts = keys.length > 0 ? await this.map.getMany(keys) : {};
    return keys.map(key => JSON.parse(texts[key] ?? '[]'));
  }

  private async pull(since: number): Promise<ArrivedRecord[]> {
    const first = pageOf(since + 1);
    const end = first + PAGES_PER_PULL;
    const records = (await this.readPages(pagesBetween(first, end)))
      .flat()
      .filter(({arrivedAt}) => arrivedAt > since);
    return records.length === 0 && end < (await this.countPages())
      ? this.pull(end * PAGE_SIZE)
      : records;
  }

  private list(page: ArrivedRecord[]): void {
    for (const {id, kind, ownerId, updatedAt, deviceId, arrivedAt} of page) {
      this.listings.set(id, {
        id,
        kind,
        ownerId,
        updatedAt,
        deviceId,
        arrivedAt,
      });
      if (kind === 'tombstone') {
        this.deleted.add(ownerId);
      }
    }
    this.pagesListed++;
  }

  private async push(records: CloudRecord[]): Promise<void> {
    const page = await this.countPages();
    // Other tabs push to the same rows.
    const unlisted = await this.readPages(pagesBetween(this.pagesListed, page));
    unlisted.forEach(each => this.list(each));

    const buried = records
      .filter(({kind}) => kind === 'tombstone')
      .map(({ownerId}) => ownerId);
    const isShutOut = ({kind, ownerId}: CloudRecord | Listing): boolean =>
      kind !== 'tombstone' &&
      (this.deleted.has(ownerId) || buried.includes(ownerId));
    const taken = new Map<string, CloudRecord>();
    for (const record of records) {
      const held = taken.get(record.id) ?? this.listings.get(record.id);
      if (!isShutOut(record) && (!held || outranks(record, held))) {
        taken.set(record.id, record);
      }
    }
    if (taken.size === 0) {
      return;
    }

    const outdated = [
      ...[...taken.keys()].flatMap(id => this.listings.get(id) ?? []),
      ...(buried.length > 0 ? [...this.listings.values()] : []).filter(
        isShutOut,
      ),
    ];
    // The last record has the page's last stamp, so a pull reads no page twice.
    const firstStamp = (page + 1) * PAGE_SIZE - taken.size + 1;
    const arrived = [...taken.values()].map((record, at) => ({
      ...record,
      arrivedAt: firstStamp + at,
    }));
    await this.map.setMany({
      ...(await this.pagesWithout(outdated)),
      [pageKey(page)]: JSON.stringify(arrived),
      pages: `${page + 1}`,
    });
    this.list(arrived);
  }

  private async pagesWithout(gone: Listing[]): Promise<Record<string, string>> {
    const ids = new Set(gone.map(({id}) => id));
    const pages = distinct(gone.map(({arrivedAt}) => pageOf(arrivedAt)));
    return Object.fromEntries(
      (await this.readPages(pages)).map((records, at) => [
        pageKey(pages[at]),
        JSON.stringify(records.filter(({id}) => !ids.has(id))),
      ]),
    );
  }
}
