import * as v from 'valibot';
import {TANGRAMS_BY_CATEGORY} from '../config/catalogue';
import {ROOM_PORTS} from '../config/network';
import type {Address, Announcement} from '../services/network';
import {CountSchema, KeySchema} from '../types/fields';
import {hostToNumber, isNearby} from './addresses';

/** A room's picture and made-up name, such as "Fox 42". */
export const RoomSignSchema = v.object({
  figureId: KeySchema,
  number: v.pipe(CountSchema, v.maxValue(255)),
});
export type RoomSign = v.InferOutput<typeof RoomSignSchema>;

export interface Room {
  sign: RoomSign;
  address: Address;
}

/**
 * Taken from the host's address rather than by chance, so that hosts in one
 * classroom, whose addresses lie close together, never get the same sign.
 */
export function signFor(host: string): RoomSign {
  const {animals, birds, sea} = TANGRAMS_BY_CATEGORY;
  const creatures = [...animals, ...birds, ...sea];
  const value = hostToNumber(host);
  return {
    figureId: creatures[value % creatures.length].id,
    number: value % 256,
  };
}

export function toAnnouncement({sign, address}: Room): Announcement {
  return {
    name: `${sign.figureId}-${sign.number}`,
    port: address.port,
    // Android before 14 may resolve only an IPv6 address, so ours goes along.
    txt: {figure: sign.figureId, number: `${sign.number}`, host: address.host},
  };
}

const AnnouncedRoomSchema = v.object({
  sign: RoomSignSchema,
  address: v.object({
    host: v.pipe(v.string(), v.ipv4()),
    port: v.picklist(ROOM_PORTS),
  }),
});

/** The well-formed, nearby rooms among those found, once each, in a steady order. */
export function roomsAmong(found: Announcement[], ownHost: string): Room[] {
  const rooms = new Map<string, Room>();
  for (const {port, txt} of found) {
    const room = {
      sign: {figureId: txt.figure, number: Number(txt.number)},
      address: {host: txt.host, port},
    };
    if (v.is(AnnouncedRoomSchema, room) && isNearby(txt.host, ownHost)) {
      rooms.set(`${txt.host}:${port}`, room);
    }
  }
  return [...rooms.values()].sort((a, b) => a.sign.number - b.sign.number);
}
