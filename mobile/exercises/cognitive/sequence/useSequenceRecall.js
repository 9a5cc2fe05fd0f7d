import {sequenceRecall} from 'exercise-core';

import {useServices} from '../../../src/context/ServicesContext';
import {useActiveTimeout} from '../../shared/useActiveTimeout';
import {useGameState} from '../../shared/useGameState';
import {usePauseEffect} from '../../shared/usePauseEffect';

const START_DELAY_MS = 1200;
const FEEDBACK_DURATIONS_MS = {correct: 1200, wrong: 3000};

/**
 * Runs the trials of sequence-recall. `phase` is watch, recall, correct or
 * wrong. While watching, `litIndex` is the lit tile, or null between two.
 */
export const useSequenceRecall = ({
  level,
  random,
  isPaused,
  getActiveMs,
  onInput,
  onResult,
  onRestPoint,
}) => {
  const {haptics} = useServices();
  const {litMs, gapMs} = sequenceRecall.getLevelParameters(level);

  const createTrial = correctStreak => ({
    correctStreak,
    sequence: sequenceRecall.createSequence({level, random, correctStreak}),
    answer: [],
    phase: 'watch',
    shownCount: 0,
    litIndex: null,
    deadlineMs: getActiveMs() + START_DELAY_MS,
  });
  const [trial, store] = useGameState(() => createTrial(0));

  const startTrial = () =>
    store.setState(createTrial(store.getState().correctStreak));

  const updateTrial = (changes, durationMs) =>
    store.setState({
      ...store.getState(),
      ...changes,
      deadlineMs: durationMs ? getActiveMs() + durationMs : null,
    });

  const advanceTrial = () => {
    const {phase, sequence, shownCount, litIndex} = store.getState();
    if (phase !== 'watch') {
      startTrial();
      onRestPoint();
    } else if (litIndex === null) {
      updateTrial(
        {litIndex: sequence[shownCount], shownCount: shownCount + 1},
        litMs,
      );
    } else if (shownCount < sequence.length) {
      updateTrial({litIndex: null}, gapMs);
    } else {
      updateTrial({litIndex: null, phase: 'recall'});
    }
  };

  useActiveTimeout(
    {deadlineMs: trial.deadlineMs, isPaused, getActiveMs},
    advanceTrial,
  );
  // A pause starts a new sequence, so that its duration cannot lower the score.
  usePauseEffect(isPaused, startTrial);

  const selectTile = index => {
    const current = store.getState();
    // No tile is lit twice, so a repeat of the last `index` is a tremor and not an answer.
    if (current.phase !== 'recall' || current.answer.at(-1) === index) {
      return;
    }
    onInput();
    const answer = [...current.answer, index];
    const result = {sequence: current.sequence, answer};
    const outcome = sequenceRecall.evaluateAnswer(result);
    if (outcome === 'incomplete') {
      haptics.playHit();
      updateTrial({answer, litIndex: index});
      return;
    }
    const isCorrect = outcome === 'correct';
    if (isCorrect) {
      haptics.playSuccess();
    }
    onResult(result);
    updateTrial(
      {
        phase: outcome,
        litIndex: null,
        correctStreak: isCorrect ? current.correctStreak + 1 : 0,
      },
      FEEDBACK_DURATIONS_MS[outcome],
    );
  };

  return {...trial, selectTile};
};
