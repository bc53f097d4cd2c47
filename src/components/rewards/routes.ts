import type {ScreensFor} from '../layout/screenTypes';
import {AlbumScreen} from './AlbumScreen';
import {PickerScreen} from './PickerScreen';

export type RewardsRoutes = {
  Picker: {profileIds: string[]};
  Stickers: {profileId: string};
};

export const rewardsScreens: ScreensFor<RewardsRoutes> = {
  Picker: PickerScreen,
  Stickers: AlbumScreen,
};
