import {createStore, type StoreApi} from 'zustand/vanilla';
import {MAX_MOVES_IN_FLIGHT} from '../config/network';
import {
  boardOf,
  hasSolved,
  nextAward,
  reduceGame,
  type GameState,
  type Intent,
  type Match,
} from '../game';
import type {End, Move} from '../game/actions';
import {keepUnchanged} from './keepUnchanged';
import type {NumberedMove} from './messages';

const stamp = (): string => new Date().toISOString();

/**
 * A guest's side of a game: the host's last state with this device's
 * unacknowledged moves played on top, so that play never waits for the network.
 */
export class JoinedGame {
  readonly id: string;
  readonly match: Match;
  private readonly shown: StoreApi<GameState>;
  private pending: {move: NumberedMove; at: string}[] = [];
  private lastSeq = 0;
  private lastSent = 0;
  private alone = false;
  private closed = false;

  constructor(
    private confirmed: GameState,
    profileIds: readonly string[],
    private readonly onMove: () => void,
  ) {
    this.id = confirmed.game.id;
    this.shown = createStore(() => confirmed);
    this.match = {
      profileIds,
      getState: this.shown.getState,
      subscribe: this.shown.subscribe,
      send: intent => this.play(intent),
    };
  }

  confirm(state: GameState, ack: number): void {
    if (!this.closed) {
      this.confirmed = state;
      this.pending = this.pending.filter(({move}) => move.seq > ack);
      this.alone = false;
      this.refresh();
    }
  }

  /** Until the next `confirm`, no piece waits on a teammate or goes to one. */
  playAlone(): void {
    this.alone = true;
    this.refresh();
  }

  /** A few at a time, so that a long spell alone does not return as a flood. */
  takeUnsent(): NumberedMove[] {
    const moves = this.pending
      .slice(0, MAX_MOVES_IN_FLIGHT)
      .map(({move}) => move)
      .filter(({seq}) => seq > this.lastSent);
    this.lastSent = moves.at(-1)?.seq ?? this.lastSent;
    return moves;
  }

  /** What was sent on a link that broke may never have arrived. */
  rewind(): void {
    this.lastSent = 0;
  }

  /** Ends the game on this device, as it is shown. The host has no more say. */
  close(end: End = {type: 'end'}): void {
    this.confirm(reduceGame(this.shown.getState(), end, stamp()), this.lastSeq);
    this.closed = true;
  }

  private play(intent: Intent): void {
    const state = this.shown.getState();
    if (intent.type === 'end') {
      this.close(intent);
    } else if (reduceGame(state, intent, stamp()) !== state) {
      this.queue(
        intent.type === 'earn' && intent.correct
          ? {...intent, piece: nextAward(state, intent.profileId)}
          : intent,
      );
      this.refresh();
      this.onMove();
    }
  }

  private queue(unnumbered: Move): void {
    const move = {...unnumbered, gameId: this.id, seq: ++this.lastSeq};
    this.pending.push({move, at: stamp()});
  }

  private refresh(): void {
    const {confirmed, match} = this;
    const played = this.pending.reduce(
      (state, {move, at}) => reduceGame(state, move, at),
      confirmed,
    );
    match.profileIds.forEach(profileId => this.holdSolved(played, profileId));
    const players = played.players.map(player =>
      this.alone &&
      player.presence === 'connected' &&
      !match.profileIds.includes(player.profileId)
        ? {...player, presence: 'disconnected' as const}
        : player,
    );
    // Only the host can know who won, and whether the game is over.
    const next = {...played, players, game: confirmed.game};
    this.shown.setState(keepUnchanged(this.shown.getState(), next), true);
  }

  /** Once a child has seen the puzzle solved, no clash may take it back. */
  private holdSolved(played: GameState, profileId: string): void {
    const isHeld =
      hasSolved(this.confirmed, profileId) ||
      this.pending.some(
        ({move}) => move.type === 'finish' && move.profileId === profileId,
      );
    if (!isHeld && hasSolved(played, profileId)) {
      const {placed} = boardOf(played, profileId);
      this.queue({type: 'finish', profileId, placed});
    }
  }
}
