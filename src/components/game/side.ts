import {boardOf, playerOf, type Match} from '../../game';
import {requiredContext} from '../../hooks/requiredContext';
import {useMatchState} from '../../hooks/useMatchState';
import type {MatchSaver} from '../../storage/matchSaver';
import type {Profile} from '../../types/profile';
import type {HeldPiece, Placement, Tangram} from '../../types/tangram';
import type {Stopwatch} from '../../utils/stopwatch';

/**
 * What the parts of one player's panel share. None of it changes in a game:
 * each part selects what it shows from the match, and so renders alone.
 */
export interface Side {
  match: Match;
  saver: MatchSaver;
  profile: Profile;
  tangram: Tangram;
  /** Time spent thinking about the question in view. */
  clock: Stopwatch;
}

export const [SideContext, useSide] = requiredContext<Side>('Side');

export function usePieces(): {placed: Placement[]; held: HeldPiece[]} {
  const {match, profile} = useSide();
  return {
    placed: useMatchState(match, state => boardOf(state, profile.id).placed),
    held: useMatchState(match, state => playerOf(state, profile.id).held),
  };
}
