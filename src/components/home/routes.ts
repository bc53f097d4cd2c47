import type {ScreensFor} from '../layout/screenTypes';
import {HomeScreen} from './HomeScreen';
import {ResumeScreen} from './ResumeScreen';
import {WhoPlaysScreen} from './WhoPlaysScreen';

export type HomeRoutes = {
  Home: undefined;
  WhoPlays: undefined;
  Resume: {profileId: string};
};

export const homeScreens: ScreensFor<HomeRoutes> = {
  Home: HomeScreen,
  WhoPlays: WhoPlaysScreen,
  Resume: ResumeScreen,
};
