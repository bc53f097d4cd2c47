import {useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {CrashGuard} from './src/components/layout/CrashGuard';
import {PreferencesProvider} from './src/components/layout/PreferencesProvider';
import {Stage} from './src/components/layout/Stage';
import {StoreProvider} from './src/components/layout/StoreProvider';
import {ServicesContext} from './src/hooks/useServices';
import {chooseLanguage, createTranslator} from './src/i18n';
import type {Services} from './src/services';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps): ReactElement {
  const [translator] = useState(() =>
    createTranslator(chooseLanguage('system', services.languages())),
  );
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={translator}>
            <StoreProvider>
              <CrashGuard>
                <PreferencesProvider>
                  <Stage />
                </PreferencesProvider>
              </CrashGuard>
            </StoreProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
