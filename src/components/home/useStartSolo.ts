import {useAppStore} from '../../hooks/useAppStore';
import {useScreens} from '../layout/navigation';

/** Leads a child to the picker, or first to the game they left unfinished. */
export function useStartSolo(): (profileId: string) => void {
  const screens = useScreens();
  const store = useAppStore();
  return profileId => {
    if (store.state.getState().hasUnfinished[profileId]) {
      screens.navigate('Resume', {profileId});
    } else {
      screens.navigate('Picker', {profileIds: [profileId]});
    }
  };
}
