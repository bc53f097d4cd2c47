import {writeSample} from '../../dev/sample';
import {rebuildSummary} from '../../src/progress';
import {Tablet} from './support';

function watchCalls({storage}: Tablet) {
  const calls: {call: string; keys: string[]}[] = [];
  storage.fails = (call, keys) => calls.push({call, keys}) < 0;
  return calls;
}

const longestRow = ({storage}: Tablet) =>
  Math.max(...[...storage.rows.values()].map(text => text.length));

test('start-up makes the same two reads with a school year as with nothing', async () => {
  const startUp = async (games: number) => {
    const tablet = new Tablet();
    await writeSample(tablet.storage, {pupils: 2, games, days: 280});
    const calls = watchCalls(tablet);
    await tablet.launch();
    await jest.advanceTimersByTimeAsync(1000);
    return calls;
  };
  const withYear = await startUp(360);
  expect(withYear.map(({call}) => call)).toEqual(['getMany', 'getMany']);
  expect(withYear).toEqual(await startUp(0));
});

test('an answer is one write of four rows, and no read', async () => {
  const tablet = await new Tablet().launchWithSample({
    pupils: 1,
    games: 90,
    days: 70,
  });
  const game = await tablet.startGame(tablet.state.profiles[0].id);
  game.answer();
  await tablet.store.saved();

  const calls = watchCalls(tablet);
  game.answer();
  await tablet.store.saved();
  expect(calls.map(({call, keys}) => [call, keys.length])).toEqual([
    ['setMany', 4],
  ]);
});

test('no row grows with years of games', async () => {
  const after = async (years: number) =>
    longestRow(
      await new Tablet().launchWithSample({
        pupils: 1,
        games: 360 * years,
        days: 280 * years,
      }),
    );
  expect(await after(4)).toBeLessThan(1.25 * (await after(1)));
});

test('no row grows with a very long game', async () => {
  const tablet = await new Tablet().launch();
  const sam = tablet.addPupil('Sam');
  const game = await tablet.startGame(sam);
  const after = async (answers: number) => {
    Array.from({length: answers}, () => game.answer());
    await tablet.store.saved();
    return longestRow(tablet);
  };
  expect(await after(50)).toBe(await after(250));
  await tablet.relaunch();
  expect((await tablet.history(sam))[0].logs).toHaveLength(300);
});

test('without a cloud store, no outbox is kept', async () => {
  const tablet = await new Tablet().launch();
  await tablet.solve(tablet.addPupil('Sam'));
  await tablet.settle();
  expect(tablet.storage.rows.has('outbox')).toBe(false);
  expect(tablet.state.sync).toBeUndefined();
});

test('the sample class is seeded, and its summaries follow from its games', async () => {
  const size = {pupils: 7, games: 8, days: 10, uneven: true};
  const tablet = await new Tablet().launchWithSample(size);
  const twin = await new Tablet().launchWithSample(size);
  const all = await tablet.everything();
  expect(all).toEqual(await twin.everything());
  expect(tablet.state.trouble.setAside).toBe(0);
  for (const {games, totals} of all.players) {
    const records = games.map(({record}) => record);
    expect(
      rebuildSummary(
        records,
        games.flatMap(({logs}) => logs),
      ).totals,
    ).toEqual(totals);
  }
});
