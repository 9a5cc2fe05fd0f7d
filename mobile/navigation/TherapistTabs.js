import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import {renderTabBar, renderTabScene} from './options';
import TherapistSettingsNavigator from './TherapistSettingsNavigator';
import HeadsetsScreen from '../screens/therapist/headsets/HeadsetsScreen';
import LibraryScreen from '../screens/therapist/library/LibraryScreen';
import PatientsScreen from '../screens/therapist/patients/PatientsScreen';
import {useTheme} from '../src/theme';

const Tab = createBottomTabNavigator();

const TherapistTabs = () => {
  const {t} = useTranslation();
  const {isWide} = useTheme();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabScene}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
      }}>
      <Tab.Screen
        name="Patients"
        component={PatientsScreen}
        options={{title: t('common.tabs.patients'), iconName: 'people'}}
      />
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={{title: t('common.tabs.library'), iconName: 'albums'}}
      />
      <Tab.Screen
        name="Headsets"
        component={HeadsetsScreen}
        options={{title: t('common.tabs.headsets'), iconName: 'glasses'}}
      />
      <Tab.Screen
        name="Settings"
        component={TherapistSettingsNavigator}
        options={{title: t('common.tabs.settings'), iconName: 'settings'}}
      />
    </Tab.Navigator>
  );
};

export default TherapistTabs;
