const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/**
 * Runs `flushChanges` one call at a time, and repeats it with exponential
 * backoff until it resolves to 0, the number of changes that remain unsent.
 */
export const createFlushScheduler = flushChanges => {
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer;
  let isActive = false;
  let isFlushing = false;
  let isFlushRequested = false;

  const runFlush = async () => {
    isFlushRequested = false;
    isFlushing = true;
    const [outcome] = await Promise.allSettled([flushChanges()]);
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
