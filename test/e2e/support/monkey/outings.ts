import type {BrowserContext, Page} from '@playwright/test';
import {enterCode} from '../classroom';
import {choice, launch, SIZES} from '../device';
import {
  earnPieces,
  panelOf,
  solvePuzzle,
  startFigure,
  startSolo,
} from '../play';
import {addDevice, hostRoom, joinRoom, startSplit} from '../together';
import {QUICK} from '../tour/games';
import {tap} from '../tour/guide';
import {ACTIVITY_CODE} from './monkey';

async function sampleDevice(
  context: BrowserContext,
  sample: string,
  size: keyof typeof SIZES,
): Promise<Page> {
  const page = await context.newPage();
  await page.setViewportSize(SIZES[size]);
  await launch(page, {sample, device: size});
  return page;
}

async function room(context: BrowserContext, host: string[], guests: string[]) {
  const pages = [
    await addDevice(context, host, QUICK),
    await addDevice(context, guests, QUICK),
  ];
  await hostRoom(pages[0], host);
  await joinRoom(pages[1], guests);
  return pages;
}

/** Where the monkey is set down. Chance alone would seldom get two devices into one game. */
export const OUTINGS: Record<
  string,
  (context: BrowserContext) => Promise<Page[]>
> = {
  'a first start': async context => [
    await sampleDevice(context, 'none', 'small'),
  ],
  'a family’s phone': async context => [
    await sampleDevice(context, 'family', 'phone'),
  ],
  async 'the adults’ area'(context) {
    const page = await sampleDevice(context, 'class', 'landscape');
    await tap(page, 'Adults’ area');
    return [page];
  },
  async 'an activity'(context) {
    const page = await sampleDevice(context, 'family', 'small');
    await enterCode(page, ACTIVITY_CODE);
    await tap(page, /^Maya/);
    await earnPieces(page, 9);
    return [page];
  },
  async 'a puzzle almost solved'(context) {
    const page = await addDevice(context, ['Ali'], QUICK);
    await startSolo(page);
    await solvePuzzle(page, 5);
    await earnPieces(page, 2);
    await page.emulateMedia({reducedMotion: 'no-preference'});
    return [page];
  },
  async 'a split screen'(context) {
    const page = await sampleDevice(context, 'family', 'tablet');
    await startSplit(page, ['Sam', 'Maya']);
    await startFigure(page);
    await earnPieces(panelOf(page, 'Maya'), 4);
    return [page];
  },
  'a lobby': context => room(context, [], ['Kim', 'Noa']),
  async 'a team game'(context) {
    const pages = await room(context, ['Sam'], ['Mia', 'Leo']);
    await choice(pages[0], 'Team co-op').tap();
    await tap(pages[0], 'Start');
    await earnPieces(pages[0], 4);
    return pages;
  },
};
