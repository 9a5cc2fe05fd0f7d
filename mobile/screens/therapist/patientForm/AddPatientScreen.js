import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import PatientForm from './PatientForm';
import {EMPTY_PATIENT} from './patientSchema';
import {useCreatePatient} from '../../../src/hooks/patients';
import {useOpenPatient} from '../patients/useOpenPatient';

const AddPatientScreen = () => {
  const {t, i18n} = useTranslation();
  const openPatient = useOpenPatient();
  const [patientId] = useState(() => createUuid());
  const createPatient = useCreatePatient(patientId);

  return (
    <PatientForm
      title={t('patients.form.addTitle')}
      submitLabel={t('patients.form.create')}
      defaultValues={{...EMPTY_PATIENT, language: i18n.language}}
      mutation={createPatient}
      onSubmit={fields =>
        createPatient.mutate(
          {fields, isRetry: createPatient.isError},
          {onSuccess: () => openPatient(patientId)},
        )
      }
    />
  );
};

export default AddPatientScreen;
