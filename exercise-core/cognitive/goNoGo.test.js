import {range} from 'd3-array';

import {createRandom, goNoGo} from '../index.js';
import {
  getCatalogueEntry,
  getRaiseThreshold,
  listLevels,
} from '../testing/catalogue.js';

const RAISE_THRESHOLD = getRaiseThreshold('go-no-go');
const LEVELS = listLevels('go-no-go');

// A player is the reaction time in ms to each kind of stimulus.
const slowPlayer = {target: 2500, similar: 2500, different: Infinity};
const impulsivePlayer = {target: 200, similar: 200, different: 200};
const idlePlayer = {target: Infinity, similar: Infinity, different: Infinity};

const simulateTally = (player, level, blockCount = 10) => {
  const random = createRandom(7);
  const {visibleMs} = goNoGo.getLevelParameters(level);
  return range(blockCount)
    .flatMap(() => goNoGo.createBlock({level, random}))
    .map(({kind}) => ({
      kind,
      reactionTimeMs: player[kind] < visibleMs ? player[kind] : null,
    }))
    .reduce(goNoGo.recordResult, goNoGo.createTally());
};

const simulateSession = (player, level) =>
  goNoGo.computeMetrics(simulateTally(player, level));

it('lets a slow player reach the raise threshold at level 1', () => {
  expect(simulateSession(slowPlayer, 1).score).toBeGreaterThanOrEqual(
    RAISE_THRESHOLD,
  );
});

it('scores a slow player below the raise threshold at level 10', () => {
  expect(simulateSession(slowPlayer, 10).score).toBeLessThan(RAISE_THRESHOLD);
});

it('scores tapping on every picture 0', () => {
  expect(simulateSession(impulsivePlayer, 1)).toEqual({
    score: 0,
    repetitionCount: 70,
    reactionTimeMs: 200,
    omissionCount: 0,
    falseAlarmCount: 30,
  });
});

it('scores doing nothing 0 and omits the reaction time', () => {
  expect(simulateSession(idlePlayer, 1)).toEqual({
    score: 0,
    repetitionCount: 0,
    omissionCount: 70,
    falseAlarmCount: 0,
  });
});

it('records the metrics that the catalogue lists', () => {
  expect(Object.keys(simulateSession(slowPlayer, 1))).toEqual(
    getCatalogueEntry('go-no-go').metrics,
  );
});

it('keeps the tally of 60 minutes under 1 KB', () => {
  const tally = simulateTally(impulsivePlayer, 10, 400);

  expect(JSON.stringify(tally).length).toBeLessThan(1000);
});

it.each([
  ['different', 1],
  ['similar', 10],
])('has only %s distractors at level %i', (kind, level) => {
  const block = goNoGo.createBlock({level, random: createRandom(7)});

  expect(new Set(block.map(trial => trial.kind))).toEqual(
    new Set(['target', kind]),
  );
});

it.each(LEVELS.slice(1))('is faster at level %i than below', level => {
  expect(goNoGo.getLevelParameters(level).visibleMs).toBeLessThan(
    goNoGo.getLevelParameters(level - 1).visibleMs,
  );
});
