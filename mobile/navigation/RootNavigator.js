import {NavigationContainer} from '@react-navigation/native';
import {StatusBar} from 'react-native';

import AuthNavigator from './AuthNavigator';
import PatientNavigator from './PatientNavigator';
import StartupGate from './StartupGate';
import TherapistNavigator from './TherapistNavigator';
import {useAccount} from '../src/context/DeviceContext';
import {useCatalogueQuery} from '../src/hooks/catalogue';
import {useReminderCancellation} from '../src/hooks/reminders';
import {useTheme} from '../src/theme';
import {buildNavigationTheme} from '../src/theme/libraryThemes';

const RoleNavigator = ({role}) => (
  <StartupGate query={useCatalogueQuery()}>
    {() => (role === 'patient' ? <PatientNavigator /> : <TherapistNavigator />)}
  </StartupGate>
);

const RootNavigator = () => {
  const {user, isLocked} = useAccount();
  const theme = useTheme();
  useReminderCancellation();

  return (
    <NavigationContainer theme={buildNavigationTheme(theme)}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {user && !isLocked ? (
        <RoleNavigator role={user.role} />
      ) : (
        <AuthNavigator />
      )}
    </NavigationContainer>
  );
};

export default RootNavigator;
