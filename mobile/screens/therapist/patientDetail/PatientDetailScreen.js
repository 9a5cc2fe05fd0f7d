import PatientDetail from './PatientDetail';

const PatientDetailScreen = ({navigation, route}) => (
  <PatientDetail
    patientId={route.params.patientId}
    onBack={navigation.goBack}
  />
);

export default PatientDetailScreen;
