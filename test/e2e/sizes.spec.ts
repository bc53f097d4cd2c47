import type {Locator} from '@playwright/test';
import {TYPE} from '../../src/config/tokens';
import {button, choice, expect, launch, SIZES, test} from './support/device';

const A_FRIDAY = new Date(2027, 0, 8, 15);

async function bottomOf(view: Locator): Promise<number> {
  const {y, height} = (await view.boundingBox())!;
  return y + height;
}

test('the fact grid can be read on a small phone', async ({page}) => {
  await launch(page, {sample: 'family'});
  await button(page, 'Sam').tap();
  await choice(page, 'Multiplication').tap();
  const numbers = page
    .getByRole('img', {name: /^Multiplying by/})
    .locator('text');
  await expect(numbers).toHaveCount(12 * 13);
  const drawn = await numbers.evaluateAll(texts =>
    texts.map(text => ({
      digits: text.textContent!.length,
      size: parseFloat(getComputedStyle(text).fontSize),
    })),
  );
  const least = TYPE.caption.fontSize;
  expect(
    drawn.filter(({digits, size}) => size < (digits < 3 ? least : least - 1)),
  ).toEqual([]);
});

for (const size of ['tablet', 'landscape'] as const) {
  const {height} = SIZES[size];
  test.describe(size, () => {
    test.use({viewport: SIZES[size]});

    test('the editor’s two columns end together', async ({page}) => {
      await launch(page);
      await button(page, 'New profile').tap();
      const left = await bottomOf(choice(page, '50'));
      const right = await bottomOf(button(page, 'New team'));
      expect((await choice(page, '50').boundingBox())!.x).toBeLessThan(
        SIZES[size].width / 2,
      );
      expect(Math.abs(left - right)).toBeLessThan(height / 4);
    });

    test('a teacher sees nearly the whole week without scrolling', async ({
      page,
    }) => {
      await page.clock.setSystemTime(A_FRIDAY);
      await launch(page, {sample: 'class'});
      await button(page, 'Adults’ area').tap();
      await expect(button(page, /% right$/).nth(17)).toBeInViewport({ratio: 1});
    });
  });
}
