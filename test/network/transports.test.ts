import net from 'node:net';
import {isOver} from '../../src/game';
import {tcpTransport} from '../../src/native/tcpTransport';
import {fillBoard, idOf} from '../game/table';
import {
  matchOf,
  memoryLan,
  newGuest,
  newHost,
  ROOM,
  stateOf,
  viewOf,
} from './lan';

/** The system picks a port, unless `PORT` sets a pair aside for this checkout. */
const LOOPBACK = {
  host: '127.0.0.1',
  port: process.env.PORT ? Number(process.env.PORT) + 1 : 0,
};

const NETWORKS = {
  'the phone adapter on loopback TCP': () => ({
    addDevice: () => tcpTransport(net),
    address: LOOPBACK,
  }),
  'the in-memory transport': () => ({addDevice: memoryLan(), address: ROOM}),
};

const tick = (ms = 5) => new Promise(resolve => setTimeout(resolve, ms));

async function until(isTrue) {
  for (let tries = 0; tries < 4000 && !isTrue(); tries++) {
    await tick();
  }
  expect(isTrue()).toBeTruthy();
}

const cleanups = [];
afterEach(() => cleanups.splice(0).forEach(cleanup => cleanup()));

function recordingEnd() {
  const end = {text: '', closes: 0};
  end.attach = socket => {
    end.socket = socket;
    end.say = text => socket.write(Buffer.from(text, 'latin1'));
    cleanups.push(() => socket.close());
    return {
      data: bytes => (end.text += Buffer.from(bytes).toString('latin1')),
      closed: () => end.closes++,
    };
  };
  return end;
}

/** TCP may cut a stream anywhere. This cuts it everywhere. */
function byteByByte(transport) {
  const split = attach => socket => {
    const {data, closed} = attach(socket);
    return {
      closed,
      data: bytes => bytes.forEach(byte => data(Buffer.of(byte))),
    };
  };
  return {
    listen: (address, attach) => transport.listen(address, split(attach)),
    connect: (address, attach) => transport.connect(address, split(attach)),
  };
}

describe.each(Object.keys(NETWORKS))('%s', name => {
  async function serve(attach, wrap = transport => transport) {
    const network = NETWORKS[name]();
    const addDevice = () => wrap(network.addDevice());
    const device = addDevice();
    const listener = await device.listen(network.address, attach);
    cleanups.push(listener.close);
    return {
      addDevice,
      device,
      listener,
      address: {...network.address, port: listener.port},
    };
  }

  async function connectPair() {
    const [server, client] = [recordingEnd(), recordingEnd()];
    const served = await serve(server.attach);
    served.addDevice().connect(served.address, client.attach);
    client.say('early ');
    await until(() => server.text === 'early ');
    return {...served, server, client};
  }

  test('carries bytes both ways, whole and in order', async () => {
    const {server, client} = await connectPair();
    const long = '\x00\xff\xc3'.repeat(100_000);
    client.say('and late');
    server.say(long);
    server.say('end');
    await until(
      () => client.text.endsWith('end') && server.text.endsWith('late'),
    );
    expect([server.text, client.text]).toEqual([
      'early and late',
      `${long}end`,
    ]);
  });

  test('sends the last bytes, then tells only the other end, once', async () => {
    const {server, client} = await connectPair();
    server.say('good');
    server.socket.close(Buffer.from('bye'));
    await until(() => client.closes);
    [server, client].forEach(end => {
      end.say('too late');
      end.socket.close(Buffer.from('again'));
    });
    await tick(30);
    expect(client).toMatchObject({text: 'goodbye', closes: 1});
    expect(server).toMatchObject({text: 'early ', closes: 0});
  });

  test('refuses a port that is taken', async () => {
    const {device, address, server} = await connectPair();
    await expect(device.listen(address, server.attach)).rejects.toBeDefined();
  });

  test('a closed listener keeps its sockets, takes no more, and can reopen', async () => {
    const {addDevice, device, address, listener, server, client} =
      await connectPair();
    listener.close();
    const turnedAway = recordingEnd();
    addDevice().connect(address, turnedAway.attach);
    client.say('still here');
    await until(() => turnedAway.closes && server.text.endsWith('still here'));
    const reopened = await device.listen(address, server.attach);
    cleanups.push(reopened.close);
    expect(reopened.port).toBe(address.port);
  });

  test('plays a six-player race with frames split at every byte', async () => {
    const names = ['Zoë', '李明', 'عمر', 'Åsa 🦊', 'Ñandú', 'Даша'];
    const host = newHost([names[0]]);
    const {addDevice, address} = await serve(host.attach, byteByByte);
    const devices = [host];
    cleanups.push(() => host.close());
    async function join(children) {
      const guest = newGuest(addDevice(), address, children);
      cleanups.push(() => guest.leave());
      await until(() => viewOf(guest).connection !== 'joining');
      return guest;
    }
    for (const children of [names.slice(1, 3), [names[3]], names.slice(4)]) {
      devices.push(await join(children));
    }
    expect(viewOf(await join(['Seventh'])).parting).toBe('full');

    host.start();
    await until(() => devices.every(matchOf));
    fillBoard(matchOf(devices[2]), idOf(names[3]));
    await until(() => stateOf(host).game.winnerId);
    for (const match of devices.map(matchOf)) {
      match.profileIds.forEach(id => fillBoard(match, id));
    }
    await until(() => devices.map(stateOf).every(isOver));

    expect(stateOf(host).game.winnerId).toBe(idOf(names[3]));
    for (const state of devices.map(stateOf)) {
      expect(state).toEqual(stateOf(host));
      expect(state.players.map(player => player.name)).toEqual(names);
    }
  });
});
