import type {Tangram} from '../../../src/types/tangram';
import {button, type Scope} from './device';

/** Taps a figure in the picker. */
export async function pickFigure(scope: Scope, {name}: Tangram): Promise<void> {
  await button(scope, name).tap();
}
