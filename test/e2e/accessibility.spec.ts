import {MAX_TEXT_SCALE, TOUCH_SIZE} from '../../src/config/tokens';
import {LANGUAGES} from '../../src/types/preferences';
import {
  controlFaults,
  CONTROLS,
  seriousViolations,
  textFaults,
} from './support/audit';
import {button, expect, launch, SIZES, test} from './support/device';
import {LONGEST_LANGUAGE, PLAIN, settleText, type Look} from './support/looks';
import {
  earnPieces,
  openQuestion,
  readQuestion,
  score,
  solvePuzzle,
  startSolo,
} from './support/play';
import {createProfile} from './support/profiles';
import {placedPieces, trayPieces} from './support/puzzle';
import {TOUR} from './support/tour';
import {QUICK} from './support/tour/games';
import {Guide, LONG_NAME, type Stop} from './support/tour/guide';

const CRAMPED = {textScale: MAX_TEXT_SCALE, notches: true};
const LOOKS: Look[] = [
  {...CRAMPED, size: 'landscape', language: LONGEST_LANGUAGE},
  {...CRAMPED, size: 'tablet', language: LONGEST_LANGUAGE},
  {...CRAMPED, size: 'small', language: LONGEST_LANGUAGE, keyboard: true},
  ...LANGUAGES.map(language => ({...PLAIN, ...CRAMPED, language})),
  PLAIN,
];

async function layoutFaults(page) {
  return [
    ...(await page.evaluate(controlFaults, {
      controls: CONTROLS,
      least: TOUCH_SIZE,
    })),
    ...(await page.evaluate(textFaults, LONG_NAME)),
  ];
}

/** A view that is measured late has the old text scale, so a fault must last. */
async function lastingFaults(page, {textScale}) {
  let found = await layoutFaults(page);
  for (let again = 0; again < 3 && found.length > 0; again++) {
    await page.waitForTimeout(300);
    await settleText(page, textScale);
    found = await layoutFaults(page);
  }
  return found;
}

for (const [leg, walk] of Object.entries(TOUR)) {
  test(`every screen can be read and worked: ${leg}`, async ({context}) => {
    test.slow();
    const faults = new Set<string>();
    async function visit({page, name, look}: Stop) {
      const found = await lastingFaults(page, look);
      if (look === PLAIN) {
        found.push(...(await seriousViolations(page)));
      }
      const where = `${name} (${look.size}, ${look.language}, ${look.textScale}×${look.keyboard ? ', keyboard' : ''})`;
      found.forEach(fault => faults.add(`${where}: ${fault}`));
    }
    await walk(new Guide(context, {looks: LOOKS, visit})).finally(() =>
      expect.soft([...faults]).toEqual([]),
    );
  });
}

test('the audit finds each kind of fault', async ({page}) => {
  await page.setContent(`<body style="overflow: clip; font: 16px monospace">
    <div style="cursor: pointer">roleless</div>
    <button role="button" style="width: 48px; height: 48px"></button>
    <button role="button" aria-label="small" style="width: 47px; height: 48px"></button>
    <p style="width: 20px; overflow: hidden; text-overflow: ellipsis">cut short</p>
    <p style="width: 30px; overflow-wrap: anywhere">broken</p>
    <p style="margin-left: 340px">outside</p>
    <p style="width: 20px; overflow: auto">scrolls</p>`);
  expect(await layoutFaults(page)).toEqual([
    '“roleless” has no role',
    '“” has no label',
    '“small” is 47×48',
    '“cut short” is cut short',
    '“broken” breaks inside “broken”',
    expect.stringMatching(/^“outside” runs \d+ pt out/),
  ]);
  expect((await seriousViolations(page)).join()).toContain('button-name');
});

test('a game survives the tablet being turned', async ({page}) => {
  await page.setViewportSize(SIZES.tablet);
  await launch(page);
  await createProfile(page, 'Sam', QUICK);
  await startSolo(page);
  await solvePuzzle(page, 2);
  await earnPieces(page, 1);
  const {text} = await readQuestion(page);

  await page.setViewportSize(SIZES.landscape);
  await expect(button(page, 'Hint')).toBeInViewport({ratio: 1});
  await expect(openQuestion(page)).toHaveText(text);
  await expect(score(page)).toHaveText('33');
  await expect(placedPieces(page)).toHaveCount(2);
  await expect(trayPieces(page)).toHaveCount(1);
  await solvePuzzle(page, 2);

  await page.setViewportSize(SIZES.tablet);
  await solvePuzzle(page, 2);
  await expect(button(page, 'Next puzzle')).toBeVisible();
});
