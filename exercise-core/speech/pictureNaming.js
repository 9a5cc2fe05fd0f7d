import {buildMetrics, computeMean, computePercent} from '../scoring.js';
import {WORDS} from './content/index.js';
import {selectPool} from './deck.js';
import {CREDIT_BY_RATING, isPrematureRating} from './selfRating.js';

/** The latest cue, indexed by the cue count. */
export const CUES = ['none', 'meaning', 'firstSound', 'wholeWord'];
const CREDIT_BY_CUE_COUNT = [1, 0.6, 0.4, 0.2];

export const getLevelParameters = level => ({
  minContentLevel: Math.max(1, level - 1),
  maxContentLevel: level,
});

/** Returns the level's words, each as {picture, text, meaning, firstSound, soundExample}. */
export const getPool = ({language, level}) =>
  selectPool(WORDS[language], getLevelParameters(level));

/** Returns a word's first sound, followed by an underscore for each other letter. */
export const maskWord = ({text, firstSound}) =>
  firstSound + text.slice(firstSound.length).replace(/\S/g, '_');

export const createTally = () => ({
  pictureCount: 0,
  prematureCount: 0,
  uncuedNamingCount: 0,
  cueSum: 0,
  creditSum: 0,
});

// After a cue, only the complete word earns credit.
const computeCredit = ({rating, cueCount}) => {
  if (rating === 'saidIt') {
    return CREDIT_BY_CUE_COUNT[cueCount];
  }
  return cueCount === 0 ? CREDIT_BY_RATING[rating] : 0;
};

/** Records one rating {text, rating, responseMs, cueCount}. */
export const recordResult = (tally, result) => {
  if (isPrematureRating(result)) {
    return {...tally, prematureCount: tally.prematureCount + 1};
  }
  const {rating, cueCount} = result;
  const isUncuedNaming = rating === 'saidIt' && cueCount === 0;
  return {
    ...tally,
    pictureCount: tally.pictureCount + 1,
    uncuedNamingCount: tally.uncuedNamingCount + (isUncuedNaming ? 1 : 0),
    cueSum: tally.cueSum + cueCount,
    creditSum: tally.creditSum + computeCredit(result),
  };
};

export const computeMetrics = tally =>
  buildMetrics({
    score: computePercent(
      tally.creditSum,
      tally.pictureCount + tally.prematureCount,
    ),
    repetitionCount: tally.pictureCount,
    uncuedNamingPercent: computePercent(
      tally.uncuedNamingCount,
      tally.pictureCount,
    ),
    meanCueCount: computeMean(tally.cueSum, tally.pictureCount),
  });
