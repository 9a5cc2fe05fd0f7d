import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import {renderTabBar, renderTabScene} from './options';
import TodayScreen from '../screens/patient/today/TodayScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';

const Tab = createBottomTabNavigator();

const PatientTabs = () => {
  const {t} = useTranslation();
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
        name="Settings"
        component={SettingsScreen}
        options={{title: t('common.tabs.settings'), iconName: 'settings'}}
      />
    </Tab.Navigator>
  );
};

export default PatientTabs;
