import {createStackNavigator} from '@react-navigation/stack';

import {STACK_OPTIONS} from './options';
import {hasData} from '../components/QueryContent';
import HelpScreen from '../screens/patient/HelpScreen';
import StartupScreen from '../screens/StartupScreen';

const Stack = createStackNavigator();

/** Renders `children(data)` once `query` has data. Without it, Help and sign-out stay reachable. */
const StartupGate = ({query, children}) =>
  hasData(query) ? (
    children(query.data)
  ) : (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Startup">
        {({navigation}) => (
          <StartupScreen
            query={query}
            onHelp={() => navigation.navigate('StartupHelp')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="StartupHelp" component={HelpScreen} />
    </Stack.Navigator>
  );

export default StartupGate;
