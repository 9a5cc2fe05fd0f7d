import {goNoGo} from 'exercise-core';

import {useServices} from '../../../src/context/ServicesContext';
import {useActiveTimeout} from '../../shared/useActiveTimeout';
import {useGameState} from '../../shared/useGameState';
import {usePauseEffect} from '../../shared/usePauseEffect';

/** Runs the trials of go-no-go. `kind` is that of the stimulus on show, or null between two. */
export const useGoNoGo = ({
  level,
  random,
  isPaused,
  getActiveMs,
  onInput,
  onResult,
  onRestPoint,
}) => {
  const {haptics} = useServices();
  const {visibleMs} = goNoGo.getLevelParameters(level);

  /** Returns the state that waits for the first of `trials`. */
  const createDelay = ({trials, trialIndex, wasCorrect = false}) => ({
    trials,
    trialIndex,
    wasCorrect,
    shownAtMs: null,
    deadlineMs: getActiveMs() + trials[0].delayMs,
  });
  const [game, store] = useGameState(() =>
    createDelay({trials: goNoGo.createBlock({level, random}), trialIndex: 0}),
  );

  const endTrial = reactionTimeMs => {
    const {trials, trialIndex} = store.getState();
    const [{kind}, ...remainingTrials] = trials;
    const isBlockOver = remainingTrials.length === 0;
    onResult({kind, reactionTimeMs});
    store.setState(
      createDelay({
        trials: isBlockOver
          ? goNoGo.createBlock({level, random})
          : remainingTrials,
        trialIndex: trialIndex + 1,
        wasCorrect: goNoGo.isCorrect({kind, reactionTimeMs}),
      }),
    );
    if (isBlockOver) {
      onRestPoint();
    }
  };

  useActiveTimeout({deadlineMs: game.deadlineMs, isPaused, getActiveMs}, () => {
    if (game.shownAtMs === null) {
      const shownAtMs = getActiveMs();
      store.setState({...game, shownAtMs, deadlineMs: shownAtMs + visibleMs});
    } else {
      endTrial(null);
    }
  });
  // An interrupted trial starts again, or the pause would count as a slow reaction.
  usePauseEffect(isPaused, () => {
    const {trials, trialIndex} = store.getState();
    store.setState(createDelay({trials, trialIndex}));
  });

  const recordTap = () => {
    onInput();
    const {trials, shownAtMs} = store.getState();
    if (shownAtMs === null) {
      return;
    }
    if (trials[0].kind === 'target') {
      haptics.playHit();
    }
    endTrial(getActiveMs() - shownAtMs);
  };

  return {
    kind: game.shownAtMs === null ? null : game.trials[0].kind,
    trialIndex: game.trialIndex,
    wasCorrect: game.wasCorrect,
    recordTap,
  };
};
