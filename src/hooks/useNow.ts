import {useEffect, useReducer} from 'react';
import {AppState} from 'react-native';

/** The time, with a render every `ms` and whenever the device wakes. */
export function useNow(ms: number): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, ms);
    const waking = AppState.addEventListener('change', () => tick());
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [ms]);
  return Date.now();
}
