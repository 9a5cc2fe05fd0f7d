import {buildMetrics, computePercent} from '../scoring.js';
import {PROMPTS} from './content/index.js';
import {selectPool} from './deck.js';
import {CREDIT_BY_RATING, isPrematureRating} from './selfRating.js';

// Repeating after the voice is easier than reading, so it alone earns no higher level.
const LISTENED_CREDIT_FACTOR = 0.7;

export const getLevelParameters = level => ({
  minContentLevel: Math.max(1, level - 1),
  maxContentLevel: level,
});

/** Returns the level's prompts, each as {text}. */
export const getPool = ({language, level}) =>
  selectPool(PROMPTS[language], getLevelParameters(level)).map(text => ({
    text,
  }));

export const createTally = () => ({
  promptCount: 0,
  prematureCount: 0,
  listenedCount: 0,
  ratingSum: 0,
  creditSum: 0,
});

/** Records one rating {text, rating, responseMs, cueCount}. Listening is the only cue. */
export const recordResult = (tally, result) => {
  if (isPrematureRating(result)) {
    return {...tally, prematureCount: tally.prematureCount + 1};
  }
  const hasListened = result.cueCount > 0;
  const credit = CREDIT_BY_RATING[result.rating];
  return {
    ...tally,
    promptCount: tally.promptCount + 1,
    listenedCount: tally.listenedCount + (hasListened ? 1 : 0),
    ratingSum: tally.ratingSum + credit,
    creditSum:
      tally.creditSum + credit * (hasListened ? LISTENED_CREDIT_FACTOR : 1),
  };
};

export const computeMetrics = tally =>
  buildMetrics({
    score: computePercent(
      tally.creditSum,
      tally.promptCount + tally.prematureCount,
    ),
    repetitionCount: tally.promptCount,
    selfScorePercent: computePercent(tally.ratingSum, tally.promptCount),
    listenedPromptCount:
      tally.promptCount > 0 ? tally.listenedCount : undefined,
  });
