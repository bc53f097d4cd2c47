import type {Page} from '@playwright/test';
import {
  addClass,
  classListField,
  PIN,
  sendLink,
  typePin,
} from './support/classroom';
import {button, choice, expect, launch, shown, test} from './support/device';
import {answerWrongly, earnPieces, startSolo} from './support/play';

const CLASS =
  `Amara Ben Chloé Dev Elif Finn Grace Hugo Inés Jonas Kai Leo Maya Noor
  Omar Priya Quinn Rosa Sam Théo Uma Vera Wei Xavi Yara Zoë Åsa Jean-Luc`.split(
    /\s+/,
  );

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const pinPrompt = (page: Page) =>
  page.getByRole('heading', {name: 'Enter the PIN'});

/** Counts the touches that reach the page, so no helper can leave one out. */
async function countTaps(page: Page): Promise<() => Promise<number>> {
  const taps = await page.evaluateHandle(() => {
    const counter = {count: 0};
    addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });
  return () => taps.evaluate(({count}) => count);
}

/** Moves the clock on, as for a device that has slept and now wakes. */
async function wakeAfter(page: Page, ms: number) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + ms);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}

test('28 pupils are pasted and given a level and a PIN in ten taps', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await launch(page);
  const rows = CLASS.map((name, at) => `${at + 1}\tOkafor\t${name}`);
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    ['Class 3B', '', 'No.\tLast name\tFirst name', ...rows].join('\r\n'),
  );
  const touches = await countTaps(page);
  // On a phone, pasting takes a tap on the menu's Paste.
  const taps = async () => (await touches()) + 1;

  await button(page, 'Adults’ area').tap();
  await button(page, 'Add a class').tap();
  await classListField(page).tap();
  await page.keyboard.press('ControlOrMeta+V');
  await expect(
    page.getByRole('group', {name: '28 new students'}).getByRole('button'),
  ).toHaveText(CLASS);
  await choice(page, 'Grade 3').tap();
  await button(page, 'Add 28 students').tap();
  expect(await taps()).toBe(6);
  await typePin(page);
  await expect(shown(page, /^The PIN is set/)).toBeVisible();
  expect(await taps()).toBe(10);
  await button(page, 'Done').tap();

  await launch(page);
  await button(page, 'Adults’ area').tap();
  await typePin(page);
  await button(page, 'Levels and teams').tap();
  await expect(
    page.getByRole('checkbox').filter({hasText: 'Grade 3'}),
  ).toHaveCount(28);
  await expect(page.getByText('Okafor')).toHaveCount(0);
});

test('the preview asks about "Lee, Sam" and tells namesakes apart', async ({
  page,
}) => {
  const list = 'Lee, Sam\nBrown, Sam\nPatel, Maya\nRuiz, Leonardo';
  await launch(page);
  await button(page, 'Adults’ area').tap();
  await button(page, 'Add a class').tap();
  await classListField(page).fill(list);
  await expect(shown(page, 'Is “Lee, Sam” one child?')).toBeVisible();
  await expect(button(page, /^Add \d/)).toHaveCount(0);
  await choice(page, '2 children').tap();
  await expect(button(page, 'Add 8 students')).toBeVisible();

  await choice(page, 'One child: Sam').tap();
  await button(page, 'Use last-name initials').tap();
  await button(page, 'Leonardo').tap();
  const name = page.getByRole('textbox', {name: 'Name', exact: true});
  await name.fill('maya');
  await expect(page.getByRole('alert')).toHaveText(
    /^Another student has this name/,
  );
  await name.fill('Leo');
  await button(page, 'Use this name').tap();
  await button(page, 'Maya').tap();
  await button(page, 'Leave out').tap();
  await button(page, 'Add 3 students').tap();
  await expect(page.getByRole('alert')).toHaveText(/^Pick a level/);
  await choice(page, 'Grade 2').tap();
  await button(page, 'Add 3 students').tap();
  await button(page, 'Not now').tap();

  await button(page, 'Add a class').tap();
  await classListField(page).fill('Sam Brown\nSam Lee\nLeo\nMaya');
  await expect(page.getByRole('group', {name: '1 new student'})).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Leave').tap();
  await button(page, 'Back').tap();
  await expect(button(page, /^(Leo|Sam|Maya)/)).toHaveText([
    'Leo',
    'Sam B.',
    'Sam L.',
  ]);
});

test('a team, and then its level, are set for many pupils at once', async ({
  page,
}) => {
  await launch(page);
  await addClass(page, ['Ava', 'Ben', 'Cleo']);
  await button(page, 'Adults’ area').tap();
  await button(page, 'Levels and teams').tap();
  await choice(page, 'Everyone').tap();
  await choice(page, /^Ben/).tap();
  await button(page, 'Set team').tap();
  await button(page, 'New team').tap();
  await page.getByRole('textbox').fill('Owls');
  await button(page.getByRole('dialog'), /^Save/).tap();
  await button(page, 'Save for 2 students').tap();
  await expect(shown(page, 'The team is set for 2 students.')).toBeVisible();

  await choice(page, 'Owls').tap();
  await button(page, 'Set level').tap();
  await choice(page, 'Grade 4').tap();
  await button(page, 'Save for 2 students').tap();
  await expect(choice(page, /^(Ava|Ben|Cleo)/)).toHaveText([
    'AvaGrade 4Owls',
    'BenGrade 1',
    'CleoGrade 4Owls',
  ]);
});

test('the week shows who practiced, by name, and the facts they missed', async ({
  page,
}) => {
  await launch(page);
  await addClass(page, ['Zoë', 'Ben', 'Ava']);
  await startSolo(page, {player: 'Zoë'});
  await earnPieces(page, 3);
  await button(page, /^Leave/).tap();
  await startSolo(page, {player: 'Ava'});
  await earnPieces(page, 1);
  const {answer} = await answerWrongly(page);
  await button(page, /^Leave/).tap();

  await button(page, 'Adults’ area').tap();
  await expect(
    page.getByRole('group', {name: 'Practiced: 2 of 3'}),
  ).toBeVisible();
  await expect(page.getByRole('group', {name: 'Accuracy: 80%'})).toBeVisible();
  await expect(
    page.getByRole('group', {name: 'Not yet this week'}),
  ).toContainText('Ben');
  await expect(button(page, /% right$/)).toHaveText([
    /^Ava2 questions.*50%/,
    /^Zoë3 questions.*100%/,
  ]);
  await expect(button(page, /Missed once · 1 student$/)).toContainText(
    `= ${answer}`,
  );

  await choice(page, 'Sticker sharing').tap();
  await button(page, 'Back').tap();
  await launch(page);
  await button(page, 'Adults’ area').tap();
  await expect(choice(page, 'Sticker sharing')).not.toBeChecked();
});

test.describe('with a PIN', () => {
  test.beforeEach(async ({page}) => {
    await launch(page);
    await addClass(page, ['Ava', 'Ben'], PIN);
  });

  test('a child changes their avatar, but not their level, and deletes nobody', async ({
    page,
  }) => {
    await button(page, 'Ava').tap();
    await button(page, /^Edit/).tap();
    await button(page, /^Shuffle/).tap();
    await expect(choice(page, 'Grade 3')).toHaveCount(0);
    await button(page, /^Delete/).tap();
    await typePin(page, '1111');
    await expect(shown(page, 'That isn’t the PIN. Try again.')).toBeVisible();
    await button(page, 'Close').tap();
    await expect(button(page, /^Hold/)).toHaveCount(0);
    await button(page, 'Save').tap();
    await expect(button(page, 'Play solo')).toBeVisible();
  });

  test('it is not asked twice, until the tablet is handed over to play', async ({
    page,
  }) => {
    await button(page, 'Adults’ area').tap();
    await typePin(page);
    await button(page, 'Back').tap();
    await button(page, 'Adults’ area').tap();
    await expect(shown(page, 'This week')).toBeVisible();
    await button(page, 'Back').tap();

    await button(page, 'Play solo').tap();
    await button(page, 'Back').tap();
    await button(page, 'Adults’ area').tap();
    await expect(pinPrompt(page)).toBeVisible();
  });

  test('going back from a link does not lead a child into the open area', async ({
    page,
  }) => {
    await button(page, 'Adults’ area').tap();
    await typePin(page);
    await shown(page, 'This week').waitFor();
    await sendLink(page, 'piecewise://activity/J8MP-76W9');
    await button(page, 'Ava').waitFor();
    await button(page, 'Back').tap();
    await expect(shown(page, 'This area is locked')).toBeVisible();
    await expect(button(page, 'Add a class')).toHaveCount(0);
  });

  test('a screen left open locks itself and keeps what was typed', async ({
    page,
  }) => {
    await button(page, 'Adults’ area').tap();
    await typePin(page);
    await button(page, 'Add a class').tap();
    await classListField(page).fill('Cleo\nDev');
    await wakeAfter(page, 4 * MINUTE);
    await expect(classListField(page)).toHaveCount(0);
    await button(page, 'Enter the PIN').tap();
    await pinPrompt(page).waitFor();
    await page.keyboard.type(PIN);
    await expect(classListField(page)).toHaveValue('Cleo\nDev');
  });

  test('five wrong tries bring a wait', async ({page}) => {
    await button(page, 'Adults’ area').tap();
    await typePin(page, '1111'.repeat(5));
    await expect(shown(page, /^Too many tries/)).toBeVisible();
    await expect(button(page, '2')).toBeDisabled();
    await wakeAfter(page, MINUTE / 2);
    await typePin(page);
    await expect(shown(page, 'This week')).toBeVisible();
  });

  test('a 24-hour wait shows on Home, and clears it unless the PIN cancels that', async ({
    page,
  }) => {
    const waiting = shown(page, /^Someone asked to clear/);
    const startWait = async () => {
      for (const name of [
        'Adults’ area',
        'Forgot the PIN?',
        'Start the 24-hour wait',
        'Close',
      ]) {
        await button(page, name).tap();
      }
      await expect(waiting).toBeVisible();
    };
    await startWait();
    await button(page, 'Keep the PIN').tap();
    await typePin(page);
    await expect(waiting).toHaveCount(0);

    await wakeAfter(page, 25 * HOUR);
    await startWait();
    await wakeAfter(page, 24 * HOUR);
    await expect(shown(page, /^The adults’ PIN was cleared/)).toBeVisible();
    await button(page, 'Adults’ area').tap();
    await expect(choice(page, 'Adults’ PIN')).not.toBeChecked();
  });
});
