import type {ScreensFor} from '../layout/screenTypes';
import {BackupScreen} from './BackupScreen';

export type BackupRoutes = {Backup: undefined};

export const backupScreens: ScreensFor<BackupRoutes> = {Backup: BackupScreen};
