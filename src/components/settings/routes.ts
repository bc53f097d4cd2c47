import type {ScreensFor} from '../layout/screenTypes';

export type SettingsRoutes = {Settings: undefined; About: undefined};

export const settingsScreens: ScreensFor<SettingsRoutes> = {};
