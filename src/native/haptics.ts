import Haptics from 'react-native-haptic-feedback';
import type {DeviceServices} from '../services/device';

const EFFECTS = {
  tick: 'selection',
  snap: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export function phoneHaptics(): Pick<DeviceServices, 'canVibrate' | 'vibrate'> {
  const canVibrate = Haptics.isSupported();
  return {
    canVibrate,
    vibrate(name) {
      if (canVibrate) {
        Haptics.trigger(EFFECTS[name]);
      }
    },
  };
}
