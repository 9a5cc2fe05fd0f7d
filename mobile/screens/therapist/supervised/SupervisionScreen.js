import {useState} from 'react';

import ExerciseChoiceView from './ExerciseChoiceView';
import SupervisedExercise from './SupervisedExercise';
import SupervisedRatings from './SupervisedRatings';
import UnlockView from './UnlockView';

/** The only screen of a therapist's device while it is with a patient. */
const SupervisionScreen = ({supervision}) => {
  const {profile, planItems} = supervision;
  const [step, setStep] = useState({name: 'choice'});
  const [doneExerciseIds, setDoneExerciseIds] = useState([]);
  const showChoice = () => setStep({name: 'choice'});
  const showRatings = result => {
    setDoneExerciseIds([...doneExerciseIds, result.draft.exerciseId]);
    setStep({name: 'ratings', result});
  };

  switch (step.name) {
    case 'exercise':
      return (
        <SupervisedExercise
          {...step.exercise}
          onResult={showRatings}
          onClose={showChoice}
        />
      );
    case 'ratings':
      return (
        <SupervisedRatings
          profile={profile}
          {...step.result}
          onClose={showChoice}
        />
      );
    case 'unlock':
      return <UnlockView onBack={showChoice} />;
    default:
      return (
        <ExerciseChoiceView
          profile={profile}
          planItems={planItems}
          doneExerciseIds={doneExerciseIds}
          onStart={exercise => setStep({name: 'exercise', exercise})}
          onRate={showRatings}
          onEnd={() => setStep({name: 'unlock'})}
        />
      );
  }
};

export default SupervisionScreen;
