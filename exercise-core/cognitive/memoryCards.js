import {interpolateLevel} from '../levels.js';
import {shuffleItems} from '../random.js';
import {buildMetrics, computePercent} from '../scoring.js';

const PAIR_COUNTS = [2, 3, 4, 5, 6, 8, 9, 10, 12, 15];

export const getLevelParameters = level => ({
  pairCount: PAIR_COUNTS[level - 1],
  previewMs: interpolateLevel(level, {easiest: 6000, hardest: 2000}),
});

/** Returns a board whose `cards` hold pairs of `faces`, all face down. */
export const createBoard = ({level, random, faces}) => {
  const {pairCount} = getLevelParameters(level);
  const boardFaces = shuffleItems(random, faces).slice(0, pairCount);
  return {
    cards: shuffleItems(random, [...boardFaces, ...boardFaces]),
    // One card during a turn, or the two of a mismatch.
    faceUpIndexes: [],
    matchedIndexes: [],
    // Cards of earlier turns. The preview does not count.
    seenIndexes: [],
  };
};

const isBoardComplete = board =>
  board.matchedIndexes.length === board.cards.length;

export const hideMismatch = board => ({...board, faceUpIndexes: []});

/** A mismatch was avoidable if the first card's partner or the second card had been seen. */
const isAvoidable = ({cards, seenIndexes}, [firstIndex, secondIndex]) =>
  seenIndexes.includes(secondIndex) ||
  seenIndexes.some(
    index => index !== firstIndex && cards[index] === cards[firstIndex],
  );

const endTurn = (board, turnIndexes) => {
  const [firstFace, secondFace] = turnIndexes.map(index => board.cards[index]);
  if (firstFace === secondFace) {
    const matchedIndexes = [...board.matchedIndexes, ...turnIndexes];
    const nextBoard = {...board, faceUpIndexes: [], matchedIndexes};
    return {
      board: nextBoard,
      result: {isMatch: true, isLastPair: isBoardComplete(nextBoard)},
    };
  }
  const seenIndexes = [...new Set([...board.seenIndexes, ...turnIndexes])];
  return {
    board: {...board, faceUpIndexes: turnIndexes, seenIndexes},
    result: {isMatch: false, isAvoidable: isAvoidable(board, turnIndexes)},
  };
};

export const isFaceUp = (board, index) =>
  board.faceUpIndexes.includes(index) || board.matchedIndexes.includes(index);

/**
 * Turns the face-down card at `index`, and returns {board, result}. `result`
 * is null for a turn's first card, which also hides a mismatch.
 */
export const turnCard = (board, index) =>
  board.faceUpIndexes.length === 1
    ? endTurn(board, [board.faceUpIndexes[0], index])
    : {board: {...board, faceUpIndexes: [index]}, result: null};

export const createTally = () => ({
  turnCount: 0,
  pairCount: 0,
  lastPairCount: 0,
  avoidableErrorCount: 0,
});

export const recordResult = (tally, result) => ({
  turnCount: tally.turnCount + 1,
  pairCount: tally.pairCount + (result.isMatch ? 1 : 0),
  lastPairCount: tally.lastPairCount + (result.isLastPair ? 1 : 0),
  avoidableErrorCount: tally.avoidableErrorCount + (result.isAvoidable ? 1 : 0),
});

export const computeMetrics = tally => {
  const {pairCount, avoidableErrorCount} = tally;
  // A board's last pair cannot be missed, so it earns nothing.
  const scoredPairCount = pairCount - tally.lastPairCount;
  return buildMetrics({
    score: computePercent(
      scoredPairCount,
      scoredPairCount + avoidableErrorCount,
    ),
    repetitionCount: pairCount,
    ...(tally.turnCount > 0 && {pairCount, avoidableErrorCount}),
  });
};
