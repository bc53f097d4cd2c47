import {suggestStep} from '../../src/progress';
import {level} from '../questions/support';
import {history, moment} from './support';

function suggestion(games, more = {}) {
  const profile = {
    ...level(['add'], 0, 20, {difficulty: 3}),
    updatedAt: moment(0),
    ...more,
  };
  return suggestStep(
    profile,
    history(games, {settings: profile}).summary.learning,
  );
}
const twice = game => [game, game];

test('quick right answers suggest a step up, and many misses a step down', () => {
  expect(suggestion(twice({}))).toEqual({
    direction: 'up',
    change: {difficulty: 4},
    answered: 20,
    correct: 20,
  });
  expect(suggestion(twice({accuracy: 0.2}))).toMatchObject({
    direction: 'down',
    change: {difficulty: 2},
  });
});

test('past either end of difficulty, the range moves', () => {
  expect(suggestion(twice({}), {difficulty: 5}).change).toEqual({rangeMax: 30});
  expect(suggestion(twice({accuracy: 0}), {difficulty: 1}).change).toEqual({
    rangeMax: 10,
  });
});

test('only the last games count', () => {
  expect(suggestion([...twice({accuracy: 0}), ...twice({})]).direction).toBe(
    'up',
  );
});

test.each([
  ['after too few answers', [{answers: 19}], {}],
  ['while answers are right but slow', twice({ms: 20_000}), {}],
  ['when the level fits', [{answers: 15}, {answers: 5, accuracy: 0}], {}],
  ['from games before the profile changed', twice({}), {updatedAt: moment(1)}],
  ['from a teacher’s activity', twice({activityId: 'act-7'}), {}],
  ['above the top of the range', twice({}), {difficulty: 5, rangeMax: 1000}],
  [
    'that would not change the chosen tables',
    twice({}),
    {difficulty: 5, skills: ['mul'], tables: [7]},
  ],
  [
    'that would leave too few facts',
    twice({accuracy: 0}),
    {difficulty: 2, skills: ['div']},
  ],
])('no step is suggested %s', (_when, games, profile) => {
  expect(suggestion(games, profile)).toBeUndefined();
});
