import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import {useCatalogue} from '../../../src/hooks/catalogue';
import {ThemeProvider} from '../../../src/theme';
import {createPlanItem} from '../../../src/therapy/planItems';
import InstructionsView from '../../player/instructions/InstructionsView';
import SummaryView from '../../player/summary/SummaryView';
import TaskView from '../../player/task/TaskView';

const TRIAL_DURATION_SEC = 120;
const TRIAL_PROFILE = {
  affectedSide: 'right',
  neglectSide: null,
  aphasiaSupport: false,
};

const ExerciseTrial = ({exerciseId, level, onClose}) => {
  const {t} = useTranslation();
  const planItem = createPlanItem(useCatalogue()[exerciseId]);
  const assignment = {
    profile: TRIAL_PROFILE,
    planItem,
    level,
    durationSec: TRIAL_DURATION_SEC,
  };
  const [isStarted, setIsStarted] = useState(false);
  const [result, setResult] = useState(null);

  if (!isStarted) {
    return (
      <InstructionsView
        assignment={assignment}
        onStart={() => setIsStarted(true)}
        onBack={onClose}
      />
    );
  }
  if (!result) {
    return <TaskView assignment={assignment} onFinish={setResult} />;
  }
  return (
    <SummaryView
      session={{...result, exerciseId, level}}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <Banner icon="information-circle" message={t('library.notSaved')} />
    </SummaryView>
  );
};

/** Lets a therapist play an exercise as a patient sees it. Nothing is stored. */
const ExerciseTrialScreen = ({navigation, route}) => (
  <ThemeProvider audience="patient">
    <ExerciseTrial {...route.params} onClose={() => navigation.goBack()} />
  </ThemeProvider>
);

export default ExerciseTrialScreen;
