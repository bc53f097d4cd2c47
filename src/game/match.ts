import {createStore} from 'zustand/vanilla';
import type {GameAction, Intent} from './actions';
import {reduceGame} from './reducer';
import type {GameState} from './state';

/** One game as a screen sees it, whether it is local, hosted or joined. */
export interface Match {
  /** Who plays on this device: one, two, or none for a host who watches. */
  readonly profileIds: readonly string[];
  getState(): GameState;
  subscribe(
    listener: (state: GameState, previous: GameState) => void,
  ): () => void;
  /** Shows in `getState()` at once. An intent against the rules does nothing. */
  send(intent: Intent): void;
}

/** The device that runs the rules may also say who has come and gone. */
export interface LocalMatch extends Match {
  send(action: GameAction): void;
}

/** A game whose rules run on this device. `now` is like `Date.now`. */
export function localMatch(initial: GameState, now: () => number): LocalMatch {
  const {getState, setState, subscribe} = createStore(() => initial);
  return {
    profileIds: initial.players.map(({profileId}) => profileId),
    getState,
    subscribe,
    send: intent =>
      setState(
        reduceGame(getState(), intent, new Date(now()).toISOString()),
        true,
      ),
  };
}
