import * as v from 'valibot';
import {PLAYERS_PER_GAME} from '../config/limits';
import {TEAM_COLORS} from '../config/teams';
import {GameTeamSchema, SeatSchema, type GameTeam} from '../game/state';
import {KeySchema} from '../types/fields';
import type {Profile, Team} from '../types/profile';

/** All that a device tells a host about a child. */
export const EntrantSchema = v.object({
  ...v.pick(SeatSchema, ['profileId', 'name', 'avatar']).entries,
  team: v.optional(GameTeamSchema),
});
export type Entrant = v.InferOutput<typeof EntrantSchema>;

const LobbySeatSchema = v.object({
  ...SeatSchema.entries,
  connected: v.boolean(),
});
export type LobbySeat = v.InferOutput<typeof LobbySeatSchema>;

const LobbyTeamSchema = v.object({
  ...GameTeamSchema.entries,
  /** Came with a player, and so goes once it has none. */
  brought: v.optional(v.boolean()),
});

export const LobbySchema = v.object({
  mode: v.picklist(['race', 'teamCoop']),
  tangramId: KeySchema,
  teams: v.pipe(v.array(LobbyTeamSchema), v.maxLength(2 * PLAYERS_PER_GAME)),
  seats: v.pipe(v.array(LobbySeatSchema), v.maxLength(PLAYERS_PER_GAME)),
});
export type Lobby = v.InferOutput<typeof LobbySchema>;

export function entrantOf(profile: Profile, teams: readonly Team[]): Entrant {
  const team = teams.find(({id}) => id === profile.teamId);
  // Parsing strips every field that the schema does not name.
  return v.parse(EntrantSchema, {...profile, profileId: profile.id, team});
}

export function membersOf(lobby: Lobby, teamId: string): LobbySeat[] {
  return lobby.seats.filter(seat => seat.teamId === teamId);
}

/** "Owls" made on two tablets has two ids, and is still one team. */
function isSameTeam(a: GameTeam, b: GameTeam): boolean {
  const plain = (name: string) => name.normalize('NFKC').trim().toLowerCase();
  return a.id === b.id || plain(a.name) === plain(b.name);
}

function teamsInPlay(lobby: Lobby): GameTeam[] {
  return lobby.teams.filter(({id}) => membersOf(lobby, id).length > 0);
}

function isWornBy(teams: readonly GameTeam[], color: string): boolean {
  return teams.some(team => team.color === color);
}

/** A player's own team keeps its colour even while its members sit elsewhere. */
function teamsHoldingColors(lobby: Lobby): GameTeam[] {
  const inPlay = teamsInPlay(lobby);
  return lobby.teams.filter(team => team.brought || inPlay.includes(team));
}

/** Leaves out a built-in team whose colour a player's own team has. */
export function teamsOnOffer(lobby: Lobby): GameTeam[] {
  const holders = teamsHoldingColors(lobby);
  return lobby.teams.filter(
    team => holders.includes(team) || !isWornBy(holders, team.color),
  );
}

/** A team of a new colour while there is no opponent, and then the smallest. */
function teamToEvenUp(lobby: Lobby): GameTeam {
  const inPlay = teamsInPlay(lobby);
  const fresh = teamsOnOffer(lobby).find(({color}) => !isWornBy(inPlay, color));
  const sizeOf = ({id}: GameTeam) => membersOf(lobby, id).length;
  return fresh && inPlay.length < 2
    ? fresh
    : inPlay.reduce((least, team) =>
        sizeOf(team) < sizeOf(least) ? team : least,
      );
}

/** The first team made on each tablet has the same colour, so one must change. */
function inOwnColor(team: GameTeam, lobby: Lobby): GameTeam {
  const holders = teamsHoldingColors(lobby);
  const unwornBy = (teams: readonly GameTeam[]) =>
    Object.values(TEAM_COLORS).find(color => !isWornBy(teams, color));
  const spare = unwornBy(lobby.teams) ?? unwornBy(holders);
  return spare && isWornBy(holders, team.color)
    ? {...team, color: spare}
    : team;
}

export function withEntrants(
  lobby: Lobby,
  deviceId: string,
  entrants: readonly Entrant[],
): Lobby {
  return entrants.reduce((before, {team = teamToEvenUp(before), ...child}) => {
    const known = before.teams.find(other => isSameTeam(other, team));
    const teamId = (known ?? team).id;
    return {
      ...before,
      teams: known
        ? before.teams
        : [...before.teams, {...inOwnColor(team, before), brought: true}],
      seats: [...before.seats, {...child, deviceId, teamId, connected: true}],
    };
  }, lobby);
}

export function withoutSeats(
  lobby: Lobby,
  profileIds: readonly string[],
): Lobby {
  const seats = lobby.seats.filter(
    ({profileId}) => !profileIds.includes(profileId),
  );
  const teams = lobby.teams.filter(
    ({id, brought}) => !brought || seats.some(({teamId}) => teamId === id),
  );
  return seats.length < lobby.seats.length ? {...lobby, seats, teams} : lobby;
}

export function withSeatChange(
  lobby: Lobby,
  profileIds: readonly string[],
  change: Partial<Pick<LobbySeat, 'teamId' | 'connected'>>,
): Lobby {
  return {
    ...lobby,
    seats: lobby.seats.map(seat =>
      profileIds.includes(seat.profileId) ? {...seat, ...change} : seat,
    ),
  };
}

/** As when one child's profile, copied to two tablets, joins from both. */
export function hasRepeatedId({seats, teams}: Lobby): boolean {
  const ids = [
    ...seats.map(seat => seat.profileId),
    ...teams.map(({id}) => id),
  ];
  return new Set(ids).size < ids.length;
}

export function canStart({seats}: Lobby): boolean {
  return seats.filter(({connected}) => connected).length >= 2;
}
