import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {openStore, type OpenResult, type StoreServices} from '../storage';

export type Opening = OpenResult | {status: 'loading'};

/** Opens the store once, for the root of the app. */
export function useOpenedStore({
  storage,
  cloud,
  files,
}: StoreServices): Opening & {retry: () => void} {
  const [opening, setOpening] = useState<Opening>({status: 'loading'});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let wanted = true;
    const opened = openStore({storage, cloud, files});
    void opened.then(result => wanted && setOpening(result));
    return () => {
      wanted = false;
      void opened.then(
        result => result.status === 'ready' && result.store.close(),
      );
    };
  }, [storage, cloud, files, attempt]);

  useEffect(() => {
    if (opening.status !== 'ready') {
      return undefined;
    }
    const {upkeep} = opening.store;
    // Timers stop in the background, which is when a phone makes its backup.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        void upkeep.runNow();
      } else if (state === 'active') {
        void upkeep.sync();
      }
    });
    return () => subscription.remove();
  }, [opening]);

  const retry = useCallback(() => {
    setOpening({status: 'loading'});
    setAttempt(count => count + 1);
  }, []);

  return {...opening, retry};
}
