import {useCallback, useEffect, useState} from 'react';
import type {AppStore} from '../storage';
import {useAppStore} from './useAppStore';

export type Loaded<T> =
  | {status: 'loading'; value?: undefined}
  | {status: 'failed'; value?: undefined; retry: () => void}
  | {status: 'ready'; value: T};

const LOADING = {status: 'loading'} as const;

/**
 * Runs a memoised read. When `version` changes it reads again, and shows the
 * last value meanwhile.
 */
export function useStoreRead<T>(
  read: (store: AppStore) => Promise<T>,
  version?: unknown,
): Loaded<T> {
  const store = useAppStore();
  const [answer, setAnswer] = useState<{to: typeof read; loaded: Loaded<T>}>();
  const [attempt, setAttempt] = useState(0);
  const retry = useCallback(() => {
    setAnswer(undefined);
    setAttempt(count => count + 1);
  }, []);

  useEffect(() => {
    let wanted = true;
    const settle = (loaded: Loaded<T>) =>
      wanted && setAnswer({to: read, loaded});
    read(store).then(
      value => settle({status: 'ready', value}),
      () => settle({status: 'failed', retry}),
    );
    return () => {
      wanted = false;
    };
  }, [store, read, version, attempt, retry]);

  return answer?.to === read ? answer.loaded : LOADING;
}
