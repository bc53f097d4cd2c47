import type {ScreensFor} from '../layout/screenTypes';

export type ProgressRoutes = {ProfileDetail: {profileId: string}};

export const progressScreens: ScreensFor<ProgressRoutes> = {};
