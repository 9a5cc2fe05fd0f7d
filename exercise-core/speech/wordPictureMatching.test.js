import {range} from 'd3-array';

import {createRandom, wordPictureMatching as rules} from '../index.js';
import {
  getCatalogueEntry,
  getRaiseThreshold,
  listLevels,
} from '../testing/catalogue.js';
import {PICTURES_BY_CATEGORY} from './content/pictures.js';
import {
  computeResultMetrics,
  simulateMetrics,
  simulateTally,
} from './testing/simulation.js';

const EXERCISE_ID = 'word-picture-matching';
const RAISE_THRESHOLD = getRaiseThreshold(EXERCISE_ID);
const LEVELS = listLevels(EXERCISE_ID);

const isRelated = (picture, word) =>
  picture !== word.picture &&
  Object.values(PICTURES_BY_CATEGORY).some(
    pictures => pictures.includes(picture) && pictures.includes(word.picture),
  );

/** Returns the results of `missCount` wrong choices and then the correct one. */
const buildResults = (missCount, responseMs = 8000) =>
  range(missCount + 1).map(index => ({
    isCorrect: index === missCount,
    isFirstChoice: index === 0,
    responseMs,
  }));

/** Mistakes a related picture for the word twice as often as an unrelated one. */
const playUncertainTrial = ({item: word, level, random}) => {
  const misses = rules
    .createChoices({level, random, word})
    .filter(picture => picture !== word.picture)
    .filter(picture => random() < (isRelated(picture, word) ? 0.2 : 0.1));
  return buildResults(misses.length);
};

const tapEveryPicture = ({item: word, level, random}) =>
  buildResults(
    rules.createChoices({level, random, word}).indexOf(word.picture),
  );

const collectChoices = (picture, level) => {
  const random = createRandom(level);
  return range(300).flatMap(() =>
    rules.createChoices({level, random, word: {picture}}),
  );
};

it('lets a slow, uncertain player reach the raise threshold at level 1', () => {
  const {score} = simulateMetrics(rules, {playTrial: playUncertainTrial});

  expect(score).toBeGreaterThanOrEqual(RAISE_THRESHOLD);
});

it('scores a slow, uncertain player below the raise threshold at level 10', () => {
  const {score} = simulateMetrics(rules, {
    playTrial: playUncertainTrial,
    level: 10,
  });

  expect(score).toBeLessThan(RAISE_THRESHOLD);
});

it('scores tapping every picture below the raise threshold', () => {
  const {score} = simulateMetrics(rules, {playTrial: tapEveryPicture});

  expect(score).toBeLessThan(RAISE_THRESHOLD);
});

it('scores doing nothing 0 and omits the other metrics', () => {
  expect(computeResultMetrics(rules, [])).toEqual({
    score: 0,
    repetitionCount: 0,
  });
});

it('times only the words matched at the first choice', () => {
  const results = [...buildResults(0, 2000), ...buildResults(1, 9000)];

  expect(computeResultMetrics(rules, results).responseTimeMs).toBe(2000);
});

it('records the metrics that the catalogue lists', () => {
  expect(Object.keys(computeResultMetrics(rules, buildResults(0)))).toEqual(
    getCatalogueEntry(EXERCISE_ID).metrics,
  );
});

it('keeps the tally under 200 bytes over 3,600 trials', () => {
  const tally = simulateTally(rules, {
    playTrial: () => buildResults(1),
    trialCount: 3600,
  });

  expect(JSON.stringify(tally).length).toBeLessThan(200);
});

it.each(LEVELS.slice(1))(
  'has more or closer choices at level %i than below',
  level => {
    const current = rules.getLevelParameters(level);
    const previous = rules.getLevelParameters(level - 1);

    expect(current.choiceCount + current.relatedCount).toBeGreaterThan(
      previous.choiceCount + previous.relatedCount,
    );
  },
);

it.each(LEVELS)('fills the choices of level %i for every word', level => {
  const random = createRandom(level);
  const {choiceCount, relatedCount} = rules.getLevelParameters(level);
  const words = ['en', 'de', 'es'].flatMap(language =>
    rules.getPool({language, level}),
  );

  for (const word of words) {
    const choices = rules.createChoices({level, random, word});

    expect(choices).toContain(word.picture);
    expect(new Set(choices).size).toBe(choiceCount);
    expect(choices.filter(picture => isRelated(picture, word))).toHaveLength(
      relatedCount,
    );
  }
});

it.each([
  ['palm-tree', 'deciduous-tree'],
  ['house', 'door'],
  ['light-bulb', 'pear'],
  ['birthday-cake', 'candle'],
])(
  'never offers %s for %s, because the word fits both',
  (distractor, picture) => {
    expect(collectChoices(picture, 7)).not.toContain(distractor);
  },
);

it('offers no other animal for an animal at a level without related choices', () => {
  expect(collectChoices('cat', 2)).not.toContain('tiger');
});
