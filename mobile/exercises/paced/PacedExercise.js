import {useState} from 'react';

import PacedSets from './PacedSets';
import SafetyCheck from './SafetyCheck';

const PacedExercise = ({needsSafetyCheck, ...exerciseProps}) => {
  const {area, profile, isPaused, onInput} = exerciseProps;
  const [canStart, setCanStart] = useState(!needsSafetyCheck);
  const narration = {profile, isPaused};

  return canStart ? (
    <PacedSets {...exerciseProps} narration={narration} />
  ) : (
    <SafetyCheck
      area={area}
      narration={narration}
      onInput={onInput}
      onPass={() => setCanStart(true)}
    />
  );
};

export default PacedExercise;
