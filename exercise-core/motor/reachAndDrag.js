import {least, median, range, sum} from 'd3-array';

import {computeDistance} from '../geometry.js';
import {interpolateLevel} from '../levels.js';
import {pickNumber} from '../random.js';
import {buildMetrics, computeMean, computePercent} from '../scoring.js';
import {computePathEfficiency} from './pathEfficiency.js';
import {computeSparc, computeSpeedProfile} from './sparc.js';

const POSITION_CANDIDATE_COUNT = 96;
const EDGE_MARGIN_DP = 10;
// Leaves a distance to travel between the object and the target on a phone.
const MAX_DIAMETER_SHARE_OF_LONG_SIDE = 0.36;
const MIN_GAP_DP = 40;
const OBJECT_SHARE_OF_TARGET = 0.82;
const SPARC_SAMPLE_RATE_HZ = 60;
const MIN_SPARC_DURATION_MS = 250;

/** An object that is held inside the target for this long is placed. */
export const DWELL_MS = 400;

/** `maxDiameter` limits the target at level 1, and the levels above shrink from there. */
export const getLevelParameters = (level, maxDiameter = Infinity) => ({
  targetDiameter: interpolateLevel(level, {
    easiest: Math.min(230, maxDiameter),
    hardest: 60,
  }),
  distanceShare: interpolateLevel(level, {easiest: 0.3, hardest: 0.75}),
  affectedSideShare: interpolateLevel(level, {easiest: 0.5, hardest: 0.8}),
  fullCreditEfficiency: interpolateLevel(level, {easiest: 0.6, hardest: 0.97}),
  fullCreditTimeMs: interpolateLevel(level, {easiest: 8000, hardest: 900}),
});

const pickTargetSide = ({random, affectedSide, affectedSideShare}) => {
  const leftShares = {left: affectedSideShare, right: 1 - affectedSideShare};
  return random() < (leftShares[affectedSide] ?? 0.5) ? 'left' : 'right';
};

/** Returns a circle in `area`, with its centre on `side` if that is given. */
const pickCircle = ({random, area, diameter, side}) => {
  const inset = diameter / 2 + EDGE_MARGIN_DP;
  const minX = side === 'right' ? area.width / 2 : inset;
  const maxX = side === 'left' ? area.width / 2 : area.width - inset;
  return {
    x: pickNumber(random, minX, maxX),
    y: pickNumber(random, inset, area.height - inset),
    diameter,
  };
};

/** Returns {object, target}: two circles {x, y, diameter} in `area`. */
export const createTrial = ({level, random, area, affectedSide}) => {
  const maxDiameter = Math.min(
    Math.min(area.width, area.height) - 2 * EDGE_MARGIN_DP,
    Math.max(area.width, area.height) * MAX_DIAMETER_SHARE_OF_LONG_SIDE,
  );
  const {targetDiameter, distanceShare, affectedSideShare} = getLevelParameters(
    level,
    maxDiameter,
  );
  const objectDiameter = targetDiameter * OBJECT_SHARE_OF_TARGET;
  const side = pickTargetSide({random, affectedSide, affectedSideShare});
  const candidates = range(POSITION_CANDIDATE_COUNT).map(() => ({
    object: pickCircle({random, area, diameter: objectDiameter}),
    target: pickCircle({random, area, diameter: targetDiameter, side}),
  }));
  const distance = Math.max(
    (objectDiameter + targetDiameter) / 2 + MIN_GAP_DP,
    distanceShare * Math.hypot(area.width, area.height),
  );
  return least(candidates, ({object, target}) =>
    Math.abs(computeDistance(object, target) - distance),
  );
};

export const createTally = () => ({
  placedCount: 0,
  creditSum: 0,
  efficiencySum: 0,
  movementTimeSumMs: 0,
  // Counts per value with two decimals give the median in bounded space.
  sparcHistogram: {},
});

const computeDurationMs = stroke => stroke.at(-1).timeMs - stroke[0].timeMs;

const recordSmoothness = (histogram, stroke) => {
  if (computeDurationMs(stroke) < MIN_SPARC_DURATION_MS) {
    return histogram;
  }
  const speedProfile = computeSpeedProfile(stroke, SPARC_SAMPLE_RATE_HZ);
  const bin = computeSparc(speedProfile, SPARC_SAMPLE_RATE_HZ)?.toFixed(2);
  return bin ? {...histogram, [bin]: (histogram[bin] ?? 0) + 1} : histogram;
};

/**
 * Records one placed object. Each of `strokes` holds the object's positions
 * {x, y, z?, timeMs} from a pick-up to the next drop.
 */
export const recordResult = (tally, {level, strokes}) => {
  const efficiency = computePathEfficiency(strokes.flat());
  if (efficiency === null) {
    return tally;
  }
  const {fullCreditEfficiency, fullCreditTimeMs} = getLevelParameters(level);
  const movementTimeMs = sum(strokes, computeDurationMs);
  const credit =
    Math.min(1, efficiency / fullCreditEfficiency) *
    Math.min(1, fullCreditTimeMs / movementTimeMs);
  return {
    placedCount: tally.placedCount + 1,
    creditSum: tally.creditSum + credit,
    efficiencySum: tally.efficiencySum + efficiency,
    movementTimeSumMs: tally.movementTimeSumMs + movementTimeMs,
    sparcHistogram: strokes.reduce(recordSmoothness, tally.sparcHistogram),
  };
};

const computeHistogramMedian = histogram =>
  median(
    Object.entries(histogram).flatMap(([value, count]) =>
      Array(count).fill(Number(value)),
    ),
  );

export const computeMetrics = tally =>
  buildMetrics({
    score: computePercent(tally.creditSum, tally.placedCount),
    repetitionCount: tally.placedCount,
    pathEfficiencyPercent: computePercent(
      tally.efficiencySum,
      tally.placedCount,
    ),
    smoothnessSparc: computeHistogramMedian(tally.sparcHistogram),
    movementTimeMs: computeMean(tally.movementTimeSumMs, tally.placedCount),
  });
