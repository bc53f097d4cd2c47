import fc from 'fast-check';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {silhouetteKey} from '../../scripts/tangrams/geometry';
import {packCategory} from '../../scripts/tangrams/solver/packCategory';
import {findOtherArrangements} from '../../scripts/tangrams/solver/search';
import {tangramFaults} from '../../scripts/tangrams/validate';
import {OTHER_ARRANGEMENTS} from '../../src/config/arrangements';
import {CATEGORY_IDS, TANGRAMS_BY_CATEGORY} from '../../src/config/catalogue';
import {isSameSlot} from '../../src/tangram';
import {packArrangements, unpackArrangements} from '../../src/tangram/packing';
import {seededRandom} from '../../src/utils/random';
import {countByAreas} from './support/countByAreas';
import {
  BIG_SQUARE,
  RECTANGLE,
  SQUARE_WITH_HOLE,
  TRIANGLE,
  twoSquares,
} from './support/figures';
import {randomTargets} from './support/randomFigure';

const count = targets => 1 + findOtherArrangements(targets).length;
const figure = (id, targets) => ({id, name: id, category: 'test', targets});

function turnedAndMoved(targets, turns, offset) {
  const cos = Math.cos((turns * Math.PI) / 4);
  const sin = Math.sin((turns * Math.PI) / 4);
  return targets.map(({x, y, rotation, ...rest}) => ({
    ...rest,
    x: Number((x * cos - y * sin + offset).toFixed(6)),
    y: Number((x * sin + y * cos - offset / 3).toFixed(6)),
    rotation: rotation + 45 * turns,
  }));
}

describe('the solver', () => {
  // Two squares: 8 ways for the five pieces, 2 for the big triangles, and 2 to swap them.
  it.each([
    ['the big square', 8, BIG_SQUARE],
    ['the triangle', 12, TRIANGLE],
    ['the 2×4 rectangle', 36, RECTANGLE],
    ['two squares that meet at a point', 32, twoSquares(2)],
    ['two squares at an offset of π/10', 32, twoSquares(Math.PI / 10)],
    ['two squares a thousandth out of line', 32, twoSquares(0.001)],
  ])('fills %s in %i ways, wherever it lies', (_, ways, targets) => {
    for (let turns = 0; turns < 8; turns++) {
      expect(
        count(turnedAndMoved(targets, turns, turns * Math.E ** turns)),
      ).toBe(ways);
    }
  });

  it('leaves a hole empty', () => {
    expect(count(SQUARE_WITH_HOLE)).toBe(countByAreas(SQUARE_WITH_HOLE));
  });

  it('agrees with a solver that works by areas, on random figures', () => {
    fc.assert(
      fc.property(fc.noShrink(fc.integer()), seed => {
        const targets = randomTargets(seededRandom(seed));
        const others = findOtherArrangements(targets);
        expect(1 + others.length).toBe(countByAreas(targets));
        for (const arrangement of others) {
          expect(tangramFaults(figure('other', arrangement))).toEqual([]);
          expect(silhouetteKey(arrangement)).toBe(silhouetteKey(targets));
        }
      }),
      {seed: 7, numRuns: 60},
    );
  });
});

describe('the bundled arrangements', () => {
  it('unpack to what was packed', () => {
    const others = findOtherArrangements(RECTANGLE);
    const unpacked = unpackArrangements(
      packArrangements(others, RECTANGLE),
      RECTANGLE,
    );
    expect(unpacked).toHaveLength(35);
    expect(
      unpacked.every((slots, way) =>
        slots.every((slot, i) => isSameSlot(slot, others[way][i])),
      ),
    ).toBe(true);
  });

  it.each(CATEGORY_IDS)(
    'are fresh for %s (if not, run `npm run tangrams:bundle`)',
    category => {
      expect(OTHER_ARRANGEMENTS[category]).toEqual(
        packCategory(TANGRAMS_BY_CATEGORY[category]),
      );
    },
  );
});

describe('npm run tangrams:solve', () => {
  function solve(text) {
    const folder = mkdtempSync(path.join(tmpdir(), 'solve-'));
    const file = path.join(folder, 'figures.json');
    writeFileSync(file, text);
    const result = spawnSync(
      'npm',
      ['run', '-s', 'tangrams:solve', '--', file],
      {encoding: 'utf8'},
    );
    rmSync(folder, {recursive: true});
    return result;
  }

  it('prints a count for each figure, also from a file saved on Windows', () => {
    const json = JSON.stringify(
      [figure('square', BIG_SQUARE), figure('triangle', TRIANGLE)],
      null,
      2,
    );
    expect(solve(`\uFEFF${json.replaceAll('\n', '\r\n')}`)).toMatchObject({
      stdout: 'square\t8\ntriangle\t12\n',
      status: 0,
    });
  });

  it('names each invalid figure and its fault, and still counts the rest', () => {
    const heap = TRIANGLE.map(target => ({...target, x: 0, y: 0}));
    const {stdout, stderr, status} = solve(
      JSON.stringify([figure('heap', heap), null, figure('box', RECTANGLE)]),
    );
    expect(stdout).toBe('box\t36\n');
    expect(stderr).toMatch(/^heap: .* overlap$/m);
    expect(stderr).toMatch(/^figure 2: /m);
    expect(status).toBe(1);
  });

  it('says why a file is not a list of figures', () => {
    expect(solve('[{').stderr).toMatch(
      /^Cannot read .*figures.json as UTF-8 JSON/,
    );
    expect(solve('{}').stderr).toMatch(/must hold a JSON array/);
  });
});
