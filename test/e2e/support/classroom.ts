import type {Page} from '@playwright/test';
import {button, choice, type Scope} from './device';

export const PIN = '2468';

export function classListField(scope: Scope) {
  return scope.getByRole('textbox', {name: 'Class list'});
}

export async function typePin(scope: Scope, digits = PIN): Promise<void> {
  for (const digit of digits) {
    await button(scope.getByRole('dialog'), digit).tap();
  }
}

/** From Home and back. With a PIN, the gate is left locked. */
export async function addClass(
  scope: Scope,
  names: string[],
  pin?: string,
): Promise<void> {
  await button(scope, 'Adults’ area').tap();
  await button(scope, 'Add a class').tap();
  await classListField(scope).fill(names.join('\n'));
  await choice(scope, 'Grade 1').tap();
  await button(scope, /^Add \d+ student/).tap();
  if (pin) {
    await typePin(scope, pin);
    await button(scope, 'Done').tap();
    await button(scope, 'Lock and go Home').tap();
  } else {
    await button(scope, 'Not now').tap();
    await button(scope, 'Back').tap();
  }
}

/** From Home to the question of who is playing. */
export async function enterCode(scope: Scope, code: string): Promise<void> {
  await button(scope, 'Activity code').tap();
  await scope.getByRole('textbox').fill(code);
  await button(scope, 'Start').tap();
}

/** Hands a link to an app that is already open. */
export async function sendLink(page: Page, link: string): Promise<void> {
  await page.evaluate(
    hash => {
      location.hash = hash;
    },
    `${new URLSearchParams({link, at: String(Date.now())})}`,
  );
}
