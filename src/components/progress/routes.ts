import type {ScreensFor} from '../layout/screenTypes';
import {ProfileDetailScreen} from './ProfileDetailScreen';

export type ProgressRoutes = {ProfileDetail: {profileId: string}};

export const progressScreens: ScreensFor<ProgressRoutes> = {
  ProfileDetail: ProfileDetailScreen,
};
