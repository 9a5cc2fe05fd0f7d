import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import PatientAppearance from './PatientAppearance';
import {useToast} from '../../../src/context/ToastContext';
import {useSessionCheckpoint} from '../../../src/hooks/sessionRecording';
import {useSupervisedRecord} from '../../../src/hooks/useSupervisedRecord';
import {isResting} from '../../../src/schedule/today';
import {isLongEnough} from '../../../src/therapy/sessions';
import InstructionsView from '../../player/instructions/InstructionsView';
import TaskView from '../../player/task/TaskView';

const RecordedTask = ({assignment, onResult, onClose}) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const saveCheckpoint = useSessionCheckpoint(assignment);

  const finishExercise = ({isPainful, ...progress}) => {
    const draft = saveCheckpoint(progress);
    if (isLongEnough(draft) || isPainful) {
      onResult({draft, isPainful});
    } else {
      showToast(t('player.notSaved'));
      onClose();
    }
  };

  return (
    <TaskView
      assignment={assignment}
      onCheckpoint={saveCheckpoint}
      onFinish={finishExercise}
    />
  );
};

/** Explains and plays `assignment`. `onResult` receives {draft, isPainful}. */
const SupervisedExercise = props => {
  const {assignment, onClose} = props;
  const {profile, planItem} = assignment;
  const {painAlerts} = useSupervisedRecord(profile.id, planItem.exerciseId);
  const [device, setDevice] = useState(null);

  return (
    <PatientAppearance profile={profile}>
      {device === null && (
        <InstructionsView
          assignment={assignment}
          needsRest={isResting(painAlerts, planItem.exerciseId)}
          onStart={() => setDevice('tablet')}
          onBack={onClose}
        />
      )}
      {device === 'tablet' && <RecordedTask {...props} />}
    </PatientAppearance>
  );
};

export default SupervisedExercise;
