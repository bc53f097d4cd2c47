import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {dayOf} from '../progress';

function onWaking(recheck: () => void): () => void {
  const subscription = AppState.addEventListener('change', recheck);
  return () => subscription.remove();
}

/** Today's day number, read again when a tablet left overnight wakes. */
export function useToday(): number {
  return useSyncExternalStore(onWaking, () => dayOf(Date.now()));
}
