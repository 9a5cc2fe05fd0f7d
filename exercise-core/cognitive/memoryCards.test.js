import {range} from 'd3-array';

import {createRandom, fitGrid, memoryCards, pickItem} from '../index.js';
import {PHONE_BOARD} from '../testing/areas.js';
import {
  getCatalogueEntry,
  getRaiseThreshold,
  listLevels,
} from '../testing/catalogue.js';

const RAISE_THRESHOLD = getRaiseThreshold('memory-cards');
const LEVELS = listLevels('memory-cards');
const FACES = range(20);

const createBoard = (level, random = createRandom(7)) =>
  memoryCards.createBoard({level, random, faces: FACES});

/** Simulates a player who remembers the last `memorySize` cards that they saw. */
const simulateTally = ({memorySize, level, turnCount = 300}) => {
  const random = createRandom(7);
  let tally = memoryCards.createTally();
  let board = createBoard(level, random);
  let rememberedIndexes = range(memorySize);
  while (tally.turnCount < turnCount) {
    const {cards, matchedIndexes} = board;
    const unmatchedIndexes = range(cards.length).filter(
      index => !matchedIndexes.includes(index),
    );
    const firstIndex = pickItem(random, unmatchedIndexes);
    const otherIndexes = unmatchedIndexes.filter(index => index !== firstIndex);
    const partnerIndex = otherIndexes.find(
      index => cards[index] === cards[firstIndex],
    );
    const secondIndex = rememberedIndexes.includes(partnerIndex)
      ? partnerIndex
      : pickItem(random, otherIndexes);
    const turn = memoryCards.turnCard(
      memoryCards.turnCard(board, firstIndex).board,
      secondIndex,
    );
    const {isLastPair} = turn.result;
    tally = memoryCards.recordResult(tally, turn.result);
    board = isLastPair ? createBoard(level, random) : turn.board;
    rememberedIndexes = isLastPair
      ? range(memorySize)
      : [secondIndex, firstIndex, ...rememberedIndexes].slice(0, memorySize);
  }
  return tally;
};

const simulateSession = player =>
  memoryCards.computeMetrics(simulateTally(player));

/** Turns the cards at `indexes` of the board A B C A B C, and returns the last {board, result}. */
const turnCards = indexes =>
  indexes.reduce(({board}, index) => memoryCards.turnCard(board, index), {
    board: {...createBoard(2), cards: [...'ABCABC']},
  });

it('lets a player who remembers 3 cards reach the raise threshold at level 1', () => {
  expect(
    simulateSession({memorySize: 3, level: 1}).score,
  ).toBeGreaterThanOrEqual(RAISE_THRESHOLD);
});

it('scores a player who remembers 3 cards below the raise threshold at level 10', () => {
  expect(simulateSession({memorySize: 3, level: 10}).score).toBeLessThan(
    RAISE_THRESHOLD,
  );
});

it('scores tapping everywhere below 50', () => {
  expect(
    simulateSession({memorySize: 0, level: 1, turnCount: 2000}).score,
  ).toBeLessThan(50);
});

it('scores doing nothing 0 and omits the counts', () => {
  expect(memoryCards.computeMetrics(memoryCards.createTally())).toEqual({
    score: 0,
    repetitionCount: 0,
  });
});

it('records the metrics that the catalogue lists', () => {
  expect(Object.keys(simulateSession({memorySize: 3, level: 1}))).toEqual(
    getCatalogueEntry('memory-cards').metrics,
  );
});

it('does not count a mismatch of two new cards as avoidable', () => {
  expect(turnCards([0, 1]).result.isAvoidable).toBe(false);
});

it('counts a mismatch as avoidable when the partner had been seen', () => {
  expect(turnCards([0, 1, 3, 5]).result.isAvoidable).toBe(true);
});

it('counts a mismatch as avoidable when the second card had been seen', () => {
  expect(turnCards([0, 1, 2, 1]).result.isAvoidable).toBe(true);
});

it('hides a mismatch when the next card is turned', () => {
  expect(turnCards([0, 1, 2]).board.faceUpIndexes).toEqual([2]);
});

it('keeps the tally of 60 minutes under 1 KB', () => {
  const tally = simulateTally({memorySize: 3, level: 10, turnCount: 3600});

  expect(JSON.stringify(tally).length).toBeLessThan(1000);
});

it.each(LEVELS.slice(1))('has more cards at level %i than below', level => {
  expect(createBoard(level).cards.length).toBeGreaterThan(
    createBoard(level - 1).cards.length,
  );
});

it.each(LEVELS)('leaves each card 56 dp on a phone at level %i', level => {
  const grid = fitGrid(createBoard(level).cards.length, PHONE_BOARD);

  expect(Math.min(grid.cellWidth, grid.cellHeight)).toBeGreaterThanOrEqual(56);
});
