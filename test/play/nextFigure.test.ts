import fc from 'fast-check';
import {TANGRAMS} from '../../src/config/catalogue';
import {figureAfter} from '../../src/progress/nextFigure';

const ids = TANGRAMS.map(({id}) => id);

test('"Next puzzle" visits every unsolved figure once, from wherever it starts', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(ids, {minLength: 1}), before => {
      const solved = [...before];
      while (solved.length < ids.length) {
        solved.push(figureAfter(solved.at(-1), [solved]).id);
      }
      expect(new Set(solved)).toEqual(new Set(ids));
    }),
    {numRuns: 10},
  );
});

test('with everything solved it still moves on, round to the first', () => {
  expect(figureAfter(ids.at(-1), [ids]).id).toBe(ids[0]);
});

test('two children get a figure that is new to both, or else to one', () => {
  expect(
    figureAfter(ids[0], [
      [ids[0], ids[1]],
      [ids[0], ids[2]],
    ]).id,
  ).toBe(ids[3]);
  expect(figureAfter(ids[0], [ids, ids.filter(id => id !== ids[2])]).id).toBe(
    ids[2],
  );
});
