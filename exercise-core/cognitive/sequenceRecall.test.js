import {range} from 'd3-array';

import {createRandom, fitGrid, pickItem, sequenceRecall} from '../index.js';
import {PHONE_BOARD} from '../testing/areas.js';
import {
  getCatalogueEntry,
  getRaiseThreshold,
  listLevels,
} from '../testing/catalogue.js';

const RAISE_THRESHOLD = getRaiseThreshold('sequence-recall');
const LEVELS = listLevels('sequence-recall');

const {
  computeMetrics,
  createSequence,
  createTally,
  getLevelParameters,
  recordResult,
} = sequenceRecall;

/** Simulates a player who remembers the first `span` steps and guesses the rest. */
const simulateTally = ({span, level, sequenceCount = 60}) => {
  const random = createRandom(7);
  const tileIndexes = range(getLevelParameters(level).tileCount);
  let tally = createTally();
  let correctStreak = 0;
  while (tally.sequenceCount < sequenceCount) {
    const sequence = createSequence({level, random, correctStreak});
    const answer = sequence.map((tileIndex, stepIndex) =>
      stepIndex < span ? tileIndex : pickItem(random, tileIndexes),
    );
    const outcome = sequenceRecall.evaluateAnswer({sequence, answer});
    tally = recordResult(tally, {sequence, answer});
    correctStreak = outcome === 'correct' ? correctStreak + 1 : 0;
  }
  return tally;
};

const simulateSession = player => computeMetrics(simulateTally(player));

it('lets a player with a span of 2 reach the raise threshold at level 1', () => {
  expect(simulateSession({span: 2, level: 1}).score).toBeGreaterThanOrEqual(
    RAISE_THRESHOLD,
  );
});

it('scores a player with a span of 2 below the raise threshold at level 10', () => {
  expect(simulateSession({span: 2, level: 10}).score).toBeLessThan(
    RAISE_THRESHOLD,
  );
});

it('scores a player whose span is one short of the level below the raise threshold', () => {
  expect(simulateSession({span: 4, level: 7}).score).toBeLessThan(
    RAISE_THRESHOLD,
  );
});

it('scores tapping everywhere below 50', () => {
  expect(simulateSession({span: 0, level: 1}).score).toBeLessThan(50);
});

it('scores doing nothing 0 and omits the span', () => {
  expect(computeMetrics(createTally())).toEqual({score: 0, repetitionCount: 0});
});

it('records the metrics that the catalogue lists', () => {
  expect(Object.keys(simulateSession({span: 2, level: 1}))).toEqual(
    getCatalogueEntry('sequence-recall').metrics,
  );
});

it('adds one step for a player who keeps answering correctly', () => {
  expect(simulateSession({span: 9, level: 1}).longestSpan).toBe(3);
});

it('gives half credit for the steps before an error', () => {
  const tally = recordResult(createTally(), {
    sequence: [0, 1, 2, 3],
    answer: [0, 1, 3],
  });

  expect(computeMetrics(tally)).toEqual({
    score: 25,
    repetitionCount: 0,
    accuracyPercent: 0,
  });
});

it.each(LEVELS)('lights a new tile at every step of level %i', level => {
  const random = createRandom(level);

  const sequence = createSequence({level, random, correctStreak: 3});

  expect(new Set(sequence).size).toBe(
    getLevelParameters(level).sequenceLength + 1,
  );
});

it('keeps the tally of 60 minutes under 1 KB', () => {
  const tally = simulateTally({span: 2, level: 1, sequenceCount: 600});

  expect(JSON.stringify(tally).length).toBeLessThan(1000);
});

it.each(LEVELS.slice(1))('is faster at level %i than below', level => {
  expect(getLevelParameters(level).litMs).toBeLessThan(
    getLevelParameters(level - 1).litMs,
  );
});

it.each(LEVELS)('leaves each tile 100 dp on a phone at level %i', level => {
  const grid = fitGrid(getLevelParameters(level).tileCount, PHONE_BOARD);

  expect(Math.min(grid.cellWidth, grid.cellHeight)).toBeGreaterThanOrEqual(100);
});
