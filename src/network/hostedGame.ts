import {boardOf, isOver, playerOf, type GameState} from '../game';
import {subjectOf} from '../game/actions';
import {localMatch, type LocalMatch} from '../game/match';
import {findPlayer} from '../game/selectors';
import type {Member} from './guestList';
import type {NumberedMove} from './messages';

/** The game that counts, and how far each guest's moves have been taken. */
export class HostedGame {
  readonly match: LocalMatch;
  private readonly acks: Map<Member, number>;
  private lastBroadcast: GameState;

  constructor(initial: GameState, members: Iterable<Member>) {
    this.match = localMatch(initial, Date.now);
    this.acks = new Map([...members].map(member => [member, 0]));
    this.lastBroadcast = initial;
    this.acks.forEach((ack, {link}) =>
      link?.send({type: 'start', state: initial, ack}),
    );
  }

  /** Ignores a repeat, and a move that was meant for an earlier game. */
  take(member: Member, move: NumberedMove): void {
    const ack = this.acks.get(member);
    const state = this.match.getState();
    // A child removed from one device may have come back on another.
    const isOwn =
      findPlayer(state, subjectOf(move))?.deviceId === member.deviceId;
    if (
      move.gameId === state.game.id &&
      isOwn &&
      ack !== undefined &&
      move.seq === ack + 1
    ) {
      this.acks.set(member, move.seq);
      this.match.send(move);
    }
  }

  /** False for a device that joined after the end, and waits for the next. */
  includes(member: Member): boolean {
    return this.acks.has(member);
  }

  tellEnd(member: Member): void {
    const ack = this.acks.get(member);
    if (ack !== undefined) {
      member.link?.send({type: 'end', state: this.match.getState(), ack});
    }
  }

  /** Sends every guest the state, named for the biggest news since the last. */
  broadcast(): void {
    const state = this.match.getState();
    const placer = state.players.find(
      ({profileId, piecesPlaced}) =>
        piecesPlaced > playerOf(this.lastBroadcast, profileId).piecesPlaced,
    );
    this.lastBroadcast = state;
    this.acks.forEach((ack, {link}) => {
      if (isOver(state)) {
        link?.send({type: 'end', state, ack});
      } else if (placer) {
        const {profileId} = placer;
        const placed = boardOf(state, profileId).placed.length;
        link?.send({type: 'progress', profileId, placed, state, ack});
      } else {
        link?.send({type: 'state', state, ack});
      }
    });
  }
}
