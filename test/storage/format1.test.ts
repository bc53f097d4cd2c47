import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {MemoryStore} from '../../dev/storage/memoryStore';
import {SNAPSHOT_PATH} from '../../src/storage/snapshot';
import {Tablet} from './support';

/** Written by an app of file version 1. Never write them again. */
const fixture = (name: string) =>
  readFileSync(join(__dirname, 'format1', name), 'utf8');

let old: Tablet;
beforeEach(async () => {
  old = new Tablet();
  old.storage = new MemoryStore(
    Object.entries(JSON.parse(fixture('rows.json'))),
  );
  await old.launch();
});

test('an earlier app’s store opens whole', async () => {
  const all = await old.everything();
  all.players.sort((one, other) => other.totals.score - one.totals.score);
  expect(all).toMatchObject({
    teams: [{name: 'Foxes'}],
    players: [
      {
        profile: {name: 'Sam'},
        totals: {score: 190},
        stickers: {length: 1},
        games: [{logs: {length: 10}}],
      },
      {
        profile: {name: 'Zoë'},
        totals: {score: 23},
        games: [{logs: {length: 3}}],
      },
    ],
  });
  expect(await old.classwork()).toMatchObject([
    {
      id: 'act-7',
      results: {Sam: {correct: 8, scoreReported: 90}, Zoë: {progress: 0.3}},
    },
  ]);
  expect(old.state.trouble.setAside).toBe(0);
});

test('its activities are in the next backup', async () => {
  const tablet = await new Tablet().launch();
  await tablet.restore(await old.backUp());
  expect(await tablet.classwork()).toEqual(await old.classwork());
  expect(await tablet.everything()).toEqual(await old.everything());
});

test('its backup file restores whole', async () => {
  const tablet = await new Tablet().launch();
  await tablet.restore(fixture('backup.jsonl'));
  expect(await tablet.everything()).toEqual(await old.everything());
});

test('its snapshot sets up a new device', async () => {
  const tablet = new Tablet();
  await tablet.files.write(SNAPSHOT_PATH, fixture('backup.jsonl'), 'utf8');
  await (await tablet.launch()).settle();
  expect(await tablet.everything()).toEqual(await old.everything());
});
