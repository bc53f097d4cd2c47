import type {Page} from '@playwright/test';
import {button, shown} from '../device';
import {refuse} from '../disk';
import {createProfile} from '../profiles';
import {heading, tap, type Guide} from './guide';

/** Leaves the store as a later version of the app would. */
function raiseFormat(page: Page): Promise<unknown> {
  return page.evaluate(
    () =>
      new Promise(resolve => {
        const opening = indexedDB.open('piecewise-newer');
        opening.onsuccess = () => {
          const [rows] = opening.result.objectStoreNames;
          const writing = opening.result.transaction(rows, 'readwrite');
          writing.objectStore(rows).put('99', 'format');
          writing.oncomplete = resolve;
        };
      }),
  );
}

export async function failures(guide: Guide): Promise<void> {
  const page = await guide.open({sample: 'family'});
  await page.evaluate(refuse, 'put' as const);
  await createProfile(page, 'Mia');
  await guide.stop('not saving', shown(page, /can’t be saved right now/));
  await page.evaluate(refuse, 'get' as const);
  await tap(page, 'Leo');
  await guide.stop('profile unread', button(page, 'Try again'));
  await tap(page, 'Stickers');
  await guide.stop('album unread', shown(page, /^The stickers couldn’t/));

  await tap(page, 'Back', 'Back');
  await page.evaluate(() => {
    console.error = () => {};
    Reflect.deleteProperty(String.prototype, 'normalize');
  });
  await tap(page, 'New profile');
  await guide.stop('render error', button(page, 'Go Home'));

  const newer = await guide.open({device: 'newer'});
  await raiseFormat(newer);
  await newer.reload();
  await guide.stop('newer format', heading(newer, /needs an update/));
  await newer.addInitScript(refuse, 'get' as const);
  await newer.reload();
  await guide.stop('store unread', heading(newer, /^We can’t open/));
}
