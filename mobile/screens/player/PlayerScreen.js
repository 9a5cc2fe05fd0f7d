import {useTranslation} from 'react-i18next';

import TaskView from './task/TaskView';
import {useToast} from '../../src/context/ToastContext';
import {useSessionCheckpoint} from '../../src/hooks/sessionRecording';
import {isLongEnough} from '../../src/therapy/sessions';

const PlayerScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const {assignment} = route.params;
  const saveCheckpoint = useSessionCheckpoint(assignment);

  const finishExercise = ({isPainful, ...progress}) => {
    const draft = saveCheckpoint(progress);
    if (isLongEnough(draft) || isPainful) {
      navigation.replace('Ratings', {draft, isPainful});
    } else {
      showToast(t('player.notSaved'));
      navigation.popToTop();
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

export default PlayerScreen;
