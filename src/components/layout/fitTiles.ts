import {SPACE} from '../../config/tokens';

export const TILE_GAP = SPACE.sm;

/** As many tiles to a row as fit, widened to fill it. */
export function fitTiles(
  rowWidth: number,
  leastWidth: number,
): {columns: number; width: number} {
  const columns = Math.max(
    1,
    Math.floor((rowWidth + TILE_GAP) / (leastWidth + TILE_GAP)),
  );
  return {
    columns,
    width: Math.floor((rowWidth + TILE_GAP) / columns - TILE_GAP),
  };
}
