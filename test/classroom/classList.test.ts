import fc from 'fast-check';
import {readClassList, type Reading} from '../../src/classroom/classList';
import {CLASS_LIST_LIMITS} from '../../src/config/classroom';
import {PASTED_LISTS} from './pastedLists';

/** The first names, or the whole result where there are none. */
function namesIn(text: string, reading?: Reading) {
  const list = readClassList(text, reading);
  return list.status === 'read'
    ? list.names.map(({firstName}) => firstName)
    : list;
}

test.each(Object.entries(PASTED_LISTS))('pupils are found %s', (_, text) => {
  expect(namesIn(text)).toEqual(['Sam', 'Maya', 'Zoë']);
});

test('names keep their own spelling', () => {
  const names =
    'Nick Christian Jean-Luc D’Angelo McKenzie AJ T.J. Bo 李明 محمد Nguyễn Łucja Nina Nino Van May'.split(
      ' ',
    );
  expect(namesIn(names.join('\n'))).toEqual(names);
  expect(namesIn(names.join(', '))).toEqual(names);
  expect(namesIn('JEAN-LUC\nD’ANGELO\nÉLODIE\nBO')).toEqual([
    'Jean-Luc',
    'D’Angelo',
    'Élodie',
    'Bo',
  ]);
});

test('a first name of two words stays whole where its column says so', () => {
  expect(
    namesIn('Nombre;Apellidos\nJosé María;Ruiz\nMARÍA DEL MAR;Gil'),
  ).toEqual(['José María', 'María del Mar']);
});

describe('"Lee, Sam"', () => {
  test.each([
    'Lee, Sam\nChild, Maya',
    'Lee\tSam\nChild\tMaya',
    'Lee, Sam; Child, Maya',
    '1. Lee, Sam\n2. Child, Maya',
    'Name\nLee, Sam\nChild, Maya',
    '"Lee, Sam"\n"Child, Maya"',
    'Lee,Sam,3B,8\nChild,Maya,3B,9',
  ])('is asked about in %j', text => {
    expect(namesIn(text)).toEqual({status: 'unclear', example: ['Lee', 'Sam']});
    expect(namesIn(text, 1)).toEqual(['Sam', 'Maya']);
    expect(namesIn(text, 0)).toEqual(['Lee', 'Child']);
    expect(namesIn(text, 'each')).toEqual(['Lee', 'Sam', 'Child', 'Maya']);
  });

  test('is asked about on its own', () => {
    expect(readClassList('Lee, Sam').status).toBe('unclear');
  });

  test('is not asked about where a long list wraps', () => {
    expect(namesIn('Ava, Ben, Cy, Di, Ed,\nLee, Sam')).toHaveLength(7);
  });

  test('is not asked about beside a column of teams', () => {
    const names = ['Sam', 'Maya', 'Zoë', 'Leo', 'Ava', 'Ben'];
    const lines = names.map((name, at) => `${name},${at % 2 ? 'Red' : 'Blue'}`);
    expect(namesIn(lines.join('\n'))).toEqual(names);
  });
});

test('every skipped line is shown, so that no child goes missing unseen', () => {
  expect(
    readClassList('Maple Street\nFirst name,Last name\nSam,Lee\n,Patel'),
  ).toMatchObject({
    skipped: ['Maple Street', 'Patel'],
  });
});

test.each([
  ['noNames', ''],
  ['noNames', '1\n2\nsam@school.example'],
  ['noNames', 'Surname,Age\nLee,8\nPatel,9'],
  ['garbled', 'Sam\nZoÃ«'],
  ['garbled', 'Sam\nZo\uFFFD'],
  ['tooMany', 'Sam\n'.repeat(CLASS_LIST_LIMITS.pupils + 1)],
  ['tooMany', 'Al,'.repeat(30_000)],
  ['tooLong', 'x'.repeat(CLASS_LIST_LIMITS.characters + 1)],
])('a list is refused with its reason: %s', (reason, text) => {
  expect(readClassList(text)).toEqual({status: 'refused', reason});
});

test('any mix of numbering, columns, title and line ends gives the same class', () => {
  const name = fc.constantFrom(
    'Sam',
    'Zoë',
    'Jean-Luc',
    'Íñigo',
    'Özlem',
    'Amara',
    'Nick',
  );
  fc.assert(
    fc.property(
      fc.array(name, {minLength: 1, maxLength: 35}),
      fc.constantFrom('\t', ';', ',', ', '),
      fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
      fc.constantFrom(
        ['Last name', 'First name'],
        ['Apellidos', 'Nombre'],
        ['Name', 'Vorname'],
        ['NOM', 'PRÉNOM'],
      ),
      fc.constantFrom([], ['Class 3B'], ['Sunflowers', '2027']),
      fc.shuffledSubarray([0, 1, 2], {minLength: 3}),
      (names, delimiter, lineEnd, headings, title, order) => {
        const rows = [
          ['#', ...headings],
          ...names.map((first, at) => [`${at + 1}`, 'Berg', first]),
        ];
        const lines = rows.map(row =>
          order.map(column => row[column]).join(delimiter),
        );
        expect(namesIn([...title, ...lines].join(lineEnd))).toEqual(names);
      },
    ),
    {seed: 6},
  );
});

test('no text crashes the reader or yields a name without a letter', () => {
  const unit = fc.constantFrom(
    ...'",;:\t\n ().-1aJé明',
    'Sam',
    'LEE',
    'Name',
    'Vorname',
    'de',
    ' and ',
  );
  fc.assert(
    fc.property(
      fc.string({unit, maxLength: 30, size: 'max'}),
      fc.constantFrom<Reading>('each', 0, 1),
      (text, reading) => {
        const names = namesIn(text, reading);
        return (
          !Array.isArray(names) || names.every(name => /^\p{L}/u.test(name))
        );
      },
    ),
    {seed: 6, numRuns: 3000},
  );
});
