import {useCallback, useLayoutEffect, useRef} from 'react';

/** Calls the newest `callback` under one identity, so gestures are set up once. */
export function useSteadyCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const newest = useRef(callback);
  useLayoutEffect(() => {
    newest.current = callback;
  });
  return useCallback((...args: Args) => newest.current(...args), []);
}
