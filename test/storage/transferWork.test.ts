import {SAMPLES} from '../../dev/sample';
import {FakeCloud} from '../../dev/storage/fakeCloud';
import {WORK_SLICE_MS} from '../../src/config/storage';
import type {CloudRecord, CloudStore} from '../../src/services/storage';
import {distinct, inBatches} from '../../src/storage/batches';
import {seededRandom, shuffled} from '../../src/utils/random';
import {pass, Tablet} from './support';

const isHistory = (key: string) => /\/(game|logs|sticker)\//.test(key);

const classOf = (sample: string, cloud?: Pick<FakeCloud, 'connect'>) =>
  new Tablet(cloud).launchWithSample({...SAMPLES[sample], pupils: 2});

/** What the work asks of storage, for each row of history that it ends with. */
async function costOf({storage, store}: Tablet, work: () => Promise<unknown>) {
  const reads = jest.spyOn(storage, 'getMany').mockClear();
  const writes = jest.spyOn(storage, 'setMany').mockClear();
  await work();
  await store.saved();
  const history = [...storage.rows].filter(([key]) => isHistory(key));
  const bytesOf = (rows: [string, string][]) =>
    rows.reduce((sum, [, text]) => sum + text.length, 0);
  const written = writes.mock.calls.flatMap(([rows]) => Object.entries(rows));
  const calls = reads.mock.calls.length + writes.mock.calls.length;
  return {
    calls: calls / history.length,
    reads: reads.mock.calls.flat(2).length / history.length,
    writes: written.length / history.length,
    bytes: bytesOf(written) / bytesOf(history),
  };
}

function recordingCloud() {
  const real = new FakeCloud().connect();
  const pushed: CloudRecord[] = [];
  const connect = (): CloudStore => ({
    pull: real.pull,
    push(records) {
      pushed.push(...records);
      return real.push(records);
    },
  });
  return {connect, pushed};
}

async function costsOfMoving(sample: string) {
  const cloud = new FakeCloud();
  const source = await classOf(sample, cloud);
  const restored = await new Tablet().launch();
  const synced = await new Tablet(cloud).launch();
  let file = '';
  const costs = [
    await costOf(source, async () => (file = await source.backUp())),
    await costOf(restored, () => restored.restore(file)),
    await costOf(source, () => source.store.upkeep.sync()),
    await costOf(synced, () => synced.store.upkeep.sync()),
  ];
  // Nothing was left for a later rebuild, which would go uncounted.
  const [{id}] = source.state.profiles;
  for (const {store} of [restored, synced]) {
    const {totals, learning} = (await store.readSummaries([id]))[id];
    expect(totals).toEqual(source.state.totals[id]);
    expect(learning.memory.asked).toBe(totals.answered);
  }
  return costs;
}

test.each(['halfTerm', 'year'])(
  'backup, restore and first sync handle each row of a %s about once',
  async sample => {
    for (const {calls, reads, writes, bytes} of await costsOfMoving(sample)) {
      expect(calls).toBeLessThan(0.15);
      expect(reads).toBeLessThan(1.1);
      expect(writes).toBeLessThan(1.3);
      expect(bytes).toBeLessThan(1.3);
    }
  },
);

test('a slow first sync in any order rebuilds the summaries once, at its end', async () => {
  const sent = recordingCloud();
  const source = await classOf('year', sent);
  await source.store.upkeep.sync();
  source.store.close();
  const cloud = new FakeCloud();
  for (const page of shuffled(inBatches(sent.pushed, 150), seededRandom(1))) {
    await cloud.connect().push(page);
  }

  const tablet = await new Tablet(cloud).launch();
  tablet.connection = 'slow';
  const {reads} = await costOf(tablet, () =>
    jest.advanceTimersByTimeAsync(120_000),
  );
  // Once each to merge, to rebuild and to write the snapshot.
  expect(reads).toBeLessThan(3);
  const [{id}] = source.state.profiles;
  const {learning} = (await tablet.store.readSummaries([id]))[id];
  expect(learning.memory.asked).toBe(3600);
});

test('a first sync sends what the tablet had, and nothing that it has just received', async () => {
  const cloud = recordingCloud();
  await (await classOf('week', cloud)).settle();
  cloud.pushed.length = 0;
  const tablet = await new Tablet(cloud).launch();
  const ada = tablet.addPupil('Ada');
  await tablet.settle();
  expect(tablet.names()).toEqual(['Ada', 'Maya', 'Sam']);
  expect(distinct(cloud.pushed.map(({ownerId}) => ownerId))).toEqual([ada]);
});

test('checking a long file pauses, so that its progress can be drawn', async () => {
  const text = await (await classOf('halfTerm')).backUp();
  const {store} = await new Tablet().launch();
  const step = jest.fn(() => pass(WORK_SLICE_MS));
  const plan = store.backups.inspect(
    {bytes: text.length, readText: async () => text},
    step,
  );
  let stepsBeforeFrame = 0;
  setTimeout(() => (stepsBeforeFrame = step.mock.calls.length));
  await jest.advanceTimersByTimeAsync(1000);
  expect(await plan).toMatchObject({status: 'ready'});
  expect(stepsBeforeFrame).toBe(1);
});
