import {createStackNavigator} from '@react-navigation/stack';

import {STACK_OPTIONS} from './options';
import TherapistTabs from './TherapistTabs';
import AssessmentScreen from '../screens/therapist/assessment/AssessmentScreen';
import PatientDetailScreen from '../screens/therapist/patientDetail/PatientDetailScreen';
import AddPatientScreen from '../screens/therapist/patientForm/AddPatientScreen';
import EditPatientScreen from '../screens/therapist/patientForm/EditPatientScreen';
import PlanEditorScreen from '../screens/therapist/plan/PlanEditorScreen';
import RecommendationsScreen from '../screens/therapist/recommendations/RecommendationsScreen';

const Stack = createStackNavigator();

const TherapistNavigator = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Tabs" component={TherapistTabs} />
    <Stack.Screen name="AddPatient" component={AddPatientScreen} />
    <Stack.Screen name="EditPatient" component={EditPatientScreen} />
    <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
    <Stack.Screen name="Assessment" component={AssessmentScreen} />
    <Stack.Screen name="Recommendations" component={RecommendationsScreen} />
    <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
  </Stack.Navigator>
);

export default TherapistNavigator;
