import {button, expect, launch, shown, SIZES, test} from './support/device';
import {
  answerRightly,
  earnPieces,
  openQuestion,
  panelOf,
  prepareAnswer,
  readQuestion,
  resultOf,
  score,
  showPuzzle,
  solvePuzzle,
  startFigure,
} from './support/play';
import {createProfile} from './support/profiles';
import {
  holdOverSlot,
  placedPieces,
  placePiece,
  silhouette,
} from './support/puzzle';
import {startSplit} from './support/together';
import {middleOf, touch} from './support/touch';

async function sitDown(page, size = SIZES.small) {
  const names = ['Mia', 'Sam'];
  await page.setViewportSize(size);
  await launch(page);
  await createProfile(page, 'Mia', {skills: ['add'], help: 'turned'});
  await createProfile(page, 'Sam', {skills: ['mul'], help: 'turned'});
  await startSplit(page, names);
  await startFigure(page);
  return names.map(name => panelOf(page, name));
}

const rest = async target => touch(target.page(), await middleOf(target));

async function rightKey(half) {
  const question = await readQuestion(half);
  return prepareAnswer(half, question, question.blank);
}

test('two children tap and drag at the same moment, and no touch is lost', async ({
  page,
}) => {
  const [mia, sam] = await sitDown(page, SIZES.tablet);
  const liftAll = fingers => Promise.all(fingers.map(finger => finger.lift()));

  for (const points of ['11', '22', '33']) {
    const keys = [await rightKey(mia), await rightKey(sam)];
    await liftAll([await rest(keys[0]), await rest(keys[1])]);
    await expect(score(page)).toHaveText([points, points]);
  }

  await liftAll([await holdOverSlot(mia), await holdOverSlot(sam)]);
  await expect(placedPieces(page)).toHaveCount(2);

  for (const [dragger, tapper] of [
    [mia, sam],
    [sam, mia],
  ]) {
    const key = await rightKey(tapper);
    const carrying = await holdOverSlot(dragger);
    await (await rest(key)).lift();
    await expect(score(tapper)).toHaveText('44');
    await carrying.lift();
    await expect(placedPieces(dragger)).toHaveCount(2);
  }
});

test('on a phone the toggle counts the pieces waiting and never switches under a finger', async ({
  page,
}) => {
  const [mia, sam] = await sitDown(page, {
    ...SIZES.small,
    height: SIZES.small.height - 24,
  });
  await earnPieces(sam, 2);
  await sam.getByRole('tab', {name: 'Puzzle, 2 pieces waiting'}).tap();
  expect(
    (await sam.getByTestId('board').boundingBox()).height,
  ).toBeGreaterThanOrEqual(180);
  await expect(openQuestion(mia)).toBeVisible();

  const carrying = await holdOverSlot(sam);
  await (await rest(sam.getByRole('tab', {name: 'Question'}))).lift();
  await expect(silhouette(sam)).toBeVisible();
  await carrying.lift();
  await expect(openQuestion(sam)).toBeVisible();
  await expect(
    sam.getByRole('tab', {name: 'Puzzle, 1 piece waiting'}),
  ).toBeVisible();

  // An emptied tray leads back to the questions by itself.
  await showPuzzle(sam);
  await placePiece(sam);
  await expect(openQuestion(sam)).toBeVisible();
});

test('each child has their own level, the first wins, and the slower one finishes too', async ({
  page,
}) => {
  const [mia, sam] = await sitDown(page);
  const skillsIn = asked => [...new Set(asked.map(({skill}) => skill))];
  expect(skillsIn(await solvePuzzle(sam))).toEqual(['mul']);
  await expect(shown(sam, /Cheer your friend on/)).toBeVisible();
  expect(skillsIn(await solvePuzzle(mia))).toEqual(['add']);

  await expect(shown(page, 'Sam wins!')).toBeVisible();
  await expect(resultOf(page, 'Sam')).toContainText('Winner');
  for (const name of ['Mia', 'Sam']) {
    await expect(resultOf(page, name)).toContainText('177');
    await expect(shown(page, `Sticker for ${name}`)).toBeVisible();
  }
});

test('leaving asks first, and the game can be finished later or ended now', async ({
  page,
}) => {
  const [mia, sam] = await sitDown(page);
  await answerRightly(mia);
  // The question faces the child who asked, so its title is on the side away from them.
  const facesNearChild = async () =>
    (await middleOf(button(page, 'Close'))).y <
    (await middleOf(button(page, 'Keep playing'))).y;
  await button(sam, 'Leave game').tap();
  expect(await facesNearChild()).toBe(false);
  await button(page, 'Keep playing').tap();
  await answerRightly(mia);
  await button(mia, 'Leave game').tap();
  expect(await facesNearChild()).toBe(true);
  await button(page, 'Finish later').tap();

  await button(page, 'Play solo').tap();
  await expect(shown(page, 'Who’s playing?')).toBeVisible();
  await button(page, /^Mia/).tap();
  await button(page, 'Keep going').tap();
  await expect(score(mia)).toHaveText('22');
  await expect(score(sam)).toHaveText('0');

  await button(mia, 'Leave game').tap();
  await button(page, 'End and see scores').tap();
  await expect(shown(page, 'Good practice!')).toBeVisible();
  await expect(resultOf(page, 'Mia')).toContainText('22');
  await expect(resultOf(page, 'Sam')).toBeVisible();
});
