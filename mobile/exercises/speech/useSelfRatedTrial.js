import {isPrematureRating} from 'exercise-core';

import {useDeck} from './useDeck';
import {useServices} from '../../src/context/ServicesContext';
import {useActiveTimeout} from '../shared/useActiveTimeout';
import {useGameState} from '../shared/useGameState';

/**
 * Runs trials that the patient rates. A trial ends `feedbackMs` after its
 * `rating`. A premature rating sets `isPremature` and restarts the response time,
 * so continuous tapping never advances.
 */
export const useSelfRatedTrial = ({rules, feedbackMs}, exerciseProps) => {
  const {isPaused, getActiveMs, onInput, onResult, onRestPoint} = exerciseProps;
  const {haptics} = useServices();
  const deck = useDeck(rules, exerciseProps);

  const createTrial = () => ({
    item: deck.drawItem(),
    startedAtMs: getActiveMs(),
    cueCount: 0,
    isPremature: false,
    rating: null,
    endsAtMs: null,
  });
  const [trial, store] = useGameState(createTrial);

  const updateTrial = changes => {
    onInput();
    store.setState({...store.getState(), ...changes});
  };

  const rateTrial = rating => {
    const {item, cueCount, startedAtMs, endsAtMs} = store.getState();
    if (endsAtMs !== null) {
      return;
    }
    const activeMs = getActiveMs();
    const responseMs = activeMs - startedAtMs;
    const result = {text: item.text, rating, cueCount, responseMs};
    onResult(result);

    if (isPrematureRating(result)) {
      updateTrial({isPremature: true, startedAtMs: activeMs});
      return;
    }
    updateTrial({isPremature: false, rating, endsAtMs: activeMs + feedbackMs});
    if (rating === 'saidIt') {
      haptics.playSuccess();
    }
  };

  useActiveTimeout({deadlineMs: trial.endsAtMs, isPaused, getActiveMs}, () => {
    store.setState(createTrial());
    onRestPoint();
  });

  return {
    trial,
    rateTrial,
    updateTrial,
    isLocked: isPaused || trial.rating !== null,
  };
};

/** Returns the locale key of the response to the trial's latest rating, or null. */
export const getFeedbackKey = ({isPremature, rating}) => {
  if (isPremature) {
    return 'speech.feedback.premature';
  }
  return rating && `speech.feedback.${rating}`;
};
