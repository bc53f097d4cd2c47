import {
  test as base,
  expect,
  type BrowserContext,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';
import type {Switch} from '../../../dev/switches';

export {expect};

/** A whole device, one in the preview's frame, or one half of a screen. */
export type Scope = Page | FrameLocator | Locator;

export const SIZES = {
  small: {width: 360, height: 640},
  phone: {width: 390, height: 844},
  tablet: {width: 768, height: 1024},
  landscape: {width: 1024, height: 768},
};

/** Collects console errors, crashes and requests to any other host. */
export function watchForFaults(context: BrowserContext): string[] {
  const faults: string[] = [];
  context.on('console', message => {
    if (message.type() === 'error') {
      faults.push(message.text());
    }
  });
  context.on('weberror', error => faults.push(String(error.error().stack)));
  context.on('request', request => {
    const {hostname} = new URL(request.url());
    if (hostname !== '' && hostname !== '127.0.0.1') {
      faults.push(`Request to ${request.url()}`);
    }
  });
  return faults;
}

/** Every test fails on a fault in any of its pages. */
export const test = base.extend({
  context: async ({context}, run) => {
    const faults = watchForFaults(context);
    await run(context);
    expect(faults).toEqual([]);
  },
});

/**
 * A test can restart the app within milliseconds of an answer, which no hand
 * can. Each read here queues behind whatever the app is writing by then.
 */
async function letSavesLand(page: Page): Promise<void> {
  if (page.url() === 'about:blank') {
    return;
  }
  await page.evaluate(async () => {
    for (let round = 0; round < 8; round++) {
      for (const {name} of await indexedDB.databases()) {
        const opening = indexedDB.open(name!);
        await new Promise(done => opening.addEventListener('success', done));
        const database = opening.result;
        const reading = database.transaction([...database.objectStoreNames]);
        reading.objectStore(database.objectStoreNames[0]).get('');
        await new Promise(done => reading.addEventListener('complete', done));
        database.close();
      }
      await new Promise(done => setTimeout(done, 30));
    }
  });
}

export async function reload(page: Page): Promise<void> {
  await letSavesLand(page);
  await page.reload();
}

/** Starts the app. Pages of one context with different `device` names share a network. */
export async function launch(
  page: Page,
  query: Record<string, string> = {},
): Promise<void> {
  await letSavesLand(page);
  await page.goto(`/app.html?${new URLSearchParams(query)}`);
  await page.getByRole('heading').first().waitFor({timeout: 120_000});
}

export function button(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', {name, exact: true});
}

/** A radio button, checkbox or switch. */
export function choice(scope: Scope, name: string | RegExp): Locator {
  const named = {name, exact: true};
  return scope
    .getByRole('radio', named)
    .or(scope.getByRole('checkbox', named))
    .or(scope.getByRole('switch', named));
}

/** Text on the screen in front; the screens beneath it stay mounted. */
export function shown(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text, {exact: true}).filter({visible: true});
}

/** Flips one of the preview's switches, as its panel does. */
export async function flip<Value extends string>(
  page: Page,
  which: Switch<Value>,
  to: NoInfer<Value>,
): Promise<void> {
  await page.evaluate(
    ([key, value]) => {
      localStorage.setItem(key, value);
      dispatchEvent(new StorageEvent('storage', {key}));
    },
    [which.key, to as string],
  );
}
