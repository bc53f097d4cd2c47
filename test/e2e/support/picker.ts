import {CATEGORY_IDS, type CategoryId} from '../../../src/config/catalogue';
import type {Tangram} from '../../../src/types/tangram';
import {button, type Scope} from './device';

export async function openCategory(
  scope: Scope,
  category: string,
): Promise<void> {
  await scope
    .getByRole('tab')
    .nth(CATEGORY_IDS.indexOf(category as CategoryId))
    .tap();
}

/** Opens the figure's category in the picker, and taps the figure. */
export async function pickFigure(
  scope: Scope,
  {name, category}: Tangram,
): Promise<void> {
  await button(scope, 'Surprise me').waitFor();
  await openCategory(scope, category);
  await button(scope, new RegExp(`^${name}, `)).tap();
}
