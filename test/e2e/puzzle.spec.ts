import AxeBuilder from '@axe-core/playwright';
import {CATEGORY_IDS, TANGRAMS_BY_CATEGORY} from '../../src/config/catalogue';
import {DEMO_MS} from '../../src/config/puzzle';
import {
  arrangementsOf,
  centroidOf,
  distanceBetween,
  isSameSlot,
  mirrored,
} from '../../src/tangram';
import {
  button,
  choice,
  expect,
  launch,
  shown,
  SIZES,
  test,
} from './support/device';
import {earnPieces, readQuestion, startSolo} from './support/play';
import {createProfile} from './support/profiles';
import {
  carryPiece,
  heldPieces,
  holdOverSlot,
  loosePieces,
  placedPieces,
  placePiece,
  placeTrayPieces,
  posePiece,
  readBoard,
  readPlaced,
  trayPieces,
} from './support/puzzle';
import {addDevice, hostRoom, joinRoom} from './support/together';
import {drag, middleOf, touch} from './support/touch';

async function startPuzzle(
  page,
  {figure = 'cat', help = 'silhouette', pieces = 7} = {},
) {
  await launch(page);
  await createProfile(page, 'Sam', {help, mcOnly: true});
  await startSolo(page, {figure});
  await earnPieces(page, pieces);
  return readBoard(page);
}

async function dropAt(piece, board, point) {
  await (await carryPiece(piece, board, point)).lift();
}

const slotOf = ({tangram}, kind) =>
  tangram.targets.find(({piece}) => piece === kind);

/** The words are whole on the screen, and next to their subject without covering it. */
async function expectBeside(words, subject) {
  await expect(words).toBeInViewport({ratio: 1});
  const [a, b] = [await words.boundingBox(), await subject.boundingBox()];
  const gap = Math.max(
    a.x - b.x - b.width,
    b.x - a.x - a.width,
    a.y - b.y - b.height,
    b.y - a.y - a.height,
  );
  expect(gap).toBeGreaterThan(0);
  expect(gap).toBeLessThan(32);
}

/** Bare paper, above the cat's tail. */
function besideTheCat(board) {
  const tail = centroidOf(slotOf(board, 'parallelogram'));
  return {x: tail.x + 0.5, y: tail.y - 2.5};
}

const drawing = (page, kind) => page.getByTestId(`tile-${kind}`);

async function expectDrawnAt(element, spot) {
  await expect
    .poll(async () => distanceBetween(await middleOf(element), spot))
    .toBeLessThan(1.5);
}

CATEGORY_IDS.forEach((category, index) => {
  const {id, name} = TANGRAMS_BY_CATEGORY[category][0];
  const help = ['turned', 'outlines', 'silhouette'][index % 3];
  const [size, viewport] = Object.entries(SIZES)[index % 4];
  test(`${category}: ${name} is solved by touch (help: ${help}, screen: ${size})`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await startPuzzle(page, {figure: id, help});
    await placeTrayPieces(page);
    await expect(button(page, 'Next puzzle')).toBeVisible();
  });
});

test('a figure is solved in a way that shares no slot with its stored one', async ({
  page,
}) => {
  const board = await startPuzzle(page, {figure: 'square'});
  const arrangement = arrangementsOf(board.tangram).find(way =>
    way.every(
      slot => !board.tangram.targets.some(target => isSameSlot(slot, target)),
    ),
  );
  for (let piece = 0; piece < 6; piece++) {
    await placePiece(page, {arrangement});
  }
  const placed = await readPlaced(page, board);
  expect(placed.filter(slot => arrangement.includes(slot))).toHaveLength(6);
  await placePiece(page, {arrangement});
  await expect(button(page, 'Next puzzle')).toBeVisible();
});

test('a tap selects, later taps turn 45°, and the buttons turn 90° and flip', async ({
  page,
}) => {
  await startPuzzle(page);
  const piece = trayPieces(page, 'parallelogram');
  for (const [control, pose] of [
    [piece, '0°'],
    [piece, '45°'],
    [button(page, 'Turn right'), '135°'],
    [button(page, 'Flip'), '45°, flipped'],
  ]) {
    await control.tap();
    await expect(piece).toHaveAccessibleName(
      `Parallelogram, turned ${pose}, in the tray, selected`,
    );
  }
  await trayPieces(page, 'medTri').tap();
  await button(page, 'Turn left').tap();
  await expect(trayPieces(page, 'medTri')).toHaveAccessibleName(/turned 315°/);
});

test('a child who cannot drag taps a piece and then its place, or uses keys or a mouse', async ({
  page,
}) => {
  const board = await startPuzzle(page, {help: 'turned'});
  const placeOf = kind => board.spotOf(centroidOf(slotOf(board, kind)));

  await trayPieces(page, 'square').tap();
  await (await touch(page, placeOf('square'))).lift();
  await expect(placedPieces(page, 'square')).toHaveCount(1);

  await trayPieces(page, 'parallelogram').press('Enter');
  await button(page, /^Put it at the bottom right: Parallelogram/).press(
    'Enter',
  );
  await expect(placedPieces(page, 'parallelogram')).toHaveCount(1);

  await trayPieces(page, 'medTri').hover();
  await page.mouse.down();
  await page.mouse.move(placeOf('medTri').x, placeOf('medTri').y, {steps: 3});
  await page.mouse.up();
  await expect(placedPieces(page, 'medTri')).toHaveCount(1);
});

test('a piece snaps from within 8% of the board’s width, and no farther', async ({
  page,
}) => {
  const board = await startPuzzle(page, {help: 'turned'});
  const {width} = await page.getByTestId('board').boundingBox();
  const {x, y} = board.fingerFor(centroidOf(slotOf(board, 'square')));

  await drag(page, await middleOf(trayPieces(page, 'square')), {
    x: x + 0.085 * width,
    y,
  });
  await drag(page, await middleOf(loosePieces(page, 'square')), {
    x: x + 0.075 * width,
    y,
  });
  await expect(placedPieces(page, 'square')).toHaveCount(1);
});

test('a piece that fits nowhere lies loose, until it is dropped off the board', async ({
  page,
}) => {
  const board = await startPuzzle(page);
  const spot = board.spotOf(besideTheCat(board));
  await dropAt(trayPieces(page, 'square'), board, besideTheCat(board));
  await expectDrawnAt(loosePieces(page), spot);
  await expectDrawnAt(drawing(page, 'square'), spot);
  expect(await loosePieces(page).boundingBox()).toMatchObject({
    width: 48,
    height: 48,
  });

  await drag(page, spot, {x: spot.x, y: 30});
  await expect(trayPieces(page)).toHaveCount(7);
  await expectDrawnAt(
    drawing(page, 'square'),
    await middleOf(trayPieces(page, 'square')),
  );
});

test('a loose piece stays within reach when the board changes shape', async ({
  page,
}) => {
  await startPuzzle(page, {pieces: 1});
  const wide = await page.getByTestId('board').boundingBox();
  await drag(page, await middleOf(trayPieces(page)), {
    x: wide.x + 2,
    y: wide.y + 120,
  });
  await expect(loosePieces(page)).toHaveCount(1);

  await page.setViewportSize({width: 360, height: 900});
  await expect
    .poll(async () => (await page.getByTestId('board').boundingBox()).height)
    .toBeGreaterThan(wide.height);
  expect((await loosePieces(page).boundingBox()).x).toBeGreaterThan(0);
});

test('three failed drops offer a hint: this piece, it goes here, turned like this', async ({
  page,
}) => {
  const board = await startPuzzle(page);
  const tail = centroidOf(slotOf(board, 'parallelogram'));
  for (const kind of ['bigTri', 'medTri', 'parallelogram']) {
    await expect(shown(page, 'Stuck? Try a hint.')).toBeHidden();
    await dropAt(trayPieces(page, kind).first(), board, besideTheCat(board));
  }
  await expectBeside(shown(page, 'Stuck? Try a hint.'), button(page, 'Hint'));

  await button(page, 'Hint').tap();
  await expect(shown(page, 'Try this piece.')).toBeVisible();
  await expect(page.getByTestId('hint-place')).toBeHidden();

  await button(page, 'Hint').tap();
  await expectDrawnAt(page.getByTestId('hint-place'), board.spotOf(tail));
  await expectBeside(
    shown(page, 'It goes here.'),
    page.getByTestId('hint-place'),
  );
  await expect(loosePieces(page, 'parallelogram')).not.toHaveAccessibleName(
    /flipped/,
  );
  const {violations} = await new AxeBuilder({page})
    .include('[aria-label="Puzzle"]')
    .analyze();
  expect(violations).toEqual([]);

  await button(page, 'Hint').tap();
  await expect(shown(page, 'Turned like this!')).toBeVisible();
  await dropAt(loosePieces(page, 'parallelogram'), board, tail);
  await expect(placedPieces(page, 'parallelogram')).toHaveCount(1);
  await expect(shown(page, 'Turned like this!')).toBeHidden();
});

test('a full tray calls for building, and a hint points at its piece wherever the tray is', async ({
  page,
}) => {
  await startPuzzle(page);
  const puzzle = page.getByRole('group', {name: 'Puzzle'});
  await expectBeside(shown(puzzle, 'Now build it!'), trayPieces(page).nth(3));

  await button(page, 'Hint').tap();
  await expect(shown(puzzle, 'Now build it!')).toBeHidden();
  const trayBeside = {width: 1024, height: 400};
  for (const size of [SIZES.small, trayBeside]) {
    await page.setViewportSize(size);
    await expect(button(page, 'Hint')).toBeInViewport({ratio: 1});
    await expect(() =>
      expectBeside(shown(page, 'Try this piece.'), button(page, /, selected$/)),
    ).toPass({timeout: 5000});
  }
});

test('a spare flies from under the finger when a teammate places that piece, and play goes on', async ({
  context,
}) => {
  const choices = {help: 'turned', mcOnly: true, team: 'Owls'};
  const sam = await addDevice(context, ['Sam'], choices);
  const mia = await addDevice(context, ['Mia'], choices);
  await hostRoom(sam, ['Sam']);
  await joinRoom(mia, ['Mia']);
  await choice(sam, 'Team co-op').tap();
  await button(sam, 'Start').tap();
  await Promise.all([earnPieces(sam), earnPieces(mia)]);

  const finger = await holdOverSlot(mia, {kind: 'square'});
  await placePiece(sam, {kind: 'square'});
  await expect(heldPieces(mia, 'square')).toHaveCount(0);
  await expect(drawing(mia, 'square').first()).toHaveCSS('opacity', '0');
  await finger.lift();

  await placePiece(mia);
  await expect(placedPieces(mia)).toHaveCount(2);
  await expect(placedPieces(sam)).toHaveCount(2);
});

test.describe('with full motion', () => {
  test.use({contextOptions: {reducedMotion: 'no-preference'}});

  test('a first game shows the drag once', async ({page}) => {
    await startPuzzle(page, {pieces: 1});
    const demo = page.getByTestId('drag-demo');
    await expect(demo).not.toHaveCSS('opacity', '0');
    await expect(demo).toHaveCSS('opacity', '0');
    await expect(trayPieces(page)).toHaveCount(1);
    await placePiece(page);
    await earnPieces(page, 1);
    await expect(demo).toHaveCount(0);
  });

  test('picking up a piece ends the shown drag', async ({page}) => {
    await startPuzzle(page, {pieces: 1});
    const demo = page.getByTestId('drag-demo');
    const piece = await middleOf(trayPieces(page));
    await expect(demo).not.toHaveCSS('opacity', '0');
    const finger = await touch(page, piece);
    await finger.moveTo({x: piece.x + 40, y: piece.y - 80});
    await expect(demo).toHaveCSS('opacity', '0', {timeout: DEMO_MS / 3});
  });

  test('a mirrored piece in the right place wiggles toward Flip, and snaps once corrected', async ({
    page,
  }) => {
    const board = await startPuzzle(page);
    const slot = slotOf(board, 'parallelogram');
    const place = board.spotOf(centroidOf(slot));
    const piece = trayPieces(page, 'parallelogram');
    const tile = drawing(page, 'parallelogram');
    await posePiece(page, piece, mirrored(slot));
    const finger = await carryPiece(piece, board, centroidOf(slot));
    await expectDrawnAt(tile, place);
    const path = await tile.evaluateHandle(element => {
      const seen = [];
      new MutationObserver(() => {
        const {x, y, width, height} = element.getBoundingClientRect();
        seen.push({x: x + width / 2, y: y + height / 2});
      }).observe(element, {attributes: true});
      return seen;
    });
    await finger.lift();

    await expect(shown(page, 'Right place! Now flip it.')).toBeVisible();
    const flip = await middleOf(button(page, 'Flip'));
    const rest = await middleOf(loosePieces(page));
    const nearest = async () =>
      Math.min(
        ...(await path.jsonValue()).map(spot => distanceBetween(spot, flip)),
      );
    await expect.poll(nearest).toBeLessThan(distanceBetween(rest, flip) - 2);
    await expectDrawnAt(tile, rest);

    await button(page, 'Flip').tap();
    await expect(placedPieces(page, 'parallelogram')).toHaveCount(1);
  });

  test('a carried piece rides above the finger, past a resting palm, with no React commit', async ({
    page,
  }) => {
    await page.addInitScript(() => {
      window.commits = 0;
      window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: () => window.commits++,
      };
    });
    const commits = () => page.evaluate(() => window.commits);
    const board = await startPuzzle(page);
    await readQuestion(page);
    const before = await commits();

    const palm = await touch(page, await middleOf(page.getByTestId('board')));
    const finger = await carryPiece(
      trayPieces(page, 'square'),
      board,
      besideTheCat(board),
    );
    await palm.lift();
    await expectDrawnAt(
      drawing(page, 'square'),
      board.spotOf(besideTheCat(board)),
    );
    expect(await commits()).toBe(before);

    await finger.lift();
    await expect.poll(commits).toBeGreaterThan(before);
  });
});
