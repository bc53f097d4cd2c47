import {SAMPLES} from '../../dev/sample';
import {MemoryStore} from '../../dev/storage/memoryStore';
import {LULL_MS, SNAPSHOT_MAX_BYTES} from '../../src/config/storage';
import {writeArchive} from '../../src/storage/archive/write';
import {Database} from '../../src/storage/database';
import {SNAPSHOT_PATH} from '../../src/storage/snapshot';
import {SOLVED_SCORE, Tablet} from './support';

const CLASS = {pupils: 3, games: 16, days: 120};

const snapshotOf = (tablet: Tablet) => tablet.files.readText(SNAPSHOT_PATH);

/** A new device, set up from a phone's own backup. */
async function setUpFrom(snapshot: string) {
  const tablet = new Tablet();
  await tablet.files.write(SNAPSHOT_PATH, snapshot, 'utf8');
  return tablet;
}

async function restoredFrom(snapshot: string) {
  const tablet = await (await setUpFrom(snapshot)).launch();
  await tablet.settle();
  return tablet;
}

let old: Tablet;
beforeEach(async () => {
  old = await new Tablet().launchWithSample(CLASS);
  await old.settle();
});

test('an empty store opens with the snapshot’s players, and their history follows', async () => {
  const fresh = await (await setUpFrom(await snapshotOf(old))).launch();
  expect(fresh.names()).toEqual(old.names());
  await jest.advanceTimersByTimeAsync(1);
  expect(await fresh.everything()).toEqual(await old.everything());
});

test('it holds neither the device id nor a picture', async () => {
  const ada = old.addPupil('Ada');
  await old.solve(ada);
  await old.files.write(
    old.state.players[ada]!.stickers[0].imagePath,
    'iVBORw0KGgo=',
    'base64',
  );
  await old.settle();
  const snapshot = await snapshotOf(old);
  expect(snapshot).not.toContain(old.state.deviceId);
  expect(snapshot).not.toContain('iVBOR');
  expect((await restoredFrom(snapshot)).score(ada)).toBe(SOLVED_SCORE);
});

test('it is never written during play, and is soon after', async () => {
  const before = await snapshotOf(old);
  const game = await old.startGame(old.state.profiles[0].id);
  for (let count = 0; count < 40; count++) {
    game.answer();
    await jest.advanceTimersByTimeAsync(LULL_MS - 1000);
  }
  expect(await snapshotOf(old)).toBe(before);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await snapshotOf(old)).toContain(game.gameId);
});

test('a change that the last launch left out is written by the next', async () => {
  old.addPupil('Ada');
  await old.relaunch();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(await snapshotOf(old)).toContain('"Ada"');
});

test('a deletion reaches it within seconds', async () => {
  old.store.deleteProfile(old.state.profiles[0].id);
  await jest.advanceTimersByTimeAsync(3000);
  expect(old.everyByte()).not.toContain('"Sam"');
  expect((await restoredFrom(await snapshotOf(old))).names()).toEqual([
    'Leo',
    'Maya',
  ]);
});

test('a write that fails keeps the last snapshot, and is tried again', async () => {
  const before = await snapshotOf(old);
  old.addPupil('Ada');
  old.folder.fails = call => call === 'setMany';
  await old.settle();
  expect(await snapshotOf(old)).toBe(before);
  old.folder.fails = () => false;
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await snapshotOf(old)).toContain('"Ada"');
});

test('an import cut off at any write goes on at the next launch', async () => {
  const expected = await old.everything();
  for (let cut = 1, writes = Infinity; cut <= writes; cut++) {
    const fresh = await setUpFrom(await snapshotOf(old));
    writes = 0;
    fresh.storage.fails = call => call === 'setMany' && ++writes >= cut;
    await fresh.launch();
    await jest.advanceTimersByTimeAsync(1);
    await (await fresh.launch()).settle();
    expect(await fresh.everything()).toEqual(expected);
  }
});

test('a damaged snapshot gives what it can, and the adult is told', async () => {
  const fresh = await restoredFrom((await snapshotOf(old)).slice(0, -2000));
  expect(fresh.state.profiles).toEqual(old.state.profiles);
  for (const {id} of old.state.profiles) {
    expect(fresh.score(id)).toBe(old.score(id));
  }
  expect(fresh.state.trouble.setAside).toBe(1);
});

test('a snapshot from a newer app is left untouched', async () => {
  const newer = (await snapshotOf(old)).replace(/"format":\d+/, '"format":99');
  const fresh = await restoredFrom(newer);
  await fresh.solve(fresh.addPupil('Ada'));
  await fresh.settle();
  expect(fresh.names()).toEqual(['Ada']);
  expect(await snapshotOf(fresh)).toBe(newer);
});

test('a pupil’s school year, with an activity a week, fits their share of it', async () => {
  const {pupils, ...year} = SAMPLES.year;
  const tablet = await new Tablet().launchWithSample({...year, pupils: 1});
  for (let week = 0; week < 40; week++) {
    await tablet.work(tablet.state.profiles[0].id, `week-${week}`, 1);
  }
  await tablet.settle();
  expect((await snapshotOf(tablet)).length).toBeLessThan(
    SNAPSHOT_MAX_BYTES / pupils,
  );
});

describe('over its limit', () => {
  async function squeezedTo(share: number) {
    const maxBytes = Math.floor((await snapshotOf(old)).length * share);
    const {complete} = await writeArchive(
      new Database(new MemoryStore(old.storage.rows)),
      old.files,
      {
        path: SNAPSHOT_PATH,
        createdAt: new Date().toISOString(),
        maxBytes,
        onStep() {},
      },
    );
    const snapshot = await snapshotOf(old);
    expect(complete).toBe(false);
    expect(snapshot.length).toBeLessThanOrEqual(maxBytes);

    const [before, after] = [
      await old.everything(),
      await (await restoredFrom(snapshot)).everything(),
    ];
    const rewards = ({players}: typeof before) =>
      players.map(({profile, totals, stickers}) => [
        profile,
        totals.score,
        stickers,
      ]);
    expect(rewards(after)).toEqual(rewards(before));
    return after.players.map(({games}) => ({
      newest: games[0],
      oldest: games.at(-1)!,
    }));
  }

  test('it leaves out the oldest logs first, and no point or sticker', async () => {
    for (const {newest, oldest} of await squeezedTo(0.8)) {
      expect([newest.logs.length, oldest.logs.length]).toEqual([10, 0]);
      expect(oldest.record.placed).toHaveLength(7);
    }
  });

  test('and then the oldest boards', async () => {
    const withoutLogs = (await snapshotOf(old)).indexOf('["log"');
    const share = (withoutLogs - 5000) / (await snapshotOf(old)).length;
    for (const {newest, oldest} of await squeezedTo(share)) {
      expect([
        newest.record.placed.length,
        oldest.record.placed.length,
      ]).toEqual([7, 0]);
    }
  });
});
