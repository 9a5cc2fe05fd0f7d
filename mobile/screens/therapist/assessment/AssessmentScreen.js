import {useTranslation} from 'react-i18next';

import AssessmentForm from './AssessmentForm';
import QueryScreen from '../../../components/QueryScreen';
import {useStoredDraft} from '../../../src/hooks/drafts';
import {usePatient} from '../../../src/hooks/patients';
import {getDraftNames} from '../../../src/sync/draftNames';

const AssessmentScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {patientId} = route.params;
  const draftName = getDraftNames(patientId).assessment;

  return (
    <QueryScreen
      queries={[usePatient(patientId), useStoredDraft(draftName)]}
      title={t('assessment.title')}
      onBack={navigation.goBack}>
      {(patient, draft) => (
        <AssessmentForm
          patient={patient}
          draftName={draftName}
          draft={draft}
          onSaved={() => navigation.replace('Recommendations', {patientId})}
          onBack={navigation.goBack}
        />
      )}
    </QueryScreen>
  );
};

export default AssessmentScreen;
