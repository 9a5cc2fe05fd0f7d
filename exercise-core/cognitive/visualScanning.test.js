import {cross, range} from 'd3-array';

import {computeDistance, createRandom, visualScanning} from '../index.js';
import {PHONE_BOARD, computeMinMargin} from '../testing/areas.js';
import {
  getCatalogueEntry,
  getRaiseThreshold,
  listLevels,
} from '../testing/catalogue.js';

const RAISE_THRESHOLD = getRaiseThreshold('visual-scanning');
const LEVELS = listLevels('visual-scanning');
const SLOW_INSPECTION_MS = 3000;

const isTarget = item => item.kind === 'target';

// Inspects item after item, and takes similar ones for targets.
const selectItemsSlowly = (items, level) => {
  const {searchTimeoutMs} = visualScanning.getLevelParameters(level);
  const inspectedItems = [];
  let searchMs = SLOW_INSPECTION_MS;
  for (const item of items) {
    if (searchMs > searchTimeoutMs) {
      break;
    }
    inspectedItems.push(item);
    searchMs = (isTarget(item) ? 0 : searchMs) + SLOW_INSPECTION_MS;
  }
  return inspectedItems.filter(item => item.kind !== 'different');
};

const selectRightHalfTargets = items =>
  items.filter(item => isTarget(item) && item.x > PHONE_BOARD.width / 2);

const selectEveryItem = items =>
  items.slice(0, items.findLastIndex(isTarget) + 1);

const listBoards = (level, boardCount = 30) => {
  const random = createRandom(level);
  return range(boardCount).map(() =>
    visualScanning.createItems({level, random, area: PHONE_BOARD}),
  );
};

const recordResults = results =>
  results.reduce(visualScanning.recordResult, visualScanning.createTally());

const simulateTally = (selectItems, level, boardCount) =>
  recordResults(
    listBoards(level, boardCount).flatMap(items => {
      const selectedItems = selectItems(items, level);
      return [
        ...selectedItems.map(item => ({type: 'selection', item})),
        {type: 'board', items, selectedIds: selectedItems.map(({id}) => id)},
      ];
    }),
  );

const simulateSession = (selectItems, level) =>
  visualScanning.computeMetrics(simulateTally(selectItems, level));

it('lets a slow player reach the raise threshold at level 1', () => {
  expect(simulateSession(selectItemsSlowly, 1).score).toBeGreaterThanOrEqual(
    RAISE_THRESHOLD,
  );
});

it('scores a slow player below the raise threshold at level 10', () => {
  expect(simulateSession(selectItemsSlowly, 10).score).toBeLessThan(
    RAISE_THRESHOLD,
  );
});

it.each(LEVELS)('scores tapping everywhere below 50 at level %i', level => {
  expect(simulateSession(selectEveryItem, level).score).toBeLessThan(50);
});

it('scores doing nothing 0 and omits the centre of cancellation', () => {
  expect(simulateSession(() => [], 1)).toEqual({
    score: 0,
    repetitionCount: 0,
    leftOmissionCount: 30,
    rightOmissionCount: 30,
  });
});

it('counts left neglect as omissions on the left', () => {
  expect(simulateSession(selectRightHalfTargets, 3)).toMatchObject({
    score: 50,
    leftOmissionCount: 60,
    rightOmissionCount: 0,
  });
});

it('shifts the centre of cancellation to the right for left neglect', () => {
  expect(
    simulateSession(selectRightHalfTargets, 10).centerOfCancellation,
  ).toBeGreaterThan(0.5);
});

it('counts hits but no omissions on a board that did not end', () => {
  const item = listBoards(1)[0].find(isTarget);

  const tally = recordResults([{type: 'selection', item}]);

  expect(visualScanning.computeMetrics(tally)).toEqual({
    score: 100,
    repetitionCount: 1,
  });
});

it('records the metrics that the catalogue lists', () => {
  expect(Object.keys(simulateSession(selectItemsSlowly, 1))).toEqual(
    getCatalogueEntry('visual-scanning').metrics,
  );
});

it('keeps the tally of 60 minutes under 1 KB', () => {
  const tally = simulateTally(selectItemsSlowly, 1, 300);

  expect(JSON.stringify(tally).length).toBeLessThan(1000);
});

it.each(LEVELS.slice(1))('has more items at level %i than below', level => {
  expect(listBoards(level)[0].length).toBeGreaterThan(
    listBoards(level - 1)[0].length,
  );
});

it.each(LEVELS)('keeps items inside a phone at level %i', level => {
  expect(
    computeMinMargin(listBoards(level).flat(), PHONE_BOARD),
  ).toBeGreaterThanOrEqual(0);
});

it('keeps the smallest items 44 dp wide on a phone', () => {
  expect(listBoards(10)[0][0].diameter).toBeGreaterThanOrEqual(44);
});

it.each(LEVELS)('has no overlapping items at level %i', level => {
  const [items] = listBoards(level);

  const overlaps = cross(items, items).filter(
    ([item, other]) =>
      item !== other && computeDistance(item, other) < item.diameter,
  );

  expect(overlaps).toEqual([]);
});
