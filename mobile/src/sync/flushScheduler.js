const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/**
 * Runs `flushUploads` one call at a time, and repeats it with exponential
 * backoff while it fails or reports remaining entries.
 */
export const createFlushScheduler = flushUploads => {
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer;
  let isActive = false;
  let isFlushing = false;
  let isFlushRequested = false;

  const runFlush = async () => {
    isFlushRequested = false;
    isFlushing = true;
    const [outcome] = await Promise.allSettled([flushUploads()]);
    isFlushing = false;

    if (isFlushRequested) {
      requestFlush();
    } else if (isActive && outcome.value !== 0) {
      retryTimer = setTimeout(runFlush, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  };

  /** Flushes now, or directly after the running flush, and resets the backoff. */
  const requestFlush = () => {
    clearTimeout(retryTimer);
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    isFlushRequested = true;
    if (isActive && !isFlushing) {
      runFlush();
    }
  };

  return {
    requestFlush,
    start: () => {
      isActive = true;
      requestFlush();
    },
    stop: () => {
      isActive = false;
      clearTimeout(retryTimer);
    },
  };
};
