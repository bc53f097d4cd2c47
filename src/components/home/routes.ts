import type {GameRecord} from '../../types/game';
import type {ScreensFor} from '../layout/screenTypes';
import {HomeScreen} from './HomeScreen';
import {ResumeScreen} from './ResumeScreen';
import type {GameStart} from './useStartGame';
import {WhoPlaysScreen} from './WhoPlaysScreen';

export type HomeRoutes = {
  Home: undefined;
  WhoPlays: undefined;
  /** Offers each unfinished game in turn, before the new game starts. */
  Resume: {offered: GameRecord[]; start: GameStart};
};

export const homeScreens: ScreensFor<HomeRoutes> = {
  Home: HomeScreen,
  WhoPlays: WhoPlaysScreen,
  Resume: ResumeScreen,
};
