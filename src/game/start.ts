import type {Game, GameMode} from '../types/game';
import type {Profile} from '../types/profile';
import type {GameState, GameTeam, Player, Seat} from './state';

export interface GameSetup extends Omit<
  Game,
  'state' | 'endedAt' | 'winnerId'
> {
  seats: readonly Seat[];
  teams?: readonly GameTeam[];
}

export function seatOf(profile: Profile, deviceId: string): Seat {
  const {id, name, avatar} = profile;
  return {profileId: id, deviceId, name, avatar};
}

export function newPlayer(seat: Seat, mode: GameMode): Player {
  const {profileId, deviceId, name, avatar} = seat;
  const teamId = mode === 'teamCoop' ? seat.teamId : undefined;
  return {
    profileId,
    deviceId,
    name,
    avatar,
    ...(teamId && {teamId}),
    boardId: teamId ?? profileId,
    presence: 'connected',
    held: [],
    piecesEarned: 0,
    piecesPlaced: 0,
    correct: 0,
    wrong: 0,
    answerMs: 0,
  };
}

/** A board for each team in co-op, and for each player otherwise. */
export function startGame({seats, teams = [], ...game}: GameSetup): GameState {
  const players = seats.map(seat => newPlayer(seat, game.mode));
  const boardIds = [...new Set(players.map(({boardId}) => boardId))];
  return {
    game: {...game, state: 'playing'},
    teams: teams.filter(({id}) => boardIds.includes(id)),
    players,
    boards: boardIds.map(id => ({id, placed: []})),
    transfers: [],
    absent: [],
  };
}
