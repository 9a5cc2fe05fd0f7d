const FIRST_INTERVAL_MS = 250;
const MAX_INTERVAL_MS = 8000;

/**
 * Passes events to `onBatch(events)`. A single event goes at once. During a
 * burst, the interval between two batches doubles.
 */
export const createEventBatcher = onBatch => {
  let pendingEvents = [];
  let timer = null;

  const flushEvents = intervalMs => {
    const events = pendingEvents;
    pendingEvents = [];
    timer = null;
    if (events.length > 0) {
      const nextIntervalMs = Math.min(2 * intervalMs, MAX_INTERVAL_MS);
      timer = setTimeout(() => flushEvents(nextIntervalMs), intervalMs);
      onBatch(events);
    }
  };

  return {
    addEvent: event => {
      pendingEvents.push(event);
      if (timer === null) {
        flushEvents(FIRST_INTERVAL_MS);
      }
    },
    stop: () => clearTimeout(timer),
  };
};
