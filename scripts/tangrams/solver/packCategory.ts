import {packArrangements} from '../../../src/tangram/packing';
import type {Tangram} from '../../../src/types/tangram';
import {findOtherArrangements} from './search';

/** What a category's generated file holds. A figure with one solution needs no entry. */
export function packCategory(
  figures: readonly Tangram[],
): Record<string, string> {
  return Object.fromEntries(
    figures.flatMap(({id, targets}) => {
      const others = findOtherArrangements(targets);
      return others.length > 0 ? [[id, packArrangements(others, targets)]] : [];
    }),
  );
}
