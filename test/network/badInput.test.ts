import {
  MAX_FRAME_BYTES,
  MAX_FRAMES_PER_HEARTBEAT,
  MAX_STRANGERS,
  PROTOCOL_VERSION,
} from '../../src/config/network';
import {playerOf} from '../../src/game';
import {frameReader, toFrame} from '../../src/network/frames';
import {
  answer,
  child,
  earnPieces,
  fillBoard,
  gift,
  idOf,
  RED,
} from '../game/table';
import {
  matchOf,
  memoryLan,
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

const [sam, mia, odd] = ['Sam', 'Mia', 'Odd'].map(idOf);
const JOIN = {
  type: 'join',
  version: PROTOCOL_VERSION,
  deviceId: 'odd',
  profiles: [child('Odd')],
};

/** A bare socket on the in-memory network, which says whatever a test likes. */
function rawPeer() {
  const read = frameReader();
  const peer = {heard: [], closed: false};
  peer.attach = socket => {
    peer.write = socket.write;
    return {
      data: bytes => peer.heard.push(...read(bytes)),
      closed: () => (peer.closed = true),
    };
  };
  return peer;
}

function dialRaw(room) {
  const peer = rawPeer();
  room.addDevice().connect(ROOM, peer.attach);
  return peer;
}

function gameWithRawGuest() {
  const room = openRoom(['Sam']);
  const peer = dialRaw(room);
  peer.write(toFrame(JOIN));
  const guest = room.join(['Mia']);
  room.start();
  const move = (fields, seq = 1) =>
    toFrame({...fields, gameId: stateOf(guest).game.id, seq});
  return {...room, guest, peer, move};
}

const NONSENSE = [
  ['garbage', () => Buffer.from('GET / HTTP/1.1\r\n\r\n')],
  ['broken JSON', () => Buffer.from([0, 0, 0, 2, 0x7b, 0xff])],
  ['an empty frame', () => Buffer.alloc(4)],
  ['null', () => toFrame(null)],
  ['an unknown message', () => toFrame({type: 'dance'})],
  [
    "an oversized frame's header",
    () => toFrame('x'.repeat(MAX_FRAME_BYTES)).subarray(0, 4),
  ],
  [
    'a flood',
    () =>
      Buffer.concat(
        Array(MAX_FRAMES_PER_HEARTBEAT + 1).fill(toFrame({type: 'heartbeat'})),
      ),
  ],
];

describe('at the host', () => {
  test('a guest that behaves hears each event by name', () => {
    const {host, peer} = gameWithRawGuest();
    fillBoard(matchOf(host), sam, 2);
    pass();
    matchOf(host).send({type: 'end'});
    pass();
    expect(peer.heard).toMatchObject([
      {type: 'joined'},
      {type: 'lobby'},
      {type: 'start'},
      {type: 'progress', profileId: sam, placed: 2},
      {type: 'end'},
    ]);
  });

  test.each([
    ...NONSENSE,
    ["a move for someone else's profile", move => move(answer(sam))],
    ['a negative answer time', move => move({...answer(odd), ms: -1})],
    ['a second join', () => toFrame(JOIN)],
  ])('%s costs that connection alone', (_, bytesFor) => {
    const {host, guest, peer, move} = gameWithRawGuest();
    peer.write(bytesFor(move));
    matchOf(guest).send(answer(mia));
    pass();
    expect(peer.closed).toBe(true);
    expect(viewOf(guest).connection).toBe('connected');
    expect(
      [sam, odd, mia].map(id => playerOf(stateOf(host), id).correct),
    ).toEqual([0, 0, 1]);
  });

  test('a repeated move counts once, and wild times upset nobody', () => {
    const {guest, peer, move} = gameWithRawGuest();
    const slow = {...answer(odd), ms: Number.MAX_SAFE_INTEGER};
    [1, 1, 2, 1].forEach(seq => peer.write(move(slow, seq)));
    pass();
    expect(playerOf(stateOf(guest), odd).correct).toBe(2);
  });

  test('connections that never speak are closed, and keep no child out', () => {
    const room = openRoom(['Sam']);
    const mute = Array.from({length: MAX_STRANGERS + 5}, () => dialRaw(room));
    expect(viewOf(room.join(['Mia'])).connection).toBe('connected');
    expect(mute.filter(({closed}) => closed)).toHaveLength(6);
    pass(7000);
    expect(mute.every(({closed}) => closed)).toBe(true);
  });

  test('another version is told so, whatever its join holds', () => {
    const peer = dialRaw(openRoom(['Sam']));
    peer.write(
      toFrame({type: 'join', version: PROTOCOL_VERSION + 1, pupils: 2}),
    );
    pass();
    expect(peer.heard).toEqual([{type: 'refused', reason: 'version'}]);
  });
});

describe('at a guest', () => {
  test.each([
    ...NONSENSE,
    [
      'a state with no boards',
      state => toFrame({type: 'state', ack: 0, state: {...state, boards: []}}),
    ],
    [
      'a state without its player',
      state => toFrame({type: 'state', ack: 0, state: {...state, players: []}}),
    ],
  ])('%s costs the connection, and play goes on', (_, bytesFor) => {
    const {host} = gameWithRawGuest();
    const addDevice = memoryLan();
    const peer = rawPeer();
    void addDevice().listen(ROOM, peer.attach);
    const guest = newGuest(addDevice(), ROOM, ['Mia']);
    pass();
    peer.write(
      toFrame({type: 'joined', token: odd, lobby: viewOf(host).lobby}),
    );
    peer.write(toFrame({type: 'start', state: stateOf(host), ack: 0}));
    peer.write(bytesFor(stateOf(host)));
    pass();
    matchOf(guest).send(answer(mia));
    expect(viewOf(guest).connection).toBe('reconnecting');
    expect(playerOf(stateOf(guest), mia).held).toHaveLength(1);
  });
});

test('the largest honest state fills under half a frame', () => {
  const names = [...'ABCDEF'].map(letter => letter + '語'.repeat(299));
  const [a, b, ...rest] = names.map((name, index) =>
    onTeam(name, {...RED, id: idOf(`team ${index}`), name: names[index || 1]}),
  );
  const {host, join, start} = openRoom([a, b], {mode: 'teamCoop'});
  rest.forEach((entrant, index) => join([entrant], `${index}`.repeat(100)));
  start();
  names.forEach(name =>
    earnPieces(matchOf(host), idOf(name), name === b.name ? 0 : 7),
  );
  for (let round = 0; round < 200; round++) {
    matchOf(host).send(
      gift(stateOf(host), a.profileId, b.profileId, 'parallelogram'),
    );
    matchOf(host).send(
      gift(stateOf(host), b.profileId, a.profileId, 'parallelogram'),
    );
  }
  expect(toFrame(stateOf(host)).length).toBeLessThan(MAX_FRAME_BYTES / 2);
});
