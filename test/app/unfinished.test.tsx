import {fireEvent, screen} from '@testing-library/react-native';
import {localMatch, recordOf} from '../../src/game';
import {toRoomCode} from '../../src/network/addresses';
import {newLocalGame} from '../../src/storage/localGames';
import {fillBoard, idOf} from '../game/table';
import {openRoom, ROOM} from '../network/lan';
import {launch, wait} from './device';
import {button, tap} from './player';

beforeEach(() => jest.useFakeTimers());

/** Stores games in which each child `playing` has placed so many pieces. */
const played =
  (...games) =>
  store => {
    for (const {names, figure, placed, playing = names} of games) {
      const at = new Date().toISOString();
      const ids = names.map(idOf);
      const game = {id: idOf(figure), tangramId: figure, startedAt: at};
      const match = localMatch(newLocalGame(store, ids, game), Date.now);
      const active = playing.map(idOf);
      active.forEach(id => fillBoard(match, id, placed));
      active.forEach(id => store.saveGame(recordOf(match.getState(), id, at)));
    }
  };

const SOLVED_CAT = {names: ['Sam'], figure: 'cat', placed: 7};
const SOLO_FOX = {names: ['Sam'], figure: 'fox', placed: 2};
const SHARED_FOX = {...SOLO_FOX, names: ['Sam', 'Mia']};

const boards = (figure, placed) =>
  screen.queryAllByLabelText(
    new RegExp(`^Silhouette: ${figure}\\. ${placed} `),
  );
const offerTo = (name, friend) =>
  screen.queryByText(`${name}, your puzzle with ${friend} is waiting`);

describe.each([
  ['the album', ['Sam', /^Stickers/, 'Rabbit, still to collect'], 'Rabbit'],
  ['a past game', ['Sam', /^Cat/, 'Play this puzzle again'], 'Cat'],
])('a puzzle started from %s', (_, way, figure) => {
  beforeEach(async () => {
    await launch({names: ['Sam'], prepare: played(SOLVED_CAT, SOLO_FOX)});
    await tap(...way);
  });

  it('gives way to the unfinished one', async () => {
    await tap('Keep going');
    expect(boards('Fox', 2)).toHaveLength(1);
  });

  it('starts once the child has said so', async () => {
    await tap('New puzzle');
    expect(boards(figure, 0)).toHaveLength(1);
  });
});

describe('a game with friends', () => {
  const names = ['Sam', 'Mia', 'Leo', 'Kim'];
  const split = (...pair) =>
    tap('Play together', 'Split screen', ...pair, 'Pick a puzzle');

  it('does not ask about a solo puzzle, which waits', async () => {
    await launch({names, prepare: played(SOLO_FOX)});
    await split('Sam', 'Mia');
    expect(button('Surprise me')).toBeOnTheScreen();
  });

  it('offers a pair the game that they left', async () => {
    await launch({names, prepare: played(SHARED_FOX)});
    await split('Sam', 'Mia');
    await tap('Keep going');
    expect(boards('Fox', 2)).toHaveLength(2);
  });

  it('asks once for each game that it would end', async () => {
    const other = {names: ['Leo', 'Kim'], figure: 'rabbit', placed: 1};
    await launch({names, prepare: played(SHARED_FOX, other)});
    await split('Sam', 'Mia');
    await tap('New puzzle');
    expect(button('Surprise me')).toBeOnTheScreen();

    await tap('Back', 'Mia', 'Leo', 'Pick a puzzle');
    expect(offerTo('Sam', 'Mia')).toBeOnTheScreen();
    await tap('New puzzle');
    expect(offerTo('Leo', 'Kim')).toBeOnTheScreen();
    await tap('New puzzle');
    expect(button('Surprise me')).toBeOnTheScreen();
  });

  it.each([
    ['with', 'nothing else', [], 2],
    [
      'without',
      'another game',
      [{names: ['Mia', 'Leo'], figure: 'rabbit', placed: 5}],
      1,
    ],
  ])(
    'goes on %s a partner who never answered and has %s waiting',
    async (_, __, others, seats) => {
      await launch({
        names,
        prepare: played({...SHARED_FOX, playing: ['Sam']}, ...others),
      });
      await split('Sam', 'Mia');
      await tap('Keep going');
      expect(boards('Fox', '.')).toHaveLength(seats);
    },
  );

  it('asks before a room is opened', async () => {
    await launch({names, prepare: played(SHARED_FOX)});
    await tap('Play together', 'Host a game', 'Sam', 'Open the room');
    await tap('New game');
    expect(screen.getByText('Players: 1 of 6')).toBeOnTheScreen();
  });

  it('asks before a room is joined', async () => {
    const {addDevice} = openRoom(['Noa']);
    await launch({names, prepare: played(SHARED_FOX), addDevice});
    await tap('Join game');
    fireEvent.changeText(screen.getByDisplayValue(''), toRoomCode(ROOM));
    await tap('Join with code', 'Sam', 'Join', 'New game');
    await wait(1000);
    expect(screen.getByText('Players: 2 of 6')).toBeOnTheScreen();
  });
});

const SOLO_RABBIT = {names: ['Sam'], figure: 'rabbit', placed: 3};

describe('a solo puzzle that waits beneath a shared game', () => {
  beforeEach(async () => {
    await launch({
      names: ['Sam', 'Mia'],
      prepare: played(SOLO_RABBIT, SHARED_FOX),
    });
    await tap('Play solo', 'Sam', 'New puzzle');
  });

  it('is offered next, with its pieces', async () => {
    await tap('Keep going');
    expect(boards('Rabbit', 3)).toHaveLength(1);
  });

  it('still waits, as does the shared game, if no new one is begun', async () => {
    await tap('New puzzle', 'Back', 'Sam');
    expect(screen.getByText('2 of 7 pieces placed')).toBeOnTheScreen();
    await tap('New puzzle');
    expect(screen.getByText('3 of 7 pieces placed')).toBeOnTheScreen();
  });
});

describe('a class activity', () => {
  async function openAsSam(...games) {
    const {openLink} = await launch({
      names: ['Sam', 'Mia'],
      prepare: played(...games),
    });
    await openLink('piecewise://activity/act-7');
    await tap('Sam');
  }

  it('goes on in a solo puzzle without asking', async () => {
    await openAsSam(SOLO_RABBIT);
    expect(boards('Rabbit', 3)).toHaveLength(1);
  });

  it('first offers the shared game that it would end', async () => {
    await openAsSam(SHARED_FOX);
    await tap('Finish my puzzle');
    expect(boards('Fox', 2)).toHaveLength(2);
  });

  it('goes back from the offer to the list of names', async () => {
    await openAsSam(SHARED_FOX);
    await tap('Back', 'Mia');
    expect(offerTo('Mia', 'Sam')).toBeOnTheScreen();
  });

  it.each([
    ['an offer', [SHARED_FOX], 'Keep going'],
    ['the picker', [], 'Surprise me'],
  ])('closes %s that its link would cover', async (_, games, way) => {
    const {openLink} = await launch({
      names: ['Sam', 'Mia'],
      prepare: played(...games),
    });
    await tap('Play solo', 'Sam');
    expect(button(way)).toBeOnTheScreen();
    await openLink('piecewise://activity/act-7');
    await tap('Back');
    expect(screen.queryByLabelText(way)).toBeNull();
    expect(button('Sam')).toBeOnTheScreen();
  });

  it.each([
    ['a new puzzle', [SHARED_FOX], '.+', 0],
    ['the solo puzzle beneath', [SOLO_RABBIT, SHARED_FOX], 'Rabbit', 3],
  ])('then starts in %s', async (_, games, figure, placed) => {
    await openAsSam(...games);
    await tap('Start the activity');
    expect(boards(figure, placed)).toHaveLength(1);
    expect(screen.getByText(/^0 of \d+/)).toBeOnTheScreen();
  });
});
