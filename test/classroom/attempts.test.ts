import {ACT_7} from '../../dev/classroom/fakeClassroom';
import {removeActivity} from '../../src/classroom/activities';
import {codedActivity} from '../../src/classroom/activityCode';
import {readAttempts} from '../../src/classroom/attempts';
import {ACTIVITIES_ROW, REPORTS_ROW} from '../../src/classroom/rows';
import {STARTER_ACTIVITY} from '../../src/config/classroom';
import {Tablet} from './tablet';

const EIGHT_RIGHT = '✓✓✗✓✓✓✗✓✓✓';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const minutes = (count: number) =>
  jest.advanceTimersByTimeAsync(count * 60_000);
const newCode = (used: string[] = []) =>
  codedActivity(STARTER_ACTIVITY, used, () => 0.5).id;

async function samBegins(code = 'act-7') {
  const tablet = await new Tablet().launch();
  const key = await tablet.begin(code, tablet.addPupil('Sam'));
  return {
    tablet,
    key,
    reports: tablet.provider.reports,
    game: await tablet.play(key),
  };
}

test('progress climbs to 1 and the score is reported once, at the last answer', async () => {
  const {tablet, key, reports, game} = await samBegins();
  await game.answer(`${EIGHT_RIGHT}✓✓`);
  game.solve();
  await tablet.launch();
  await minutes(10);
  expect(reports.map(({progress, score}) => progress ?? score)).toEqual([
    0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1, 90,
  ]);
  expect(await tablet.attempt(key)).toMatchObject({
    ...ACT_7,
    answered: 10,
    correct: 8,
    progress: 1,
    scoreReported: 90,
  });
});

test('a puzzle solved early scores once, and the questions go on in the next', async () => {
  const {tablet, key, reports, game} = await samBegins();
  await game.answer('✓✓✓✓✓✓✓');
  game.solve();
  await tablet.store.saved();
  await tablet.launch();
  await tablet.play(key);
  const next = await tablet.play(key);
  expect(next.game.tangramId).not.toBe(game.game.tangramId);
  await next.answer('✓✓✓');
  expect(reports.at(-1)).toMatchObject({score: 210});
});

test('an unfinished puzzle keeps its pieces when another activity begins', async () => {
  const {tablet, key, game} = await samBegins();
  await game.answer('✓✓✓');
  const other = await tablet.begin(newCode(), key.profileId);
  const next = await tablet.play(other);
  await next.answer('✓');
  expect(next.game).toMatchObject({
    id: game.game.id,
    activityId: other.activityId,
  });
  expect(next.held()).toHaveLength(4);
  expect(await tablet.attempt(key)).toMatchObject({answered: 3});
  expect(await tablet.attempt(other)).toMatchObject({answered: 1, score: 11});
});

test('a puzzle that two activities shared scores in the one that solved it', async () => {
  const {tablet, key, game} = await samBegins();
  await game.answer('✓✓✓');
  const other = await tablet.begin(newCode(), key.profileId);
  const next = await tablet.play(other);
  await next.answer('✓✓✓✓');
  next.solve();
  await tablet.play(other);
  await tablet.play(key);
  expect(await tablet.attempt(other)).toMatchObject({score: 144});
  expect(await tablet.attempt(key)).toMatchObject({score: 33});
});

test.each(['offline', 'refuse'] as const)(
  'with the bridge set to %s, the result goes at the next launch',
  async state => {
    const {tablet, key, reports, game} = await samBegins();
    tablet.providerState = state;
    await game.answer(EIGHT_RIGHT);
    await minutes(30);
    expect(reports).toEqual([]);
    tablet.providerState = 'working';
    await tablet.launch();
    await minutes(0);
    const from = {id: 'act-7', profileId: key.profileId};
    expect(reports).toEqual([
      {...from, progress: 1},
      {...from, score: 90},
    ]);
    expect(await tablet.store.readRow(REPORTS_ROW)).toEqual([]);
  },
);

test('a slow bridge hears progress in order, and the score once', async () => {
  const {tablet, reports, game} = await samBegins();
  tablet.providerState = 'slow';
  await game.answer(EIGHT_RIGHT);
  await minutes(1);
  const heard = reports.map(({progress, score}) => progress ?? score!);
  expect(heard).toEqual([...new Set(heard)].sort((one, other) => one - other));
  expect(heard.slice(-2)).toEqual([1, 90]);
});

test('a call that is never answered is given up and made again', async () => {
  const {tablet, reports, game} = await samBegins();
  jest
    .spyOn(tablet.provider, 'reportScore')
    .mockReturnValueOnce(new Promise(() => {}));
  await game.answer(EIGHT_RIGHT);
  await minutes(1);
  expect(reports.at(-1)).toMatchObject({score: 90});
});

test('a report that is refused for good holds back no other pupil’s', async () => {
  const {tablet, key, game} = await samBegins();
  jest
    .spyOn(tablet.provider, 'reportScore')
    .mockImplementation(async (_id, _score, profileId) =>
      profileId === key.profileId
        ? Promise.reject(new Error('Refused'))
        : undefined,
    );
  await game.answer(EIGHT_RIGHT);
  const maya = await tablet.begin('act-7', tablet.addPupil('Maya'));
  await (await tablet.play(maya)).answer(EIGHT_RIGHT);
  await minutes(10);
  expect((await tablet.attempt(maya))?.scoreReported).toBe(90);
  expect(await tablet.store.readRow(REPORTS_ROW)).toMatchObject([key]);
});

test('a deleted pupil’s result is neither kept nor sent', async () => {
  const {tablet, key, reports, game} = await samBegins();
  tablet.providerState = 'offline';
  await game.answer(EIGHT_RIGHT);
  tablet.store.deleteProfile(key.profileId);
  tablet.providerState = 'working';
  await minutes(10);
  expect(reports).toEqual([]);
  expect(await tablet.store.readRow(REPORTS_ROW)).toEqual([]);
  expect([...tablet.storage.rows.keys()].join()).not.toContain('attempt');
});

test.each([1, 4, 9, 10])(
  'cut off after %i writes, the attempt agrees with the saved answers',
  async writes => {
    const {tablet, key, reports, game} = await samBegins();
    await tablet.store.saved();
    tablet.providerState = 'offline';
    let left = writes;
    tablet.storage.fails = call => call === 'setMany' && left-- <= 0;
    await game.answer(EIGHT_RIGHT);
    tablet.storage.fails = () => false;
    tablet.providerState = 'working';
    await tablet.launch();
    await minutes(1);
    const {logs} = (await tablet.store.readGame(key.profileId, game.game.id))!;
    expect(await tablet.attempt(key)).toMatchObject({answered: logs.length});
    expect(reports[0].progress).toBe(logs.length / 10);
  },
);

test('a code needs no provider, and this week’s results are not last week’s', async () => {
  const lastWeek = newCode();
  const thisWeek = newCode([lastWeek]);
  const {tablet, key, reports, game} = await samBegins(
    lastWeek.replace('-', ' ').toLowerCase(),
  );
  await game.answer(EIGHT_RIGHT);
  await tablet.begin(thisWeek, key.profileId);
  expect(reports).toEqual([]);
  expect(await tablet.store.readRow(ACTIVITIES_ROW)).toMatchObject([
    {id: thisWeek},
    {id: lastWeek},
  ]);
  expect(
    (await readAttempts(tablet.store, lastWeek)).get(key.profileId),
  ).toMatchObject({correct: 8});
  expect((await readAttempts(tablet.store, thisWeek)).size).toBe(0);
});

test('removing an activity takes its results and leaves the points', async () => {
  const {tablet, key, game} = await samBegins();
  await game.answer('✓✓');
  removeActivity(tablet.store, 'act-7');
  expect(await tablet.attempt(key)).toBeUndefined();
  expect(await tablet.store.readRow(ACTIVITIES_ROW)).toEqual([]);
  expect(tablet.store.state.getState().totals[key.profileId].score).toBe(22);
});

test('an activity seen before opens while the bridge is down', async () => {
  const {tablet} = await samBegins();
  tablet.providerState = 'offline';
  expect(await tablet.find(' ACT-7 ')).toEqual(ACT_7);
  await expect(tablet.find('act-8')).rejects.toThrow('unreachable');
});

test.each([
  {questionCount: 0},
  {rangeMin: 12},
  {rangeMax: 1001},
  {skill: 'algebra'},
])('a provider’s activity with %j is not opened', async fault => {
  const tablet = await new Tablet().launch();
  tablet.provider.activities.push({
    ...ACT_7,
    id: 'act-8',
    ...(fault as object),
  });
  expect(await tablet.find('act-8')).toBeUndefined();
});
