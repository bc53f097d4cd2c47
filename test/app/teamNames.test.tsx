import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTranslator} from '../../src/i18n';
import {toRoomCode} from '../../src/network/addresses';
import {roomTeams} from '../../src/network/roomTeams';
import {fillBoard, idOf} from '../game/table';
import {matchOf, openRoom, ROOM} from '../network/lan';
import {launch, wait} from './device';
import {tap} from './player';

beforeEach(() => jest.useFakeTimers());

test('a French host’s built-in teams have English names on an English device', async () => {
  const teams = roomTeams(createTranslator('fr').t);
  const room = openRoom(['Mia'], {mode: 'teamCoop', teams});
  await launch({names: ['Sam'], addDevice: room.addDevice});
  await tap('Join game');
  fireEvent.changeText(screen.getByDisplayValue(''), toRoomCode(ROOM));
  await tap('Join with code', 'Join');
  await wait(1000);
  expect(screen.getByText('Red team')).toBeOnTheScreen();
  expect(screen.getByText('Blue team')).toBeOnTheScreen();

  act(room.start);
  fillBoard(matchOf(room.host), idOf('Mia'));
  matchOf(room.host).send({type: 'end'});
  await wait(1000);
  await wait(1000);
  expect(screen.getByText('Red team finished first!')).toBeOnTheScreen();
  expect(screen.getByLabelText('Winner: Red team')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Équipe/)).toEqual([]);
});
