import {backup} from './backup';
import {activity, adults, setup} from './classroom';
import {failures} from './failures';
import {progress, settings, start} from './family';
import {solo, split} from './games';
import type {Guide} from './guide';
import {joining, race, teams} from './network';

/** Every screen, dialog and notable state. Each leg starts in a fresh browser context. */
export const TOUR: Record<string, (guide: Guide) => Promise<void>> = {
  start,
  solo,
  progress,
  split,
  joining,
  race,
  teams,
  setup,
  adults,
  activity,
  backup,
  settings,
  failures,
};
