import {createStackNavigator} from '@react-navigation/stack';

import {STACK_OPTIONS} from './options';
import PatientTabs from './PatientTabs';
import StartupGate from './StartupGate';
import ExtraPracticeScreen from '../screens/patient/ExtraPracticeScreen';
import HeadsetScreen from '../screens/patient/headset/HeadsetScreen';
import HelpScreen from '../screens/patient/HelpScreen';
import InstructionsScreen from '../screens/player/InstructionsScreen';
import PlayerScreen from '../screens/player/PlayerScreen';
import RatingsScreen from '../screens/player/RatingsScreen';
import SummaryScreen from '../screens/player/SummaryScreen';
import {useTherapyRecordQuery} from '../src/hooks/therapyRecord';
import {ThemeProvider} from '../src/theme';

const Stack = createStackNavigator();

// A patient navigates by single taps, and a stray swipe must not leave an exercise.
const SCREEN_OPTIONS = {...STACK_OPTIONS, gestureEnabled: false};

const PatientNavigator = () => (
  <StartupGate query={useTherapyRecordQuery()}>
    {({profile}) => (
      <ThemeProvider neglectSide={profile.neglectSide}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={PatientTabs} />
          <Stack.Screen name="ExtraPractice" component={ExtraPracticeScreen} />
          <Stack.Screen name="Instructions" component={InstructionsScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="Headset" component={HeadsetScreen} />
          <Stack.Screen name="Ratings" component={RatingsScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
        </Stack.Navigator>
      </ThemeProvider>
    )}
  </StartupGate>
);

export default PatientNavigator;
