import {
  button,
  choice,
  expect,
  launch,
  reload,
  shown,
  test,
} from './support/device';
import {storedLines} from './support/disk';
import {playToSummary, startSolo} from './support/play';
import {chooseInEditor, createProfile, pickNumber} from './support/profiles';
import {holdUntilGone} from './support/touch';

const nameBox = page => page.getByRole('textbox', {name: 'Name', exact: true});
const samples = page =>
  page
    .getByRole('group', {name: 'Questions will look like this'})
    .getByRole('math');

const drawingOf = avatar =>
  avatar
    .locator('path')
    .evaluateAll(paths =>
      paths.map(path => path.getAttribute('d') + path.getAttribute('fill')),
    );

async function edit(page, name) {
  await button(page, name).tap();
  await button(page, 'Edit').tap();
}

test.beforeEach(({page}) => launch(page));

test('check 1: a first profile appears on Home, and is there after a reload', async ({
  page,
}) => {
  await expect(shown(page, /Make your first profile/)).toBeVisible();
  await button(page, 'New profile').tap();
  await nameBox(page).fill('Sam');
  const preview = page.getByRole('img', {name: 'Your avatar'});
  const dealt = await drawingOf(preview);
  await choice(page, 'Hijab').tap();
  await expect.poll(() => drawingOf(preview)).not.toEqual(dealt);
  const chosen = await drawingOf(preview);
  await button(page, 'Save').tap();
  await expect(button(page, 'Sam')).toBeVisible();

  await expect
    .poll(async () => (await storedLines(page)).join())
    .toContain('Sam');
  await reload(page);
  await expect.poll(() => drawingOf(button(page, 'Sam'))).toEqual(chosen);
});

test('check 11: holding Delete removes the profile, its logs, stickers and files', async ({
  page,
}) => {
  await createProfile(page, 'Sam', {help: 'turned', mcOnly: true});
  await startSolo(page);
  await playToSummary(page);
  await button(page, 'Home').tap();
  await createProfile(page, 'Mia');
  const picture = (await storedLines(page)).find(line =>
    /\.png.*=iVBOR/.test(line),
  );
  const [, samId] = picture.match(/stickers\/([\w-]+)\//);
  const traces = async () =>
    (await storedLines(page)).filter(
      line => line.split('=')[0].includes(samId) || /"Sam"|"cat"/.test(line),
    );
  expect((await traces()).length).toBeGreaterThan(4);

  await edit(page, 'Sam');
  await button(page, 'Delete profile').tap();
  await button(page, 'Hold to delete').tap();
  await expect(button(page, 'Hold to delete')).toBeVisible();
  await holdUntilGone(button(page, 'Hold to delete'));

  await expect(button(page, 'Mia')).toBeVisible();
  await expect(button(page, 'Sam')).toBeHidden();
  // Only the content-free tombstone stays.
  await expect
    .poll(async () => (await traces()).map(line => line.split('=')[0]))
    .toEqual([`deleted/${samId}`]);
});

test('each mistake is explained at its field, in view, and the rest of the form is kept', async ({
  page,
}) => {
  const refusal = async message => {
    await button(page, 'Save').tap();
    await expect(
      page.getByRole('alert').filter({hasText: message}),
    ).toBeInViewport();
  };
  await button(page, 'New profile').tap();
  await chooseInEditor(page, {skills: [], range: [30, 30], dailyGoal: 20});
  await refusal('Type a name first.');
  await nameBox(page).fill('   ');
  await refusal('Type a name first.');
  await nameBox(page).fill('a'.repeat(21));
  await refusal('20 letters or fewer');
  await nameBox(page).fill('Sam');
  await refusal('Pick at least one skill.');
  await choice(page, 'Addition').tap();
  await refusal('needs to be bigger than the smallest');
  await pickNumber(page, 'Smallest number', 999);
  await pickNumber(page, 'Largest number', 1000);
  await button(page, 'Save').tap();

  await edit(page, 'Sam');
  await expect(shown(page, 'Smallest number: 999')).toBeVisible();
  await expect(shown(page, 'Largest number: 1000')).toBeVisible();
  await expect(choice(page, '20')).toBeChecked();
});

test('accents, other scripts, emoji, markup and two Sams all stay as typed', async ({
  page,
}) => {
  const names = ['Zoë', 'مريم', '小明', '🦄'.repeat(20), '<b>{{max}} $t(x)'];
  for (const name of [...names, 'Sam', ' Sam ']) {
    await createProfile(page, name);
  }
  for (const name of names) {
    await expect(button(page, name)).toHaveText(name);
  }
  await expect(button(page, 'Sam')).toHaveCount(2);
  await edit(page, names[4]);
  await button(page, 'Delete profile').tap();
  await expect(shown(page, `Delete ${names[4]}?`)).toBeVisible();
});

test('a grade fills in the level, tables widen the range, and a poor range is mended in one tap', async ({
  page,
}) => {
  await button(page, 'New profile').tap();
  await chooseInEditor(page, {skills: ['div'], difficulty: 4, tables: [7]});
  await expect(shown(page, 'Largest number: 84')).toBeVisible();
  await expect(samples(page)).toHaveText([/÷[7?]=/, /÷[7?]=/, /÷[7?]=/]);

  await choice(page, '7 times table').tap();
  await chooseInEditor(page, {range: [50, 60]});
  await expect(shown(page, /Division has very few questions/)).toBeVisible();
  await button(page, 'Use 1 to 60').tap();
  await expect(shown(page, /very few questions/)).toBeHidden();

  await choice(page, 'Grade 2').tap();
  await expect(choice(page, 'Division')).not.toBeChecked();
  await expect(shown(page, 'Largest number: 100')).toBeVisible();
  await expect(samples(page)).toHaveText([/[+−]/, /[+−]/, /[+−]/]);
});

test('leaving with unsaved typing asks first', async ({page}) => {
  await button(page, 'New profile').tap();
  await nameBox(page).fill('Sam');
  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await expect(nameBox(page)).toHaveValue('Sam');
  await button(page, 'Back').tap();
  await button(page, 'Leave').tap();
  await expect(shown(page, /Make your first profile/)).toBeVisible();
});

test('a team is made, renamed and deleted in the editor', async ({page}) => {
  await createProfile(page, 'Sam', {team: 'Foxes'});
  await edit(page, 'Sam');
  await button(page, 'Edit team').tap();
  await page.getByRole('textbox', {name: 'Team name'}).fill('Owls');
  await button(page, 'Save team').tap();
  await expect(choice(page, 'Owls')).toBeChecked();
  await button(page, 'Edit team').tap();
  await holdUntilGone(button(page, 'Hold to delete team'));
  await expect(choice(page, 'No team')).toBeChecked();
  await expect(choice(page, 'Owls')).toBeHidden();
});

test('the mouse and the keyboard each press a control once', async ({page}) => {
  await button(page, 'New profile').press('Enter');
  const lock = choice(page, 'Multiple choice only');
  await lock.click();
  await expect(lock).toBeChecked();
  await lock.press('Space');
  await expect(lock).not.toBeChecked();
});

test('a render error shows a kind screen that leads Home and deletes nothing', async ({
  browser,
  baseURL,
}) => {
  // Its own context, because the error reaches the console on purpose.
  const page = await browser.newPage({baseURL, hasTouch: true});
  await launch(page);
  await createProfile(page, 'Sam');
  await page.evaluate(() => delete String.prototype.normalize);
  await button(page, 'New profile').tap();
  await expect(shown(page, 'Oops, the pieces fell over')).toBeVisible();
  await button(page, 'Go Home').tap();
  await expect(button(page, 'Sam')).toBeVisible();
  await page.close();
});
