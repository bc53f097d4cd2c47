import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {version} from '../../package.json';
import {button, choice, expect, launch, shown, test} from './support/device';

async function openSettings(page: Page) {
  await launch(page);
  await button(page, 'Settings').tap();
}

async function expectAccessible(page: Page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  expect(
    violations.filter(
      ({impact}) => impact === 'serious' || impact === 'critical',
    ),
  ).toEqual([]);
}

test('every setting is still there at the next launch', async ({page}) => {
  const switchedOff = ['Sounds', 'Vibration'];
  const switchedOn = ['High contrast', 'Left-handed', 'Calm', 'English'];
  await openSettings(page);
  for (const name of [...switchedOff, ...switchedOn]) {
    await choice(page, name).tap();
  }
  await button(page, 'Back').tap();
  await expect(button(page, 'Settings')).toBeVisible();

  await openSettings(page);
  for (const name of [...switchedOff, ...switchedOn]) {
    await expect(choice(page, name)).toBeChecked({
      checked: switchedOn.includes(name),
    });
  }
});

test('a press is heard only while sounds are on', async ({page}) => {
  const played: string[] = [];
  await page.exposeFunction('heard', (file: string) => played.push(file));
  await page.addInitScript(() => {
    const {play} = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      await play.call(this);
      window.heard(this.src);
    };
  });
  await openSettings(page);
  await expect.poll(() => played.length).toBe(1);

  for (const name of ['Sounds', 'High contrast', 'Left-handed']) {
    await choice(page, name).tap();
  }
  await expect(choice(page, 'Left-handed')).toBeChecked();
  expect(played).toHaveLength(1);

  await choice(page, 'Sounds').tap();
  await expect.poll(() => played.length).toBe(2);
});

test('motion follows the device until a choice is made', async ({page}) => {
  await page.emulateMedia({reducedMotion: 'no-preference'});
  await openSettings(page);
  await expect(shown(page, /^Lively is on/)).toBeVisible();
  await page.emulateMedia({reducedMotion: 'reduce'});
  await expect(shown(page, /^Calm is on/)).toBeVisible();
  await choice(page, 'Lively').tap();
  await expect(shown(page, /^Lively is on/)).toBeVisible();
});

test('About gives the version, the promise and the licences', async ({
  page,
}) => {
  await openSettings(page);
  await expect(choice(page, 'Sounds')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'About and privacy').tap();
  await expect(shown(page, `Version ${version}`)).toBeVisible();
  await expect(shown(page, 'We collect nothing')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Licenses').tap();
  await button(page, 'Fredoka, OFL-1.1 license').tap();
  await expect(page.getByRole('dialog')).toContainText(
    'The Fredoka Project Authors',
  );
  await expectAccessible(page);
  await button(page, 'Done').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
});
