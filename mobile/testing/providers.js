import {NavigationContainer} from '@react-navigation/native';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {createFakeServices} from './fakeServices';
import {ServicesContext} from '../src/context/ServicesContext';
import {ToastProvider} from '../src/context/ToastContext';
import {getTranslator} from '../src/locales';
import {ThemeProvider} from '../src/theme';

/** Returns a `wrapper` for components and hooks that need no account. */
export const createWrapper =
  (services = createFakeServices()) =>
  ({children}) => (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={getTranslator('en')}>
            <ThemeProvider>
              <ToastProvider>
                <NavigationContainer>{children}</NavigationContainer>
              </ToastProvider>
            </ThemeProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
