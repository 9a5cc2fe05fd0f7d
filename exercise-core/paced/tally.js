import {buildMetrics, computePercent} from '../scoring.js';

export const createTally = () => ({
  pacedCount: 0,
  confirmedCount: 0,
  completedSetCount: 0,
});

/**
 * Records one set, of whose `pacedCount` repetitions the patient confirmed
 * `confirmedCount`. An interrupted set is not recorded, so it cannot lower the score.
 */
export const recordResult = (tally, {pacedCount, confirmedCount}) => ({
  pacedCount: tally.pacedCount + pacedCount,
  confirmedCount: tally.confirmedCount + confirmedCount,
  completedSetCount:
    tally.completedSetCount + (confirmedCount === pacedCount ? 1 : 0),
});

export const computeMetrics = tally =>
  buildMetrics({
    score: computePercent(tally.confirmedCount, tally.pacedCount),
    repetitionCount: tally.confirmedCount,
    completedSetCount: tally.completedSetCount,
  });
