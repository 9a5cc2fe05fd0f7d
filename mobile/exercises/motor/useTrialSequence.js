import {useEffect, useState} from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {useServices} from '../../src/context/ServicesContext';
import {useActiveTimeout} from '../shared/useActiveTimeout';

const SUCCESS_DURATION_MS = 650;
const FADE_DURATION_MS = 200;

/**
 * Shows a completed trial for a moment, then fades in the next one.
 * `createTrial` receives the previous trial, and `onTrialChange` the new one.
 */
export const useTrialSequence = (
  {isPaused, getActiveMs, onRestPoint},
  {createTrial, onTrialChange},
) => {
  const {haptics} = useServices();
  const [trial, setTrial] = useState(() => createTrial(null));
  const [deadlineMs, setDeadlineMs] = useState(null);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(() => {
    opacity.value = withTiming(1, {duration: FADE_DURATION_MS});
  }, [trial, opacity]);

  useActiveTimeout({deadlineMs, isPaused, getActiveMs}, () => {
    const nextTrial = createTrial(trial);
    // Hides the frames in which shared values are ahead of React.
    opacity.value = 0;
    onTrialChange(nextTrial);
    setTrial(nextTrial);
    setDeadlineMs(null);
    onRestPoint();
  });

  const completeTrial = () => {
    haptics.playHit();
    setDeadlineMs(getActiveMs() + SUCCESS_DURATION_MS);
  };

  return {trial, isComplete: deadlineMs !== null, completeTrial, fadeStyle};
};
