/**
 * Levels, trials, scoring and metrics, shared by the app and the headset.
 *
 * Each exercise is a namespace with at least these functions:
 * - getLevelParameters(level)
 * - createTally(): the state of a session without results
 * - recordResult(tally, result): a new tally, whose size stays bounded
 * - computeMetrics(tally): the metrics that the catalogue lists for it
 */
export * from './geometry.js';
export * from './grid.js';
export * from './levels.js';
export * from './random.js';
export * from './scoring.js';
export * from './touches.js';
export * from './motor/index.js';
export * from './cognitive/index.js';
export * from './paced/index.js';
export * from './speech/index.js';
