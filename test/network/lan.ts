import {memoryTransport} from '../../dev/network/memoryTransport';
import {ROOM_PORTS} from '../../src/config/network';
import {Guest} from '../../src/network/guest';
import {Host} from '../../src/network/host';
import {BLUE, child, RED} from '../game/table';

/** Only ever a name on the in-memory network. */
export const ROOM = {host: '192.168.0.1', port: ROOM_PORTS[0]};

/** Returns a function that adds a device. Each route keeps its packets in order. */
export function memoryLan(delay = () => 1) {
  const devices = new Map();
  return () => {
    const host = `192.168.0.${devices.size + 1}`;
    const routes = {};
    const transport = memoryTransport(host, packet => {
      const route = (routes[packet.to] ??= []);
      route.push(packet);
      setTimeout(() => devices.get(packet.to)?.receive(route.shift()), delay());
    });
    devices.set(host, transport);
    return transport;
  };
}

const entrant = who => (typeof who === 'string' ? child(who) : who);

export const onTeam = (name, team) => ({...child(name), team});

export const newHost = (children, choices = {}) =>
  new Host({
    deviceId: 'host',
    entrants: children.map(entrant),
    mode: 'race',
    tangramId: 'cat',
    teams: [RED, BLUE],
    ...choices,
  });

export function newGuest(transport, address, children, deviceId = undefined) {
  const guest = new Guest({
    transport,
    address,
    deviceId: deviceId ?? `tablet of ${entrant(children[0]).name}`,
    entrants: children.map(entrant),
  });
  guest.join();
  return guest;
}

export const viewOf = device => device.view.getState();
export const matchOf = device => viewOf(device).match;
export const stateOf = device => matchOf(device).getState();

/** The rest needs Jest's fake timers. */
export const pass = (ms = 500) => jest.advanceTimersByTime(ms);

export function openRoom(children, {delay, ...choices} = {}) {
  const addDevice = memoryLan(delay);
  const host = Object.assign(newHost(children, choices), {wifi: addDevice()});
  void host.wifi.listen(ROOM, host.attach);
  function join(guests, deviceId = undefined) {
    const wifi = addDevice();
    const guest = Object.assign(newGuest(wifi, ROOM, guests, deviceId), {wifi});
    pass(1000);
    return guest;
  }
  function start() {
    host.start();
    pass();
  }
  return {host, join, start, addDevice};
}
