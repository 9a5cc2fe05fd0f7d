import {NavigationContainer} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';

import AuthNavigator from './AuthNavigator';
import PatientNavigator from './PatientNavigator';
import TherapistNavigator from './TherapistNavigator';
import QueryScreen from '../components/QueryScreen';
import {useAccount} from '../src/context/DeviceContext';
import {useCatalogueQuery} from '../src/hooks/catalogue';
import {useReminderCancellation} from '../src/hooks/reminders';
import {useTheme} from '../src/theme';
import {buildNavigationTheme} from '../src/theme/libraryThemes';

const RoleNavigator = ({role}) => {
  const {t} = useTranslation();
  return (
    <QueryScreen queries={[useCatalogueQuery()]} title={t('common.appName')}>
      {() =>
        role === 'patient' ? <PatientNavigator /> : <TherapistNavigator />
      }
    </QueryScreen>
  );
};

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
