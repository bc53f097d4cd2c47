import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(notify: () => void): () => void {
  const listening = AppState.addEventListener('change', notify);
  return () => listening.remove();
}

/** At launch the state can be unknown, which is not the background. */
function isInFront(): boolean {
  return !['background', 'inactive'].includes(AppState.currentState);
}

export function useForeground(): boolean {
  return useSyncExternalStore(subscribe, isInFront);
}
