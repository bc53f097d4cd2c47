import type {BrowserContext} from '@playwright/test';
import {oneOf, seededRandom} from '../../src/utils/random';
import {expect, test, watchForFaults} from './support/device';
import {inLanes} from './support/inLanes';
import {exposeProps} from './support/looks';
import {Monkey, type Tally} from './support/monkey/monkey';
import {OUTINGS} from './support/monkey/outings';
import {keepDropDownsShut} from './support/monkey/sight';

/** It fixes the monkey's dice. The app's pauses run on real time, so runs still differ. */
const SEED = Number(process.env.SEED ?? 1);
const MOVES = 5000;
const WALKS_HOME = 3;
const NAMES = Object.keys(OUTINGS);

async function goOut(context: BrowserContext, name: string, tally: Tally) {
  const random = seededRandom(SEED * NAMES.length + NAMES.indexOf(name));
  const faults = watchForFaults(context);
  const trail: string[] = [];
  await context.addInitScript(exposeProps);
  await context.addInitScript(keepDropDownsShut);
  const pages = await OUTINGS[name](context);
  const monkeys = pages.map(page => new Monkey(page, random, tally, trail));
  const moves = MOVES / NAMES.length;
  try {
    for (let left = moves - 1; left >= 0 && faults.length === 0; left--) {
      await oneOf(monkeys, random).move();
      if (left % Math.ceil(moves / WALKS_HOME) === 0) {
        await Promise.all(monkeys.map(monkey => monkey.goHome()));
      }
    }
  } catch (error) {
    faults.push(String(error));
  }
  const last = trail.filter((move, at) => move !== trail[at - 1]).slice(-25);
  expect.soft(faults, `From ${name}, after:\n${last.join('\n')}`).toEqual([]);
}

test('5,000 random taps and drags meet no crash, console error or dead end', async ({
  browser,
}) => {
  test.setTimeout(15 * 60_000);
  const tally: Tally = {screens: new Map(), dialogs: new Set()};
  await inLanes(3, NAMES, async name => {
    const context = await browser.newContext();
    await goOut(context, name, tally).finally(() => context.close());
  });

  const screens = [...tally.screens].map(([name, moves]) => `${name} ${moves}`);
  console.log(
    `Seed ${SEED}, moves on ${screens.length} screens: ${screens.sort().join(', ')}`,
    `\nDialogs with ${tally.dialogs.size} different titles`,
  );
  expect(screens.length).toBeGreaterThanOrEqual(24);
});
