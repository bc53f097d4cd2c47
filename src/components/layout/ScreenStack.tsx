import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, PropsWithChildren, ReactElement} from 'react';
import {useComfort} from '../../hooks/useComfort';
import {LinkWaitsDialog} from '../adults/activity/LinkWaitsDialog';
import {AdultsOnly} from '../adults/pin/AdultsOnly';
import {adultsScreens, GUARDED_ROUTES} from '../adults/routes';
import {useStackWatch} from '../adults/useStackWatch';
import {backupScreens} from '../backup/routes';
import {gameScreens} from '../game/routes';
import {homeScreens} from '../home/routes';
import {profileScreens} from '../profile/routes';
import {progressScreens} from '../progress/routes';
import {rewardsScreens} from '../rewards/routes';
import {settingsScreens} from '../settings/routes';
import {togetherScreens} from '../together/routes';
import type {Routes} from './navigation';
import type {ScreensFor} from './screenTypes';

const Stack = createNativeStackNavigator();

const SCREENS = Object.entries({
  ...homeScreens,
  ...profileScreens,
  ...progressScreens,
  ...rewardsScreens,
  ...gameScreens,
  ...togetherScreens,
  ...adultsScreens,
  ...backupScreens,
  ...settingsScreens,
} satisfies ScreensFor<Routes>) as [string, ComponentType][];

// One backdrop lies behind the whole stack, so the screens are see-through.
const SEE_THROUGH = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: 'transparent'},
};

function guarded({children}: PropsWithChildren): ReactElement {
  return <AdultsOnly>{children}</AdultsOnly>;
}

export function ScreenStack(): ReactElement {
  const {reducedMotion} = useComfort();
  const stack = useNavigationContainerRef<Routes>();
  const {onStackChange, hasNews, dismissNews} = useStackWatch(stack);
  return (
    <NavigationContainer
      ref={stack}
      theme={SEE_THROUGH}
      documentTitle={{enabled: false}}
      onReady={onStackChange}
      onStateChange={onStackChange}>
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={({navigation}) => ({
          headerShown: false,
          animation: reducedMotion ? 'none' : 'fade',
          animationDuration: 180,
          // iOS fades only the upper screen, and the lower would show through it.
          contentStyle: {opacity: navigation.isFocused() ? 1 : 0},
          animationTypeForReplace: 'pop',
          // A drag that starts near the edge must not swipe the game away.
          gestureEnabled: false,
        })}>
        {SCREENS.map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={GUARDED_ROUTES.includes(name) ? guarded : undefined}
          />
        ))}
      </Stack.Navigator>
      {hasNews && <LinkWaitsDialog onClose={dismissNews} />}
    </NavigationContainer>
  );
}
