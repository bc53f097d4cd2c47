import type {ScreensFor} from '../layout/screenTypes';
import {PickerScreen} from './PickerScreen';

export type RewardsRoutes = {
  Picker: {profileIds: string[]};
  Stickers: {profileId: string};
};

export const rewardsScreens: ScreensFor<RewardsRoutes> = {Picker: PickerScreen};
