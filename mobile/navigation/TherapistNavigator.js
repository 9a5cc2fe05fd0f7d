import {createStackNavigator} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';

import {STACK_OPTIONS} from './options';
import TherapistTabs from './TherapistTabs';
import QueryScreen from '../components/QueryScreen';
import AssessmentScreen from '../screens/therapist/assessment/AssessmentScreen';
import ExerciseDetailScreen from '../screens/therapist/library/ExerciseDetailScreen';
import ExerciseTrialScreen from '../screens/therapist/library/ExerciseTrialScreen';
import PatientDetailScreen from '../screens/therapist/patientDetail/PatientDetailScreen';
import AddPatientScreen from '../screens/therapist/patientForm/AddPatientScreen';
import EditPatientScreen from '../screens/therapist/patientForm/EditPatientScreen';
import PlanEditorScreen from '../screens/therapist/plan/PlanEditorScreen';
import RecommendationsScreen from '../screens/therapist/recommendations/RecommendationsScreen';
import DevicePinScreen from '../screens/therapist/supervised/DevicePinScreen';
import SupervisionScreen from '../screens/therapist/supervised/SupervisionScreen';
import {useSupervisionQuery} from '../src/hooks/supervision';

const Stack = createStackNavigator();

const ClinicStack = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Tabs" component={TherapistTabs} />
    <Stack.Screen name="AddPatient" component={AddPatientScreen} />
    <Stack.Screen name="EditPatient" component={EditPatientScreen} />
    <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
    <Stack.Screen name="Assessment" component={AssessmentScreen} />
    <Stack.Screen name="Recommendations" component={RecommendationsScreen} />
    <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
    <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
    <Stack.Screen
      name="ExerciseTrial"
      component={ExerciseTrialScreen}
      options={{gestureEnabled: false}}
    />
    <Stack.Screen name="DevicePin" component={DevicePinScreen} />
  </Stack.Navigator>
);

// No other route exists during a supervision, so no other patient is reachable.
const SupervisionStack = ({supervision}) => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Supervision">
      {() => <SupervisionScreen supervision={supervision} />}
    </Stack.Screen>
  </Stack.Navigator>
);

const TherapistNavigator = () => {
  const {t} = useTranslation();
  return (
    <QueryScreen queries={[useSupervisionQuery()]} title={t('common.appName')}>
      {({supervision}) =>
        supervision ? (
          <SupervisionStack supervision={supervision} />
        ) : (
          <ClinicStack />
        )
      }
    </QueryScreen>
  );
};

export default TherapistNavigator;
