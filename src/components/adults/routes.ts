import type {ScreensFor} from '../layout/screenTypes';

export type AdultsRoutes = {
  Adults: undefined;
  Activity: {code?: string} | undefined;
};

export const adultsScreens: ScreensFor<AdultsRoutes> = {};
