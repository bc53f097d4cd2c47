import type {CDPSession, Locator, Page} from '@playwright/test';

export interface Spot {
  x: number;
  y: number;
}

export interface Finger {
  moveTo(spot: Spot, steps?: number): Promise<void>;
  lift(): Promise<void>;
}

interface Glass {
  session: Promise<CDPSession>;
  down: Map<number, Spot>;
}

const glasses = new WeakMap<Page, Glass>();

function glassOf(page: Page): Glass {
  if (!glasses.has(page)) {
    glasses.set(page, {
      session: page.context().newCDPSession(page),
      down: new Map(),
    });
  }
  return glasses.get(page)!;
}

/** Puts a real finger on the screen. Any number can be down at once. */
export async function touch(page: Page, start: Spot): Promise<Finger> {
  const glass = glassOf(page);
  const session = await glass.session;
  // A real screen reuses ids, and Chromium relies on that to forget lifted fingers.
  let id = 0;
  while (glass.down.has(id)) {
    id++;
  }
  const send = (
    type: 'touchStart' | 'touchMove',
    spot: Spot,
  ): Promise<unknown> => {
    glass.down.set(id, spot);
    const touchPoints = [...glass.down].map(([finger, {x, y}]) => ({
      id: finger,
      x,
      y,
    }));
    return session.send('Input.dispatchTouchEvent', {type, touchPoints});
  };
  await send('touchStart', start);
  return {
    async moveTo(to, steps = 4) {
      const from = glass.down.get(id)!;
      for (let step = 1; step <= steps; step++) {
        await send('touchMove', {
          x: from.x + ((to.x - from.x) * step) / steps,
          y: from.y + ((to.y - from.y) * step) / steps,
        });
      }
    },
    async lift() {
      const {x, y} = glass.down.get(id)!;
      glass.down.delete(id);
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [{id, x, y}],
      });
    },
  };
}

export async function middleOf(target: Locator): Promise<Spot> {
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

export async function drag(page: Page, from: Spot, to: Spot): Promise<void> {
  const finger = await touch(page, from);
  await finger.moveTo(to);
  await finger.lift();
}

/** Keeps a finger on the target until it goes away. */
export async function holdUntilGone(target: Locator): Promise<void> {
  const finger = await touch(target.page(), await middleOf(target));
  await target.waitFor({state: 'hidden'});
  await finger.lift();
}
