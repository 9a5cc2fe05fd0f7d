import {createPacedSet} from 'exercise-core';
import {useEffect, useState} from 'react';

export const PREPARATION_DURATION_MS = 5000;

/**
 * Steps through the sets of a level's `parameters`. `step` is {name, set,
 * setIndex, startMs}. Its name cycles through preparation, movement,
 * confirmation and rest, and is cooldown once no further set fits the session.
 */
export const usePacedSets = (
  parameters,
  {durationMs, getActiveMs, onResult, onInputExpectedChange},
) => {
  const planSet = (setIndex, delayMs = 0) =>
    createPacedSet(parameters, {
      setIndex,
      remainingMs:
        durationMs - getActiveMs() - delayMs - PREPARATION_DURATION_MS,
    });

  const createFirstStep = setIndex => {
    const set = planSet(setIndex);
    const name = set.repetitionCount > 0 ? 'preparation' : 'cooldown';
    return {name, set, setIndex, startMs: getActiveMs()};
  };

  const [step, setStep] = useState(() => createFirstStep(0));
  const startStep = name => setStep({...step, name, startMs: getActiveMs()});

  const isInputExpected = step.name === 'confirmation';
  useEffect(() => {
    onInputExpectedChange(isInputExpected);
    return () => onInputExpectedChange(true);
  }, [isInputExpected, onInputExpectedChange]);

  const confirmSet = confirmedCount => {
    onResult({pacedCount: step.set.repetitionCount, confirmedCount});
    const nextSet = planSet(step.setIndex + 1, parameters.restMs);
    startStep(nextSet.repetitionCount > 0 ? 'rest' : 'cooldown');
  };

  return {
    step,
    startMovement: () => startStep('movement'),
    endMovement: () => startStep('confirmation'),
    confirmSet,
    startNextSet: () => setStep(createFirstStep(step.setIndex + 1)),
  };
};
