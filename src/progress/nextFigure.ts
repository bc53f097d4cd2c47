import {TANGRAMS} from '../config/catalogue';
import type {Tangram} from '../types/tangram';

/**
 * The figure to offer after this one: the first in the catalogue's order that
 * the fewest players have solved. `solved` has a list of ids for each player.
 */
export function figureAfter(
  tangramId: string,
  solved: readonly (readonly string[])[],
): Tangram {
  const start = TANGRAMS.findIndex(({id}) => id === tangramId) + 1;
  const inTurn = [...TANGRAMS.slice(start), ...TANGRAMS.slice(0, start)];
  const solvers = inTurn.map(
    ({id}) => solved.filter(ids => ids.includes(id)).length,
  );
  return inTurn[solvers.indexOf(Math.min(...solvers))];
}
