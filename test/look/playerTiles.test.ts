import {TILE_GAP} from '../../src/components/layout/fitTiles';
import {fitPlayers} from '../../src/components/profile/fitPlayers';

test.each([
  [3, 328, false, 3],
  [4, 328, false, 2],
  [28, 328, false, 3],
  [4, 592, true, 4],
  [5, 592, true, 3],
  [28, 992, true, 7],
])(
  '%i players in %i pt (tablet: %s) stand %i to a row',
  (count, room, tablet, columns) => {
    const {tileWidth, rowWidth} = fitPlayers(count, room, tablet);
    expect((rowWidth + TILE_GAP) / (tileWidth + TILE_GAP)).toBe(columns);
    expect(rowWidth).toBeLessThanOrEqual(room);
  },
);
