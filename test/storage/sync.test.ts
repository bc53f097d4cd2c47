import {FakeCloud} from '../../dev/storage/fakeCloud';
import {MemoryStore} from '../../dev/storage/memoryStore';
import {TANGRAMS} from '../../src/config/catalogue';
import {OUTBOX_LIMIT, RECORDS_PER_BATCH} from '../../src/config/storage';
import type {CloudStore} from '../../src/services/storage';
import {newId} from '../../src/utils/ids';
import {SOLVED_SCORE, Tablet, textOf} from './support';

let cloudRows: MemoryStore;
let cloud: FakeCloud;
let one: Tablet;
let other: Tablet;
let sam: string;

async function syncAll(...tablets: Tablet[]) {
  for (const tablet of [...tablets, ...tablets]) {
    await tablet.settle();
  }
}

/** Restarts `one` on a connection whose calls a test can watch and replace. */
async function spyOnOne() {
  const real = cloud.connect(() => one.connection);
  const spy = {pull: jest.fn(real.pull), push: jest.fn(real.push)};
  one.cloud = {connect: (): CloudStore => spy};
  await one.relaunch();
  return {...spy, real};
}

beforeEach(async () => {
  cloudRows = new MemoryStore();
  cloud = new FakeCloud(cloudRows);
  one = await new Tablet(cloud).launch();
  other = await new Tablet(cloud).launch();
  sam = one.addPupil('Sam');
  await syncAll(one, other);
});

test('a game and a team reach the other tablet by themselves', async () => {
  one.store.saveTeam({id: newId(), name: 'Foxes', color: '#FF9482'});
  await one.solve(sam);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(other.score(sam)).toBe(SOLVED_SCORE);
  expect(await other.everything()).toEqual(await one.everything());
  expect(other.state.sync).toMatchObject({
    state: 'idle',
    syncedAt: expect.any(String),
  });
});

test('points won on two tablets add up, though one pushes late', async () => {
  one.connection = 'offline';
  await one.solve(sam, TANGRAMS[0]);
  await other.solve(sam, TANGRAMS[1]);
  await syncAll(one, other);
  one.connection = 'working';
  await syncAll(await one.relaunch(), other);
  expect(other.score(sam)).toBe(2 * SOLVED_SCORE);
  expect(await other.everything()).toEqual(await one.everything());
});

test('an edit wins over the one it replaces, on a clock that runs behind', async () => {
  other.clockErrorMs = -600_000;
  other.store.saveProfile({...other.profile(sam), name: 'Samuel'});
  await syncAll(other, one);
  expect([one.names(), other.names()]).toEqual([['Samuel'], ['Samuel']]);
});

test('edits in the same millisecond go to the greater device id', async () => {
  for (const tablet of [one, other]) {
    tablet.store.saveProfile({
      ...tablet.profile(sam),
      name: tablet.state.deviceId,
    });
  }
  await syncAll(one, other);
  const [, greater] = [one.state.deviceId, other.state.deviceId].sort();
  expect([one.names(), other.names()]).toEqual([[greater], [greater]]);
});

test('a deleted child leaves the cloud, and a later edit does not bring them back', async () => {
  await one.solve(sam);
  await syncAll(one, other);
  one.store.deleteProfile(sam);
  await other.solve(sam);
  other.store.saveProfile({...other.profile(sam), name: 'Samuel'});
  await syncAll(other, one);

  expect([one.names(), other.names()]).toEqual([[], []]);
  for (const text of [textOf(cloudRows), one.everyByte(), other.everyByte()]) {
    expect(text).not.toMatch(/Sam|operandA|bigTri/);
  }
});

test('an unfinished game is offered only on its own tablet', async () => {
  (await one.startGame(sam)).answer();
  await syncAll(one, other);
  expect(other.score(sam)).toBe(11);
  expect((await other.store.openPlayer(sam))!.unfinished).toBeUndefined();
  expect(one.state.hasUnfinished[sam]).toBe(true);
});

test.each(['offline', 'refuse'] as const)(
  'with the cloud on "%s", sync backs off and later catches up',
  async state => {
    const {pull} = await spyOnOne();
    one.connection = state;
    const game = await one.startGame(sam);
    for (let count = 0; count < 60; count++) {
      game.answer(false);
      await jest.advanceTimersByTimeAsync(10_000);
    }
    expect(pull.mock.calls.length).toBeLessThan(12);
    expect(one.state.sync!.state).toBe('unavailable');

    one.connection = 'working';
    await jest.advanceTimersByTimeAsync(330_000);
    expect(other.score(sam)).toBe(60);
  },
);

test('play is saved while the cloud does not answer, and synced afterwards', async () => {
  const {pull} = await spyOnOne();
  pull.mockReturnValueOnce(new Promise(() => {}));
  await jest.advanceTimersByTimeAsync(3000);
  expect(one.state.sync!.state).toBe('syncing');
  await one.solve(sam);
  await one.store.saved();

  one.connection = 'slow';
  await jest.advanceTimersByTimeAsync(120_000);
  expect(other.score(sam)).toBe(SOLVED_SCORE);
});

test('an answer given during a push is pushed too', async () => {
  const {push, real} = await spyOnOne();
  const game = await one.startGame(sam);
  game.answer();
  push.mockImplementationOnce(async records => {
    game.answer();
    await one.store.saved();
    await real.push(records);
  });
  await one.store.upkeep.sync();
  await other.settle();
  expect(other.score(sam)).toBe(22);
});

test('answers count though a rebuild comes between them and their game', async () => {
  const {push, real} = await spyOnOne();
  await one.solve(sam, TANGRAMS[0]);
  await other.solve(sam, TANGRAMS[1]);
  push.mockImplementationOnce(async records => {
    await real.push(records.filter(({kind}) => kind === 'log'));
    throw new Error('Cut off');
  });
  await one.store.upkeep.sync();
  await other.settle();
  await syncAll(one, other);
  expect(other.state.players[sam]!.summary.learning.memory.asked).toBe(14);
});

test('a store connected later gets everything, in bounded batches', async () => {
  one = await new Tablet().launchWithSample({pupils: 7, games: 25, days: 60});
  one.store.deleteProfile(one.state.profiles[1].id);
  const {push} = await spyOnOne();
  await syncAll(one, other);
  expect(other.state.profiles).toHaveLength(7);
  expect(await other.everything()).toEqual(await one.everything());
  const sizes = push.mock.calls.map(([records]) => records.length);
  expect(Math.max(...sizes)).toBe(RECORDS_PER_BATCH);
});

test('the outbox stays bounded through a long time offline', async () => {
  await one.solve(sam);
  const [{record}] = await one.history(sam);
  for (let count = 0; count < OUTBOX_LIMIT + 50; count++) {
    const gameId = newId();
    one.store.saveGame({
      ...record,
      game: {...record.game, id: gameId},
      participant: {...record.participant, gameId},
    });
  }
  await one.store.saved();
  expect(JSON.parse(one.storage.rows.get('outbox')!).waiting).toHaveLength(1);
  await syncAll(one, other);
  expect(other.state.totals[sam].games).toBe(OUTBOX_LIMIT + 51);
});

describe('a record in the cloud', () => {
  async function plant(change: object) {
    const [record] = await cloud.connect().pull(0);
    const updatedAt = '2030-01-01T00:00:00.000Z';
    const value = {...(record.value as object), updatedAt, totalScore: 999};
    await cloud.connect().push([{...record, updatedAt, value, ...change}]);
  }

  test('cannot set a score', async () => {
    await plant({});
    await other.settle();
    expect(other.profile(sam).updatedAt).toMatch(/^2030/);
    expect(other.score(sam)).toBe(0);
    expect(other.everyByte()).not.toContain('"totalScore":999');
  });

  test('that is damaged blocks nothing', async () => {
    await plant({value: {name: 7}});
    one.addPupil('Maya');
    await syncAll(one, other);
    expect(other.names()).toEqual(['Maya', 'Sam']);
  });

  test('from a newer app stops sync, and is left untouched', async () => {
    await plant({format: 2});
    const before = textOf(cloudRows);
    await one.solve(sam);
    await one.settle();
    expect(one.state.sync!.state).toBe('newerFormat');
    expect(textOf(cloudRows)).toBe(before);
  });
});
