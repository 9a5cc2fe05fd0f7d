import {deviation, mean} from 'd3-array';

import {computeDistance} from '../geometry.js';

// sqrt(2πe): the width that holds 96% of normally distributed end points.
const EFFECTIVE_WIDTH_FACTOR = 4.132731354;

/** Returns how far `selection` overshoots `to`, along the movement axis. */
const computeAxisError = ({from, to, selection}) =>
  ((selection.x - to.x) * (to.x - from.x) +
    (selection.y - to.y) * (to.y - from.y)) /
  computeDistance(from, to);

/**
 * Returns Fitts' throughput in bit/s for consecutive `trials` of
 * {from, to, selection, movementTimeMs}, or null if their errors do not vary.
 */
export const computeThroughput = trials => {
  const errors = trials.map(computeAxisError);
  const errorDeviation = deviation(errors);
  if (!errorDeviation) {
    return null;
  }
  const effectiveWidth = EFFECTIVE_WIDTH_FACTOR * errorDeviation;
  const effectiveAmplitude = mean(
    trials,
    ({from, to}, index) =>
      computeDistance(from, to) + errors[index] + (errors[index - 1] ?? 0),
  );
  const meanTimeSec = mean(trials, trial => trial.movementTimeMs) / 1000;
  return Math.log2(effectiveAmplitude / effectiveWidth + 1) / meanTimeSec;
};
