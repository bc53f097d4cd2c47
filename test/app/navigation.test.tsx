import {act, fireEvent, screen} from '@testing-library/react-native';
import {ScreenStackItem} from 'react-native-screens';
import {toRoomCode} from '../../src/network/addresses';
import {localMatch, recordOf} from '../../src/game';
import {newLocalGame} from '../../src/storage/localGames';
import {fillBoard, idOf, RED} from '../game/table';
import {matchOf, onTeam, openRoom, ROOM} from '../network/lan';
import {launch, wait} from './device';
import {button, tap, tapTogether} from './player';

const [SAM, MIA] = ['Sam', 'Mia'].map(idOf);

beforeEach(() => jest.useFakeTimers());

const withCat = placed => store => {
  const at = new Date().toISOString();
  const match = localMatch(
    newLocalGame(store, [SAM], {
      id: idOf('game'),
      tangramId: 'cat',
      startedAt: at,
    }),
    Date.now,
  );
  fillBoard(match, SAM, placed);
  store.saveGame(recordOf(match.getState(), SAM, at));
};

test('Back and "Keep going" under two fingers leave a way Home', async () => {
  await launch({names: ['Sam'], prepare: withCat(2)});
  await tap('Play solo');
  await tapTogether('Back', 'Keep going');
  expect(button('Play solo')).toBeOnTheScreen();
});

test('two buttons under two fingers open one screen', async () => {
  await launch({names: ['Sam']});
  await tapTogether('Play together', 'Activity code');
  await tap('Back');
  expect(button('Play solo')).toBeOnTheScreen();
});

test('playing on from the album does not pile up screens', async () => {
  await launch({names: ['Sam'], prepare: withCat(7)});
  await tap('Sam', /^Cat/, 'Stickers', 'Rabbit, still to collect');
  expect(screen.getByLabelText('Sam’s game')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(ScreenStackItem)).toHaveLength(3);
});

test('a form that a link has covered comes to the front before it asks', async () => {
  const {openLink} = await launch({names: ['Sam']});
  await tap('New profile');
  fireEvent.changeText(screen.getByDisplayValue(''), 'Leo');
  await openLink('piecewise://activity/act-7');
  await tap('Sam');
  await tap('Leave game', 'Keep editing');
  expect(screen.getByDisplayValue('Leo')).toBeOnTheScreen();
});

test('a room’s summary leads to no screen that would hide the next game', async () => {
  const room = openRoom([onTeam('Mia', RED)], {mode: 'teamCoop'});
  await launch({names: ['Sam'], addDevice: room.addDevice});
  await tap('Join game');
  fireEvent.changeText(screen.getByDisplayValue(''), toRoomCode(ROOM));
  await tap('Join with code', 'Join');
  await wait(1000);
  room.host.moveToTeam(SAM, RED.id);
  act(room.start);
  fillBoard(matchOf(room.host), MIA);
  for (let step = 0; step < 5; step++) {
    await wait(3000);
  }
  expect(screen.getByText('Sticker earned')).toBeOnTheScreen();
  expect(button('Stickers')).not.toBeOnTheScreen();

  room.host.playAgain();
  act(room.start);
  await wait();
  expect(screen.getByLabelText('Sam’s game')).toBeOnTheScreen();
});
