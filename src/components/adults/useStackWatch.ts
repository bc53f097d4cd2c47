import {
  CommonActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {codeInLink} from '../../classroom/activityLink';
import {useGate} from '../../hooks/useAdultGate';
import {useServices} from '../../hooks/useServices';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import type {Routes} from '../layout/navigation';
import {GUARDED_ROUTES} from './routes';

/** Where an adult may be at work. Any other screen means a child has the device. */
const ADULT_ROUTES: string[] = [
  ...GUARDED_ROUTES,
  ...([
    'Home',
    'ProfileDetail',
    'ProfileEditor',
    'Summary',
    'Whiteboard',
    'Settings',
  ] satisfies (keyof Routes)[]),
];

const GAME_ROUTES: string[] = [
  'Game',
  'ActivityGame',
  'Host',
  'Guest',
] satisfies (keyof Routes)[];

/** These count on the games that were unfinished when they opened. */
const STARTING_ROUTES: string[] = [
  'Resume',
  'Picker',
] satisfies (keyof Routes)[];

interface StackWatch {
  /** Call when the stack is ready, and each time it changes. */
  onStackChange(): void;
  /** A link has come during a game, and the player has yet to hear of it. */
  hasNews: boolean;
  dismissNews(): void;
}

/** Locks the gate when play starts, and opens an activity's link once no game is on. */
export function useStackWatch(
  stack: NavigationContainerRef<Routes>,
): StackWatch {
  const gate = useGate();
  const {links} = useServices();
  const waitingCode = useRef<string>(undefined);
  const [hasNews, setHasNews] = useState(false);

  const isPlaying = (): boolean =>
    (stack.getRootState()?.routes ?? []).some(({name}) =>
      GAME_ROUTES.includes(name),
    );
  const openWaitingLink = (): void => {
    const code = waitingCode.current;
    if (code && !isPlaying()) {
      waitingCode.current = undefined;
      setHasNews(false);
      stack.dispatch(state => {
        const routes = state.routes.filter(
          ({name}) => !STARTING_ROUTES.includes(name),
        );
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      });
      // On top of the stack, where it costs a half-filled form nothing.
      stack.navigate('Activity', {code});
    }
  };

  const receive = useSteadyCallback((url: string | null) => {
    const code = codeInLink(url ?? '');
    if (code) {
      waitingCode.current = code;
      if (stack.isReady()) {
        setHasNews(isPlaying());
        openWaitingLink();
      }
    }
  });
  useEffect(() => {
    void links.initial().then(receive);
    return links.subscribe(receive);
  }, [links, receive]);

  return {
    hasNews,
    dismissNews: () => setHasNews(false),
    onStackChange() {
      if (!ADULT_ROUTES.includes(stack.getCurrentRoute()?.name ?? '')) {
        gate.lock();
      }
      openWaitingLink();
    },
  };
}
