import {useTranslation} from 'react-i18next';

import TaskView from './TaskView';
import {useToast} from '../../../src/context/ToastContext';
import {useSessionCheckpoint} from '../../../src/hooks/sessionRecording';
import {isRateable} from '../../../src/therapy/sessions';

/**
 * Plays `assignment` with checkpoints. `onResult` receives {draft, isPainful}
 * if there is something to rate; otherwise `onClose` is called.
 */
const RecordedTask = ({assignment, onResult, onClose}) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const saveCheckpoint = useSessionCheckpoint(assignment);

  const finishExercise = progress => {
    const draft = saveCheckpoint(progress);
    if (isRateable(draft)) {
      onResult({draft, isPainful: progress.isPainful});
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

export default RecordedTask;
