import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {AdultsRoutes} from '../adults/routes';
import type {BackupRoutes} from '../backup/routes';
import type {GameRoutes} from '../game/routes';
import type {HomeRoutes} from '../home/routes';
import type {ProfileRoutes} from '../profile/routes';
import type {ProgressRoutes} from '../progress/routes';
import type {RewardsRoutes} from '../rewards/routes';
import type {SettingsRoutes} from '../settings/routes';
import type {TogetherRoutes} from '../together/routes';

export type Routes = AdultsRoutes &
  BackupRoutes &
  GameRoutes &
  HomeRoutes &
  ProfileRoutes &
  ProgressRoutes &
  RewardsRoutes &
  SettingsRoutes &
  TogetherRoutes;

export interface ScreenProps<Name extends keyof Routes> {
  route: {params: Routes[Name]};
}

export function useScreens(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
