import {pickItem, shuffleItems} from '../random.js';
import {buildMetrics, computeMean, computePercent} from '../scoring.js';
import {WORDS} from './content/index.js';
import {
  CATEGORY_GROUPS,
  OVERLAPPING_PICTURES,
  PICTURES_BY_CATEGORY,
} from './content/pictures.js';
import {selectPool} from './deck.js';

// `relatedCount` of the distractors share the word's category.
const LEVELS = [
  {choiceCount: 2, relatedCount: 0, minContentLevel: 1, maxContentLevel: 3},
  {choiceCount: 3, relatedCount: 0, minContentLevel: 1, maxContentLevel: 4},
  {choiceCount: 3, relatedCount: 1, minContentLevel: 1, maxContentLevel: 5},
  {choiceCount: 4, relatedCount: 1, minContentLevel: 1, maxContentLevel: 5},
  {choiceCount: 4, relatedCount: 2, minContentLevel: 2, maxContentLevel: 6},
  {choiceCount: 4, relatedCount: 3, minContentLevel: 3, maxContentLevel: 7},
  {choiceCount: 6, relatedCount: 3, minContentLevel: 4, maxContentLevel: 8},
  {choiceCount: 6, relatedCount: 5, minContentLevel: 5, maxContentLevel: 9},
  {choiceCount: 8, relatedCount: 5, minContentLevel: 6, maxContentLevel: 10},
  {choiceCount: 9, relatedCount: 6, minContentLevel: 7, maxContentLevel: 10},
];

export const getLevelParameters = level => LEVELS[level - 1];

export const getPool = ({language, level}) =>
  selectPool(WORDS[language], getLevelParameters(level));

/** Returns the pictures of `categories` that are a wrong answer for `word`. */
const listDistractors = (word, categories) => {
  const correctPictures = [
    word.picture,
    ...(OVERLAPPING_PICTURES[word.picture] ?? []),
  ];
  return categories
    .flatMap(category => PICTURES_BY_CATEGORY[category])
    .filter(picture => !correctPictures.includes(picture));
};

/** Returns the picture of `word` and its distractors, in random order. */
export const createChoices = ({level, random, word}) => {
  const {choiceCount, relatedCount} = getLevelParameters(level);
  const category = Object.keys(PICTURES_BY_CATEGORY).find(name =>
    PICTURES_BY_CATEGORY[name].includes(word.picture),
  );
  const relatedPictures = listDistractors(word, [category]);
  const unrelatedPictures = CATEGORY_GROUPS.filter(
    group => !group.includes(category),
  ).map(group => pickItem(random, listDistractors(word, group)));
  const unrelatedCount = choiceCount - relatedCount - 1;

  return shuffleItems(random, [
    word.picture,
    ...shuffleItems(random, relatedPictures).slice(0, relatedCount),
    ...shuffleItems(random, unrelatedPictures).slice(0, unrelatedCount),
  ]);
};

export const createTally = () => ({
  wordCount: 0,
  matchCount: 0,
  firstChoiceMatchCount: 0,
  responseSumMs: 0,
});

/** Records one choice. Only a word's first choice is scored and timed. */
export const recordResult = (tally, {isCorrect, isFirstChoice, responseMs}) => {
  const isFirstChoiceMatch = isCorrect && isFirstChoice;
  return {
    wordCount: tally.wordCount + (isFirstChoice ? 1 : 0),
    matchCount: tally.matchCount + (isCorrect ? 1 : 0),
    firstChoiceMatchCount:
      tally.firstChoiceMatchCount + (isFirstChoiceMatch ? 1 : 0),
    responseSumMs: tally.responseSumMs + (isFirstChoiceMatch ? responseMs : 0),
  };
};

export const computeMetrics = tally => {
  const {wordCount, matchCount, firstChoiceMatchCount, responseSumMs} = tally;
  const accuracyPercent = computePercent(firstChoiceMatchCount, wordCount);
  return buildMetrics({
    score: accuracyPercent,
    repetitionCount: matchCount,
    accuracyPercent,
    responseTimeMs: computeMean(responseSumMs, firstChoiceMatchCount),
  });
};
