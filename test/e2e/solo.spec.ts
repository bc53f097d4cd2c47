import {button, expect, launch, shown, SIZES, test} from './support/device';
import {
  answerRightly,
  answerWrongly,
  earnPieces,
  openQuestion,
  startFigure,
  playToSummary,
  prepareAnswer,
  readQuestion,
  resultOf,
  score,
  solvePuzzle,
  startSolo,
  wrongValue,
} from './support/play';
import {createProfile} from './support/profiles';
import {
  placedPieces,
  placePiece,
  readBoard,
  trayPieces,
} from './support/puzzle';
import {middleOf, touch} from './support/touch';

async function startAsSam(page, choices = {}) {
  await launch(page);
  await createProfile(page, 'Sam', choices);
  await startSolo(page);
}

const figure = (scope, name) => scope.getByRole('img', {name, exact: true});

test('check 2: with the lock on, all 20 questions are multiple-choice multiplication', async ({
  page,
}) => {
  await startAsSam(page, {skills: ['mul'], mcOnly: true});
  for (const {skill, options, blank} of await earnPieces(page, 20)) {
    expect(skill).toBe('mul');
    expect(new Set(options).size).toBe(4);
    expect(options).toContain(blank);
  }
  // A full tray takes no more, and the answers still score.
  await expect(trayPieces(page)).toHaveCount(7);
  await expect(score(page)).toHaveText('220');
});

test('check 3: 30 divisions in 0–20 are whole and in range', async ({page}) => {
  await startAsSam(page, {skills: ['div'], difficulty: 4, range: [0, 20]});
  for (const {text, skill, operandA, operandB, answer} of await earnPieces(
    page,
    30,
  )) {
    expect(skill).toBe('div');
    expect([operandA, operandB, answer].every(Number.isInteger), text).toBe(
      true,
    );
    expect(Math.max(operandA, operandB), text).toBeLessThanOrEqual(20);
    expect(operandB, text).toBeGreaterThan(0);
  }
  await expect(score(page)).toHaveText('330');
});

test('check 4: a right answer earns one piece, and a wrong one teaches and earns none', async ({
  page,
}) => {
  await startAsSam(page);
  await expect(trayPieces(page)).toHaveCount(0);
  await answerRightly(page);
  await expect(trayPieces(page)).toHaveCount(1);

  const missed = await answerWrongly(page);
  await expect(page.getByTestId('answered')).toHaveText(
    missed.text.replace('?', String(missed.blank)),
  );
  await expect(shown(page, `You said ${wrongValue(missed)}`)).toBeVisible();
  await expect(shown(page, 'Good try! Take a look.')).toBeVisible();
  expect((await readQuestion(page)).text).not.toBe(missed.text);
  await expect(trayPieces(page)).toHaveCount(1);
  await expect(score(page)).toHaveText('12');
});

test('check 5: placing seven pieces ends the game with +100 and a sticker', async ({
  page,
}) => {
  await startAsSam(page);
  const {wrong} = await playToSummary(page, 1);
  const result = resultOf(page, 'Sam');
  await expect(figure(result, '178 points')).toBeVisible();
  await expect(figure(result, 'Correct: 7')).toBeVisible();
  await expect(figure(result, 'Wrong: 1')).toBeVisible();
  await expect(shown(page, 'A badge for Sam!')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(8);
  await expect(page.getByRole('listitem').first()).toContainText(
    `You said ${wrongValue(wrong[0])}`,
  );

  await button(page, 'Stickers').tap();
  await expect(button(page, 'Cat sticker')).toBeVisible();
});

test('the summary leads to an unsolved figure in one tap, or to the next player', async ({
  page,
}) => {
  await launch(page);
  await createProfile(page, 'Sam');
  await createProfile(page, 'Mia');
  await startSolo(page, {player: 'Sam'});
  await playToSummary(page);
  await button(page, 'Next puzzle').tap();
  await expect(score(page)).toHaveText('0');
  expect((await readBoard(page)).tangram.name).not.toBe('Cat');

  await playToSummary(page);
  await button(page, 'Next player').tap();
  await button(page, /^Mia/).tap();
  await startFigure(page);
  await expect(shown(page, 'Mia')).toBeVisible();
});

test('a returning child is at a question within three taps of launch', async ({
  page,
}) => {
  await launch(page);
  await createProfile(page, 'Sam');
  await createProfile(page, 'Mia');
  await launch(page);
  await button(page, 'Play solo').tap();
  await expect(shown(page, 'Who’s playing?')).toBeVisible();
  await button(page, /^Sam/).tap();
  await button(page, /^Cat\b/).tap();
  await expect(openQuestion(page)).toBeVisible();
});

test('a game goes on after a reload, and after leaving it', async ({page}) => {
  await startAsSam(page);
  await earnPieces(page, 2);
  await placePiece(page);
  await answerRightly(page);
  await readQuestion(page);

  for (const leave of [
    () => launch(page),
    () => button(page, 'Leave game').tap(),
  ]) {
    await leave();
    await button(page, 'Play solo').tap();
    await button(page, 'Keep going').tap();
    await expect(score(page)).toHaveText('33');
    await expect(placedPieces(page)).toHaveCount(1);
    await expect(trayPieces(page)).toHaveCount(2);
  }
  await solvePuzzle(page, 4);
  await expect(figure(resultOf(page, 'Sam'), '177 points')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(7);
});

test('a double tap is one answer', async ({page}) => {
  await page.clock.install();
  await startAsSam(page, {mcOnly: true});
  const question = await readQuestion(page);
  const {x, y} = await middleOf(
    await prepareAnswer(page, question, question.blank),
  );
  // With time stopped, a slow machine cannot part the two taps.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await expect(score(page)).toHaveText('11');
  await readQuestion(page);
  await expect(score(page)).toHaveText('11');
});

test('a finger left on the pad types nothing into a multiple-choice question', async ({
  page,
}) => {
  await startAsSam(page);
  for (;;) {
    const question = await readQuestion(page);
    if (question.options.length > 0) {
      await answerRightly(page);
      continue;
    }
    const check = await middleOf(
      await prepareAnswer(page, question, question.blank),
    );
    const resting = await touch(page, await middleOf(button(page, '5')));
    const before = await score(page).textContent();
    await (await touch(page, check)).lift();
    await expect(score(page)).not.toHaveText(before);
    const next = await readQuestion(page);
    await resting.lift();
    if (next.options.length > 0) {
      await expect(openQuestion(page)).toContainText('?');
      break;
    }
    await button(page, 'Erase').tap();
    await expect(openQuestion(page)).toContainText('?');
  }
});

for (const moment of ['before', 'after']) {
  test(`a finger that lands on an option ${moment} the answer does not answer the next question`, async ({
    page,
  }) => {
    await page.clock.install();
    await startAsSam(page, {mcOnly: true});
    const question = await readQuestion(page);
    const right = await middleOf(button(page, String(question.blank)));
    const wrong = await middleOf(button(page, String(wrongValue(question))));
    await page.clock.pauseAt(Date.now() + 60_000);
    let resting = moment === 'before' && (await touch(page, wrong));
    await (await touch(page, right)).lift();
    await page.clock.runFor(100);
    await expect(score(page)).toHaveText('11');
    await page.clock.runFor(100);
    resting ||= await touch(page, wrong);
    await page.clock.resume();
    await readQuestion(page);
    await resting.lift();
    await page.clock.runFor(100);
    await expect(score(page)).toHaveText('11');
    await answerRightly(page);
    await expect(score(page)).toHaveText('22');
  });
}

test('the scenery keeps moving behind a game, but less of it', async ({
  page,
}) => {
  const moving = () =>
    page.evaluate(
      () =>
        document
          .getAnimations()
          .filter(
            each =>
              each instanceof CSSAnimation && each.playState === 'running',
          ).length,
    );
  await page.emulateMedia({reducedMotion: 'no-preference'});
  await launch(page, {sample: 'family'});
  await button(page, 'Play solo').waitFor();
  const atHome = await moving();
  expect(atHome).toBeGreaterThan(10);
  await startSolo(page, {player: 'Sam'});
  // That one is the sky, since a small phone has no room for the cat.
  await expect.poll(moving).toBe(1);
  await button(page, 'Leave game').tap();
  await expect.poll(moving).toBe(atHome);
});

test('a button squashes at once, and is at rest a quarter of a second after the lift', async ({
  page,
}) => {
  await page.emulateMedia({reducedMotion: 'no-preference'});
  await page.clock.install();
  await launch(page);
  await button(page, 'Settings').tap();
  const sound = page.getByRole('switch').first();
  const spot = await middleOf(sound);
  await page.clock.pauseAt(Date.now() + 60_000);
  const finger = await touch(page, spot);
  await expect(sound).toHaveCSS('transform', /^matrix\(0.94/);
  await finger.lift();
  await page.clock.runFor(80);
  await expect(sound).toHaveCSS('transform', /^matrix\(1.0/);
  await page.clock.runFor(170);
  await expect(sound).toHaveCSS('transform', 'none');
});

test('time in the background is not answer time', async ({page}) => {
  const setVisibility = state =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await page.clock.install();
  await startAsSam(page);
  await page.clock.fastForward('01:40');
  await setVisibility('hidden');
  await page.clock.fastForward('30:00');
  await setVisibility('visible');
  await playToSummary(page);
  await expect(page.getByRole('listitem').first()).toHaveAccessibleName(
    / in 1\d\d(\.\d)? s/,
  );
});

test('a keyboard answers in either format', async ({page}) => {
  await startAsSam(page, {range: [10, 99]});
  const formats = new Set();
  for (let points = 11; formats.size < 2; points += 11) {
    const {blank, options} = await readQuestion(page);
    formats.add(options.length);
    await page.keyboard.type('7');
    await page.keyboard.press('Backspace');
    await page.keyboard.type(`${blank}\n`);
    await expect(score(page)).toHaveText(String(points));
  }
});

test('read aloud speaks the question, again on request, and the fact after a miss', async ({
  page,
}) => {
  const heard = [];
  await page.exposeFunction('hear', text => heard.push(text));
  await page.addInitScript(() => {
    window.SpeechSynthesisUtterance = function (text) {
      this.text = text;
    };
    speechSynthesis.getVoices = () => [{lang: 'en-US', localService: true}];
    speechSynthesis.speak = ({text}) => window.hear(text);
  });
  await startAsSam(page, {skills: ['add'], mcOnly: true, readAloud: true});
  await button(page, 'Hear it again').tap();
  const {operandA, operandB, answer} = await answerWrongly(page);
  const sum = `${operandA} plus ${operandB}`;
  await expect
    .poll(() => heard.slice(0, 3))
    .toEqual([
      `What is ${sum}?`,
      `What is ${sum}?`,
      `Good try. ${sum} equals ${answer}.`,
    ]);
});

test('on a small phone under a status bar all fits, and nothing jumps', async ({
  page,
}) => {
  const {width} = SIZES.small;
  const height = SIZES.small.height - 24;
  await page.setViewportSize({width, height});
  await startAsSam(page, {skills: ['mul'], difficulty: 5, range: [900, 1000]});
  const board = await page.getByTestId('board').boundingBox();
  expect(board.width).toBeGreaterThanOrEqual(320);
  expect(board.height).toBeGreaterThanOrEqual(216);

  const formats = new Set();
  while (formats.size < 2) {
    formats.add((await readQuestion(page)).options.length);
    const sentence = await openQuestion(page).getByRole('math').boundingBox();
    expect(sentence.width).toBeLessThan(board.width);
    for (const control of await page.getByRole('button').all()) {
      await expect(control).toBeInViewport({ratio: 0.99});
      const side = await control.evaluate(({offsetWidth, offsetHeight}) =>
        Math.min(offsetWidth, offsetHeight),
      );
      expect(side).toBeGreaterThanOrEqual(48);
    }
    expect(await page.getByTestId('board').boundingBox()).toEqual(board);
    await answerRightly(page);
  }
  await answerWrongly(page);
  expect(await page.getByTestId('board').boundingBox()).toEqual(board);
});
