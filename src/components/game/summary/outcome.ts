import {
  boardOf,
  hasSolved,
  participantOf,
  type GameState,
  type GameTeam,
  type Seat,
} from '../../../game';
import type {Game, GameParticipant, GameRecord} from '../../../types/game';
import type {Profile} from '../../../types/profile';
import type {Placement} from '../../../types/tangram';

export interface PlayerResult {
  participant: GameParticipant;
  /** A past game knows only those whose profiles are on this device. */
  who?: Pick<Seat, 'name' | 'avatar'>;
}

/** What a summary shows, whether the game is live or stored. */
export interface Outcome {
  game: Game;
  /** In seating order: children are never ranked by score. */
  results: PlayerResult[];
  teams: readonly GameTeam[];
  /** The players whose summary this is. */
  ownIds: readonly string[];
  /** Their solutions, by profile id. */
  stickers: {profileId: string; placed: Placement[]}[];
}

export function liveOutcome(
  state: GameState,
  ownIds: readonly string[],
): Outcome {
  const listed = state.players.filter(
    ({profileId, presence}) =>
      presence !== 'removed' || ownIds.includes(profileId),
  );
  return {
    game: state.game,
    results: [
      ...listed.map(who => ({
        participant: participantOf(state, who.profileId),
        who,
      })),
      ...state.absent.map(participant => ({participant})),
    ],
    teams: state.teams,
    ownIds,
    stickers: ownIds
      .filter(id => hasSolved(state, id))
      .map(profileId => ({
        profileId,
        placed: boardOf(state, profileId).placed,
      })),
  };
}

/** `records` are one or two sides of the same game. */
export function storedOutcome(
  records: readonly GameRecord[],
  profiles: readonly Profile[],
  teams: readonly GameTeam[],
): Outcome {
  const [{game, others}] = records;
  const own = records.map(({participant}) => participant);
  const ownIds = own.map(({profileId}) => profileId);
  return {
    game,
    results: [
      ...own,
      ...others.filter(({profileId}) => !ownIds.includes(profileId)),
    ].map(participant => ({
      participant,
      who: profiles.find(({id}) => id === participant.profileId),
    })),
    teams,
    ownIds,
    stickers: records
      .filter(({participant}) => participant.solved)
      .map(({participant: {profileId}, placed}) => ({profileId, placed})),
  };
}

export function hasWon(
  {winnerId}: Game,
  {profileId, teamId}: GameParticipant,
): boolean {
  return winnerId === (teamId ?? profileId);
}
