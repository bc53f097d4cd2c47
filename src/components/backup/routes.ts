import type {ScreensFor} from '../layout/screenTypes';

export type BackupRoutes = {Backup: undefined};

export const backupScreens: ScreensFor<BackupRoutes> = {};
