import {StackActions, type NavigationAction} from '@react-navigation/native';
import {useAppStore} from '../../hooks/useAppStore';
import type {AppStore} from '../../storage';
import {waitingGames} from '../../storage/waitingGames';
import type {GameRecord} from '../../types/game';
import {useScreens, type Routes} from '../layout/navigation';

/** The screen that a new game begins with. */
export type GameStart =
  | {name: 'Picker' | 'Host'; params: {profileIds: string[]}}
  | {name: 'Game'; params: {profileIds: string[]; tangramId: string}}
  | {name: 'Guest'; params: Routes['Guest']}
  | {name: 'ActivityGame'; params: Routes['ActivityGame']};

/** The unfinished games that the new one would end, each once. */
async function gamesEndedBy(
  store: AppStore,
  {name, params}: GameStart,
): Promise<GameRecord[]> {
  const ids = name === 'ActivityGame' ? [params.profileId] : params.profileIds;
  // A solo puzzle waits while its child plays with friends, and joins an activity.
  const endsSolo = ids.length === 1 && (name === 'Picker' || name === 'Game');
  const {hasUnfinished} = store.state.getState();
  const waiting = await Promise.all(
    ids
      .filter(id => hasUnfinished[id])
      // The game's own screen reads the player again, and says if it cannot.
      .map(id => waitingGames(store, id).catch(() => [])),
  );
  return waiting
    .flat()
    .filter(
      ({game}, index, all) =>
        (endsSolo || game.mode !== 'solo') &&
        all.findIndex(other => other.game.id === game.id) === index,
    );
}

/** The one way into a new game. It first offers any game that would be ended. */
export function useStartGame(
  move: (name: string, params: object) => NavigationAction = StackActions.push,
): (start: GameStart) => void {
  const screens = useScreens();
  const store = useAppStore();
  return start => {
    void gamesEndedBy(store, start).then(offered => {
      const offer: Routes['Resume'] = {offered, start};
      screens.dispatch(
        offered.length > 0
          ? move('Resume', offer)
          : move(start.name, start.params),
      );
    });
  };
}
