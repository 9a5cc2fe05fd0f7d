import {useTranslation} from 'react-i18next';

import PatientForm from './PatientForm';
import {getFormValues} from './patientSchema';
import QueryScreen from '../../../components/QueryScreen';
import {usePatient, useUpdatePatient} from '../../../src/hooks/patients';
import {useOpenPatient} from '../patients/useOpenPatient';

const EditPatientScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {patientId} = route.params;
  const openPatient = useOpenPatient();
  const updatePatient = useUpdatePatient(patientId);
  const title = t('patients.form.editTitle');

  // Only changed fields are sent, so a colleague's edit of another field survives.
  const saveChanges = (fields, changes) =>
    updatePatient.mutate(changes, {onSuccess: () => openPatient(patientId)});

  return (
    <QueryScreen
      queries={[usePatient(patientId)]}
      title={title}
      onBack={navigation.goBack}>
      {patient => (
        <PatientForm
          title={title}
          submitLabel={t('common.save')}
          defaultValues={getFormValues(patient)}
          mutation={updatePatient}
          onSubmit={saveChanges}
        />
      )}
    </QueryScreen>
  );
};

export default EditPatientScreen;
