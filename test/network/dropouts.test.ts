import {TANGRAMS} from '../../src/config/catalogue';
import {boardOf, hasSolved, playerOf, recordOf, scoreOf} from '../../src/game';
import {arrangementsOf} from '../../src/tangram';
import {
  answer,
  drop,
  earnPieces,
  fillBoard,
  gift,
  idOf,
  kindsHeld,
  RED,
} from '../game/table';
import {matchOf, onTeam, openRoom, pass, stateOf, viewOf} from './lan';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const [sam, mia] = ['Sam', 'Mia'].map(idOf);

/** Sam hosts and Mia joins, on one team. */
function play(mode, tangramId = 'cat') {
  const {host, join, start} = openRoom([onTeam('Sam', RED)], {mode, tangramId});
  const guest = join([onTeam('Mia', RED)]);
  start();
  return {host, guest};
}

test('a child who thinks for a minute is not lost', () => {
  const {host, guest} = play('race');
  pass(60_000);
  expect(playerOf(stateOf(host), mia).presence).toBe('connected');
  expect(viewOf(guest).connection).toBe('connected');
});

test('after 15 s of silence a guest is disconnected, and its progress is kept', () => {
  const {host, guest} = play('race');
  fillBoard(matchOf(guest), mia, 2);
  pass(100);
  guest.wifi.setOnline(false);
  pass(14_500);
  expect(playerOf(stateOf(host), mia).presence).toBe('connected');
  expect(viewOf(guest).connection).toBe('reconnecting');
  pass(1000);
  expect(playerOf(stateOf(host), mia)).toMatchObject({
    presence: 'disconnected',
    piecesPlaced: 2,
  });
  expect(viewOf(guest).connection).toBe('lost');

  fillBoard(matchOf(guest), mia, 5);
  guest.wifi.setOnline(true);
  pass(10_000);
  expect(playerOf(stateOf(host), mia)).toMatchObject({
    presence: 'connected',
    correct: 5,
    piecesPlaced: 5,
  });
  expect(stateOf(guest)).toEqual(stateOf(host));
});

test('a gift whose acknowledgement was lost is given once', () => {
  const {host, guest} = play('teamCoop');
  earnPieces(matchOf(guest), mia, 1);
  matchOf(guest).send(gift(stateOf(guest), mia, sam, 'bigTri'));
  pass(5);
  guest.wifi.setOnline(false);
  matchOf(host).send(gift(stateOf(host), sam, mia, 'bigTri'));
  pass(20_000);
  guest.wifi.setOnline(true);
  pass(10_000);
  expect([sam, mia].map(id => kindsHeld(stateOf(host), id))).toEqual([
    [],
    ['bigTri'],
  ]);
  expect(stateOf(guest)).toEqual(stateOf(host));
});

test("a guest's piece keeps its kind when a teammate earns the same one first", () => {
  const {host, guest} = play('teamCoop');
  matchOf(guest).send(answer(mia));
  earnPieces(matchOf(host), sam, 2);
  pass();
  expect(kindsHeld(stateOf(guest), mia)).toEqual(['bigTri']);
});

test('a drop that loses a clash goes back to the tray', () => {
  const {host, guest} = play('teamCoop');
  fillBoard(matchOf(guest), mia, 1);
  fillBoard(matchOf(host), sam, 1);
  expect(kindsHeld(stateOf(guest), mia)).toEqual([]);
  pass();
  expect(kindsHeld(stateOf(guest), mia)).toEqual(['bigTri']);
  expect(boardOf(stateOf(guest), mia).placed).toHaveLength(1);
});

test('one clash on a rejoin does not undo the drops that came after it', () => {
  const {host, guest} = play('teamCoop');
  guest.wifi.setOnline(false);
  pass(20_000);
  fillBoard(matchOf(guest), mia, 5);
  fillBoard(matchOf(host), sam, 1);
  guest.wifi.setOnline(true);
  pass(10_000);
  expect(boardOf(stateOf(host), mia).placed).toHaveLength(5);
  expect(kindsHeld(stateOf(host), mia)).toEqual(['smallTri']);
});

test.each([
  ['is lost', host => host.wifi.setOnline(false)],
  ['leaves', host => host.close()],
])(
  'when the host %s, a guest finishes alone and has a result to save',
  (_, lose) => {
    const {host, guest} = play('teamCoop');
    fillBoard(matchOf(host), sam, 3);
    earnPieces(matchOf(host), sam, 4);
    pass();
    lose(host);
    pass(16_000);
    fillBoard(matchOf(guest), mia);
    const {game, participant} = recordOf(
      stateOf(guest),
      mia,
      new Date().toISOString(),
    );
    expect(participant).toMatchObject({solved: true, score: 144});
    expect(game.state).toBe('finished');
    expect(game.winnerId).toBeUndefined();
  },
);

test('a race finished alone stays finished after the host has ended it', () => {
  const {host, guest} = play('race');
  guest.wifi.setOnline(false);
  pass(20_000);
  fillBoard(matchOf(guest), mia);
  fillBoard(matchOf(host), sam);
  matchOf(host).send({type: 'end'});
  guest.wifi.setOnline(true);
  pass(10_000);
  expect(stateOf(guest)).toEqual(stateOf(host));
  expect(stateOf(guest).game.winnerId).toBe(sam);
  expect(scoreOf(stateOf(guest), mia)).toBe(177);
});

test('a puzzle finished alone stays finished though the team went another way', () => {
  const isBig = ({piece}) => piece === 'bigTri';
  const fork = tangram => {
    const [first, ...others] = arrangementsOf(tangram);
    return others.flat().find(slot => isBig(slot) && !first.includes(slot));
  };
  const tangram = TANGRAMS.find(fork);
  const {host, guest} = play('teamCoop', tangram.id);
  guest.wifi.setOnline(false);
  pass(20_000);
  fillBoard(matchOf(guest), mia);
  matchOf(host).send(answer(sam));
  matchOf(host).send(drop(stateOf(host), sam, () => fork(tangram)));
  guest.wifi.setOnline(true);
  pass(10_000);
  expect(stateOf(guest)).toEqual(stateOf(host));
  expect([sam, mia].map(id => hasSolved(stateOf(host), id))).toEqual([
    false,
    true,
  ]);

  fillBoard(matchOf(host), sam);
  pass();
  expect(stateOf(guest).game).toMatchObject({
    state: 'finished',
    winnerId: RED.id,
  });
  expect(scoreOf(stateOf(guest), mia)).toBe(177);
});

test.each([0, 1, 2])(
  'a guest cut off as its team finished scores with it, %i games later',
  later => {
    const {host, guest} = play('teamCoop');
    const first = matchOf(guest);
    fillBoard(first, mia, 6);
    pass();
    guest.wifi.setOnline(false);
    first.send(answer(mia, false));
    fillBoard(matchOf(host), sam);
    host.playAgain();
    for (let game = 0; game < later; game++) {
      host.playAgain();
      host.start();
    }
    pass(8000);
    guest.wifi.setOnline(true);
    pass(10_000);
    expect(scoreOf(first.getState(), mia)).toBe(167);
    expect(first.getState().game.winnerId).toBe(RED.id);
    expect(stateOf(guest)).toEqual((matchOf(host) ?? first).getState());
  },
);

test('600 answers given alone all count, on one connection', () => {
  const {host, guest} = play('race');
  guest.wifi.setOnline(false);
  pass(20_000);
  earnPieces(matchOf(guest), mia, 600);
  const seen = new Set();
  guest.view.subscribe(({connection}) => seen.add(connection));
  guest.wifi.setOnline(true);
  pass(20_000);
  expect(playerOf(stateOf(host), mia).correct).toBe(600);
  expect(seen).not.toContain('reconnecting');
});
