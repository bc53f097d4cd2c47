import {ROOM_PORTS} from '../config/network';
import type {Address} from '../services/network';
import {fromShortCode, toShortCode} from '../utils/shortCode';

export function hostToNumber(host: string): number {
  return host.split('.').reduce((sum, part) => sum * 256 + Number(part), 0);
}

function numberToHost(value: number): string {
  return [3, 2, 1, 0]
    .map(place => Math.floor(value / 256 ** place) % 256)
    .join('.');
}

/** Blocks that no router sends to the internet. The first get the shortest codes. */
const LOCAL_BLOCKS = [
  {first: hostToNumber('192.168.0.0'), size: 2 ** 16},
  {first: hostToNumber('172.16.0.0'), size: 2 ** 20},
  {first: hostToNumber('10.0.0.0'), size: 2 ** 24},
  {first: hostToNumber('100.64.0.0'), size: 2 ** 22},
];

/** An address's place among all local ones. */
function localIndexOf(host: string): number | undefined {
  const value = hostToNumber(host);
  let before = 0;
  for (const {first, size} of LOCAL_BLOCKS) {
    if (value >= first && value < first + size) {
      return before + value - first;
    }
    before += size;
  }
  return undefined;
}

function localHostAt(index: number): string | undefined {
  let rest = index;
  for (const {first, size} of LOCAL_BLOCKS) {
    if (rest < size) {
      return numberToHost(first + rest);
    }
    rest -= size;
  }
  return undefined;
}

/** Some campuses number their own network from a public /16 block. */
export function isNearby(host: string, ownHost: string): boolean {
  const blockOf = (address: string) =>
    Math.floor(hostToNumber(address) / 2 ** 16);
  return localIndexOf(host) !== undefined || blockOf(host) === blockOf(ownHost);
}

/** Only a local address has a code, so no code can lead anywhere else. */
export function toRoomCode({host, port}: Address): string | undefined {
  const index = localIndexOf(host);
  return index === undefined || !ROOM_PORTS.includes(port)
    ? undefined
    : toShortCode(index * ROOM_PORTS.length + ROOM_PORTS.indexOf(port), 'room');
}

export function fromRoomCode(typed: string): Address | undefined {
  const value = fromShortCode(typed, 'room');
  if (value === undefined) {
    return undefined;
  }
  const host = localHostAt(Math.floor(value / ROOM_PORTS.length));
  return host ? {host, port: ROOM_PORTS[value % ROOM_PORTS.length]} : undefined;
}
