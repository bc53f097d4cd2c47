import type {ScreensFor} from '../layout/screenTypes';

export type RewardsRoutes = {
  Picker: {profileIds: string[]};
  Stickers: {profileId: string};
};

export const rewardsScreens: ScreensFor<RewardsRoutes> = {};
