import {CALENDAR_WEEKS, RECENT_DAYS} from '../config/progress';
import type {Learning, PractisedDay, Tally, Totals} from './summary';
import {sumTallies} from './tally';

const DAY_MS = 86_400_000;

export type DayHistory = Pick<Learning, 'recentDays' | 'daysPractised'>;

/** The moment's date on the device's calendar, as days since 1970. */
export function dayOf(moment: Date | string | number): number {
  const date = new Date(moment);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Noon of that day, which no clock change moves to another date. */
export function dateOfDay(day: number): Date {
  return new Date(1970, 0, 1 + day, 12);
}

/** The school week starts on Monday. Day 0 was a Thursday. */
export function mondayOf(day: number): number {
  return day - ((day + 3) % 7);
}

export function answeredOn({lastDay}: Totals, day: number): number {
  return lastDay?.day === day ? lastDay.answered : 0;
}

export function practiceOn(
  {recentDays}: DayHistory,
  day: number,
): PractisedDay | undefined {
  return recentDays.find(each => each.day === day);
}

/** From Monday to `today`. */
export function practiceThisWeek(
  {recentDays}: DayHistory,
  today: number,
): Tally & {days: number} {
  const week = recentDays.filter(
    ({day}) => day >= mondayOf(today) && day <= today,
  );
  return {...sumTallies(week), days: week.length};
}

/** Sets one day's counts. */
export function withDay(
  history: DayHistory,
  practice: PractisedDay,
): DayHistory {
  const others = history.recentDays.filter(({day}) => day !== practice.day);
  const recentDays = [...others, practice]
    .sort((one, other) => one.day - other.day)
    .slice(-RECENT_DAYS);
  // A day too old to be listed may have been counted already.
  const isNew =
    others.length === history.recentDays.length &&
    recentDays.includes(practice);
  return {recentDays, daysPractised: history.daysPractised + Number(isNew)};
}

/** The last few weeks, each from Monday to Sunday, ending with this one. */
export function calendarWeeks(today: number): number[][] {
  const first = mondayOf(today) - 7 * (CALENDAR_WEEKS - 1);
  return Array.from({length: CALENDAR_WEEKS}, (_, week) =>
    [0, 1, 2, 3, 4, 5, 6].map(weekday => first + 7 * week + weekday),
  );
}
