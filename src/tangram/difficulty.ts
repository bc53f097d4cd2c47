import {EASY_RIM, HARD_RIM} from '../config/puzzle';
import type {Tangram} from '../types/tangram';
import {rimOf} from './outline';
import {distanceBetween} from './poses';

export type DifficultyMark = 1 | 2 | 3;

const marks = new WeakMap<Tangram, DifficultyMark>();

/** The longer a figure's rim, the more of its pieces' edges it gives away. */
export function difficultyMarkOf(tangram: Tangram): DifficultyMark {
  let mark = marks.get(tangram);
  if (!mark) {
    const rim = rimOf(tangram.targets).reduce(
      (sum, [from, to]) => sum + distanceBetween(from, to),
      0,
    );
    mark = rim >= EASY_RIM ? 1 : rim > HARD_RIM ? 2 : 3;
    marks.set(tangram, mark);
  }
  return mark;
}
