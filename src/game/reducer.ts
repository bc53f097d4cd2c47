import {findTangram} from '../config/catalogue';
import {GIFTS_LISTED} from '../config/scoring';
import {slotFilledBy} from '../tangram';
import type {HeldPiece, PieceKind, Placement} from '../types/tangram';
import {subjectOf} from './actions';
import type {Earn, End, Finish, GameAction, GivePiece, Place} from './actions';
import {neededBy, nextAward, receiversFor, withoutSurplus} from './needs';
import {boardOf, contestants, findPlayer, hasSolved, isOver} from './selectors';
import type {GameBoard, GameState, Player} from './state';

/**
 * The rules of all four modes. An action that may not happen returns the same
 * state, and a player or board that an action leaves alone keeps its identity.
 */
export function reduceGame(
  state: GameState,
  action: GameAction,
  at: string,
): GameState {
  if (action.type === 'end') {
    return end(state, action, at);
  }
  const player = findPlayer(state, subjectOf(action));
  if (!player) {
    return state;
  }
  switch (action.type) {
    case 'earn':
      return earn(state, player, action);
    case 'place':
      return endIfAllSolved(place(state, player, action), at);
    case 'givePiece':
      return give(state, player, action, at);
    case 'finish':
      return endIfAllSolved(finish(state, player, action), at);
    case 'remove':
      return endIfAllSolved(remove(state, player), at);
    case 'connected':
    case 'disconnected':
      return [action.type, 'removed'].includes(player.presence)
        ? state
        : withPlayers(state, {...player, presence: action.type});
  }
}

/** An answer counts even when it arrives after the end. */
function earn(state: GameState, player: Player, action: Earn): GameState {
  const {profileId} = player;
  const answered = {
    ...player,
    correct: player.correct + (action.correct ? 1 : 0),
    wrong: player.wrong + (action.correct ? 0 : 1),
    // One guest's wild figure must not spoil the state for all the others.
    answerMs: Math.min(player.answerMs + action.ms, Number.MAX_SAFE_INTEGER),
  };
  const piece =
    neededBy(state, profileId).find(kind => kind === action.piece) ??
    nextAward(state, profileId);
  if (!action.correct || !piece || isOver(state)) {
    return withPlayers(state, answered);
  }
  // Numbered by the player's own answers, so host and guest name it alike.
  const id = `${profileId}:${answered.correct}`;
  return withPlayers(state, {
    ...answered,
    held: [...player.held, {id, piece}],
    piecesEarned: player.piecesEarned + 1,
  });
}

function place(state: GameState, player: Player, action: Place): GameState {
  const {profileId, pieceId, placement} = action;
  const board = boardOf(state, profileId);
  const piece = pieceInHand(player, placement.piece, pieceId);
  const placed = laid(state, board.placed, placement);
  if (isOver(state) || !piece || !placed) {
    return state;
  }
  const moved = withPlayers(withBoard(state, {...board, placed}), {
    ...player,
    held: player.held.filter(held => held !== piece),
    piecesPlaced: player.piecesPlaced + 1,
  });
  const wins =
    hasSolved(moved, profileId) &&
    isWinOpen(state) &&
    player.presence !== 'removed';
  return {
    ...moved,
    game: wins ? {...state.game, winnerId: board.id} : state.game,
    players: moved.players.map(other =>
      other.boardId === board.id ? withoutSurplus(other, placed) : other,
    ),
  };
}

/** Nobody wins alone, or against players whose progress is not known. */
function isWinOpen({game, absent}: GameState): boolean {
  return !game.winnerId && game.mode !== 'solo' && absent.length === 0;
}

function give(
  state: GameState,
  giver: Player,
  {from, to, piece, pieceId}: GivePiece,
  at: string,
): GameState {
  const gift = pieceInHand(giver, piece, pieceId);
  const receiver = receiversFor(state, from, piece).find(
    ({profileId}) => profileId === to,
  );
  if (isOver(state) || !gift || !receiver) {
    return state;
  }
  return {
    ...withPlayers(
      state,
      {...giver, held: giver.held.filter(held => held !== gift)},
      {...receiver, held: [...receiver.held, gift]},
    ),
    transfers: [
      ...state.transfers,
      {gameId: state.game.id, fromProfileId: from, toProfileId: to, piece, at},
    ].slice(-GIFTS_LISTED),
  };
}

function finish(state: GameState, player: Player, action: Finish): GameState {
  const placed = action.placed.reduce<Placement[] | undefined>(
    (soFar, placement) => soFar && laid(state, soFar, placement),
    [],
  );
  return placed && !hasSolved(state, player.profileId)
    ? withOwnBoard(state, withoutSurplus(player, placed), placed)
    : state;
}

/** A removed child may finish a copy of the board, outside the contest. */
function remove(state: GameState, player: Player): GameState {
  return player.presence === 'removed'
    ? state
    : withOwnBoard(
        state,
        {...player, presence: 'removed'},
        boardOf(state, player.profileId).placed,
      );
}

function end(state: GameState, {abandoned}: End, at: string): GameState {
  const outcome = abandoned ? 'abandoned' : 'finished';
  return isOver(state)
    ? state
    : {...state, game: {...state.game, state: outcome, endedAt: at}};
}

function endIfAllSolved(state: GameState, at: string): GameState {
  return contestants(state).every(({profileId}) => hasSolved(state, profileId))
    ? end(state, {type: 'end'}, at)
    : state;
}

/**
 * The piece named, or else its twin. After a clash the host may have awarded
 * a guest's pieces in another order, and the moves that follow still stand.
 */
function pieceInHand(
  player: Player,
  kind: PieceKind,
  pieceId: string,
): HeldPiece | undefined {
  const alike = player.held.filter(({piece}) => piece === kind);
  return alike.find(({id}) => id === pieceId) ?? alike[0];
}

/** The pieces with one more among them, or nothing if it may not stand. */
function laid(
  state: GameState,
  placed: readonly Placement[],
  placement: Placement,
): Placement[] | undefined {
  const tangram = findTangram(state.game.tangramId);
  const slot = tangram && slotFilledBy(tangram, placed, placement);
  return slot && [...placed, slot];
}

function withPlayers(state: GameState, ...changed: Player[]): GameState {
  return {
    ...state,
    players: state.players.map(
      player =>
        changed.find(({profileId}) => profileId === player.profileId) ?? player,
    ),
  };
}

function withBoard(state: GameState, changed: GameBoard): GameState {
  return {
    ...state,
    boards: state.boards.some(({id}) => id === changed.id)
      ? state.boards.map(board => (board.id === changed.id ? changed : board))
      : [...state.boards, changed],
  };
}

function withOwnBoard(
  state: GameState,
  player: Player,
  placed: Placement[],
): GameState {
  const id = player.profileId;
  return withPlayers(withBoard(state, {id, placed}), {...player, boardId: id});
}
