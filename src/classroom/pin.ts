import {FREE_PIN_TRIES, PIN_RETRY} from '../config/classroom';
import {delayAfter} from '../storage/timers';
import {derivedId, newId} from '../utils/ids';
import type {StoredPin} from './rows';

/**
 * A salted SHA-1 keeps the digits from being read off the disk. No hash could
 * protect four digits from someone who can copy the app's files.
 */
export function sealPin(digits: string, salt: string = newId()): StoredPin {
  return {salt, digest: derivedId('pin', salt, digits)};
}

export function hasLapsed({lapsesAt}: StoredPin, now: number): boolean {
  return lapsesAt !== undefined && now >= lapsesAt;
}

/** Milliseconds until another try is heard. */
export function waitBeforeTry({wrong}: StoredPin, now: number): number {
  // A clock that was put back must not shut an adult out until it catches up.
  if (!wrong || wrong.tries <= FREE_PIN_TRIES || now < wrong.at) {
    return 0;
  }
  const wait = delayAfter(wrong.tries - FREE_PIN_TRIES, PIN_RETRY);
  return Math.max(0, wrong.at + wait - now);
}
