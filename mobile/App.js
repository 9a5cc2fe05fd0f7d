import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary';
import RootNavigator from './navigation/RootNavigator';
import RenderErrorScreen from './screens/RenderErrorScreen';
import StartupErrorScreen from './screens/StartupErrorScreen';
import {AppearanceProvider} from './src/context/AppearanceProvider';
import {DeviceProvider} from './src/context/DeviceContext';
import {ServicesContext} from './src/context/ServicesContext';
import {SyncProvider} from './src/context/SyncContext';

/** `services` holds every native capability; see src/services/index.js. */
const App = ({services}) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
      <ServicesContext value={services}>
        <ErrorBoundary ErrorScreen={StartupErrorScreen}>
          <DeviceProvider ErrorScreen={StartupErrorScreen}>
            <SyncProvider>
              <AppearanceProvider>
                <ErrorBoundary ErrorScreen={RenderErrorScreen}>
                  <RootNavigator />
                </ErrorBoundary>
              </AppearanceProvider>
            </SyncProvider>
          </DeviceProvider>
        </ErrorBoundary>
      </ServicesContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({root: {flex: 1}});

export default App;
