import {
  initialAmendments,
  newcomersIn,
  readClassList,
  type Amendment,
} from '../../src/classroom/classList';

function preview(
  text: string,
  here: string[] = [],
  amendments?: Record<string, Amendment>,
) {
  const list = readClassList(text);
  return list.status === 'read'
    ? newcomersIn(list.names, here, amendments)
    : [];
}

const added = (...args: Parameters<typeof preview>) =>
  preview(...args).flatMap(({included, name}) => (included ? name : []));

test('namesakes are numbered, and no part of a surname is kept unasked', () => {
  expect(added('Sam Lee\nMaya Patel\nsam Brown')).toEqual([
    'Sam',
    'Maya',
    'Sam 2',
  ]);
});

test('one tap tells namesakes apart by initial, where the initials differ', () => {
  const text = 'Sam Lee\nSam van Dijk\nAva Bell\nAva Brown\nMaya Patel';
  const amendments = initialAmendments(preview(text));
  expect(added(text, [], amendments)).toEqual([
    'Sam L.',
    'Sam D.',
    'Ava',
    'Ava 2',
    'Maya',
  ]);
  expect(initialAmendments(preview(text, [], amendments))).toEqual({});
});

test('initials that the teacher wrote stay with namesakes', () => {
  expect(added('Sam L\nSam B.\nMaya P.')).toEqual(['Sam L.', 'Sam B.', 'Maya']);
});

test('a list pasted again adds only who is new', () => {
  const text = 'Sam Lee\nSam Brown\nMaya\nLeo';
  expect(added(text, ['Sam L.', 'Sam B.', 'maya'])).toEqual(['Leo']);
  expect(added(text, added(text))).toEqual([]);
  expect(added(text, ['Sam', 'Maya', 'Leo'])).toEqual(['Sam 2']);
});

test('a new namesake is told from the one already here by the initial', () => {
  expect(preview('Sam Brown\nSam Lee', ['Sam L.'])).toMatchObject([
    {source: 'Sam Brown', included: true},
    {source: 'Sam Lee', included: false},
  ]);
});

test('a change in the preview follows its pupil when lines are added above', () => {
  const [sam, maya] = preview('Sam Lee\nMaya');
  const amendments = {
    [sam.key]: {name: ' Sammy '},
    [maya.key]: {included: false},
  };
  expect(added('Ava\nSam Lee\nMaya', [], amendments)).toEqual(['Ava', 'Sammy']);
});

test('a name that is too long is marked, never cut', () => {
  const name = 'Oluwadamilolaoluwatobi';
  expect(preview(name)).toMatchObject([{name, faulty: true}]);
});
