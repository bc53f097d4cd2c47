import type {Browser} from '@playwright/test';
import {resolve} from 'node:path';
import {SIZES, watchForFaults} from '../../test/e2e/support/device';
import {PLAIN, type Look} from '../../test/e2e/support/looks';
import {TOUR} from '../../test/e2e/support/tour';
import {Guide, type Stop} from '../../test/e2e/support/tour/guide';
import type {Options} from './options';

export const SITE = resolve('out/screens-site');

const MOST_SCREENFULS = 8;

function fileName(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' ').toLowerCase().replaceAll(' ', '-');
}

export function folderOf(look: Look, settings: string[]): string {
  return `out/screens/${fileName(
    look.size,
    look.language,
    look.textScale > 1 && 'large text',
    look.notches && 'notches',
    ...settings,
    look.keyboard && 'keyboard',
  )}`;
}

/** Runs in the page. Says whether there was such a screenful to scroll to. */
function scrollTo(screenful: number): boolean {
  const scroller = [...document.querySelectorAll('div')].findLast(
    view =>
      view.scrollHeight > view.clientHeight &&
      getComputedStyle(view).overflowY === 'auto',
  );
  if (!scroller) {
    return screenful === 0;
  }
  const before = scroller.scrollTop;
  scroller.scrollTop = screenful * scroller.clientHeight * 0.92;
  return screenful === 0 || scroller.scrollTop > before + 16;
}

/** Walks one leg and saves its shots. Returns what went wrong on the way. */
export async function captureLeg(
  browser: Browser,
  leg: string,
  {looks, settings}: Options,
): Promise<string[]> {
  const context = await browser.newContext({
    baseURL: 'http://127.0.0.1',
    viewport: SIZES[PLAIN.size],
    hasTouch: true,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  const faults = watchForFaults(context);
  // Answered from disk, so the tour needs no port and runs beside any server.
  await context.route('**/*', route =>
    route.fulfill({path: SITE + new URL(route.request().url()).pathname}),
  );
  // tsx wraps named functions in this helper, those sent to the page too.
  await context.addInitScript('window.__name = target => target');

  const stops = new Set<string>();
  async function visit({page, name, look, whole}: Stop): Promise<void> {
    const number = String(stops.add(name).size).padStart(2, '0');
    for (let part = 0; part < (whole ? MOST_SCREENFULS : 1); part++) {
      if (whole && !(await page.evaluate(scrollTo, part))) {
        return;
      }
      const file = fileName(leg, number, name, whole && String(part + 1));
      await page.screenshot({path: `${folderOf(look, settings)}/${file}.png`});
    }
  }

  try {
    await TOUR[leg](new Guide(context, {looks, settings, visit}));
  } catch (error) {
    faults.push(String(error));
  }
  await context.close();
  console.log(`${leg}: ${stops.size} stops`);
  return faults;
}
