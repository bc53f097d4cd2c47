import type {ScreensFor} from '../layout/screenTypes';

export type ProfileRoutes = {ProfileEditor: {profileId: string} | undefined};

export const profileScreens: ScreensFor<ProfileRoutes> = {};
