import {createStackNavigator} from '@react-navigation/stack';

import {STACK_OPTIONS} from './options';
import InviteCodeScreen from '../screens/auth/InviteCodeScreen';
import NewPasswordScreen from '../screens/auth/NewPasswordScreen';
import PasswordCodeScreen from '../screens/auth/PasswordCodeScreen';
import PinEntryScreen from '../screens/auth/PinEntryScreen';
import PinSetupScreen from '../screens/auth/PinSetupScreen';
import TherapistSignInScreen from '../screens/auth/TherapistSignInScreen';
import HelpScreen from '../screens/patient/HelpScreen';
import {useAccount} from '../src/context/DeviceContext';
import {ThemeProvider} from '../src/theme';

const Stack = createStackNavigator();

const renderForTherapist = ({children}) => (
  <ThemeProvider audience="therapist">{children}</ThemeProvider>
);

const AuthNavigator = () => {
  const {registration} = useAccount();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {registration && (
        <>
          <Stack.Screen name="PinEntry" component={PinEntryScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
        </>
      )}
      <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
      <Stack.Screen name="PinSetup" component={PinSetupScreen} />
      <Stack.Group screenLayout={renderForTherapist}>
        <Stack.Screen
          name="TherapistSignIn"
          component={TherapistSignInScreen}
        />
        <Stack.Screen name="PasswordCode" component={PasswordCodeScreen} />
        <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};

export default AuthNavigator;
