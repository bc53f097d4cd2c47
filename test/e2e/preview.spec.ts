import {DEV_PORT} from './support/chromium';
import {button, expect, reload, test} from './support/device';
import {playToSummary, startSolo} from './support/play';
import {createProfile} from './support/profiles';

// A broken dev server can still build, and only it shows React's warnings.
test.use({
  baseURL: `http://127.0.0.1:${DEV_PORT}`,
  viewport: {width: 1280, height: 1050},
  contextOptions: {reducedMotion: 'no-preference'},
});

test('npm run dev serves the app in a phone frame, from an empty start to a sticker', async ({
  page,
}) => {
  await page.goto('/');
  const phone = page.frameLocator('[title="Device 1"]');
  await button(phone, 'New profile').waitFor({timeout: 90_000});
  await createProfile(phone, 'Sam');
  await startSolo(phone, {figure: 'cat'});
  await playToSummary(phone, 1);

  await reload(page);
  await button(phone, 'Sam').tap();
  await button(phone, 'Stickers').tap();
  await expect(button(phone, 'Cat sticker')).toBeVisible();

  await page.getByLabel('Sample data').selectOption('family');
  await expect(button(phone, 'Maya')).toBeVisible();
  await page.getByLabel('Sample data').selectOption('none');
  await expect(button(phone, 'Sam')).toBeVisible();
  await expect(button(phone, 'Maya')).toBeHidden();
});
