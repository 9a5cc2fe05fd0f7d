import {useState} from 'react';

import PacedSets from './PacedSets';
import SafetyCheck from './SafetyCheck';

const PacedExercise = ({needsSafetyCheck, ...exerciseProps}) => {
  const {area, profile, isPaused} = exerciseProps;
  const [canStart, setCanStart] = useState(!needsSafetyCheck);
  const isSpoken = profile.aphasiaSupport && !isPaused;

  return canStart ? (
    <PacedSets {...exerciseProps} isSpoken={isSpoken} />
  ) : (
    <SafetyCheck
      area={area}
      isSpoken={isSpoken}
      onPass={() => setCanStart(true)}
    />
  );
};

export default PacedExercise;
