import type {AttemptKey} from '../../classroom/rows';
import type {Activity} from '../../services/classroom';
import type {ScreensFor} from '../layout/screenTypes';
import {ActivityGameScreen} from './activity/ActivityGameScreen';
import {ActivityScreen} from './activity/ActivityScreen';
import {AttemptDoneScreen} from './activity/AttemptDoneScreen';
import {ActivitiesScreen} from './assign/ActivitiesScreen';
import {NewActivityScreen} from './assign/NewActivityScreen';
import {ResultsScreen} from './assign/ResultsScreen';
import {WhiteboardScreen} from './assign/WhiteboardScreen';
import {ClassListScreen} from './classList/ClassListScreen';
import {AdultsScreen} from './overview/AdultsScreen';
import {GroupLevelScreen, GroupTeamScreen} from './pupils/GroupScreens';
import {PupilsScreen} from './pupils/PupilsScreen';

export type AdultsRoutes = {
  /** `added` counts the pupils that a class list has just made. */
  Adults: {added: number} | undefined;
  ClassList: undefined;
  Pupils: {changed: 'level' | 'team'; count: number} | undefined;
  GroupLevel: {profileIds: string[]};
  GroupTeam: {profileIds: string[]};
  Activities: undefined;
  NewActivity: undefined;
  ActivityResults: {activity: Activity};
  Whiteboard: {activity: Activity};
  Activity: {code?: string} | undefined;
  ActivityGame: AttemptKey;
  AttemptDone: AttemptKey;
};

const guardedScreens = {
  Adults: AdultsScreen,
  ClassList: ClassListScreen,
  Pupils: PupilsScreen,
  GroupLevel: GroupLevelScreen,
  GroupTeam: GroupTeamScreen,
  Activities: ActivitiesScreen,
  NewActivity: NewActivityScreen,
  ActivityResults: ResultsScreen,
} satisfies Partial<ScreensFor<AdultsRoutes>>;

export const adultsScreens: ScreensFor<AdultsRoutes> = {
  ...guardedScreens,
  Whiteboard: WhiteboardScreen,
  Activity: ActivityScreen,
  ActivityGame: ActivityGameScreen,
  AttemptDone: AttemptDoneScreen,
};

/** Hidden for as long as the gate is locked. */
export const GUARDED_ROUTES = [...Object.keys(guardedScreens), 'Backup'];
