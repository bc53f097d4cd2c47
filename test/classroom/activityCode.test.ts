import fc from 'fast-check';
import {
  activityInCode,
  codedActivity,
  QUESTION_COUNTS,
} from '../../src/classroom/activityCode';
import {codeInLink, linkTo} from '../../src/classroom/activityLink';
import {STARTER_ACTIVITY} from '../../src/config/classroom';
import {SKILLS} from '../../src/types/profile';
import {seededRandom} from '../../src/utils/random';
import {toShortCode} from '../../src/utils/shortCode';

const activities = fc
  .tuple(
    fc.constantFrom(...SKILLS),
    fc.constantFrom(...QUESTION_COUNTS),
    fc.uniqueArray(fc.nat(1000), {minLength: 2, maxLength: 2}),
    fc.nat(),
  )
  .map(([skill, questionCount, ends, seed]) =>
    codedActivity(
      {
        skill,
        questionCount,
        rangeMin: Math.min(...ends),
        rangeMax: Math.max(...ends),
      },
      [],
      seededRandom(seed),
    ),
  );

test('a code carries its whole activity, whatever its case and spaces', () => {
  fc.assert(
    fc.property(activities, activity => {
      const symbols = [...activity.id.replace(/-/g, '')];
      expect(symbols.length).toBeLessThanOrEqual(
        activity.rangeMin <= 3 ? 8 : 10,
      );
      expect(activityInCode(activity.id)).toEqual(activity);
      expect(activityInCode(` ${symbols.join(' ').toLowerCase()}\n`)).toEqual(
        activity,
      );
    }),
    {seed: 6, numRuns: 1000},
  );
});

test('no wrong, missing, doubled or swapped symbol opens another activity', () => {
  fc.assert(
    fc.property(activities, ({id}) => {
      const code = id.replace(/-/g, '');
      const slips = [...code].flatMap((symbol, at) => {
        const [before, after] = [code.slice(0, at), code.slice(at + 1)];
        return [
          ...[
            ...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ',
            '',
            symbol + symbol,
          ].map(typed => before + typed + after),
          before + after.slice(0, 1) + symbol + after.slice(1),
        ];
      });
      return slips.every(slip =>
        [undefined, id].includes(activityInCode(slip)?.id),
      );
    }),
    {seed: 6, numRuns: 40},
  );
});

test('the same plan gets a new code each week, even on the same draw', () => {
  const used: string[] = [];
  while (used.length < 40) {
    used.push(codedActivity(STARTER_ACTIVITY, used, () => 0.999).id);
  }
  expect(new Set(used).size).toBe(40);
});

test('a code means the same in every release', () => {
  expect(activityInCode('J8MP-76W9')).toEqual({
    id: 'J8MP-76W9',
    skill: 'mul',
    questionCount: 10,
    rangeMin: 1,
    rangeMax: 12,
  });
});

test('a room’s code is no activity', () => {
  expect(activityInCode(toShortCode(90_000_000, 'room'))).toBeUndefined();
});

test.each([
  [linkTo('week 3/a'), 'week 3/a'],
  ['piecewise://activity/act-7', 'act-7'],
  [' PIECEWISE://Activity/act-7/?from=mail#top', 'act-7'],
  ['piecewise://activity/act%2', 'act%2'],
  ['piecewise://activity/', undefined],
  ['piecewise://settings', undefined],
])('the link %s holds %s', (link, code) => {
  expect(codeInLink(link)).toBe(code);
});
