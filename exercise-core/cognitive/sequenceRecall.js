import {range} from 'd3-array';

import {interpolateLevel} from '../levels.js';
import {shuffleItems} from '../random.js';
import {buildMetrics, computePercent} from '../scoring.js';

const TILE_COUNTS = [4, 4, 4, 6, 6, 6, 9, 9, 9, 9];
const SEQUENCE_LENGTHS = [2, 2, 3, 3, 4, 4, 5, 5, 6, 7];
const STREAK_FOR_EXTRA_STEP = 3;
// Keeps a player who always misses the last step from earning a higher level.
const WRONG_ANSWER_CREDIT_SHARE = 0.5;

export const getLevelParameters = level => ({
  tileCount: TILE_COUNTS[level - 1],
  sequenceLength: SEQUENCE_LENGTHS[level - 1],
  litMs: interpolateLevel(level, {easiest: 1400, hardest: 450}),
  gapMs: interpolateLevel(level, {easiest: 500, hardest: 200}),
});

/**
 * Returns distinct tile indexes, one more than the level's length while
 * `correctStreak` is long enough.
 */
export const createSequence = ({level, random, correctStreak}) => {
  const {tileCount, sequenceLength} = getLevelParameters(level);
  const extraStepCount = correctStreak >= STREAK_FOR_EXTRA_STEP ? 1 : 0;
  return shuffleItems(random, range(tileCount)).slice(
    0,
    sequenceLength + extraStepCount,
  );
};

const countCorrectSteps = ({sequence, answer}) => {
  const errorIndex = answer.findIndex(
    (tileIndex, stepIndex) => tileIndex !== sequence[stepIndex],
  );
  return errorIndex === -1 ? answer.length : errorIndex;
};

/** Returns correct, wrong or incomplete for the tile indexes in `answer`. */
export const evaluateAnswer = ({sequence, answer}) => {
  if (countCorrectSteps({sequence, answer}) < answer.length) {
    return 'wrong';
  }
  return answer.length === sequence.length ? 'correct' : 'incomplete';
};

export const createTally = () => ({
  sequenceCount: 0,
  correctCount: 0,
  creditSum: 0,
  longestSpan: 0,
});

/** Records a {sequence, answer} that is correct or wrong. */
export const recordResult = (tally, result) => {
  const {length} = result.sequence;
  const isCorrect = evaluateAnswer(result) === 'correct';
  const credit = isCorrect
    ? 1
    : (WRONG_ANSWER_CREDIT_SHARE * countCorrectSteps(result)) / length;
  return {
    sequenceCount: tally.sequenceCount + 1,
    correctCount: tally.correctCount + (isCorrect ? 1 : 0),
    creditSum: tally.creditSum + credit,
    longestSpan: Math.max(tally.longestSpan, isCorrect ? length : 0),
  };
};

export const computeMetrics = tally =>
  buildMetrics({
    score: computePercent(tally.creditSum, tally.sequenceCount),
    repetitionCount: tally.correctCount,
    ...(tally.correctCount > 0 && {longestSpan: tally.longestSpan}),
    accuracyPercent: computePercent(tally.correctCount, tally.sequenceCount),
  });
