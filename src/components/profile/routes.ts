import type {ScreensFor} from '../layout/screenTypes';
import {ProfileEditorScreen} from './ProfileEditorScreen';

export type ProfileRoutes = {ProfileEditor: {profileId: string} | undefined};

export const profileScreens: ScreensFor<ProfileRoutes> = {
  ProfileEditor: ProfileEditorScreen,
};
