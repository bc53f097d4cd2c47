import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {useComfort} from '../../hooks/useComfort';
import {adultsScreens} from '../adults/routes';
import {backupScreens} from '../backup/routes';
import {gameScreens} from '../game/routes';
import {homeScreens} from '../home/routes';
import {profileScreens} from '../profile/routes';
import {progressScreens} from '../progress/routes';
import {rewardsScreens} from '../rewards/routes';
import {settingsScreens} from '../settings/routes';
import {togetherScreens} from '../together/routes';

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
}) as [string, ComponentType][];

// One backdrop lies behind the whole stack, so the screens are see-through.
const SEE_THROUGH = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: 'transparent'},
};

export function ScreenStack(): ReactElement {
  const {reducedMotion} = useComfort();
  return (
    <NavigationContainer theme={SEE_THROUGH} documentTitle={{enabled: false}}>
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={{
          headerShown: false,
          animation: reducedMotion ? 'none' : 'fade',
          animationDuration: 180,
          // A drag that starts near the edge must not swipe the game away.
          gestureEnabled: false,
        }}>
        {SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
