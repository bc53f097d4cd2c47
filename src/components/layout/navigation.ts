import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useMemo} from 'react';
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

const MOVES = [
  'navigate',
  'replace',
  'reset',
  'goBack',
  'popTo',
  'popToTop',
  'dispatch',
] as const;

type Stack = NativeStackNavigationProp<Routes>;

/**
 * The ways to another screen, which work only while the caller's is on top. Two
 * fingers can press two buttons at once, and the second would move the wrong screen.
 */
export function useScreens(): Stack {
  const stack = useNavigation<Stack>();
  return useMemo(
    () => ({
      ...stack,
      ...Object.fromEntries(
        MOVES.map(move => [
          move,
          (...args: unknown[]) => {
            if (stack.isFocused()) {
              Reflect.apply(stack[move], stack, args);
            }
          },
        ]),
      ),
    }),
    [stack],
  );
}
