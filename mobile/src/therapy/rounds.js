const MIN_ROUND_DURATION_MS = 120000;
const MIN_REMAINING_MS_FOR_REST = 30000;

export const CHECKPOINT_INTERVAL_MS = 10000;

/** Whether a rest point at `activeMs` ends the round that began at `roundStartMs`. */
export const isRestDue = ({activeMs, roundStartMs, durationSec}) =>
  activeMs - roundStartMs >= MIN_ROUND_DURATION_MS &&
  durationSec * 1000 - activeMs >= MIN_REMAINING_MS_FOR_REST;
