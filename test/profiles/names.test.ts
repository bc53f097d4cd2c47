import fc from 'fast-check';
import * as v from 'valibot';
import {NameSchema} from '../../src/types/fields';
import {cleanName, nameFault} from '../../src/utils/names';

test.each([
  ['  Sam\u00A0', 'Sam'],
  ['\uFEFFAnna \t Lena\r\n', 'Anna Lena'],
  ['Zoe\u0308', 'Zoë'],
  ['\u202Aمريم\u202C', 'مريم'],
  ['Mi\u200Ba', 'Mia'],
  ['👩🏽‍🚀', '👩🏽‍🚀'],
])('%j is saved as %j', (typed, saved) => {
  expect(cleanName(typed)).toBe(saved);
  expect(nameFault(typed)).toBeUndefined();
});

test.each(['', '   ', '\u00A0\u3000', '\u200B', '\u200D'])(
  '%j is no name',
  typed => {
    expect(nameFault(typed)).toBe('empty');
  },
);

test.each(['a', 'e\u0301', '明', '🇫🇷', '👨‍👩‍👧‍👦'])(
  'twenty of %s fit, and 21 do not',
  character => {
    expect(nameFault(character.repeat(20))).toBeUndefined();
    expect(nameFault(character.repeat(21))).toBe('tooLong');
  },
);

test('any accepted name can be stored, and is unchanged by saving it again', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 30}), typed => {
      fc.pre(nameFault(typed) === undefined);
      const name = cleanName(typed);
      expect(v.is(NameSchema, name)).toBe(true);
      expect(cleanName(name)).toBe(name);
    }),
  );
});
