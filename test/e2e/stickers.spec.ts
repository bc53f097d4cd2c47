import sharp from 'sharp';
import {TANGRAMS, TANGRAMS_BY_CATEGORY} from '../../src/config/catalogue';
import {button, expect, launch, reload, shown, test} from './support/device';
import {openCategory} from './support/picker';
import {openQuestion, playToSummary, startSolo} from './support/play';
import {createProfile} from './support/profiles';

async function expectStickerFrom(page, action) {
  const download = page.waitForEvent('download');
  await button(page, action).tap();
  const picture = sharp(await (await download).path());
  expect(await picture.metadata()).toMatchObject({
    format: 'png',
    width: 300,
    height: 300,
    hasAlpha: true,
  });
  const pixels = (await picture.raw().toBuffer())
    .toString('hex')
    .match(/.{8}/g);
  expect(pixels[0]).toBe('00000000');
  // The white edge, a big triangle and the square.
  expect(
    ['ffffffff', 'ff6b57ff', 'ffc83dff'].filter(
      color => !pixels.includes(color),
    ),
  ).toEqual([]);
}

test('a solved figure is a transparent 300×300 sticker, and turns to colour in the picker', async ({
  page,
}) => {
  await launch(page);
  await createProfile(page, 'Sam', {help: 'turned', mcOnly: true});
  await startSolo(page, {figure: 'cat'});
  await playToSummary(page);
  await button(page, 'Stickers').tap();
  await expect(shown(page, `1 of ${TANGRAMS.length} collected`)).toBeVisible();
  await expect(button(page, 'Rabbit, still to collect')).toBeVisible();
  await button(page, 'Cat sticker').tap();
  await expectStickerFrom(page, 'Add to messaging');
  await expectStickerFrom(page, 'Share');

  await button(page, 'Close').tap();
  await button(page, 'Back').tap();
  await button(page, 'Next puzzle').waitFor();
  await button(page, 'Back').tap();
  await expect(button(page, /^Cat, \w+, solved$/)).toBeVisible();

  await reload(page);
  await button(page, 'Play solo').tap();
  await expect(button(page, /^Cat, \w+, solved$/)).toBeVisible();
  await expect(
    page.getByRole('tab', {
      name: `Animals, 1 of ${TANGRAMS_BY_CATEGORY.animals.length} solved`,
    }),
  ).toBeVisible();
});

test('a sticker that came without its PNG is drawn again to be shared', async ({
  page,
}) => {
  await launch(page, {sample: 'family'});
  await button(page, 'Sam').tap();
  await button(page, 'Stickers').tap();
  await button(page, / sticker$/)
    .first()
    .tap();
  await expectStickerFrom(page, 'Share');
});

test('the picker offers every figure with its difficulty, and "Surprise me" starts one', async ({
  page,
}) => {
  await launch(page);
  await createProfile(page, 'Sam');
  await button(page, 'Play solo').tap();
  for (const [category, figures] of Object.entries(TANGRAMS_BY_CATEGORY)) {
    await openCategory(page, category);
    await expect(button(page, /, (easy|medium|hard)$/)).toHaveText(
      figures.map(({name}) => name),
    );
  }
  await button(page, 'Surprise me').tap();
  await expect(openQuestion(page)).toBeVisible();
});
