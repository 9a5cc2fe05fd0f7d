import {HAND_MOVEMENTS} from './figure/handPoses.js';
import {computeMetrics, createTally, recordResult} from './tally.js';

/**
 * Returns the rules of a paced exercise. `getParameters` receives the level's
 * index from 0 and returns:
 * - movements: what the sets practise, in rotation
 * - repetitionsPerSet
 * - moveMs: the time to the end position, and again for the way back
 * - holdMs: the time in the end position
 * - relaxMs: the time between two repetitions
 * - restMs: the time between two sets
 */
const createRules = getParameters => ({
  getLevelParameters: level => getParameters(level - 1),
  createTally,
  recordResult,
  computeMetrics,
});

export const tableSlides = createRules(index => ({
  movements: ['tableSlide'],
  repetitionsPerSet: 5 + index,
  moveMs: 2500,
  holdMs: 1000 * [1, 1, 2, 2, 3, 3, 4, 5][index],
  relaxMs: 1000,
  restMs: 30000 - 2000 * index,
}));

export const mirrorTherapy = createRules(index => ({
  movements: HAND_MOVEMENTS.slice(0, [1, 2, 2, 3, 3, 4, 5, 5][index]),
  repetitionsPerSet: 6,
  moveMs: 2000,
  holdMs: 1000 * [1, 1, 2, 2, 3, 3, 3, 5][index],
  relaxMs: 1000,
  restMs: 15000,
}));

export const seatedMarching = createRules(index => ({
  movements: ['march'],
  repetitionsPerSet: 8 + 4 * index,
  moveMs: 1400 - 100 * index,
  holdMs: 0,
  relaxMs: 0,
  restMs: 30000 - 2000 * index,
}));

export const kneeExtension = createRules(index => ({
  movements: ['kneeExtension'],
  repetitionsPerSet: 5 + index,
  moveMs: 2000,
  holdMs: 1000 * [1, 1, 2, 2, 3, 3, 4, 5][index],
  relaxMs: 1000,
  restMs: 30000 - 2000 * index,
}));

export const sitToStand = createRules(index => ({
  movements: ['sitToStand'],
  repetitionsPerSet: 3 + index,
  moveMs: 3500,
  holdMs: 2000,
  relaxMs: 1500,
  restMs: 65000 - 5000 * index,
}));
