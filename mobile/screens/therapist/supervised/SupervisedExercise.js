import {useState} from 'react';

import PatientAppearance from './PatientAppearance';
import {useSupervisedRecord} from '../../../src/hooks/useSupervisedRecord';
import {isResting} from '../../../src/schedule/today';
import HeadsetButton from '../../patient/headset/HeadsetButton';
import HeadsetView from '../../patient/headset/HeadsetView';
import InstructionsView from '../../player/instructions/InstructionsView';
import RecordedTask from '../../player/task/RecordedTask';

/**
 * Explains and plays `assignment`, or resumes the headset job `initialJob`.
 * `onResult` receives {draft, isPainful}.
 */
const SupervisedExercise = ({initialJob, ...taskProps}) => {
  const {assignment, onClose} = taskProps;
  const {profile, planItem} = assignment;
  const {painAlerts} = useSupervisedRecord(profile.id, planItem.exerciseId);
  const [device, setDevice] = useState(initialJob ? 'headset' : null);
  const startOnTablet = () => setDevice('tablet');

  return (
    <PatientAppearance profile={profile}>
      {device === null && (
        <InstructionsView
          assignment={assignment}
          needsRest={isResting(painAlerts, planItem.exerciseId)}
          onStart={startOnTablet}
          onBack={onClose}>
          <HeadsetButton
            planItem={planItem}
            onStart={() => setDevice('headset')}
          />
        </InstructionsView>
      )}
      {device === 'tablet' && <RecordedTask {...taskProps} />}
      {device === 'headset' && (
        <HeadsetView
          {...taskProps}
          initialJob={initialJob}
          onUseTablet={startOnTablet}
        />
      )}
    </PatientAppearance>
  );
};

export default SupervisedExercise;
