import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import {renderTabBar, renderTabScene} from './options';
import ProgressScreen from '../screens/patient/progress/ProgressScreen';
import TodayScreen from '../screens/patient/today/TodayScreen';
import PatientSettingsScreen from '../screens/settings/patient/PatientSettingsScreen';
import {useReminderScheduling} from '../src/hooks/reminders';
import {usePlanVideoDownloads} from '../src/hooks/videos';

const Tab = createBottomTabNavigator();

const PatientTabs = () => {
  const {t} = useTranslation();
  usePlanVideoDownloads();
  useReminderScheduling();

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabScene}
      screenOptions={{headerShown: false}}>
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={{title: t('common.tabs.today'), iconName: 'sunny'}}
      />
      <Tab.Screen
        name="Progress"
        component={ProgressScreen}
        options={{title: t('common.tabs.progress'), iconName: 'stats-chart'}}
      />
      <Tab.Screen
        name="Settings"
        component={PatientSettingsScreen}
        options={{title: t('common.tabs.settings'), iconName: 'settings'}}
      />
    </Tab.Navigator>
  );
};

export default PatientTabs;
