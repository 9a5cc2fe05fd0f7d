import {pairs, range} from 'd3-array';
import {randomNormal} from 'd3-random';

import {createRandom, pathTracing} from '../index.js';
import {PHONE_BOARD, computeMinMargin} from '../testing/areas.js';
import {
  getCatalogueEntry,
  getRaiseThreshold,
  listLevels,
} from '../testing/catalogue.js';

const RAISE_THRESHOLD = getRaiseThreshold('path-tracing');
const LEVELS = listLevels('path-tracing');
const STRAIGHT_PATH = {
  points: range(0, 501, 5).map(x => ({x, y: 0})),
  corridorWidth: 40,
};

const createExactTrace = ({points}) => points;

const createShakyTrace = ({points}, random) => {
  const getError = randomNormal.source(random)(0, 18);
  return [...points, ...Array(20).fill(points.at(-1))].map(({x, y}) => ({
    x: x + getError(),
    y: y + getError(),
  }));
};

const createRandomTrace = (path, random) =>
  range(300).map(() => ({
    x: random() * PHONE_BOARD.width,
    y: random() * PHONE_BOARD.height,
  }));

const simulateStroke = (path, points, intervalMs = 50) =>
  points.reduce(
    (stroke, point, index) =>
      stroke.isPathComplete
        ? stroke
        : pathTracing.advanceStroke(path, stroke, {
            ...point,
            timeMs: index * intervalMs,
          }),
    pathTracing.createStroke(0),
  );

const listPaths = (level, pathCount = 30) => {
  const random = createRandom(level);
  const paths = [];
  while (paths.length < pathCount) {
    const previousPath = paths.at(-1);
    paths.push(
      pathTracing.createPath({level, random, area: PHONE_BOARD, previousPath}),
    );
  }
  return paths;
};

const recordStrokes = strokes =>
  strokes.reduce(pathTracing.recordResult, pathTracing.createTally());

const scoreStrokes = strokes =>
  pathTracing.computeMetrics(recordStrokes(strokes));

const simulateSession = (createTrace, level) => {
  const random = createRandom(7);
  return scoreStrokes(
    listPaths(level).map(path =>
      simulateStroke(path, createTrace(path, random)),
    ),
  );
};

it('lets a slow, shaky player reach the raise threshold at level 1', () => {
  expect(simulateSession(createShakyTrace, 1).score).toBeGreaterThanOrEqual(
    RAISE_THRESHOLD,
  );
});

it('scores a slow, shaky player below the raise threshold at level 10', () => {
  expect(simulateSession(createShakyTrace, 10).score).toBeLessThan(
    RAISE_THRESHOLD,
  );
});

it('scores random traces below 50', () => {
  expect(simulateSession(createRandomTrace, 1).score).toBeLessThan(50);
});

it('scores tapping along the path 0', () => {
  const taps = range(0, 100, 10).map(markerIndex =>
    pathTracing.advanceStroke(
      STRAIGHT_PATH,
      pathTracing.createStroke(markerIndex),
      {...STRAIGHT_PATH.points[markerIndex + 10], timeMs: 0},
    ),
  );

  expect(scoreStrokes(taps).score).toBe(0);
});

it('scores doing nothing 0 and omits the movement metrics', () => {
  expect(scoreStrokes([])).toEqual({score: 0, repetitionCount: 0});
});

it('records the metrics that the catalogue lists', () => {
  expect(Object.keys(simulateSession(createShakyTrace, 1))).toEqual(
    getCatalogueEntry('path-tracing').metrics,
  );
});

it('measures the deviation from the centre line', () => {
  const points = STRAIGHT_PATH.points.map(({x}) => ({x, y: 12}));

  expect(
    scoreStrokes([simulateStroke(STRAIGHT_PATH, points)]).meanDeviationDp,
  ).toBe(12);
});

it('leaves the marker behind when the finger skips ahead', () => {
  const {points} = STRAIGHT_PATH;

  expect(
    simulateStroke(STRAIGHT_PATH, [points[2], points.at(-1)]).markerIndex,
  ).toBe(2);
});

it('counts at most 100 ms for a finger at rest', () => {
  const points = STRAIGHT_PATH.points.slice(0, 2);

  expect(simulateStroke(STRAIGHT_PATH, points, 30000).insideMs).toBe(100);
});

it('keeps the tally of 60 minutes under 1 KB', () => {
  const stroke = simulateStroke(STRAIGHT_PATH, STRAIGHT_PATH.points);

  const tally = recordStrokes(Array(720).fill(stroke));

  expect(JSON.stringify(tally).length).toBeLessThan(1000);
});

it('never picks a shape twice in a row', () => {
  expect(
    pairs(listPaths(1), (previous, path) => previous.shape === path.shape),
  ).not.toContain(true);
});

it.each(LEVELS)('scores exact traces 100 at level %i', level => {
  expect(simulateSession(createExactTrace, level)).toMatchObject({
    score: 100,
    repetitionCount: 30,
  });
});

it.each(LEVELS.slice(1))('narrows the path on a phone at level %i', level => {
  expect(listPaths(level, 1)[0].corridorWidth).toBeLessThan(
    listPaths(level - 1, 1)[0].corridorWidth,
  );
});

it.each(LEVELS)('keeps the marker inside a phone at level %i', level => {
  const circles = listPaths(level).flatMap(({points, markerDiameter}) =>
    points.map(point => ({...point, diameter: markerDiameter})),
  );

  expect(computeMinMargin(circles, PHONE_BOARD)).toBeGreaterThan(0);
});
