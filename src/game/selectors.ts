import {PIECE_COUNT} from '../config/limits';
import {
  POINTS_PER_ANSWER,
  POINTS_PER_CORRECT,
  POINTS_PER_TANGRAM,
} from '../config/scoring';
import type {GameBoard, GameState, Player} from './state';

export function findPlayer(
  state: GameState,
  profileId: string,
): Player | undefined {
  return state.players.find(player => player.profileId === profileId);
}

/** For a profile known to be in the game. Nobody ever drops out of a state. */
export function playerOf(state: GameState, profileId: string): Player {
  const player = findPlayer(state, profileId);
  if (!player) {
    throw new Error(`${profileId} is not in this game`);
  }
  return player;
}

export function boardOf(state: GameState, profileId: string): GameBoard {
  const {boardId} = playerOf(state, profileId);
  const board = state.boards.find(({id}) => id === boardId);
  if (!board) {
    throw new Error(`${profileId} has no board`);
  }
  return board;
}

export function hasSolved(state: GameState, profileId: string): boolean {
  return boardOf(state, profileId).placed.length === PIECE_COUNT;
}

export function isOver(state: GameState): boolean {
  return state.game.state !== 'playing';
}

/** Everyone but those the host has removed. */
export function contestants(state: GameState): Player[] {
  return state.players.filter(({presence}) => presence !== 'removed');
}

export function scoreOf(state: GameState, profileId: string): number {
  const {correct, wrong} = playerOf(state, profileId);
  return (
    correct * POINTS_PER_CORRECT +
    (correct + wrong) * POINTS_PER_ANSWER +
    (hasSolved(state, profileId) ? POINTS_PER_TANGRAM : 0)
  );
}
