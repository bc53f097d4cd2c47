import fc from 'fast-check';
import {pictureOf} from '../../src/questions/picture';
import {anyLevel, ask, calculate, play} from './support';

const sum = values => values.reduce((total, value) => total + value, 0);
const sorted = (...values) => values.sort((a, b) => a - b);

/** The sentence that a child would read off the picture, as its numbers. */
function numbersShown(picture) {
  switch (picture.kind) {
    case 'counters':
      return sorted(
        picture.start,
        picture.change,
        calculate(picture.skill, picture.start, picture.change),
      );
    case 'numberLine': {
      const [first, last] = [picture.stops[0], picture.stops.at(-1)];
      return sorted(first, Math.abs(last - first), last);
    }
    case 'array':
      return equalGroups(picture.rows, picture.columns * picture.unit);
    case 'groups':
      return equalGroups(picture.groups, picture.dots * picture.unit);
    case 'boxes':
      return equalGroups(picture.groups, picture.each);
  }
}
const equalGroups = (groups, each) => sorted(groups, each, groups * each);

function expectToMatch(question) {
  const {skill, operandA, operandB, answer} = question;
  const picture = pictureOf(question);
  if (picture.kind !== 'places') {
    expect(numbersShown(picture)).toEqual(sorted(operandA, operandB, answer));
    const dotCounts = [picture.rows, picture.columns, picture.dots].filter(
      count => count !== undefined,
    );
    expect(
      dotCounts.every(
        count => Number.isInteger(count) && count >= 1 && count <= 12,
      ),
    ).toBe(true);
    return;
  }
  const {parts} = picture;
  const results = parts.map(part =>
    calculate(skill, part.operandA, part.operandB),
  );
  const isSplit = operand =>
    sum(parts.map(part => part[operand])) === question[operand];
  const isKept = operand =>
    parts.every(part => part[operand] === question[operand]);
  expect([2, 3]).toContain(parts.length);
  expect(results.every(Number.isInteger) && sum(results)).toBe(answer);
  expect(
    ['operandA', 'operandB'].every(
      operand => isSplit(operand) || isKept(operand),
    ),
  ).toBe(true);
}

test('a picture’s counts match its sentence', () => {
  fc.assert(
    fc.property(anyLevel, fc.integer(), (settings, seed) =>
      play(settings, 20, {seed}).questions.forEach(expectToMatch),
    ),
    {seed: 2027, numRuns: 200},
  );
});

test('so do those of round numbers, ones and zeros', () => {
  const awkward = [
    0, 1, 2, 10, 12, 13, 20, 30, 31, 100, 110, 130, 405, 500, 999, 1000,
  ];
  awkward
    .flatMap(a =>
      awkward.flatMap(b =>
        ['add', 'sub', 'mul', 'div'].map(skill => ask(a, skill, b)),
      ),
    )
    .filter(({answer}) => Number.isInteger(answer) && answer >= 0)
    .forEach(expectToMatch);
  expect.hasAssertions();
});

test.each([
  [8, 'add', 5, {kind: 'counters', start: 8, change: 5}],
  [47, 'add', 38, {kind: 'numberLine', stops: [47, 77, 85]}],
  [503, 'sub', 278, {kind: 'numberLine', stops: [503, 303, 233, 225]}],
  [487, 'add', 356, {kind: 'places'}],
  [8, 'mul', 7, {kind: 'array', rows: 7, columns: 8, unit: 1}],
  [30, 'mul', 4, {kind: 'array', rows: 4, columns: 3, unit: 10}],
  [4, 'mul', 442, {kind: 'places'}],
  [56, 'div', 7, {kind: 'groups', groups: 7, dots: 8}],
  [75, 'div', 25, {kind: 'boxes', groups: 3, each: 25}],
  [738, 'div', 6, {kind: 'places'}],
])('%d %s %d is drawn as %j', (a, skill, b, picture) => {
  expect(pictureOf(ask(a, skill, b))).toMatchObject(picture);
});
