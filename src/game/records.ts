import type {GameParticipant, GameRecord} from '../types/game';
import type {Profile} from '../types/profile';
import {refitted} from './refit';
import {boardOf, contestants, hasSolved, playerOf, scoreOf} from './selectors';
import {newPlayer, seatOf} from './start';
import type {GameBoard, GameState, Player} from './state';

export function participantOf(
  state: GameState,
  profileId: string,
): GameParticipant {
  const player = playerOf(state, profileId);
  return {
    gameId: state.game.id,
    profileId,
    deviceId: player.deviceId,
    ...(player.teamId && {teamId: player.teamId}),
    ...tallyOf(player),
    score: scoreOf(state, profileId),
    solved: hasSolved(state, profileId),
  };
}

function tallyOf(counted: Player | GameParticipant) {
  const {piecesEarned, piecesPlaced, correct, wrong, answerMs} = counted;
  return {piecesEarned, piecesPlaced, correct, wrong, answerMs};
}

/** One player's side. Solving finishes it, even while the others play on. */
export function recordOf(
  state: GameState,
  profileId: string,
  at: string,
): GameRecord {
  const {game} = state;
  const participant = participantOf(state, profileId);
  return {
    game: participant.solved
      ? {...game, state: 'finished', endedAt: game.endedAt ?? at}
      : game,
    participant,
    placed: boardOf(state, profileId).placed,
    held: playerOf(state, profileId).held,
    transfers: state.transfers.filter(({fromProfileId, toProfileId}) =>
      [fromProfileId, toProfileId].includes(profileId),
    ),
    others: [
      ...contestants(state)
        .filter(other => other.profileId !== profileId)
        .map(other => participantOf(state, other.profileId)),
      ...state.absent,
    ],
    updatedAt: at,
  };
}

export interface SavedSide {
  profile: Profile;
  record: GameRecord;
}

/**
 * Carries a saved game on with one or two of its players, on this device
 * alone. A network game resumes too, with the board as it stood.
 */
export function resumeGame(sides: readonly SavedSide[]): GameState {
  const records = sides.map(({record}) => record);
  const {game, others} =
    records.find(record => record.game.state === 'playing') ?? records[0];
  const boards = new Map<string, GameBoard>();
  const players = sides.map(({profile, record: saved}): Player => {
    const record = refitted(saved);
    const {deviceId, teamId} = record.participant;
    const player = newPlayer({...seatOf(profile, deviceId), teamId}, game.mode);
    boards.set(player.boardId, {id: player.boardId, placed: record.placed});
    return {...player, ...tallyOf(record.participant), held: record.held};
  });
  const isHere = (id: string) => sides.some(({profile}) => profile.id === id);
  return {
    game,
    teams: [],
    players,
    boards: [...boards.values()],
    // A gift between two of these players is in both their records.
    transfers: sides.flatMap(({profile, record}) =>
      record.transfers.filter(
        ({fromProfileId: giver}) => giver === profile.id || !isHere(giver),
      ),
    ),
    absent: others.filter(({profileId}) => !isHere(profileId)),
  };
}
