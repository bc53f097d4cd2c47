import fc from 'fast-check';
import {
  boundsOnScreen,
  layOutPuzzle,
  snapGroundOf,
} from '../../src/components/puzzle/layout';

const WIDE = {x: -1, y: 2, width: 7, height: 2};
const TALL = {x: 3, y: -4, width: 2, height: 7};

const layOut = (
  width,
  height,
  {figure = WIDE, toolCount = 4, leftHanded = false} = {},
) => layOutPuzzle({width, height}, figure, {toolCount, leftHanded});

const overlapAlong = (a, b, start, length) =>
  Math.min(a[start] + a[length], b[start] + b[length]) -
  Math.max(a[start], b[start]);
const overlap = (a, b) =>
  overlapAlong(a, b, 'x', 'width') > 0.01 &&
  overlapAlong(a, b, 'y', 'height') > 0.01;
const holds = (outer, inner) =>
  overlapAlong(outer, inner, 'x', 'width') > inner.width - 0.01 &&
  overlapAlong(outer, inner, 'y', 'height') > inner.height - 0.01;

describe('the puzzle’s layout', () => {
  it.each([4, 5])(
    'keeps the board large on a small phone, with %i tools',
    toolCount => {
      const {board} = layOut(344, 328, {toolCount});
      expect(board.width).toBeGreaterThanOrEqual(320);
      expect(board.height).toBeGreaterThanOrEqual(216);
      expect(layOut(344, 238, {toolCount}).board.height).toBeGreaterThanOrEqual(
        180,
      );
    },
  );

  it('fits any box, with full-size controls that cover nothing', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 336, max: 1300}),
        fc.integer({min: 200, max: 1100}),
        fc.record({
          figure: fc.constantFrom(WIDE, TALL),
          toolCount: fc.constantFrom(4, 5),
          leftHanded: fc.boolean(),
        }),
        (width, height, options) => {
          const layout = layOut(width, height, options);
          const {board, tray, cells, tools} = layout;
          const parts = [board, ...cells, ...tools];
          for (const part of parts) {
            expect(Math.min(part.width, part.height)).toBeGreaterThanOrEqual(
              48,
            );
            expect(holds({x: 0, y: 0, width, height}, part)).toBe(true);
            expect(parts.filter(other => overlap(part, other))).toEqual([part]);
          }
          expect(cells.every(cell => holds(tray, cell))).toBe(true);

          const figure = boundsOnScreen(layout, options.figure);
          expect(holds(board, figure)).toBe(true);
          expect(
            Math.max(figure.width / board.width, figure.height / board.height),
          ).toBeGreaterThan(0.89);
        },
      ),
      {seed: 3, numRuns: 300},
    );
  });

  it('keeps all seven cells in the tray on a zoomed display', () => {
    const {tray, cells} = layOut(304, 300);
    expect(cells.filter(cell => holds(tray, cell))).toHaveLength(7);
  });

  it.each([
    [344, 336],
    [344, 238],
    [374, 470],
    [560, 700],
    [750, 600],
    [1200, 500],
  ])('puts turn and flip under the playing hand in %i×%i', (width, height) => {
    const [right, left] = [false, true].map(leftHanded =>
      layOut(width, height, {leftHanded})
        .tools.slice(0, 3)
        .map(tool => tool.x + tool.width / 2),
    );
    expect(Math.min(...right)).toBeGreaterThan(width / 2);
    expect(Math.max(...left)).toBeLessThan(width / 2);
  });

  it('snaps within 8% of the board’s width', () => {
    const layout = layOut(350, 400);
    expect(snapGroundOf(layout).reach * layout.unit).toBeCloseTo(28);
  });
});
