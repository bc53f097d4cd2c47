import type {BrowserContext, Locator, Page} from '@playwright/test';
import {findTangram} from '../../../src/config/catalogue';
import {button, choice, launch, shown, type Scope} from './device';
import {pickFigure} from './picker';
import {createProfile, type ProfileChoices} from './profiles';

/** Chromium draws a tab that is behind another only once a second. */
export async function newWindow(context: BrowserContext): Promise<Page> {
  const opener = await context.newPage();
  const opening = opener.waitForEvent('popup');
  await opener.evaluate(() => open('about:blank', '', 'popup') !== null);
  const page = await opening;
  await opener.close();
  return page;
}

/** One more device on the context's network, at Home, named after its first child. */
export async function addDevice(
  context: BrowserContext,
  names: string[],
  choices: ProfileChoices = {},
): Promise<Page> {
  const page = await newWindow(context);
  await launch(page, {device: names[0] ?? 'teacher'});
  for (const name of names) {
    await createProfile(page, name, choices);
  }
  return page;
}

export async function choosePlayers(
  scope: Scope,
  names: string[],
): Promise<void> {
  for (const name of names) {
    if (!(await choice(scope, name).isChecked())) {
      await choice(scope, name).tap();
    }
  }
}

/** From Home to the picker. */
export async function startSplit(scope: Scope, names: string[]): Promise<void> {
  await button(scope, 'Play together').tap();
  await button(scope, 'Split screen').tap();
  await choosePlayers(scope, names);
  await button(scope, 'Pick a puzzle').tap();
}

/** From Home to the Lobby. With no names, the host only watches. */
export async function hostRoom(
  scope: Scope,
  names: string[],
  figure = 'cat',
): Promise<void> {
  await button(scope, 'Play together').tap();
  await button(scope, 'Host a game').tap();
  await choosePlayers(scope, names);
  await button(
    scope,
    names.length > 0 ? 'Open the room' : 'Host without playing',
  ).tap();
  await button(scope, 'Change the puzzle').tap();
  await pickFigure(scope, findTangram(figure)!);
  await button(scope, 'Start').waitFor();
}

/** From Home, asks the first room found for seats. */
export async function askToJoin(scope: Scope, names: string[]): Promise<void> {
  await button(scope, 'Join game').tap();
  await scope
    .getByRole('group', {name: 'Games nearby'})
    .getByRole('button')
    .first()
    .tap();
  await choosePlayers(scope, names);
  await button(scope, 'Join').tap();
}

/** From Home to the waiting room. */
export async function joinRoom(scope: Scope, names: string[]): Promise<void> {
  await askToJoin(scope, names);
  await shown(scope, 'You’re in!').waitFor();
}

export async function moveToTeam(
  lobby: Scope,
  name: string,
  team: string,
): Promise<void> {
  await button(lobby, new RegExp(`^Team for ${name}:`)).tap();
  await choice(lobby, team).tap();
}

/** A player's chip in the rival strip. */
export function rival(scope: Scope, name: string): Locator {
  return scope
    .getByRole('group', {name: 'Other players'})
    .getByRole('img', {name: new RegExp(`^${name}[:,]`)});
}
