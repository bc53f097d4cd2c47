import * as v from 'valibot';
import {TANGRAMS_BY_CATEGORY} from '../config/catalogue';
import {ROOM_PORTS} from '../config/network';
import type {Address, Announcement} from '../services/network';
import type {Tangram} from '../types/tangram';
import {hostToNumber, isNearby} from './addresses';

/** A room's picture and made-up name, such as "Fox 42". */
export interface RoomSign {
  figure: Tangram;
  number: number;
}

/**
 * Taken from the host's address rather than by chance, so that hosts in one
 * classroom, whose addresses lie close together, never get the same sign.
 */
export function signFor(host: string): RoomSign {
  const {animals, birds, sea} = TANGRAMS_BY_CATEGORY;
  const creatures = [...animals, ...birds, ...sea];
  const value = hostToNumber(host);
  return {figure: creatures[value % creatures.length], number: value % 256};
}

export function toAnnouncement({host, port}: Address): Announcement {
  const {figure, number} = signFor(host);
  // Android before 14 may resolve only an IPv6 address, so ours goes along.
  return {name: `${figure.id}-${number}`, port, txt: {host}};
}

const RoomAddressSchema = v.object({
  host: v.pipe(v.string(), v.ipv4()),
  port: v.picklist(ROOM_PORTS),
});

/** The well-formed, nearby rooms among those found: once each, in a steady order. */
export function roomsAmong(found: Announcement[], ownHost: string): Address[] {
  const rooms = found
    .map(({txt, port}) => ({host: txt.host, port}))
    .filter(
      room => v.is(RoomAddressSchema, room) && isNearby(room.host, ownHost),
    );
  return [...new Map(rooms.map(room => [room.host, room])).values()].sort(
    (a, b) => hostToNumber(a.host) - hostToNumber(b.host),
  );
}
