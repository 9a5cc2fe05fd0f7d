import {mean, range} from 'd3-array';

import {computeDistance, createRandom, reachAndDrag} from '../index.js';
import {PHONE_BOARD, TABLET_AREA, computeMinMargin} from '../testing/areas.js';
import {
  getCatalogueEntry,
  getRaiseThreshold,
  listLevels,
} from '../testing/catalogue.js';

const RAISE_THRESHOLD = getRaiseThreshold('reach-and-drag');
const LEVELS = listLevels('reach-and-drag');
const SAMPLE_INTERVAL_MS = 20;
const TREMOR_PERIOD_MS = 200;

const createStroke = ({from, to, durationMs, tremorDp = 0, startMs = 0}) =>
  range(0, durationMs + 1, SAMPLE_INTERVAL_MS).map(elapsedMs => {
    const share = (1 - Math.cos((Math.PI * elapsedMs) / durationMs)) / 2;
    const tremor =
      tremorDp * Math.sin((2 * Math.PI * elapsedMs) / TREMOR_PERIOD_MS);
    return {
      x: from.x + share * (to.x - from.x) + tremor,
      y: from.y + share * (to.y - from.y),
      timeMs: startMs + elapsedMs,
    };
  });

const createSteadyDrag = ({object, target}) => [
  createStroke({from: object, to: target, durationMs: 800}),
];

const createShakyDrag = ({object, target}) => [
  createStroke({from: object, to: target, durationMs: 4000, tremorDp: 5}),
];

const createRandomDrag = ({object, target}, random) => {
  const detours = range(4).map(() => ({
    x: random() * TABLET_AREA.width,
    y: random() * TABLET_AREA.height,
  }));
  return [
    [object, ...detours, target].map((point, index) => ({
      ...point,
      timeMs: 300 * index,
    })),
  ];
};

const listTrials = ({level, area = TABLET_AREA, trialCount = 100}) => {
  const random = createRandom(level);
  return range(trialCount).map(() =>
    reachAndDrag.createTrial({level, random, area, affectedSide: 'left'}),
  );
};

const simulateTally = (createDrag, level, trialCount = 20) => {
  const random = createRandom(7);
  return listTrials({level, trialCount})
    .map(trial => ({level, strokes: createDrag(trial, random)}))
    .reduce(reachAndDrag.recordResult, reachAndDrag.createTally());
};

const simulateSession = (createDrag, level) =>
  reachAndDrag.computeMetrics(simulateTally(createDrag, level));

it('lets a slow, shaky player reach the raise threshold at level 1', () => {
  expect(simulateSession(createShakyDrag, 1).score).toBeGreaterThanOrEqual(
    RAISE_THRESHOLD,
  );
});

it('scores a slow, shaky player below the raise threshold at level 10', () => {
  expect(simulateSession(createShakyDrag, 10).score).toBeLessThan(
    RAISE_THRESHOLD,
  );
});

it('scores dragging everywhere below 50', () => {
  expect(simulateSession(createRandomDrag, 1).score).toBeLessThan(50);
});

it('scores doing nothing 0 and omits the movement metrics', () => {
  expect(reachAndDrag.computeMetrics(reachAndDrag.createTally())).toEqual({
    score: 0,
    repetitionCount: 0,
  });
});

it('records the metrics that the catalogue lists', () => {
  expect(Object.keys(simulateSession(createSteadyDrag, 1))).toEqual(
    getCatalogueEntry('reach-and-drag').metrics,
  );
});

it('rates a shaky drag as less smooth than a steady one', () => {
  expect(simulateSession(createShakyDrag, 1).smoothnessSparc).toBeLessThan(
    simulateSession(createSteadyDrag, 1).smoothnessSparc,
  );
});

it('omits the smoothness of movements under 250 ms', () => {
  const createFastDrag = ({object, target}) => [
    createStroke({from: object, to: target, durationMs: 240}),
  ];

  expect(simulateSession(createFastDrag, 1)).not.toHaveProperty(
    'smoothnessSparc',
  );
});

it('excludes the rest after a drop from the movement time', () => {
  const corner = {x: 0, y: 0};
  const createInterruptedDrag = ({object, target}) => [
    createStroke({from: object, to: corner, durationMs: 600}),
    createStroke({from: corner, to: target, durationMs: 400, startMs: 9000}),
  ];

  expect(simulateSession(createInterruptedDrag, 1).movementTimeMs).toBe(1000);
});

it('keeps the tally of 60 minutes under 2 KB', () => {
  const tally = simulateTally(createShakyDrag, 5, 720);

  expect(JSON.stringify(tally).length).toBeLessThan(2000);
});

it.each([
  [0.5, 1],
  [0.8, 10],
])(
  'puts %p of the targets on the affected side at level %i',
  (share, level) => {
    const trials = listTrials({level, trialCount: 500});

    expect(
      mean(trials, ({target}) => (target.x < TABLET_AREA.width / 2 ? 1 : 0)),
    ).toBeCloseTo(share, 1);
  },
);

it.each(LEVELS.slice(1))('shrinks the target on a phone at level %i', level => {
  const getDiameter = trialLevel =>
    listTrials({level: trialLevel, area: PHONE_BOARD, trialCount: 1})[0].target
      .diameter;

  expect(getDiameter(level)).toBeLessThan(getDiameter(level - 1));
});

it.each(LEVELS)('keeps trials inside a phone at level %i', level => {
  const circles = listTrials({level, area: PHONE_BOARD}).flatMap(Object.values);

  expect(computeMinMargin(circles, PHONE_BOARD)).toBeGreaterThan(0);
});

it('keeps the largest object clear of its target on a phone', () => {
  const gaps = listTrials({level: 1, area: PHONE_BOARD}).map(
    ({object, target}) =>
      computeDistance(object, target) - (object.diameter + target.diameter) / 2,
  );

  expect(Math.min(...gaps)).toBeGreaterThan(0);
});
