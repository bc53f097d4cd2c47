import * as v from 'valibot';
import {TANGRAMS} from '../../src/config/catalogue';
import {deviceRow, openStore, rowChange} from '../../src/storage';
import {newId} from '../../src/utils/ids';
import {pass, SOLVED_SCORE, Tablet} from './support';

const DAY_MS = 86_400_000;
let tablet: Tablet;
let sam: string;

beforeEach(async () => {
  tablet = await new Tablet().launch();
  sam = tablet.addPupil('Sam');
});

test('profiles, teams, settings, games and stickers are there after a restart', async () => {
  const {deviceId} = tablet.state;
  tablet.store.saveTeam({id: newId(), name: 'Foxes', color: '#FF9482'});
  tablet.store.setPreferences({sound: false});
  await tablet.solve(sam, TANGRAMS[0], 2);
  const before = await tablet.everything();

  await tablet.relaunch();
  expect(tablet.state).toMatchObject({
    deviceId,
    preferences: {sound: false, haptics: true},
    profiles: [{name: 'Sam'}],
    totals: {[sam]: {score: SOLVED_SCORE + 2}},
  });
  expect(await tablet.everything()).toEqual(before);
  expect(before.players[0].games[0].logs).toHaveLength(9);
  expect(before.players[0].stickers).toHaveLength(1);
});

test('play leaves the list of profiles alone, and a backup has each total score', async () => {
  await tablet.store.saved();
  const {profiles} = tablet.state;
  await tablet.solve(sam);
  expect(await tablet.backUp()).toContain(`"totalScore":${SOLVED_SCORE}`);
  expect(tablet.state.profiles).toBe(profiles);
});

test('the next question knows of an answer before anything is written', async () => {
  const game = await tablet.startGame(sam);
  game.answer(false);
  game.answer(true);
  const atOnce = tablet.state.players[sam]!.summary;
  expect(atOnce.totals).toMatchObject({score: 12, answered: 2});
  expect(atOnce.learning.memory.asked).toBe(2);
  await tablet.store.saved();
  expect(tablet.state.players[sam]!.summary).toEqual(atOnce);
});

test('an unfinished game is offered again until it ends', async () => {
  const game = await tablet.startGame(sam);
  game.answer();
  await tablet.relaunch();
  expect(tablet.state.hasUnfinished[sam]).toBe(true);
  expect((await tablet.store.openPlayer(sam))!.unfinished).toMatchObject({
    game: {id: game.gameId},
    held: [expect.anything()],
  });

  await tablet.solve(sam);
  await tablet.relaunch();
  expect(tablet.state.hasUnfinished[sam]).toBe(false);
});

test('an answer saved twice is logged once', async () => {
  (await tablet.startGame(sam)).answer();
  const [{record, logs}] = await tablet.history(sam);
  tablet.store.saveGame(record, {log: logs[0]});
  expect((await tablet.history(sam))[0].logs).toEqual(logs);
  expect(tablet.state.players[sam]!.summary.learning.memory.asked).toBe(1);
});

test('solving a figure again keeps one sticker, and drops a picture that no longer fits', async () => {
  const [figure] = TANGRAMS;
  await tablet.solve(sam, figure);
  const [{imagePath}] = tablet.state.players[sam]!.stickers;
  await tablet.files.write(imagePath, 'AAAA', 'base64');

  await tablet.solve(sam, {...figure, targets: [...figure.targets].reverse()});
  await tablet.relaunch();
  expect((await tablet.store.openPlayer(sam))!.stickers).toMatchObject([
    {imagePath},
  ]);
  expect(await tablet.files.exists(imagePath)).toBe(false);
});

test('past games come newest first, a page at a time, across months', async () => {
  const played: string[] = [];
  for (let count = 0; count < 12; count++) {
    pass(9 * DAY_MS);
    played.unshift(await tablet.solve(sam));
  }
  const pages: string[][] = [];
  let before: string | undefined;
  do {
    const page = await tablet.store.listGames(sam, {before, limit: 4});
    pages.push(page.games.map(({game}) => game.id));
    before = page.next;
  } while (before);
  expect(pages).toEqual([0, 4, 8].map(from => played.slice(from, from + 4)));
});

test('deleting a profile leaves only a tombstone, whatever is saved late', async () => {
  const maya = tablet.addPupil('Maya');
  const note = deviceRow('note', v.string(), sam);
  await tablet.solve(maya);
  await tablet.solve(sam);
  await tablet.files.write(
    tablet.state.players[sam]!.stickers[0].imagePath,
    'AAAA',
    'base64',
  );
  tablet.store.writeRow(note, 'about Sam');
  const running = await tablet.startGame(sam);
  const profile = tablet.profile(sam);
  await tablet.settle();

  tablet.store.deleteProfile(sam);
  expect(tablet.names()).toEqual(['Maya']);
  running.answer();
  tablet.store.saveProfile(profile);
  tablet.store.writeRow(note, 'more about Sam');
  await jest.advanceTimersByTimeAsync(30_000);

  expect(tablet.everyByte()).not.toContain('Sam');
  const keys = [...tablet.storage.rows.keys(), ...tablet.folder.rows.keys()];
  expect(keys.filter(key => key.includes(sam))).toEqual([`deleted/${sam}`]);
  expect(await tablet.store.openPlayer(sam)).toBeUndefined();
  expect(await tablet.history(sam)).toEqual([]);
  await tablet.relaunch();
  expect(tablet.state.profiles).toMatchObject([{id: maya}]);
  expect(tablet.score(maya)).toBe(SOLVED_SCORE);
});

test('deleting a team leaves its members without one', async () => {
  const teamId = newId();
  tablet.store.saveTeam({id: teamId, name: 'Foxes', color: '#FF9482'});
  tablet.store.saveProfile({...tablet.profile(sam), teamId});
  tablet.store.deleteTeam(teamId);
  expect(tablet.profile(sam).teamId).toBeUndefined();
  await tablet.relaunch();
  expect(tablet.state.teams).toEqual([]);
  expect(tablet.profile(sam).teamId).toBeUndefined();
});

test('device rows are updated in order, saved with a game, and never backed up', async () => {
  const row = deviceRow('visits', v.array(v.string()));
  const adding =
    (word: string) =>
    (words: string[] = []) => [...words, word];
  await tablet.solve(sam);
  const [{record}] = await tablet.history(sam);
  tablet.store.updateRow(row, adding('first'));
  tablet.store.saveGame(record, {rows: [rowChange(row, adding('second'))]});
  await tablet.relaunch();
  expect(await tablet.store.readRow(row)).toEqual(['first', 'second']);
  expect(await tablet.backUp()).not.toContain('second');

  tablet.store.writeRow(row, undefined);
  await tablet.relaunch();
  expect(tablet.everyByte()).not.toContain('visits');
});

test('a record that could not be read back is refused when it is saved', () => {
  expect(() =>
    tablet.store.saveProfile({...tablet.profile(sam), name: ''}),
  ).toThrow();
  expect(tablet.names()).toEqual(['Sam']);
});

describe('a store that cannot be opened is left untouched', () => {
  async function statusOfOpening() {
    const before = tablet.everyByte();
    const {status} = await openStore({
      storage: tablet.storage,
      files: tablet.files,
    });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(tablet.everyByte()).toBe(before);
    return status;
  }

  beforeEach(async () => {
    await tablet.settle();
    tablet.store.close();
  });

  test('when a newer app wrote it', async () => {
    tablet.storage.rows.set('format', '2').set('roster', '{"new":"shape"}');
    expect(await statusOfOpening()).toBe('newerFormat');
  });

  test.each([1, 2])('when read %i fails', async failing => {
    let reads = 0;
    tablet.storage.fails = call => call === 'getMany' && ++reads === failing;
    expect(await statusOfOpening()).toBe('unreadable');
    expect((await tablet.launch()).names()).toEqual(['Sam']);
  });
});

test.each(['setMany', 'getMany'])(
  'while %s fails, play goes on, the adult is told, and nothing is lost',
  async failing => {
    await tablet.store.openPlayer(sam);
    tablet.storage.fails = call => call === failing;
    await tablet.solve(sam);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(tablet.state.trouble.failing).toBe(true);
    expect(tablet.score(sam)).toBe(SOLVED_SCORE);

    tablet.storage.fails = () => false;
    await jest.advanceTimersByTimeAsync(5_000);
    expect(tablet.state.trouble.failing).toBe(false);
    await tablet.launch();
    expect(tablet.score(sam)).toBe(SOLVED_SCORE);
    expect((await tablet.history(sam))[0].logs).toHaveLength(7);
  },
);
