const MIN_SESSION_DURATION_SEC = 30;
const MIN_ALERT_PAIN = 7;

export const isLongEnough = ({durationSec}) =>
  durationSec >= MIN_SESSION_DURATION_SEC;

/** Tells whether an exercise's end leads to the ratings. A painful stop always does. */
export const isRateable = ({durationSec, isPainful = false}) =>
  isPainful || isLongEnough({durationSec});

export const isHighPain = ({pain}) => pain >= MIN_ALERT_PAIN;

/**
 * Returns the session before `session` with the same exercise and device.
 * `sessions` is ordered oldest first.
 */
export const findPreviousSession = (sessions, session) =>
  sessions.findLast(
    candidate =>
      candidate.id !== session.id &&
      candidate.exerciseId === session.exerciseId &&
      candidate.device === session.device &&
      Date.parse(candidate.startedAt) <= Date.parse(session.startedAt),
  );

/** Rounds a half minute up, so that the shortest session, 30 s, shows as 1. */
export const convertToMinutes = durationSec => Math.round(durationSec / 60);

/** Rounds a half minute down, so that done and remaining minutes add up to the plan's. */
export const convertToRemainingMinutes = remainingSec =>
  Math.floor((remainingSec + 29) / 60);
