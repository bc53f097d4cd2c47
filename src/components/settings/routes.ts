import type {ScreensFor} from '../layout/screenTypes';
import {AboutScreen} from './AboutScreen';
import {LicencesScreen} from './LicencesScreen';
import {SettingsScreen} from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  About: undefined;
  Licences: undefined;
};

export const settingsScreens: ScreensFor<SettingsRoutes> = {
  Settings: SettingsScreen,
  About: AboutScreen,
  Licences: LicencesScreen,
};
