import {FakeCloud} from '../../dev/storage/fakeCloud';
import {MemoryStore} from '../../dev/storage/memoryStore';
import {removeActivity} from '../../src/classroom/activities';
import {ACTIVITIES_ROW, REPORTS_ROW} from '../../src/classroom/rows';
import {gainsOf} from '../../src/storage';
import {SNAPSHOT_PATH} from '../../src/storage/snapshot';
import {Tablet, textOf} from './support';

let source: Tablet;
let target: Tablet;
let sam: string;
let maya: string;
let file: string;

async function setUpFromSnapshot() {
  await source.settle();
  const tablet = new Tablet();
  const snapshot = await source.files.readText(SNAPSHOT_PATH);
  await tablet.files.write(SNAPSHOT_PATH, snapshot, 'utf8');
  await (await tablet.launch()).settle();
  return tablet;
}

beforeEach(async () => {
  source = await new Tablet().launch();
  target = await new Tablet().launch();
  [sam, maya] = ['Sam', 'Maya'].map(name => source.addPupil(name));
  await source.work(sam, 'monday', 5);
  await source.work(maya, 'monday', 2);
  await source.work(maya, 'a/“Tuesday”', 1);
  file = await source.backUp();
});

test('a restore previews and adds activities and results, once', async () => {
  await target.store.readRow(ACTIVITIES_ROW);
  const gains = async () => gainsOf(await target.inspect(file), []);
  expect(await gains()).toMatchObject({activities: 2, results: 3});
  await target.restore(file);
  expect(target.state.deviceRows[ACTIVITIES_ROW.key]!.value).toHaveLength(2);
  expect(await target.classwork()).toEqual(await source.classwork());

  const once = target.everyByte();
  expect(await gains()).toMatchObject({activities: 0, results: 0});
  await target.restore(file);
  expect(target.everyByte()).toBe(once);
});

test('of two attempts, the one that got further stays', async () => {
  await target.restore(file);
  await target.work(maya, 'monday', 3);
  await source.work(maya, 'monday', 1);
  await source.work(maya, 'a/“Tuesday”', 2);
  await target.restore(await source.backUp());
  expect(await target.classwork()).toMatchObject([
    {results: {Maya: {answered: 3}}},
    {results: {Maya: {answered: 5}}},
  ]);
});

test('one pupil’s backup holds only the activities that they worked on', async () => {
  const text = await source.backUp(sam);
  expect(text).not.toContain(maya);
  await target.restore(text);
  expect(await target.classwork()).toMatchObject([
    {id: 'monday', results: {Sam: {progress: 1}}},
  ]);
});

test('a score that was never reported is owed by the restored device', async () => {
  await target.restore(file);
  expect(await target.store.readRow(REPORTS_ROW)).toEqual([
    {activityId: 'monday', profileId: sam, progress: 1, score: 55},
  ]);
});

test('a deleted pupil’s results go, and come back only with the pupil', async () => {
  const before = await source.classwork();
  await source.settle();
  source.store.deleteProfile(sam);
  source.store.deleteProfile(maya);
  await source.restore(file);
  await source.settle();
  expect(source.everyByte()).not.toContain('attempt');

  await source.restore(file, [sam, maya]);
  expect(await source.classwork()).toEqual(before);
});

test('the snapshot follows activities as they are set and removed, without play', async () => {
  await source.settle();
  await source.work(sam, 'friday', 0);
  expect(await (await setUpFromSnapshot()).classwork()).toEqual(
    await source.classwork(),
  );
  removeActivity(source.store, 'monday');
  expect(await (await setUpFromSnapshot()).classwork()).toMatchObject([
    {id: 'friday'},
    {results: {Maya: {answered: 1}}},
  ]);
});

test.each(['local/activities', 'local/attempt/monday'])(
  'a damaged %s row comes back from the snapshot',
  async ending => {
    const before = await source.classwork();
    await source.settle();
    const {rows} = source.storage;
    rows.set(
      [...rows.keys()].find(key => key.endsWith(ending))!,
      '{"half',
    );
    await (await source.launch()).classwork();
    await source.settle();
    expect(await source.classwork()).toEqual(before);
  },
);

test('restored classwork stays out of the cloud', async () => {
  const cloudRows = new MemoryStore();
  const tablet = await new Tablet(new FakeCloud(cloudRows)).launch();
  await tablet.restore(file);
  await tablet.settle();
  expect(textOf(cloudRows)).toContain('Maya');
  expect(textOf(cloudRows)).not.toContain('questionCount');
});
