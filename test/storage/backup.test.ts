import fc from 'fast-check';
import {FakeCloud} from '../../dev/storage/fakeCloud';
import {TANGRAMS} from '../../src/config/catalogue';
import {gainsOf} from '../../src/storage';
import {newId} from '../../src/utils/ids';
import {SOLVED_SCORE, Tablet} from './support';

const NOTHING = {
  players: 0,
  edits: 0,
  games: 0,
  answers: 0,
  stickers: 0,
  teams: 0,
  activities: 0,
  results: 0,
  deleted: 0,
};
let source: Tablet;
let target: Tablet;
let sam: string;
let file: string;

const gains = async (tablet: Tablet, text: string, agreed: string[] = []) =>
  gainsOf(await tablet.inspect(text), agreed);

beforeEach(async () => {
  source = await new Tablet().launchWithSample({pupils: 7, games: 3, days: 40});
  target = await new Tablet().launch();
  await target.settle();
  sam = source.state.profiles[0].id;
  file = await source.backUp();
});

test('a preview says what a restore then adds, and changes nothing', async () => {
  const before = target.everyByte();
  expect(await gains(target, file)).toEqual({
    ...NOTHING,
    ...{players: 7, games: 21, answers: 210, stickers: 21, teams: 3},
  });
  await target.settle();
  expect(target.everyByte()).toBe(before);

  await target.restore(file);
  expect(await (await target.launch()).everything()).toEqual(
    await source.everything(),
  );
});

test('a long history brings its fact grid, days and badges', async () => {
  const size = {pupils: 1, games: 60, days: 50};
  source = await new Tablet().launchWithSample(size);
  await target.restore(await source.backUp());
  const [{id}] = source.state.profiles;
  const learningOn = async ({store}: Tablet) => {
    const {learning} = (await store.readSummaries([id]))[id];
    return {
      ...learning,
      solvedFigures: new Set(learning.solvedFigures),
      badges: Object.entries(learning.badges),
    };
  };
  expect(await learningOn(target)).toEqual(await learningOn(source));
});

test('answers given while a summary is rebuilt are kept', async () => {
  const size = {pupils: 1, games: 40, days: 50};
  source = await new Tablet().launchWithSample(size);
  const [{id}] = source.state.profiles;
  const plan = await target.inspect(await source.backUp());
  let answers = 400;
  await target.store.backups.restore(plan, [], async () => {
    (await target.startGame(id)).answer();
    answers++;
  });
  await target.settle();
  const {totals, learning} = target.state.players[id]!.summary;
  expect([totals.answered, learning.memory.asked]).toEqual([answers, answers]);
});

test('restoring twice adds nothing', async () => {
  await target.restore(file);
  const once = target.everyByte();
  expect(await gains(target, file)).toEqual(NOTHING);
  await target.restore(file);
  expect(target.everyByte()).toBe(once);
});

test('one pupil’s backup holds their team and nobody else', async () => {
  await target.restore(await source.backUp(sam));
  expect(target.state.profiles).toEqual([source.profile(sam)]);
  expect(target.state.teams).toMatchObject([{name: 'Foxes'}]);
});

test('an old backup undoes no later edit or game', async () => {
  source.store.saveProfile({...source.profile(sam), name: 'Samuel'});
  await source.solve(sam);
  const before = await source.everything();
  await source.restore(file);
  expect(await source.everything()).toEqual(before);
});

test('a newer backup brings only what is new', async () => {
  await target.restore(file);
  const score = target.score(sam);
  await target.solve(sam, TANGRAMS[0]);
  await source.solve(sam, TANGRAMS[1]);
  source.store.saveProfile({...source.profile(sam), name: 'Samuel'});
  const newer = await source.backUp();
  expect(await gains(target, newer)).toEqual({
    ...NOTHING,
    edits: 1,
    games: 1,
    answers: 7,
    stickers: 1,
  });
  await target.restore(newer);
  expect(target.profile(sam).name).toBe('Samuel');
  expect(target.score(sam)).toBe(score + 2 * SOLVED_SCORE);
});

test('what is restored reaches the cloud', async () => {
  const cloud = new FakeCloud();
  const [here, there] = [
    await new Tablet(cloud).launch(),
    await new Tablet(cloud).launch(),
  ];
  await here.settle();
  await here.restore(file);
  await here.settle();
  await there.settle();
  expect(await there.everything()).toEqual(await source.everything());
});

test('every field of a game played together survives', async () => {
  const [{record}] = await source.history(sam);
  const [teamId, mate, at] = [newId(), newId(), record.updatedAt];
  const gameId = record.game.id;
  source.store.saveGame({
    ...record,
    game: {
      ...record.game,
      mode: 'teamCoop',
      hostDeviceId: 'host',
      activityId: 'act-7',
      winnerId: teamId,
    },
    participant: {...record.participant, teamId},
    held: [{id: 'one', piece: 'square'}],
    loose: {one: record.placed[0]},
    transfers: [
      {gameId, fromProfileId: sam, toProfileId: mate, piece: 'square', at},
    ],
    others: [{...record.participant, profileId: mate, teamId}],
  });
  await target.restore(await source.backUp(sam));
  expect(await target.history(sam)).toEqual(await source.history(sam));
});

test('any name survives, in a file of plain ASCII', () =>
  fc.assert(
    fc.asyncProperty(fc.string({unit: 'binary', minLength: 1}), async name => {
      const id = source.addPupil(name);
      const text = await source.backUp(id);
      expect(text).toMatch(/^[ -~\n]*$/);
      await target.restore(text);
      expect(target.profile(id).name).toBe(name);
    }),
    {numRuns: 40, examples: [['Zoë "Z"\n\u2028'], ['小明 👨‍👩‍👧']]},
  ));

test('a file saved again on Windows reads the same', async () => {
  const resaved = `\uFEFF\r\n${file.replaceAll('\n', ' \r\n')}\r\n`;
  expect(await target.inspect(resaved)).toEqual(await target.inspect(file));
});

test('progress only rises, and ends at 1', async () => {
  const plan = await target.inspect(file);
  for (const work of [
    (step: jest.Mock) =>
      source.store.backups.make(undefined, async () => {}, step),
    (step: jest.Mock) => target.store.backups.restore(plan, [], step),
  ]) {
    const step = jest.fn();
    await work(step);
    const shown = step.mock.calls.flat();
    expect(shown).toEqual([...shown].sort((one, other) => one - other));
    expect(shown.at(-1)).toBeCloseTo(1);
  }
});

test('no copy of a backup stays behind, even if sharing fails', async () => {
  const failure = source.store.backups.make(undefined, () =>
    Promise.reject(new Error('No')),
  );
  await expect(failure).rejects.toThrow('No');
  expect(source.folder.rows.size).toBe(0);
});

describe('a pupil deleted here', () => {
  let score: number;
  const sams = (tablet: Tablet) =>
    tablet.state.profiles.filter(({name}) => name === 'Sam');

  beforeEach(() => {
    score = source.score(sam);
    source.store.deleteProfile(sam);
  });

  test('is offered, and stays deleted unless chosen', async () => {
    expect((await source.inspect(file)).pupils[0]).toMatchObject({
      standing: 'deleted',
      profile: {id: sam},
    });
    expect(await gains(source, file)).toEqual(NOTHING);
    await source.restore(file);
    expect(sams(source)).toEqual([]);
  });

  test('comes back whole under a new id, the same one each time and everywhere', async () => {
    await source.restore(file, [sam]);
    expect(await gains(source, file, [sam])).toEqual(NOTHING);
    await source.restore(file, [sam]);
    await source.settle();
    const [revived, ...doubles] = sams(await source.launch());
    expect(doubles).toEqual([]);
    expect(revived.id).not.toBe(sam);
    expect(source.score(revived.id)).toBe(score);
    expect((await source.store.openPlayer(revived.id))!.stickers).toHaveLength(
      3,
    );
    expect(
      (await source.history(revived.id)).flatMap(({logs}) => logs),
    ).toHaveLength(30);

    await target.restore(file);
    target.store.deleteProfile(sam);
    await target.restore(file, [sam]);
    expect(sams(target)).toEqual([revived]);
  });

  test('can come back after a second deletion', async () => {
    await source.restore(file, [sam]);
    source.store.deleteProfile(sams(source)[0].id);
    await source.restore(file, [sam]);
    expect(sams(source).map(({id}) => source.score(id))).toEqual([score]);
  });

  test('is deleted on another tablet only if its adult agrees', async () => {
    await target.restore(file);
    const later = await source.backUp();
    expect((await target.inspect(later)).deletedThere).toMatchObject([
      {id: sam},
    ]);
    await target.restore(later);
    expect(sams(target)).toHaveLength(1);
    await target.restore(later, [sam]);
    await target.settle();
    expect(target.everyByte()).not.toContain('Sam');
  });
});
