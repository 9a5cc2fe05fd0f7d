import {least} from 'd3-array';

import {computeDistance, isInsideCircle} from '../geometry.js';
import {interpolateLevel} from '../levels.js';
import {pickNumber} from '../random.js';
import {buildMetrics, computeMean, computePercent} from '../scoring.js';
import {computeThroughput} from './throughput.js';

const POSITION_CANDIDATE_COUNT = 16;
const EDGE_MARGIN_DP = 8;
const THROUGHPUT_SEQUENCE_LENGTH = 10;
// Indexed by the misses before the hit, so that tapping everywhere earns little.
const CREDIT_BY_MISS_COUNT = [1, 0.6, 0.3];

export const getLevelParameters = level => ({
  diameter: interpolateLevel(level, {easiest: 190, hardest: 40}),
  distanceShare: interpolateLevel(level, {easiest: 0.3, hardest: 0.65}),
  visibleMs: interpolateLevel(level, {easiest: 10000, hardest: 900}),
});

/** Returns a target {x, y, diameter} in `area`, away from `previousTarget`. */
export const createTarget = ({level, random, area, previousTarget}) => {
  const parameters = getLevelParameters(level);
  const maxDiameter = Math.min(area.width, area.height) - 2 * EDGE_MARGIN_DP;
  const diameter = Math.min(parameters.diameter, maxDiameter);
  if (!previousTarget) {
    return {x: area.width / 2, y: area.height / 2, diameter};
  }

  const inset = diameter / 2 + EDGE_MARGIN_DP;
  const candidates = Array.from({length: POSITION_CANDIDATE_COUNT}, () => ({
    x: pickNumber(random, inset, area.width - inset),
    y: pickNumber(random, inset, area.height - inset),
    diameter,
  }));
  const distance = Math.max(
    diameter,
    parameters.distanceShare * Math.hypot(area.width, area.height),
  );
  return least(candidates, candidate =>
    Math.abs(computeDistance(previousTarget, candidate) - distance),
  );
};

export const createTally = () => ({
  targetCount: 0,
  hitCount: 0,
  firstTouchHitCount: 0,
  creditSum: 0,
  hitTimeSumMs: 0,
  throughput: {sequence: [], sum: 0, count: 0},
});

const recordMovement = (throughput, movement) => {
  const sequence = [...throughput.sequence, movement];
  if (sequence.length < THROUGHPUT_SEQUENCE_LENGTH) {
    return {...throughput, sequence};
  }
  const value = computeThroughput(sequence);
  return Number.isFinite(value)
    ? {sequence: [], sum: throughput.sum + value, count: throughput.count + 1}
    : {...throughput, sequence: []};
};

/**
 * Records one target. `touches` are {x, y, elapsedMs} since it appeared, and
 * end with the hit, if any. `origin` is the previous target if that was hit.
 */
export const recordResult = (tally, {target, origin, touches}) => {
  const nextTally = {...tally, targetCount: tally.targetCount + 1};
  const missCount = touches.findIndex(touch => isInsideCircle(touch, target));
  if (missCount >= 0) {
    nextTally.hitCount += 1;
    nextTally.firstTouchHitCount += missCount === 0 ? 1 : 0;
    nextTally.creditSum += CREDIT_BY_MISS_COUNT[missCount] ?? 0;
    nextTally.hitTimeSumMs += touches[missCount].elapsedMs;
  }
  if (origin && touches.length > 0) {
    nextTally.throughput = recordMovement(tally.throughput, {
      from: origin,
      to: target,
      selection: touches[0],
      movementTimeMs: touches[0].elapsedMs,
    });
  }
  return nextTally;
};

export const computeMetrics = tally =>
  buildMetrics({
    score: computePercent(tally.creditSum, tally.targetCount),
    repetitionCount: tally.hitCount,
    accuracyPercent: computePercent(
      tally.firstTouchHitCount,
      tally.targetCount,
    ),
    movementTimeMs: computeMean(tally.hitTimeSumMs, tally.hitCount),
    throughputBitsPerSec: computeMean(
      tally.throughput.sum,
      tally.throughput.count,
    ),
  });
