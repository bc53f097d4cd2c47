import {boardOf, hasSolved, playerOf} from '../../src/game';
import {entrantOf, teamsOnOffer} from '../../src/network/lobby';
import {
  answer,
  BLUE,
  child,
  earnPieces,
  fillBoard,
  idOf,
  RED,
} from '../game/table';
import {
  matchOf,
  newGuest,
  onTeam,
  openRoom,
  pass,
  ROOM,
  stateOf,
  viewOf,
} from './lan';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const [sam, mia, leo] = ['Sam', 'Mia', 'Leo'].map(idOf);
const namesIn = device => viewOf(device).lobby.seats.map(({name}) => name);
const teamsIn = device => viewOf(device).lobby.seats.map(({teamId}) => teamId);

describe('joining', () => {
  test('a seventh player, or a pair with one seat left, finds the game full', () => {
    const {host, join} = openRoom(['A']);
    join(['B', 'C']);
    join(['D', 'E']);
    expect(viewOf(join(['F', 'G'])).parting).toBe('full');
    const sixth = join(['F']);
    expect(viewOf(join(['G'])).parting).toBe('full');
    expect(namesIn(host)).toEqual([...'ABCDEF']);
    expect(namesIn(sixth)).toEqual([...'ABCDEF']);
  });

  test('three players on one device are refused', () => {
    expect(viewOf(openRoom([]).join(['A', 'B', 'C'])).parting).toBe('full');
  });

  test('a running game, a child already in and a missing host each say so', () => {
    const {join, start, addDevice} = openRoom(['Sam']);
    join(['Mia']);
    expect(viewOf(join(['Mia'], 'another tablet')).parting).toBe('duplicate');
    start();
    expect(viewOf(join(['Leo'])).parting).toBe('started');
    const stray = newGuest(addDevice(), {...ROOM, host: '192.168.0.99'}, [
      'Leo',
    ]);
    pass(8000);
    expect(viewOf(stray).parting).toBe('unreachable');
  });

  test('a figure that the guest does not have means another version', () => {
    const {join, start} = openRoom(['Sam'], {tangramId: 'from-a-newer-app'});
    const guest = join(['Mia']);
    start();
    expect(viewOf(guest).parting).toBe('version');
    expect(matchOf(guest)).toBeUndefined();
  });

  test('leaving frees the seat, and so does coming back after a restart', () => {
    const {host, join} = openRoom(['Sam']);
    join(['Mia']).leave();
    join(['Leo']).wifi.setOnline(false);
    pass(8000);
    expect(viewOf(join(['Leo'])).connection).toBe('connected');
    expect(namesIn(host)).toEqual(['Sam', 'Leo']);
  });

  test('only a name, an avatar and a team leave the device', () => {
    const {profileId: id, name, avatar} = child('Sam');
    const profile = {
      id,
      name,
      avatar,
      teamId: RED.id,
      difficulty: 2,
      totalScore: 9,
    };
    expect(entrantOf(profile, [{...RED, updatedAt: 'then'}])).toEqual(
      onTeam('Sam', RED),
    );
  });
});

describe('teams', () => {
  test('players with no team are shared out evenly, and can be moved', () => {
    const {host, join} = openRoom(['A', 'B']);
    const guest = join(['C', 'D']);
    expect(teamsIn(host)).toEqual([RED.id, BLUE.id, RED.id, BLUE.id]);
    host.moveToTeam(idOf('D'), RED.id);
    pass();
    expect(teamsIn(guest)).toEqual([RED.id, BLUE.id, RED.id, RED.id]);
  });

  test('teams that arrive in one colour play in different ones', () => {
    const redTeam = name => ({...RED, id: idOf(name), name});
    const {host, join} = openRoom([onTeam('Sam', redTeam('Owls')), 'Mia']);
    join([onTeam('Leo', redTeam('Foxes'))]);
    const {teams} = viewOf(host).lobby;
    const colors = teamsIn(host).map(
      id => teams.find(team => team.id === id).color,
    );
    expect(colors[0]).toBe(RED.color);
    expect(new Set(colors).size).toBe(3);
  });

  test('a built-in team is neither offered nor filled in the colour of a real one', () => {
    const owls = {...RED, id: idOf('owls'), name: 'Owls'};
    const {host, join} = openRoom([]);
    const offered = () => teamsOnOffer(viewOf(host).lobby).map(({id}) => id);
    join([onTeam('Sam', owls)]);
    expect(offered()).toEqual([BLUE.id, owls.id]);
    host.moveToTeam(sam, BLUE.id);
    join(['Mia']);
    expect(offered()).toEqual([BLUE.id, owls.id]);
    host.remove(mia);
    expect(offered()).toEqual([RED.id, BLUE.id]);
  });

  test('a team of the same name on two tablets is one team', () => {
    const owls = {...RED, id: idOf('owls'), name: 'Owls'};
    const {host, join} = openRoom([onTeam('Sam', owls)]);
    join([onTeam('Mia', {...owls, id: idOf('more owls'), name: 'owls'})]);
    expect(teamsIn(host)).toEqual([owls.id, owls.id]);
  });
});

describe('playing', () => {
  test('a host may only watch, end the game, and play again with the same room', () => {
    const {host, join, start} = openRoom([]);
    const guest = join(['Sam', 'Mia']);
    start();
    expect(matchOf(host).profileIds).toEqual([]);
    const first = matchOf(guest);
    fillBoard(first, sam);
    pass();
    matchOf(host).send({type: 'end'});
    pass();
    expect(first.getState().game).toMatchObject({
      state: 'finished',
      winnerId: sam,
    });

    const latecomer = join(['Leo']);
    expect(matchOf(latecomer)).toBeUndefined();
    host.playAgain();
    start();
    matchOf(guest).send(answer(mia));
    pass();
    expect(stateOf(guest).game.id).not.toBe(first.getState().game.id);
    expect(playerOf(stateOf(latecomer), mia).correct).toBe(1);
  });

  test("a rival's move leaves a guest's own player and board untouched", () => {
    const {host, join, start} = openRoom(['Sam']);
    const guest = join(['Mia']);
    start();
    fillBoard(matchOf(guest), mia, 2);
    earnPieces(matchOf(guest), mia, 2);
    const before = stateOf(guest);
    pass();
    expect(stateOf(guest)).toBe(before);
    fillBoard(matchOf(host), sam, 1);
    pass();
    expect(boardOf(stateOf(guest), sam).placed).toHaveLength(1);
    expect(playerOf(stateOf(guest), mia)).toBe(playerOf(before, mia));
    expect(boardOf(stateOf(guest), mia)).toBe(boardOf(before, mia));
  });

  test('a device is told once its last player is removed, and plays on alone', () => {
    const {host, join, start} = openRoom(['Sam']);
    const guest = join(['Mia', 'Leo']);
    start();
    host.remove(mia);
    pass();
    expect(viewOf(guest).connection).toBe('connected');
    host.remove(leo);
    pass();
    expect(viewOf(guest).parting).toBe('removed');
    fillBoard(matchOf(guest), leo);
    expect(hasSolved(stateOf(guest), leo)).toBe(true);
  });
});
