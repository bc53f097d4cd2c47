import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {REREAD_MS} from '../config/storage';
import {useAppStore} from './useAppStore';

/**
 * Changes when a game of the player, or of any player, has been stored. It
 * holds still while the screen is covered, so that play reads nothing for it.
 */
export function useHistoryVersion(profileId?: string): unknown {
  const {state} = useAppStore();
  const current = useCallback((): unknown => {
    const {totals} = state.getState();
    return profileId ? totals[profileId] : totals;
  }, [state, profileId]);
  const [version, setVersion] = useState(current);

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const update = () => {
        timer = undefined;
        setVersion(current());
      };
      update();
      const unsubscribe = state.subscribe(() => {
        timer ??= setTimeout(update, REREAD_MS);
      });
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    }, [state, current]),
  );
  return version;
}
