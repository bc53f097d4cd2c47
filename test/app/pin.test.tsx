import {screen} from '@testing-library/react-native';
import {sealPin} from '../../src/classroom/pin';
import {PIN_ROW} from '../../src/classroom/rows';
import {GATE_OPEN_MS} from '../../src/config/classroom';
import {launch, wait} from './device';
import {button, tap} from './player';

const PIN = '2468';

beforeEach(async () => {
  jest.useFakeTimers();
  await launch({
    names: ['Sam', 'Mia'],
    prepare: store => store.writeRow(PIN_ROW, sealPin(PIN)),
  });
});

// A modal shows on a device even where the view that holds it is hidden.
const dialog = title =>
  screen.queryByText(title, {includeHiddenElements: true});

test('an editor that an adult walked away from locks, and keeps the edit', async () => {
  await tap('Sam', 'Edit', 'Enter the PIN', ...PIN);
  await wait(GATE_OPEN_MS - 10_000);
  await tap('Grade 5');
  await wait(20_000);
  expect(button('New team')).toBeOnTheScreen();

  await wait(GATE_OPEN_MS);
  expect(button('New team')).not.toBeOnTheScreen();
  await tap('Enter the PIN', ...PIN);
  expect(button('Grade 5')).toBeChecked();
});

test('the question whether to delete a child goes with the lock', async () => {
  await tap('Sam', 'Edit', 'Delete profile', ...PIN);
  expect(dialog('Delete Sam?')).toBeOnTheScreen();
  await wait(GATE_OPEN_MS);
  expect(dialog('Delete Sam?')).not.toBeOnTheScreen();
  await tap('Enter the PIN', ...PIN);
  expect(dialog('Delete Sam?')).not.toBeOnTheScreen();
});

test('no dialog of the adults’ area stays in front of the lock', async () => {
  await tap('Adults’ area', ...PIN, 'Backup', 'Back up one player');
  await wait(GATE_OPEN_MS);
  expect(dialog('Whose backup?')).not.toBeOnTheScreen();
  await tap('Enter the PIN', ...PIN);
  expect(dialog('Whose backup?')).toBeOnTheScreen();
});
