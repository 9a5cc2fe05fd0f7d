import {createDeck, createRandom} from '../../index.js';

/**
 * Returns the tally of `trialCount` trials. `playTrial({item, level, random})`
 * returns the results of one.
 */
export const simulateTally = (
  rules,
  {playTrial, level = 1, language = 'en', trialCount = 200},
) => {
  const random = createRandom(7);
  const deck = createDeck({pool: rules.getPool({language, level}), random});
  return Array.from({length: trialCount}, deck.drawItem)
    .flatMap(item => playTrial({item, level, random}))
    .reduce(rules.recordResult, rules.createTally());
};

export const simulateMetrics = (rules, options) =>
  rules.computeMetrics(simulateTally(rules, options));

export const computeResultMetrics = (rules, results) =>
  rules.computeMetrics(results.reduce(rules.recordResult, rules.createTally()));
