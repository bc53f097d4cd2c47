import {FakeCloud} from '../../dev/storage/fakeCloud';
import {Tablet} from './support';

const SIZE = {pupils: 2, games: 4, days: 2};
const GARBAGE = '{"half a ro';

async function damage(tablet: Tablet, part: string, text = GARBAGE) {
  await tablet.store.saved();
  const key = [...tablet.storage.rows.keys()].find(each =>
    each.includes(part),
  )!;
  tablet.storage.rows.set(key, text);
  await tablet.launch();
  return key;
}

const setAside = ({storage}: Tablet) =>
  [...storage.rows].filter(([key]) => key.startsWith('aside/'));

test.each([
  'format',
  'device',
  'roster',
  '/card',
  '/learning',
  '/contents',
  '/month/',
])('a damaged %s row is set aside and worked out again', async part => {
  const tablet = await new Tablet().launchWithSample(SIZE);
  const before = await tablet.everything();
  const key = await damage(tablet, part);
  expect(await tablet.everything()).toEqual(before);
  await tablet.relaunch();
  expect(setAside(tablet)).toEqual([[expect.stringContaining(key), GARBAGE]]);
  expect(tablet.state.trouble.setAside).toBe(0);
});

describe.each(['/profile', '/game/', '/logs/', '/sticker/'])(
  'a damaged %s row',
  part => {
    test.each([GARBAGE, '{"valid":"but wrong"}'])(
      'of %s is set aside and reported once, and the rest opens',
      async text => {
        const tablet = await new Tablet().launchWithSample(SIZE);
        const before = await tablet.everything();
        const key = await damage(tablet, part, text);
        const unharmed = before.players.find(
          ({profile}) => !key.includes(profile.id),
        );
        expect((await tablet.everything()).players).toContainEqual(unharmed);

        await (await tablet.relaunch()).everything();
        expect(setAside(tablet)).toEqual([
          [expect.stringContaining(key), text],
        ]);
        expect(tablet.state.trouble.setAside).toBe(1);
        tablet.store.dismissSetAside();
        expect((await tablet.relaunch()).state.trouble.setAside).toBe(0);
      },
    );

    test.each(['snapshot', 'cloud'])('comes back from the %s', async source => {
      const tablet = new Tablet(
        source === 'cloud' ? new FakeCloud() : undefined,
      );
      const before = await (await tablet.launchWithSample(SIZE)).everything();
      await tablet.settle();
      if (source === 'cloud') {
        tablet.folder.rows.clear();
      }
      await damage(tablet, part);
      await tablet.everything();
      await jest.advanceTimersByTimeAsync(60_000);
      expect(await (await tablet.relaunch()).everything()).toEqual(before);
    });
  },
);

test('a damaged page of a long game hides none of its later answers', async () => {
  const tablet = await new Tablet().launch();
  const sam = tablet.addPupil('Sam');
  const game = await tablet.startGame(sam);
  Array.from({length: 120}, () => game.answer());
  await damage(tablet, `/logs/${game.gameId}/0`);
  expect((await tablet.history(sam))[0].logs).toHaveLength(70);
});

test('rows set aside are deleted with their profile', async () => {
  const tablet = await new Tablet().launchWithSample({...SIZE, pupils: 1});
  await damage(tablet, '/logs/');
  await tablet.everything();
  tablet.store.deleteProfile(tablet.state.profiles[0].id);
  await tablet.settle();
  expect(setAside(tablet)).toEqual([]);
});
