import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useSteadyCallback} from './useSteadyCallback';

/** Takes over Android's back button while the calling screen is on top. */
export function useBackButton(onBack: () => void): void {
  const back = useSteadyCallback(() => {
    onBack();
    return true;
  });
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        const listening = BackHandler.addEventListener(
          'hardwareBackPress',
          back,
        );
        return () => listening.remove();
      }
    }, [back]),
  );
}
