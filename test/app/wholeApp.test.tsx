import {act, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {PIECE_COUNT} from '../../src/config/limits';
import {newGuest, ROOM} from '../network/lan';
import {launch, TABLET, wait} from './device';
import {activate, answer, placePiece, tap, type} from './player';

const FAMILY = {pupils: 2, games: 4, days: 3};
const CELEBRATION_SECONDS = 10;
const PIN = [...'2468'];

const shows = text => expect(screen.getByText(text)).toBeVisible();
let complaints;

beforeEach(() => {
  jest.useFakeTimers();
  complaints = ['error', 'warn'].map(level => jest.spyOn(console, level));
});

afterEach(async () => {
  await jest.advanceTimersByTimeAsync(1000);
  const heard = complaints.flatMap(spy => spy.mock.calls);
  complaints.forEach(spy => spy.mockRestore());
  jest.useRealTimers();
  expect(heard).toEqual([]);
});

test('a new player drags seven earned pieces into place and shares the sticker', async () => {
  const {services} = await launch({sample: FAMILY});
  await tap('New profile');
  await type('Name', 'Ava');
  await tap('Grade 1', 'Subtraction', 'Multiple choice only', 'Lots', 'Save');
  await tap('Play solo', 'Ava', /^Cat, /);
  await answer({rightly: false});
  for (let piece = 0; piece < PIECE_COUNT; piece++) {
    await wait(4000);
    await answer({rightly: true});
    await placePiece();
  }
  for (let second = 0; second < CELEBRATION_SECONDS; second++) {
    await wait(1000);
  }
  expect(screen.getByLabelText('178 points')).toBeVisible();
  await tap('Stickers', 'Cat sticker', 'Share');
  await wait();
  const [[{path}]] = services.sharing.share.mock.calls;
  expect(await services.files.exists(path)).toBe(true);
  await tap('Close', 'Back', 'Next player');
  shows('Who’s playing?');
});

test('a family looks at its progress and settings, then plays together', async () => {
  const {addDevice} = await launch({size: TABLET, sample: FAMILY});
  await tap('Sam', /^All badges/, 'Close', /, solved\. /);
  shows(/answers$/);
  await tap('Home', 'Settings', 'About and privacy', 'Licenses');
  await tap('Back', 'Back', 'Back', 'Join game');
  shows('Looking for games…');

  await tap('Back', 'Play together', 'Split screen', 'Pick a puzzle', /^Cat, /);
  expect(screen.getAllByLabelText(/’s game$/)).toHaveLength(2);
  await tap('Leave game', 'Finish later');

  await tap('Play together', 'Host a game', 'Sam', 'Open the room');
  newGuest(addDevice(), ROOM, ['Mia']);
  await wait();
  await tap('Start');
  expect(screen.getByLabelText('Mia: 0 of 7 pieces')).toBeVisible();
  await tap('Leave game', 'End for everyone', 'Play again');
  shows('Lobby');
});

test('a teacher adds a class behind a PIN, and a student starts the activity', async () => {
  await launch({size: TABLET});
  await tap('Adults’ area', 'Add a class');
  await type('Class list', 'Sam\nZoë');
  await tap('Grade 3', 'Add 2 students', ...PIN, 'Done');
  await tap('Levels and teams', 'Everyone', 'Set level', /^Save for/, 'Back');
  await tap(/^Backup/, 'Back', 'Activities', 'New activity', 'Make the code');
  await tap('Back', 'Back', 'Lock and go Home');
  await tap('Activity code', /^Multiplication/, 'Zoë');
  shows(/^0 of \d+$/);
});

test('iOS is never asked for a dialog while another is up or closing', async () => {
  const {services} = await launch({sample: FAMILY});
  await tap('Adults’ area', 'Adults’ PIN', ...PIN, 'Done', 'Lock and go Home');

  await tap('Play together', 'Split screen', 'Pick a puzzle', /^Cat, /);
  await tap('Leave game');
  const [[openLink]] = services.links.subscribe.mock.calls;
  act(() => openLink('piecewise://activity/J8MP-76W9'));
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  await wait();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
  await tap('Back to the game', 'Finish later', 'Back');

  await tap('Maya', 'Edit', 'Delete profile', ...PIN);
  await activate('Hold to delete');
  await activate('Press again to confirm');
  expect(screen.queryByLabelText('Maya')).toBeNull();
  shows('Sam');
});
