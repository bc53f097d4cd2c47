import * as v from 'valibot';
import {emptyTotals, type ProgressSummary, type Totals} from '../progress';
import type {GameRecord} from '../types/game';
import {DEFAULT_PREFERENCES, type Preferences} from '../types/preferences';
import {
  ProfileSchema,
  type Profile,
  type ProfileRecord,
  type Team,
} from '../types/profile';
import type {Sticker} from '../types/sticker';

export interface OpenPlayer {
  summary: ProgressSummary;
  /** One for each solved figure. */
  stickers: Sticker[];
  /** The game to offer again. Only the device that played it does so. */
  unfinished?: GameRecord;
}

export interface SaveTrouble {
  /** Saves are waiting in memory and being retried. */
  failing: boolean;
  /** Unreadable rows that no adult has been told of yet. */
  setAside: number;
}

export interface SyncStatus {
  state: 'idle' | 'syncing' | 'unavailable' | 'newerFormat';
  syncedAt?: string;
  /** Records sent and received so far by the sync in progress. */
  moved: number;
}

export interface StoreState {
  deviceId: string;
  /** In the order that this device met them, as are `teams`. */
  profiles: Profile[];
  teams: Team[];
  /** By profile id, as are `hasUnfinished` and `players`. */
  totals: Record<string, Totals>;
  hasUnfinished: Record<string, boolean>;
  /** The players opened since launch. */
  players: Record<string, OpenPlayer | undefined>;
  /** The device rows read or written since launch, by key. */
  deviceRows: Record<string, {value: unknown} | undefined>;
  preferences: Preferences;
  trouble: SaveTrouble;
  /** Absent without a cloud store. */
  sync?: SyncStatus;
}

export type Patch = (state: StoreState) => Partial<StoreState>;

export const EMPTY_STATE: StoreState = {
  deviceId: '',
  profiles: [],
  teams: [],
  totals: {},
  hasUnfinished: {},
  players: {},
  deviceRows: {},
  preferences: DEFAULT_PREFERENCES,
  trouble: {failing: false, setAside: 0},
};

function replacing<T>(items: T[], item: T, key: keyof T): T[] {
  return items.some(each => each[key] === item[key])
    ? items.map(each => (each[key] === item[key] ? item : each))
    : [...items, item];
}

function omitting<T>(record: Record<string, T>, id: string): Record<string, T> {
  return Object.fromEntries(
    Object.entries(record).filter(([key]) => !key.includes(id)),
  );
}

export function withProfile(profile: Profile): Patch {
  return ({profiles, totals}) => ({
    profiles: replacing(profiles, profile, 'id'),
    totals: {...totals, [profile.id]: totals[profile.id] ?? emptyTotals},
  });
}

export function withStoredProfile(
  record: ProfileRecord,
  deleted: string[],
): Patch {
  return withProfile(outsideTeams(deleted, v.parse(ProfileSchema, record)));
}

export function withTeam(team: Team): Patch {
  return ({teams}) => ({teams: replacing(teams, team, 'id')});
}

/** Takes a deleted profile or team out of everything. */
export function without(id: string): Patch {
  return state => ({
    profiles: state.profiles
      .filter(profile => profile.id !== id)
      .map(profile => outsideTeams([id], profile)),
    teams: state.teams.filter(team => team.id !== id),
    totals: omitting(state.totals, id),
    hasUnfinished: omitting(state.hasUnfinished, id),
    players: omitting(state.players, id),
    deviceRows: omitting(state.deviceRows, id),
  });
}

/** Deleting a team rewrites no member, which could undo an edit made elsewhere. */
function outsideTeams(deleted: string[], profile: Profile): Profile {
  const {teamId, ...teamless} = profile;
  return teamId && deleted.includes(teamId) ? teamless : profile;
}

export function withTotals(id: string, totals: Totals): Patch {
  return state => ({totals: {...state.totals, [id]: totals}});
}

/** Does nothing to a player who has not been opened. */
function withPlayerChange(
  id: string,
  change: (player: OpenPlayer) => Partial<OpenPlayer>,
): Patch {
  return ({players}) => {
    const player = players[id];
    return player
      ? {players: {...players, [id]: {...player, ...change(player)}}}
      : {};
  };
}

export function withSummary(id: string, summary: ProgressSummary): Patch {
  return together(
    withTotals(id, summary.totals),
    withPlayerChange(id, () => ({summary})),
  );
}

export function withUnfinished(id: string, unfinished?: GameRecord): Patch {
  return together(
    withPlayerChange(id, () => ({unfinished})),
    ({hasUnfinished}) =>
      hasUnfinished[id] === Boolean(unfinished)
        ? {}
        : {hasUnfinished: {...hasUnfinished, [id]: Boolean(unfinished)}},
  );
}

export function withSticker(sticker: Sticker): Patch {
  return withPlayerChange(sticker.profileId, ({stickers}) => ({
    stickers: replacing(stickers, sticker, 'tangramId'),
  }));
}

export function patched(state: StoreState, patch: Patch): StoreState {
  return {...state, ...patch(state)};
}

export function together(...patches: Patch[]): Patch {
  return state => patches.reduce(patched, state);
}
