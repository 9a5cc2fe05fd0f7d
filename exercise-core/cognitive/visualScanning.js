import {range} from 'd3-array';

import {computeCenterOfCancellation} from './centerOfCancellation.js';
import {fitGrid} from '../grid.js';
import {interpolateLevel, normalizeLevel} from '../levels.js';
import {pickNumber, shuffleItems} from '../random.js';
import {buildMetrics, computeMean, computePercent} from '../scoring.js';
import {listStimulusKinds} from './stimuli.js';

const ITEM_COUNTS = [6, 8, 12, 16, 20, 24, 30, 36, 42, 48];
const TARGET_SHARE = 1 / 3;
const EDGE_MARGIN_DP = 4;
const MAX_DIAMETER_DP = 190;
const DIAMETER_SHARE_OF_CELL = 0.84;
const MIN_TOUCH_DIAMETER_DP = 48;
const LAST_ANCHOR_CUE_LEVEL = 5;

export const getLevelParameters = level => ({
  itemCount: ITEM_COUNTS[level - 1],
  similarDistractorShare: normalizeLevel(level),
  hasAnchorCue: level <= LAST_ANCHOR_CUE_LEVEL,
  // A board ends when this long passes without a hit.
  searchTimeoutMs: interpolateLevel(level, {easiest: 40000, hardest: 6000}),
});

const createSideItems = ({level, random, area, side}) => {
  const {itemCount, similarDistractorShare} = getLevelParameters(level);
  const kinds = listStimulusKinds({
    count: itemCount / 2,
    targetShare: TARGET_SHARE,
    similarDistractorShare,
  });
  const halfArea = {
    width: area.width / 2 - EDGE_MARGIN_DP,
    height: area.height - 2 * EDGE_MARGIN_DP,
  };
  const {columnCount, rowCount, cellWidth, cellHeight} = fitGrid(
    kinds.length,
    halfArea,
    {fullGridPreference: 1},
  );
  const cellSize = Math.min(cellWidth, cellHeight);
  const diameter = Math.min(
    Math.max(cellSize * DIAMETER_SHARE_OF_CELL, MIN_TOUCH_DIAMETER_DP),
    cellSize,
    MAX_DIAMETER_DP,
  );
  const pickCoordinate = (index, size) =>
    EDGE_MARGIN_DP +
    index * size +
    pickNumber(random, diameter / 2, size - diameter / 2);
  const offsetX = side === 'left' ? 0 : halfArea.width;
  const cellIndexes = shuffleItems(random, range(columnCount * rowCount));
  return kinds.map((kind, index) => ({
    kind,
    side,
    x: offsetX + pickCoordinate(cellIndexes[index] % columnCount, cellWidth),
    y: pickCoordinate(Math.floor(cellIndexes[index] / columnCount), cellHeight),
    diameter,
  }));
};

/**
 * Returns a board's items {id, kind, side, x, y, diameter}, which do not
 * overlap. `kind` is target, similar or different. Each half of `area` holds
 * the same number of targets.
 */
export const createItems = ({level, random, area}) =>
  shuffleItems(
    random,
    ['left', 'right'].flatMap(side =>
      createSideItems({level, random, area, side}),
    ),
  ).map((item, id) => ({id, ...item}));

export const listMissedTargets = ({items, selectedIds}) =>
  items.filter(({id, kind}) => kind === 'target' && !selectedIds.includes(id));

export const createTally = () => ({
  hitCount: 0,
  falseAlarmCount: 0,
  boardCount: 0,
  leftOmissionCount: 0,
  rightOmissionCount: 0,
  centerSum: 0,
  centerCount: 0,
});

const recordSelection = (tally, {item}) =>
  item.kind === 'target'
    ? {...tally, hitCount: tally.hitCount + 1}
    : {...tally, falseAlarmCount: tally.falseAlarmCount + 1};

const recordBoard = (tally, {items, selectedIds}) => {
  const targets = items.filter(item => item.kind === 'target');
  const missedTargets = listMissedTargets({items, selectedIds});
  const countOmissions = side =>
    missedTargets.filter(target => target.side === side).length;
  const center = computeCenterOfCancellation(
    targets.map(({x}) => x),
    targets.filter(({id}) => selectedIds.includes(id)).map(({x}) => x),
  );
  return {
    ...tally,
    boardCount: tally.boardCount + 1,
    leftOmissionCount: tally.leftOmissionCount + countOmissions('left'),
    rightOmissionCount: tally.rightOmissionCount + countOmissions('right'),
    centerSum: tally.centerSum + (center ?? 0),
    centerCount: tally.centerCount + (center === null ? 0 : 1),
  };
};

/**
 * Records {type: 'selection', item} the first time that an item is selected,
 * and {type: 'board', items, selectedIds} when a board ends.
 */
export const recordResult = (tally, result) =>
  result.type === 'selection'
    ? recordSelection(tally, result)
    : recordBoard(tally, result);

export const computeMetrics = tally => {
  const {hitCount, leftOmissionCount, rightOmissionCount} = tally;
  const errorCount =
    tally.falseAlarmCount + leftOmissionCount + rightOmissionCount;
  return buildMetrics({
    score: computePercent(hitCount, hitCount + errorCount),
    repetitionCount: hitCount,
    ...(tally.boardCount > 0 && {leftOmissionCount, rightOmissionCount}),
    centerOfCancellation: computeMean(tally.centerSum, tally.centerCount),
  });
};
