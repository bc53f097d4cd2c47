import type {Page} from '@playwright/test';
import {readFile, truncate, writeFile} from 'node:fs/promises';
import {classroomSwitch, cloudSwitch} from '../../dev/switches';
import {BACKUP_MAX_BYTES} from '../../src/config/storage';
import {enterCode} from './support/classroom';
import {
  button,
  choice,
  expect,
  flip,
  launch,
  reload,
  shown,
  test,
} from './support/device';
import {earnPieces, playToSummary, startSolo} from './support/play';
import {createProfile} from './support/profiles';
import {holdUntilGone} from './support/touch';

async function openBackup(page: Page) {
  await button(page, 'Adults’ area').tap();
  await button(page, /^Backup/).tap();
}

async function goBack(page: Page, screens: number) {
  for (let count = 0; count < screens; count++) {
    await button(page, 'Back').tap();
  }
}

async function secondDevice(page: Page) {
  const other = await page.context().newPage();
  await launch(other, {device: '2'});
  return other;
}

async function backUp(page: Page, player?: string) {
  const download = page.waitForEvent('download');
  await button(page, player ? 'Back up one player' : 'Back up everyone').tap();
  if (player) {
    await button(page, player).tap();
  }
  const file = await download;
  return {
    name: file.suggestedFilename(),
    text: await readFile(await file.path(), 'utf8'),
  };
}

async function chooseFile(page: Page, text: string, bytes = text.length) {
  const path = test.info().outputPath('chosen.jsonl');
  await writeFile(path, text);
  await truncate(path, bytes);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').tap();
  await (await chooser).setFiles(path);
}

async function confirmRestore(page: Page) {
  await button(page, 'Restore').tap();
  await expect(shown(page, 'Backup restored')).toBeVisible();
  await button(page, 'Done').tap();
}

/** From Home, and back to Home. */
async function profileText(page: Page, name: string) {
  await button(page, name).tap();
  await button(page, /points/)
    .last()
    .waitFor();
  const text = await page.locator('body').innerText();
  await goBack(page, 1);
  return text;
}

async function deleteProfile(page: Page, name: string) {
  await button(page, name).tap();
  await button(page, /^Edit/).tap();
  await button(page, 'Delete profile').tap();
  await holdUntilGone(button(page, 'Hold to delete'));
}

const gains = (page: Page) => page.getByRole('listitem');

test('a backup carries a family to another device, and adds nothing twice', async ({
  page,
}) => {
  await launch(page, {sample: 'family'});
  const sam = await profileText(page, 'Sam');
  await openBackup(page);
  const {name, text} = await backUp(page);
  expect(name).toMatch(/^Piecewise \d{4}-\d\d-\d\d\.jsonl$/);
  await expect(page.getByText(/sync/i)).toHaveCount(0);

  const other = await secondDevice(page);
  await openBackup(other);
  await chooseFile(other, text);
  await expect(gains(other).first()).toHaveText('3new players');
  await expect(shown(other, 'New, with 36 games')).toBeVisible();
  await confirmRestore(other);
  await chooseFile(other, text);
  await expect(shown(other, /already has everything/)).toBeVisible();
  await expect(button(other, 'Restore')).toHaveCount(0);

  await reload(other);
  expect(await profileText(other, 'Sam')).toBe(sam);
});

test('a backup carries an activity and its results', async ({page}) => {
  await launch(page);
  await createProfile(page, 'Sam');
  await flip(page, classroomSwitch, 'working');
  await reload(page);
  await enterCode(page, 'act-7');
  await button(page, 'Sam').tap();
  await earnPieces(page, 2);
  await reload(page);
  await openBackup(page);
  const {text} = await backUp(page);

  const other = await secondDevice(page);
  await openBackup(other);
  await chooseFile(other, text);
  await expect(shown(other, 'It adds 1 activity.')).toBeVisible();
  await confirmRestore(other);
  await goBack(other, 1);
  await button(other, 'Activities').tap();
  await button(other, /^Multiplication, 10 questions/).tap();
  await expect(button(other, /^Sam/)).toContainText('2 of');
});

test('a deleted pupil comes back from their own backup, once chosen', async ({
  page,
}) => {
  await launch(page, {sample: 'family'});
  const sam = await profileText(page, 'Sam');
  await openBackup(page);
  const {name, text} = await backUp(page, 'Sam');
  expect(name).toContain('Sam');
  expect(text).not.toContain('Maya');
  await goBack(page, 2);
  await deleteProfile(page, 'Sam');

  await openBackup(page);
  await chooseFile(page, text);
  await expect(choice(page, 'Sam')).not.toBeChecked();
  await expect(button(page, 'Restore')).toHaveCount(0);
  await choice(page, 'Sam').tap();
  await expect(gains(page)).toContainText([
    '1new player',
    '36games',
    '360answers',
  ]);
  await confirmRestore(page);
  await goBack(page, 2);
  expect(await profileText(page, 'Sam')).toBe(sam);
});

test('a deletion in a backup takes a choice and a hold', async ({page}) => {
  await launch(page, {sample: 'family'});
  await deleteProfile(page, 'Leo');
  await openBackup(page);
  const {text} = await backUp(page);

  await launch(page, {sample: 'family', device: '2'});
  await openBackup(page);
  await chooseFile(page, text);
  await choice(page, 'Leo').tap();
  await holdUntilGone(button(page, 'Hold to restore and delete 1 player'));
  await button(page, 'Done').tap();
  await expect(shown(page, '2 players on this device')).toBeVisible();
});

test('a bad file is refused with its reason, and changes nothing', async ({
  page,
}) => {
  await launch(page, {sample: 'family'});
  await openBackup(page);
  const {text} = await backUp(page);

  await launch(page);
  await openBackup(page);
  const files: [string, string, number?][] = [
    ['is not a Piecewise backup', 'Sam,Maya,Leo'],
    ['The end of that backup is missing', text.slice(0, text.length / 2)],
    ['from a newer version', text.replace(/"format":\d+/, '"format":99')],
    ['is damaged', text.replace('["log",', '["log",,')],
    ['is over 100 MB', text, BACKUP_MAX_BYTES + 1],
  ];
  for (const [reason, content, bytes] of files) {
    await chooseFile(page, content, bytes);
    await expect(page.getByRole('alert')).toContainText(reason);
  }
  await reload(page);
  await openBackup(page);
  await expect(shown(page, /nothing to back up/)).toBeVisible();
});

test('a game played offline reaches another device, and so does a deletion', async ({
  page,
}) => {
  await launch(page);
  await flip(page, cloudSwitch, 'offline');
  await reload(page);
  await createProfile(page, 'Sam');
  await startSolo(page);
  await playToSummary(page, 1);
  await button(page, 'Home').tap();
  const sam = await profileText(page, 'Sam');
  await openBackup(page);
  await expect(shown(page, 'Not synced yet')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('will sync later');

  await flip(page, cloudSwitch, 'working');
  await button(page, 'Sync now').tap();
  await expect(shown(page, /^Last synced/)).toBeVisible();
  const other = await secondDevice(page);
  expect(await profileText(other, 'Sam')).toBe(sam);

  await deleteProfile(other, 'Sam');
  await goBack(page, 2);
  await expect(button(page, 'Sam')).toHaveCount(0, {timeout: 40_000});
});

test('Home tells an adult while saves fail, and nothing is lost', async ({
  page,
}) => {
  await launch(page);
  await createProfile(page, 'Sam');
  const freeSpace = await page.evaluateHandle(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    return () => (IDBObjectStore.prototype.put = put);
  });
  await createProfile(page, 'Maya');
  await expect(page.getByRole('alert')).toContainText('can’t be saved');

  await freeSpace.evaluate(free => free());
  await expect(page.getByRole('alert')).toHaveCount(0);
  await reload(page);
  await expect(button(page, 'Maya')).toBeVisible();
});
