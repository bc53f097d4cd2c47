import {missingKinds} from '../tangram';
import type {PieceKind, Placement} from '../types/tangram';
import {boardOf, playerOf} from './selectors';
import type {GameState, Player} from './state';

/** The open slots of a player's board that these hands cannot fill. */
function unfilledBy(
  hands: readonly Player[],
  state: GameState,
  profileId: string,
): PieceKind[] {
  return missingKinds([
    ...boardOf(state, profileId).placed,
    ...hands.flatMap(({held}) => held),
  ]);
}

export function neededBy(state: GameState, profileId: string): PieceKind[] {
  return unfilledBy([playerOf(state, profileId)], state, profileId);
}

function connectedTeammates(state: GameState, profileId: string): Player[] {
  const {boardId} = playerOf(state, profileId);
  return state.players.filter(
    other =>
      other.profileId !== profileId &&
      other.boardId === boardId &&
      other.presence === 'connected',
  );
}

/**
 * What a right answer earns: a piece no connected teammate holds, or else a
 * spare, so that nobody waits on a child who is stuck or gone.
 */
export function nextAward(
  state: GameState,
  profileId: string,
): PieceKind | undefined {
  const team = [
    playerOf(state, profileId),
    ...connectedTeammates(state, profileId),
  ];
  return unfilledBy(team, state, profileId)[0] ?? neededBy(state, profileId)[0];
}

/** The teammates who may be given this kind of piece now. */
export function receiversFor(
  state: GameState,
  giverId: string,
  piece: PieceKind,
): Player[] {
  return connectedTeammates(state, giverId).filter(({profileId}) =>
    neededBy(state, profileId).includes(piece),
  );
}

/** Lets go of pieces that have no slot left, the newest first. */
export function withoutSurplus(
  player: Player,
  placed: readonly Placement[],
): Player {
  const held = player.held.filter(({piece}, index) =>
    missingKinds([...placed, ...player.held.slice(0, index)]).includes(piece),
  );
  return held.length === player.held.length ? player : {...player, held};
}
