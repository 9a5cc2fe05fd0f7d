import {useState} from 'react';

import ExerciseChoiceView from './ExerciseChoiceView';
import SupervisedExercise from './SupervisedExercise';
import SupervisedRatings from './SupervisedRatings';
import UnlockView from './UnlockView';
import {useSupervisionQuery} from '../../../src/hooks/supervision';

/** The only screen of a therapist's device while it is with a patient. */
const SupervisionScreen = () => {
  // The screen outlives the stored supervision by its closing transition.
  const [{profile, planItems}] = useState(
    useSupervisionQuery().data.supervision,
  );
  const [step, setStep] = useState({name: 'choice'});
  const showChoice = () => setStep({name: 'choice'});
  const showRatings = result => setStep({name: 'ratings', result});

  switch (step.name) {
    case 'exercise':
      return (
        <SupervisedExercise
          assignment={step.assignment}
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
          onStart={assignment => setStep({name: 'exercise', assignment})}
          onRate={showRatings}
          onEnd={() => setStep({name: 'unlock'})}
        />
      );
  }
};

export default SupervisionScreen;
