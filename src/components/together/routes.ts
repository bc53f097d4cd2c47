import type {ScreensFor} from '../layout/screenTypes';

export type TogetherRoutes = {Together: undefined; Join: undefined};

export const togetherScreens: ScreensFor<TogetherRoutes> = {};
