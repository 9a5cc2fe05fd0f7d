import {createStackNavigator} from '@react-navigation/stack';

import {STACK_OPTIONS} from './options';
import NewPasswordScreen from '../screens/auth/NewPasswordScreen';
import AddTherapistScreen from '../screens/settings/clinic/AddTherapistScreen';
import ChangePasswordScreen from '../screens/settings/clinic/ChangePasswordScreen';
import ClinicNumbersScreen from '../screens/settings/clinic/ClinicNumbersScreen';
import TeamScreen from '../screens/settings/clinic/TeamScreen';
import TherapistSettingsScreen from '../screens/settings/clinic/TherapistSettingsScreen';
import {useAccount} from '../src/context/DeviceContext';

const Stack = createStackNavigator();

const TherapistSettingsNavigator = () => {
  const {user} = useAccount();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SettingsHome" component={TherapistSettingsScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
      {user.isAdmin && (
        <>
          <Stack.Screen name="AddTherapist" component={AddTherapistScreen} />
          <Stack.Screen name="ClinicNumbers" component={ClinicNumbersScreen} />
        </>
      )}
    </Stack.Navigator>
  );
};

export default TherapistSettingsNavigator;
