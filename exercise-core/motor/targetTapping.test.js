import {randomNormal} from 'd3-random';

import {createRandom, isInsideCircle, targetTapping} from '../index.js';
import {PHONE_AREA, computeMinMargin} from '../testing/areas.js';
import {
  getCatalogueEntry,
  getRaiseThreshold,
  listLevels,
} from '../testing/catalogue.js';

const RAISE_THRESHOLD = getRaiseThreshold('target-tapping');
const LEVELS = listLevels('target-tapping');
const SESSION_DURATION_MS = 10 * 60 * 1000;

const shakyPlayer = {
  touchIntervalMs: 3000,
  getTouchPoint: (target, random) => {
    const getError = randomNormal.source(random)(0, 35);
    return {x: target.x + getError(), y: target.y + getError()};
  },
};

const randomPlayer = {
  touchIntervalMs: 200,
  getTouchPoint: (target, random) => ({
    x: random() * PHONE_AREA.width,
    y: random() * PHONE_AREA.height,
  }),
};

const idlePlayer = {touchIntervalMs: Infinity};

const simulateTrial = ({player, target, visibleMs, random}) => {
  const touches = [];
  const {touchIntervalMs} = player;
  for (
    let elapsedMs = touchIntervalMs;
    elapsedMs < visibleMs;
    elapsedMs += touchIntervalMs
  ) {
    touches.push({...player.getTouchPoint(target, random), elapsedMs});
    if (isInsideCircle(touches.at(-1), target)) {
      return {touches, durationMs: elapsedMs};
    }
  }
  return {touches, durationMs: visibleMs};
};

const simulateSession = (player, level) => {
  const random = createRandom(7);
  const {visibleMs} = targetTapping.getLevelParameters(level);
  let tally = targetTapping.createTally();
  let origin = null;
  let elapsedMs = 0;
  while (elapsedMs < SESSION_DURATION_MS) {
    const target = targetTapping.createTarget({
      level,
      random,
      area: PHONE_AREA,
      previousTarget: origin,
    });
    const {touches, durationMs} = simulateTrial({
      player,
      target,
      visibleMs,
      random,
    });
    tally = targetTapping.recordResult(tally, {target, origin, touches});
    origin = target;
    elapsedMs += durationMs;
  }
  return targetTapping.computeMetrics(tally);
};

it('lets a slow, shaky player reach the raise threshold at level 1', () => {
  expect(simulateSession(shakyPlayer, 1).score).toBeGreaterThanOrEqual(
    RAISE_THRESHOLD,
  );
});

it('gives a slow, shaky player over 150 repetitions in 10 minutes', () => {
  expect(simulateSession(shakyPlayer, 1).repetitionCount).toBeGreaterThan(150);
});

it('scores a slow, shaky player below the raise threshold at level 10', () => {
  expect(simulateSession(shakyPlayer, 10).score).toBeLessThan(RAISE_THRESHOLD);
});

it('scores tapping everywhere below 50', () => {
  expect(simulateSession(randomPlayer, 1).score).toBeLessThan(50);
});

it('scores doing nothing 0 and omits the timed metrics', () => {
  expect(simulateSession(idlePlayer, 1)).toEqual({
    score: 0,
    repetitionCount: 0,
    accuracyPercent: 0,
  });
});

it('records the metrics that the catalogue lists', () => {
  expect(Object.keys(simulateSession(shakyPlayer, 1))).toEqual(
    getCatalogueEntry('target-tapping').metrics,
  );
});

it.each(LEVELS.slice(1))(
  'has a smaller target at level %i than below',
  level => {
    const {getLevelParameters} = targetTapping;

    expect(getLevelParameters(level).diameter).toBeLessThan(
      getLevelParameters(level - 1).diameter,
    );
  },
);

it.each(LEVELS)('keeps targets inside a phone at level %i', level => {
  const random = createRandom(level);

  const targets = Array.from({length: 100}, () =>
    targetTapping.createTarget({
      level,
      random,
      area: PHONE_AREA,
      previousTarget: {x: 0, y: 0},
    }),
  );

  expect(computeMinMargin(targets, PHONE_AREA)).toBeGreaterThan(0);
});
