import {useEffect, useEffectEvent} from 'react';

/**
 * Calls `onTimeout` when the player's active time reaches `deadlineMs`, so a
 * pause postpones it. A null `deadlineMs` sets no timeout.
 */
export const useActiveTimeout = (
  {deadlineMs, isPaused, getActiveMs},
  onTimeout,
) => {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (isPaused || deadlineMs === null) {
      return;
    }
    const timer = setTimeout(() => handleTimeout(), deadlineMs - getActiveMs());
    return () => clearTimeout(timer);
  }, [deadlineMs, isPaused, getActiveMs]);
};
