const IDLE_TIMEOUT_MS = 60000;

/**
 * Measures active time on the monotonic clock. While input is
 * expected, time stops counting IDLE_TIMEOUT_MS after the last input.
 */
export const createActiveClock = () => {
  let accumulatedMs = 0;
  // The time of the last input or resume, or null while the clock is paused.
  let runningSinceMs = null;
  let isInputExpected = true;

  const getRunningMs = () =>
    runningSinceMs === null ? 0 : performance.now() - runningSinceMs;

  const isIdle = () => isInputExpected && getRunningMs() >= IDLE_TIMEOUT_MS;

  const getActiveMs = () =>
    accumulatedMs + (isIdle() ? IDLE_TIMEOUT_MS : getRunningMs());

  const setRunning = isRunning => {
    accumulatedMs = getActiveMs();
    runningSinceMs = isRunning ? performance.now() : null;
  };

  const recordInput = () => setRunning(runningSinceMs !== null);

  const setInputExpected = isExpected => {
    recordInput();
    isInputExpected = isExpected;
  };

  return {getActiveMs, isIdle, setRunning, recordInput, setInputExpected};
};
