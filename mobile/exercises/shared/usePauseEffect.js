import {useEffect, useEffectEvent} from 'react';

/** Calls `onPause` when a pause or a rest covers the exercise. */
export const usePauseEffect = (isPaused, onPause) => {
  const handlePause = useEffectEvent(onPause);

  useEffect(() => {
    if (isPaused) {
      handlePause();
    }
  }, [isPaused]);
};
