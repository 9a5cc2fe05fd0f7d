import {useTranslation} from 'react-i18next';

import PlanEditor from './PlanEditor';
import QueryScreen from '../../../components/QueryScreen';
import {useStoredDraft} from '../../../src/hooks/drafts';
import {usePatient} from '../../../src/hooks/patients';
import {useActivePlan} from '../../../src/hooks/plans';
import {getDraftNames} from '../../../src/sync/draftNames';

const PlanEditorScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {patientId} = route.params;
  const draftName = getDraftNames(patientId).plan;
  const queries = [
    usePatient(patientId),
    useActivePlan(patientId),
    useStoredDraft(draftName),
  ];

  return (
    <QueryScreen
      queries={queries}
      title={t('plan.edit')}
      onBack={navigation.goBack}>
      {(patient, activePlan, storedDraft) => (
        <PlanEditor
          patient={patient}
          activePlan={activePlan}
          draftName={draftName}
          storedDraft={storedDraft}
          onClose={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
};

export default PlanEditorScreen;
