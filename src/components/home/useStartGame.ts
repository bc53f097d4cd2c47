import {StackActions, type NavigationAction} from '@react-navigation/native';
import {useAppStore} from '../../hooks/useAppStore';
import type {AppStore} from '../../storage';
import {useScreens, type Routes} from '../layout/navigation';

/** The screen that a new game begins with. */
export type GameStart =
  | {name: 'Picker' | 'Host'; params: {profileIds: string[]}}
  | {name: 'Game'; params: {profileIds: string[]; tangramId: string}}
  | {name: 'Guest'; params: Routes['Guest']};

export function isOnNetwork({name}: GameStart): boolean {
  return name === 'Host' || name === 'Guest';
}

/** One player for each unfinished game that the new one would end. */
async function whomToAsk(store: AppStore, start: GameStart): Promise<string[]> {
  const {profileIds} = start.params;
  const {hasUnfinished} = store.state.getState();
  const ids = profileIds.filter(id => hasUnfinished[id]);
  if (profileIds.length === 1 && !isOnNetwork(start)) {
    return ids;
  }
  const games = await Promise.all(
    ids.map(id =>
      store.openPlayer(id).then(
        player => player?.unfinished?.game,
        // The game's own screen reads the player again, and says if it cannot.
        () => undefined,
      ),
    ),
  );
  // A solo puzzle waits while its child plays with friends.
  return ids.filter((_, seat) => {
    const game = games[seat];
    const isAskedAbout = games
      .slice(0, seat)
      .some(other => other?.id === game?.id);
    return game && game.mode !== 'solo' && !isAskedAbout;
  });
}

/** The one way into a new game. It first offers any game that would be ended. */
export function useStartGame(
  move: (name: string, params: object) => NavigationAction = StackActions.push,
): (start: GameStart) => void {
  const screens = useScreens();
  const store = useAppStore();
  return start => {
    void whomToAsk(store, start).then(askedIds => {
      const offer: Routes['Resume'] = {askedIds, start};
      if (screens.isFocused()) {
        screens.dispatch(
          askedIds.length > 0
            ? move('Resume', offer)
            : move(start.name, start.params),
        );
      }
    });
  };
}
