import {isDeepStrictEqual} from 'node:util';
import {TANGRAMS} from '../../src/config/catalogue';
import {hasSolved, isOver, playerOf, scoreOf} from '../../src/game';
import {oneOf, seededRandom, wholeBetween} from '../../src/utils/random';
import {anyMove, BLUE, pieceFaults, piecesLost, RED} from '../game/table';
import {matchOf, onTeam, openRoom, pass, stateOf} from './lan';

const GAMES = 1000;
const CUTS_MS = [5_000, 20_000, 120_000];
const TURN_MS = 1_500;

/** Far more than any game needs. Reaching it means a deadlock. */
const MOST_TURNS = 400;

function seatDevices(random) {
  const names = ['Sam', 'Zoë', '李明', 'Åsa', 'عمر', 'Mia'].slice(
    0,
    wholeBetween(2, 6, random),
  );
  const take = count =>
    names
      .splice(0, count)
      .map(name => onTeam(name, random() < 0.65 ? RED : BLUE));
  const slowest = oneOf([5, 100, 400], random);
  const {host, join, start} = openRoom(take(wholeBetween(0, 1, random)), {
    mode: random() < 0.3 ? 'race' : 'teamCoop',
    tangramId: oneOf(TANGRAMS, random).id,
    delay: () => wholeBetween(1, slowest, random),
  });
  const guests = [];
  while (names.length > 0) {
    guests.push(join(take(wholeBetween(1, 2, random))));
  }
  start();
  return [host, ...guests];
}

/** Returns when the last cut that ends will have ended. */
function scheduleCuts(devices, hostIsLost, random) {
  const ends = devices.map((device, index) => {
    const from = wholeBetween(0, 15_000, random);
    const forGood = hostIsLost && index === 0;
    if (!forGood && random() < 0.55) {
      return 0;
    }
    setTimeout(() => device.wifi.setOnline(false), from);
    if (forGood) {
      return from;
    }
    const until = from + oneOf(CUTS_MS, random);
    setTimeout(() => device.wifi.setOnline(true), until);
    return until;
  });
  return Date.now() + Math.max(...ends);
}

/** Checks every state that a device shows, and counts the troubles it meets. */
function watch(device, isHost, faults, met) {
  const {subscribe, profileIds} = matchOf(device);
  subscribe((state, before) => {
    faults.push(...pieceFaults(state));
    if (isHost && piecesLost(before, state).length > 0) {
      faults.push('a piece was lost');
    }
    if (before.game.winnerId && before.game.winnerId !== state.game.winnerId) {
      faults.push('the winner changed');
    }
    for (const id of profileIds) {
      if (hasSolved(before, id) && !hasSolved(state, id)) {
        faults.push('a solved puzzle came undone');
      }
      if (
        playerOf(state, id).piecesPlaced < playerOf(before, id).piecesPlaced
      ) {
        met.clashes++;
      }
    }
  });
  device.view.subscribe((view, before) => {
    if (before.connection === 'lost' && view.connection === 'connected') {
      met.rejoins++;
    }
  });
}

function faultsOfGame(seed, met) {
  const random = seededRandom(seed);
  const devices = seatDevices(random);
  const [host] = devices;
  const hostIsLost = random() < 0.1;
  const mendedAt = scheduleCuts(devices, hostIsLost, random);
  const faults = [];
  devices.forEach(device => watch(device, device === host, faults, met));

  const children = devices.flatMap(device =>
    matchOf(device).profileIds.map(id => ({id, device, points: 100})),
  );
  const isBusy = ({id, device}) => !hasSolved(stateOf(device), id);
  for (let turn = 0; turn < MOST_TURNS && children.some(isBusy); turn++) {
    for (const kid of children) {
      if (isBusy(kid) && random() < 0.6) {
        const move = anyMove(stateOf(kid.device), kid.id, random);
        kid.points += move.type === 'earn' ? (move.correct ? 11 : 1) : 0;
        met.gifts += move.type === 'givePiece' ? 1 : 0;
        matchOf(kid.device).send(move);
      }
    }
    pass(TURN_MS);
  }
  pass(Math.max(0, mendedAt - Date.now()) + 25_000);

  if (
    children.some(
      ({id, device, points}) => scoreOf(stateOf(device), id) !== points,
    )
  ) {
    faults.push('a child did not finish, or has the wrong score');
  }
  if (!hostIsLost && !isOver(stateOf(host))) {
    faults.push('the game never ended');
  }
  if (
    !hostIsLost &&
    !devices.every(device => isDeepStrictEqual(stateOf(device), stateOf(host)))
  ) {
    faults.push('the devices disagree');
  }
  jest.clearAllTimers();
  return faults.map(fault => `seed ${seed}: ${fault}`);
}

test(`${GAMES} games with delays, cuts and clashes all end whole and agreed`, () => {
  jest.useFakeTimers();
  const met = {clashes: 0, rejoins: 0, gifts: 0};
  const faults = Array.from({length: GAMES}, (_, seed) =>
    faultsOfGame(seed, met),
  );
  expect(faults.flat()).toEqual([]);
  expect(Math.min(...Object.values(met))).toBeGreaterThan(GAMES / 2);
}, 180_000);
