import {interpolateLevel} from '../levels.js';
import {pickItem} from '../random.js';
import {buildMetrics, computeMean, computePercent} from '../scoring.js';
import {STEP_LENGTH_DP, findNearestStep, fitShape} from './tracingPath.js';
import {TRACING_SHAPES} from './tracingShapes.js';

const EDGE_MARGIN_DP = 12;
const MAX_CORRIDOR_SHARE_OF_SHORT_SIDE = 0.3;
const MIN_MARKER_DIAMETER_DP = 48;
const LEVEL_COUNT_PER_SHAPE = 3;
// Only this many steps around the marker are searched, so a shortcut does not advance it.
const SEARCH_WINDOW_SIZE = 100 / STEP_LENGTH_DP;
// The marker still follows a finger this far outside the corridor.
const FOLLOW_MARGIN_DP = 40;
// A finger at rest sends no samples, and must not collect time inside the corridor.
const MAX_SAMPLE_INTERVAL_MS = 100;

/** `maxWidth` limits the corridor at level 1, and the levels above narrow from there. */
export const getLevelParameters = (level, maxWidth = Infinity) => ({
  corridorWidth: interpolateLevel(level, {
    easiest: Math.min(170, maxWidth),
    hardest: 18,
  }),
});

/** Returns a path {shape, points, corridorWidth, markerDiameter} in `area`, unlike `previousPath`. */
export const createPath = ({level, random, area, previousPath}) => {
  const {corridorWidth} = getLevelParameters(
    level,
    Math.min(area.width, area.height) * MAX_CORRIDOR_SHARE_OF_SHORT_SIDE,
  );
  const markerDiameter = Math.max(corridorWidth, MIN_MARKER_DIAMETER_DP);
  const levelShapes = TRACING_SHAPES.filter(
    shape =>
      shape.level <= level && level < shape.level + LEVEL_COUNT_PER_SHAPE,
  );
  const shape = pickItem(
    random,
    levelShapes.filter(candidate => candidate !== previousPath?.shape),
  );
  const inset = markerDiameter / 2 + EDGE_MARGIN_DP;
  const points = fitShape({shape, area, inset});
  return {shape, points, corridorWidth, markerDiameter};
};

/** Returns the state of a finger that has just landed on the marker at `markerIndex`. */
export const createStroke = markerIndex => {
  'worklet';
  return {
    markerIndex,
    isInside: true,
    lastSampleMs: null,
    durationMs: 0,
    insideMs: 0,
    deviationSumDpMs: 0,
    stepCount: 0,
    insideStepCount: 0,
    isPathComplete: false,
  };
};

/**
 * Returns `stroke` after the finger moved to `sample` {x, y, timeMs}.
 * Measuring starts with the first sample inside the corridor.
 */
export const advanceStroke = ({points, corridorWidth}, stroke, sample) => {
  'worklet';
  const {index, distance} = findNearestStep({
    points,
    point: sample,
    centerIndex: stroke.markerIndex,
    windowSize: SEARCH_WINDOW_SIZE,
  });
  const isInside = distance <= corridorWidth / 2;
  if (stroke.lastSampleMs === null && !isInside) {
    return stroke;
  }
  const intervalMs = Math.min(
    sample.timeMs - (stroke.lastSampleMs ?? sample.timeMs),
    MAX_SAMPLE_INTERVAL_MS,
  );
  const isFollowed = distance <= corridorWidth / 2 + FOLLOW_MARGIN_DP;
  const stepCount = isFollowed ? Math.max(0, index - stroke.markerIndex) : 0;
  const markerIndex = stroke.markerIndex + stepCount;
  return {
    markerIndex,
    isInside,
    lastSampleMs: sample.timeMs,
    durationMs: stroke.durationMs + intervalMs,
    insideMs: stroke.insideMs + (isInside ? intervalMs : 0),
    deviationSumDpMs: stroke.deviationSumDpMs + distance * intervalMs,
    stepCount: stroke.stepCount + stepCount,
    insideStepCount: stroke.insideStepCount + (isInside ? stepCount : 0),
    isPathComplete:
      (points.length - 1 - markerIndex) * STEP_LENGTH_DP <= corridorWidth / 4,
  };
};

export const createTally = () => ({
  pathCount: 0,
  durationMs: 0,
  insideMs: 0,
  deviationSumDpMs: 0,
  stepCount: 0,
  insideStepCount: 0,
});

/** Records an ended stroke. One that did not move the marker is a tap or a resting hand. */
export const recordResult = (tally, stroke) =>
  stroke.stepCount === 0
    ? tally
    : {
        pathCount: tally.pathCount + (stroke.isPathComplete ? 1 : 0),
        durationMs: tally.durationMs + stroke.durationMs,
        insideMs: tally.insideMs + stroke.insideMs,
        deviationSumDpMs: tally.deviationSumDpMs + stroke.deviationSumDpMs,
        stepCount: tally.stepCount + stroke.stepCount,
        insideStepCount: tally.insideStepCount + stroke.insideStepCount,
      };

export const computeMetrics = tally => {
  const timePercent = computePercent(tally.insideMs, tally.durationMs);
  const lengthPercent = computePercent(tally.insideStepCount, tally.stepCount);
  return buildMetrics({
    score: tally.pathCount > 0 ? Math.min(timePercent ?? 0, lengthPercent) : 0,
    repetitionCount: tally.pathCount,
    insideCorridorPercent: timePercent,
    meanDeviationDp: computeMean(tally.deviationSumDpMs, tally.durationMs),
  });
};
