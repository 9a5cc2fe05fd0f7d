import {useTranslation} from 'react-i18next';

import PatientPage from './PatientPage';
import EmptyState from '../../../components/EmptyState';
import QueryScreen from '../../../components/QueryScreen';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {usePatient} from '../../../src/hooks/patients';

/** A patient's page: a screen of its own with `onBack`, or a pane without. */
const PatientDetail = ({patientId, onBack}) => {
  const {t} = useTranslation();
  const patientQuery = usePatient(patientId);
  const title = t('patientDetail.title');

  if (patientQuery.error?.code === 'not_found') {
    return (
      <Screen header={<ScreenHeader title={title} onBack={onBack} />}>
        <EmptyState
          picture="wastebasket"
          title={t('records.deletion.doneTitle')}
          message={t('records.deletion.doneMessage')}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen queries={[patientQuery]} title={title} onBack={onBack}>
      {patient => <PatientPage patient={patient} onBack={onBack} />}
    </QueryScreen>
  );
};

export default PatientDetail;
