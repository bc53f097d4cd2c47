import fc from 'fast-check';
import {fromShortCode, toShortCode} from '../../src/utils/shortCode';

const values = fc.oneof(fc.nat(), fc.maxSafeNat());
const bare = value => toShortCode(value, 'room').replace(/-/g, '');
const read = typed => fromShortCode(typed, 'room');
const holds = (check, numRuns = 300) =>
  fc.assert(fc.property(values, check), {seed: 1, numRuns});

test('a code gives its number back', () => {
  holds(value => read(toShortCode(value, 'room')) === value);
});

test('a code is short and has nothing to spell a word with', () => {
  expect(toShortCode(17 ** 5 - 1, 'room')).toMatch(/^\w{3}-\w{3}$/);
  expect(toShortCode(17 ** 7 - 1, 'room')).toMatch(/^\w{4}-\w{4}$/);
  holds(value => !/[AEIOUYFKNVX0134]/.test(bare(value)));
});

test('case, spaces, dashes and lookalikes make no difference', () => {
  holds(value => {
    const code = toShortCode(value, 'room');
    const typings = [
      code.toLowerCase(),
      ` ${[...code].join(' ')}\n`,
      `\uFEFF${code.replace(/-/g, '\u00A0–\u200B')}.`,
      code.replace(/5/g, 's').replace(/2/g, 'Z').replace(/8/g, 'B'),
      code.replace(/./g, c => String.fromCharCode(c.charCodeAt(0) + 0xfee0)),
    ];
    return typings.every(typed => read(typed) === value);
  });
});

test('every wrong, missing, extra or swapped symbol is caught', () => {
  holds(value => {
    const code = [...bare(value)];
    const slips = code.flatMap((symbol, at) => [
      code.toSpliced(at, 1),
      ...[...'256789CDHJLMPRTQWAV1'].flatMap(other => [
        code.with(at, other),
        code.toSpliced(at, 0, other),
      ]),
      ...code.map((other, to) => code.with(at, other).with(to, symbol)),
    ]);
    return slips
      .map(slip => slip.join(''))
      .every(slip => slip === code.join('') || read(slip) === undefined);
  }, 60);
});

test('a room code is not an activity code', () => {
  holds(value => fromShortCode(bare(value), 'activity') === undefined);
});

test.each(['', ' - ', 'hello', '7'.repeat(10_000)])(
  'refuses text %#',
  typed => {
    expect(read(typed)).toBeUndefined();
  },
);
