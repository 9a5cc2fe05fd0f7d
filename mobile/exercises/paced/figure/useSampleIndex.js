import {getPacedPosition} from 'exercise-core';
import {useEffect} from 'react';
import {
  Easing,
  ReduceMotion,
  cancelAnimation,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {getSampleIndex} from './tracks';

/** Returns the figure's index in its tracks, as a shared value that follows the active time. */
export const useSampleIndex = (
  {name, set, startMs},
  {isPaused, getActiveMs},
) => {
  const elapsedMs = useSharedValue(0);
  const isMoving = name === 'movement';

  useEffect(() => {
    const fromMs = isMoving
      ? Math.min(getActiveMs() - startMs, set.durationMs)
      : 0;
    elapsedMs.value = fromMs;
    if (isMoving && !isPaused) {
      elapsedMs.value = withTiming(set.durationMs, {
        duration: set.durationMs - fromMs,
        easing: Easing.linear,
        // The movement is the instruction, not a decoration.
        reduceMotion: ReduceMotion.Never,
      });
    }
    return () => cancelAnimation(elapsedMs);
  }, [elapsedMs, getActiveMs, isMoving, isPaused, set, startMs]);

  return useDerivedValue(() =>
    getSampleIndex(getPacedPosition(set, elapsedMs.value)),
  );
};
