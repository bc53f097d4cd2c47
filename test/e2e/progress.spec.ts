import AxeBuilder from '@axe-core/playwright';
import {button, choice, expect, launch, shown, test} from './support/device';
import {refuse} from './support/disk';
import {
  answerWrongly,
  earnPieces,
  playToSummary,
  startFigure,
} from './support/play';
import {createProfile} from './support/profiles';

const picture = (page, name) => page.getByRole('img', {name, exact: true});
const pastGames = page => button(page, /, (not )?solved\. /);

async function playFromProfile(page, figure = 'cat') {
  await button(page, 'Sam').tap();
  await button(page, 'Play').tap();
  await startFigure(page, figure);
}

test('check 10: after two games, Profile Detail lists both and charts the answers given', async ({
  page,
}) => {
  await launch(page);
  await createProfile(page, 'Sam', {
    skills: ['add', 'mul'],
    mcOnly: true,
    help: 'turned',
  });
  const games = [];
  for (const [figure, misses] of [
    ['cat', 2],
    ['fish', 1],
  ]) {
    await playFromProfile(page, figure);
    games.push(await playToSummary(page, misses));
    await button(page, 'Home').tap();
  }
  await launch(page);
  await button(page, 'Sam').tap();

  for (const total of ['357 points', '2 solved', '2 stickers', 'First Fit']) {
    await expect(shown(page, total)).toBeVisible();
  }
  await expect(picture(page, /: 17 questions$/)).toBeVisible();

  for (const [skill, name] of [
    ['add', 'Addition'],
    ['mul', 'Multiplication'],
  ]) {
    const count = questions =>
      questions.filter(question => question.skill === skill).length;
    const tallies = games.map(({right, wrong}) => [
      count(right),
      count(right) + count(wrong),
    ]);
    const [right, asked] = [0, 1].map(
      part => tallies[0][part] + tallies[1][part],
    );
    const byGame = tallies.map(([got, of]) =>
      of ? `${got} of ${of}` : 'not asked',
    );
    const chart = picture(page, new RegExp(`^${name}: `));
    await expect(chart).toHaveAccessibleName(
      `${name}: ${right} of ${asked} right, ${Math.round((100 * right) / asked)}%. By game, oldest first: ${byGame.join(', ')}.`,
    );
    // Each game draws its full-height track, then its bar.
    const shares = tallies
      .filter(([, of]) => of)
      .flatMap(([got, of]) => [1, got / of]);
    await expect(chart.locator('rect')).toHaveCount(shares.length);
    const heights = await chart
      .locator('rect')
      .evaluateAll(bars => bars.map(bar => bar.height.baseVal.value));
    expect(heights.map(height => height / heights[0])).toEqual(
      shares.map(share => expect.closeTo(share)),
    );
  }

  await expect(pastGames(page)).toHaveText([
    /^Fish7 of 8 right · 178 points/,
    /^Cat7 of 9 right · 179 points/,
  ]);
  await pastGames(page).last().tap();
  await expect(shown(page, /^You said \d+$/)).toHaveCount(2);
});

test('a missed fact is listed, explained and marked on the grid', async ({
  page,
}) => {
  await launch(page);
  await createProfile(page, 'Sam', {
    skills: ['mul'],
    range: [2, 12],
    dailyGoal: 10,
  });
  await playFromProfile(page);
  const {operandA: a, operandB: b, answer} = await answerWrongly(page);
  await launch(page);
  await button(page, 'Sam').tap();

  await expect(shown(page, '9 questions to go')).toBeVisible();
  await expect(
    picture(
      page,
      new RegExp(`^Multiplying by ${b}\\..* Learning: ${a} × ${b}\\.$`),
    ),
  ).toBeVisible();
  await choice(page, 'Division').tap();
  await expect(
    picture(page, /^Dividing by \d+\. Not seen: [^.]+\.$/),
  ).toHaveCount(12);

  await button(page, `${a} times ${b} equals ${answer}. Missed once.`).tap();
  await expect(
    picture(page, `${Math.min(a, b)} rows of ${Math.max(a, b)}`),
  ).toBeVisible();
});

test('a step up waits for a tap, and is offered once', async ({page}) => {
  await launch(page);
  await createProfile(page, 'Sam', {difficulty: 2, mcOnly: true});
  await playFromProfile(page);
  await earnPieces(page, 20);
  await launch(page);
  await button(page, 'Sam').tap();

  await button(page, 'Change difficulty to 3').tap();
  await expect(
    shown(page, 'Sam now plays at difficulty 3, in the range 0–20.'),
  ).toBeVisible();
  await expect(button(page, /^Change difficulty/)).toHaveCount(0);
  await button(page, 'Edit').tap();
  await expect(page.getByRole('combobox', {name: 'Difficulty'})).toHaveValue(
    '3',
  );
});

test('a new player sees what there is to earn', async ({page}) => {
  await launch(page);
  await createProfile(page, 'Sam');
  await button(page, 'Sam').tap();
  await expect(shown(page, 'Ready for a first game?')).toBeVisible();
  await button(page, 'All badges (0 of 20)').tap();
  await expect(
    picture(page.getByRole('dialog'), /, 0 of \d+ so far\./),
  ).toHaveCount(20);
});

test('a long history comes a page at a time, and passes axe', async ({
  page,
}) => {
  await launch(page, {sample: 'family'});
  await button(page, 'Sam').tap();
  await expect(pastGames(page)).toHaveCount(5);
  const {violations} = await new AxeBuilder({page}).analyze();
  expect(
    violations.filter(
      ({impact}) => impact === 'serious' || impact === 'critical',
    ),
  ).toEqual([]);

  await button(page, 'Show more games').tap();
  await expect(pastGames(page)).toHaveCount(25);
  await button(page, 'Show more games').tap();
  await expect(button(page, 'Show more games')).toHaveCount(0);
  const games = await pastGames(page).allTextContents();
  const points = games.reduce(
    (sum, text) => sum + Number(/(\d+) points/.exec(text)[1]),
    0,
  );
  await expect(
    shown(page, `${points.toLocaleString('en')} points`),
  ).toBeVisible();
});

test('a profile that cannot be read shows no icon without its figure', async ({
  page,
}) => {
  await launch(page, {sample: 'family'});
  await page.evaluate(refuse, 'get' as const);
  await button(page, 'Leo').tap();
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/^[\d,]+ points$/]);
});
