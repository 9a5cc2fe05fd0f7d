/**
 * How each metric of the catalogue is shown. `better` is the direction of
 * improvement: higher, lower, or toward zero. A stored value is multiplied by
 * `scale` to give `unit`. `range` is set for a metric with fixed limits.
 */
const PERCENT = {
  unit: 'percent',
  better: 'higher',
  decimalCount: 0,
  range: [0, 100],
};
const SECONDS = {
  unit: 'seconds',
  better: 'lower',
  decimalCount: 1,
  scale: 0.001,
};
const SUCCESS_COUNT = {unit: 'count', better: 'higher', decimalCount: 0};
const ERROR_COUNT = {unit: 'count', better: 'lower', decimalCount: 0};

export const METRICS = {
  score: {...PERCENT, unit: 'points'},
  repetitionCount: SUCCESS_COUNT,
  accuracyPercent: PERCENT,
  movementTimeMs: SECONDS,
  throughputBitsPerSec: {
    unit: 'bitsPerSecond',
    better: 'higher',
    decimalCount: 1,
  },
  insideCorridorPercent: PERCENT,
  meanDeviationDp: {unit: 'dp', better: 'lower', decimalCount: 1},
  pathEfficiencyPercent: PERCENT,
  smoothnessSparc: {unit: 'index', better: 'higher', decimalCount: 2},
  completedSetCount: SUCCESS_COUNT,
  leftOmissionCount: ERROR_COUNT,
  rightOmissionCount: ERROR_COUNT,
  centerOfCancellation: {unit: 'index', better: 'zero', decimalCount: 2},
  reactionTimeMs: {...SECONDS, decimalCount: 2},
  omissionCount: ERROR_COUNT,
  falseAlarmCount: ERROR_COUNT,
  pairCount: SUCCESS_COUNT,
  avoidableErrorCount: ERROR_COUNT,
  longestSpan: SUCCESS_COUNT,
  selfScorePercent: PERCENT,
  listenedPromptCount: ERROR_COUNT,
  uncuedNamingPercent: PERCENT,
  meanCueCount: {...ERROR_COUNT, decimalCount: 1},
  responseTimeMs: SECONDS,
};

// The app counts these itself, also in an exercise that the patient scores.
const ALWAYS_MEASURED_NAMES = ['listenedPromptCount', 'meanCueCount'];

export const isSelfReportedMetric = (exercise, name) =>
  exercise.isSelfScored && !ALWAYS_MEASURED_NAMES.includes(name);

/** Returns a stored value in its display unit, rounded as it is shown. */
export const scaleMetric = (name, storedValue) => {
  const {scale = 1, decimalCount} = METRICS[name];
  return Number((storedValue * scale).toFixed(decimalCount));
};

/** Compares two stored values as they are shown. `difference` is in the display unit. */
export const compareMetric = (name, storedValue, previousStoredValue) => {
  const value = scaleMetric(name, storedValue);
  const previousValue = scaleMetric(name, previousStoredValue);
  const improvements = {
    higher: value > previousValue,
    lower: value < previousValue,
    zero: Math.abs(value) < Math.abs(previousValue),
  };
  return {
    difference: value - previousValue,
    isImproved: improvements[METRICS[name].better],
  };
};
