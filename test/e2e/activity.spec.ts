import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {
  REPORTS_KEY,
  type ReceivedReport,
} from '../../dev/classroom/fakeClassroom';
import {classroomSwitch, type ProviderState} from '../../dev/switches';
import {addClass, enterCode, sendLink} from './support/classroom';
import {
  button,
  choice,
  expect,
  flip,
  launch,
  shown,
  test,
} from './support/device';
import {
  answerRightly,
  answerWrongly,
  earnPieces,
  openQuestion,
  score,
  solvePuzzle,
  startSolo,
} from './support/play';
import {createProfile} from './support/profiles';
import {placeTrayPieces, trayPieces} from './support/puzzle';

const LINK = 'piecewise://activity/act-7';

function reports(page: Page): Promise<ReceivedReport[]> {
  return page.evaluate(
    key => JSON.parse(localStorage.getItem(key) ?? '[]'),
    REPORTS_KEY,
  );
}

async function expectFinalReports(page: Page, points: number) {
  await expect
    .poll(async () => (await reports(page)).slice(-2))
    .toMatchObject([
      {id: 'act-7', progress: 1},
      {id: 'act-7', score: points},
    ]);
}

/** Sam's device is launched by the link to ten multiplications from 1 to 12. */
async function launchByLink(page: Page, bridge: ProviderState = 'working') {
  await launch(page);
  await createProfile(page, 'Sam', {help: 'turned'});
  await flip(page, classroomSwitch, bridge);
  await button(page, 'Sam').waitFor();
  await launch(page, {link: LINK});
}

async function openResults(page: Page) {
  await button(page, 'Adults’ area').tap();
  await button(page, 'Activities').tap();
  await button(page, /^Multiplication, 10 questions/).tap();
}

test('check 12: an assigned activity reaches progress 1 and reports its score', async ({
  page,
}) => {
  await launchByLink(page);
  await button(page, 'Sam').tap();
  const asked = [await answerWrongly(page), ...(await earnPieces(page, 3))];
  await expect(shown(page, '4 of 10')).toBeVisible();
  await expect
    .poll(async () => (await reports(page)).at(-1)?.progress)
    .toBe(0.4);
  asked.push(...(await earnPieces(page, 6)));
  await expectFinalReports(page, 100);
  for (const {skill, text, operandA, operandB} of asked) {
    expect(skill).toBe('mul');
    expect(text).not.toContain('(');
    expect(Math.min(operandA, operandB)).toBeGreaterThanOrEqual(1);
    expect(Math.max(operandA, operandB)).toBeLessThanOrEqual(12);
  }

  await expect(shown(page, 'All done! Now finish your puzzle.')).toBeVisible();
  await placeTrayPieces(page);
  await expect(
    shown(page, 'Activity done! You got 9 of 10 right.'),
  ).toBeVisible();
  expect(
    (await reports(page)).filter(report => 'score' in report),
  ).toHaveLength(1);

  await button(page, 'Done').tap();
  await button(page, 'Adults’ area').tap();
  await button(page, 'Levels and teams').tap();
  await expect(choice(page, /^Sam/)).toContainText('Grade 1');
});

test('check 12: with the bridge down, the result is reported at the next launch', async ({
  page,
}) => {
  await launchByLink(page);
  await button(page, 'Sam').tap();
  await flip(page, classroomSwitch, 'offline');
  await earnPieces(page, 10);
  await button(page, /^Leave/).tap();
  await expect(shown(page, 'Well done, Sam!')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await button(page, 'Done').tap();
  await openResults(page);
  await expect(shown(page, /^1 result hasn’t reached/)).toBeVisible();
  expect(await reports(page)).toEqual([]);

  // The bridge comes back only once this run of the app is over.
  await page.addInitScript(
    key => localStorage.setItem(key, 'working'),
    classroomSwitch.key,
  );
  await launch(page);
  await expectFinalReports(page, 110);
});

test('check 12: five pupils use one code on a tablet that only saw it typed', async ({
  page,
  context,
}) => {
  test.slow();
  const teacher = await context.newPage();
  await launch(teacher, {device: 'teacher'});
  for (const name of [
    'Adults’ area',
    'Activities',
    'New activity',
    'Make the code',
  ]) {
    await button(teacher, name).tap();
  }
  await expect(teacher.getByTestId('code')).toHaveText(/^\w{8}$/);
  const code = (await teacher.getByTestId('code').textContent())!;
  await teacher.close();

  const pupils = ['Zoë', 'Ava', 'Maya', 'Ben', 'Leo'];
  await launch(page);
  await addClass(page, [...pupils, 'Omar']);
  await enterCode(page, [...code.toLowerCase()].join(' '));
  for (const name of pupils) {
    await button(page, name).tap();
    await expect(shown(page, '0 of 10')).toBeVisible();
    await (name === 'Ava' ? answerWrongly : answerRightly)(page);
    await earnPieces(page, 9);
    await button(page, /^Leave/).tap();
    await button(page, 'Next player').tap();
    await expect(button(page, new RegExp(`^${name}`))).toContainText('Done');
  }
  await button(page, /^Ava/).tap();
  await expect(
    page.getByRole('group', {name: 'Right answers: 9 of 10'}),
  ).toBeVisible();

  await launch(page);
  await openResults(page);
  await expect(button(page, /, Finished /)).toHaveText([
    /^Ava.*9 of 10 right$/,
    ...['Ben', 'Leo', 'Maya', 'Zoë'].map(
      name => new RegExp(`^${name}.*10 of 10 right$`),
    ),
  ]);
  await expect(page.getByRole('group', {name: /^Not started/})).toContainText(
    'Omar',
  );
});

test('an attempt goes on through a restart and into a second puzzle', async ({
  page,
}) => {
  await launchByLink(page, 'slow');
  await button(page, 'Sam').tap();
  await earnPieces(page, 2);
  await openQuestion(page).waitFor();

  await launch(page);
  await button(page, 'Play solo').tap();
  await button(page, 'Keep going').tap();
  await expect(shown(page, '2 of 10')).toBeVisible();
  await solvePuzzle(page, 5);
  await expect(score(page)).toHaveText('0');
  await expect(shown(page, '7 of 10')).toBeVisible();
  await earnPieces(page, 3);
  await expectFinalReports(page, 210);
});

test('a link during a game waits, and the puzzle keeps its pieces', async ({
  page,
}) => {
  await launchByLink(page);
  await button(page, 'Sam').waitFor();
  await button(page, 'Back').tap();
  await startSolo(page);
  await earnPieces(page, 2);
  const question = (await openQuestion(page).textContent())!;

  await sendLink(page, LINK);
  await button(page, 'Back to the game').tap();
  await expect(openQuestion(page)).toHaveText(question);
  await answerRightly(page);
  await button(page, /^Leave/).tap();

  await expect(shown(page, '10 questions, numbers 1 to 12')).toBeVisible();
  await button(page, 'Sam').tap();
  await expect(shown(page, '0 of 10')).toBeVisible();
  await expect(trayPieces(page)).toHaveCount(3);
});

test('an activity that the bridge cannot fetch yet opens by itself later', async ({
  page,
}) => {
  await launchByLink(page, 'refuse');
  await expect(shown(page, 'Your activity is on its way')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await flip(page, classroomSwitch, 'working');
  await expect(button(page, 'Sam')).toBeVisible();
});

test('a shared message opens the activity elsewhere, by its link or its code', async ({
  page,
}) => {
  await launch(page, {device: 'teacher'});
  await enterCode(page, 'J8MP-76W9');
  await button(page, 'New profile').waitFor();
  await button(page, 'Back').tap();
  await openResults(page);
  const download = page.waitForEvent('download');
  await button(page, 'Share link').tap();
  const message = await readFile(await (await download).path(), 'utf8');
  const [words, link] = message.split('\n');

  await launch(page, {device: 'first', link});
  await expect(shown(page, '10 questions, numbers 1 to 12')).toBeVisible();
  await launch(page, {device: 'second'});
  await enterCode(page, /code (\S+)/.exec(words)![1]);
  await expect(shown(page, 'Make your profile first')).toBeVisible();
});

test('a mistyped code is caught and can be corrected', async ({page}) => {
  await launch(page);
  await enterCode(page, '8JMP-76W9');
  await expect(page.getByRole('alert')).toHaveText(
    /^That code isn’t quite right/,
  );
  await expect(page.getByRole('textbox')).toHaveValue('8JMP-76W9');
  await page.getByRole('textbox').fill('J8MP-76W9');
  await page.keyboard.press('Enter');
  await expect(shown(page, '10 questions, numbers 1 to 12')).toBeVisible();
  await expect(shown(page, 'Make your profile first')).toBeVisible();
});
