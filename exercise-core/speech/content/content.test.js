import {mean} from 'd3-array';

import {PROMPTS, WORDS} from './index.js';
import {
  CATEGORY_GROUPS,
  OVERLAPPING_PICTURES,
  PICTURES_BY_CATEGORY,
} from './pictures.js';

const PICTURES = Object.values(PICTURES_BY_CATEGORY).flat();

const normalizeText = text =>
  text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();

const containsText = (text, part) =>
  normalizeText(text).includes(normalizeText(part));

const findDuplicates = values =>
  values.filter((value, index) => values.indexOf(value) !== index);

const computeMeanLength = texts => mean(texts, text => text.length);

describe.each(['en', 'de', 'es'])('the content in %s', language => {
  const words = WORDS[language].flat();

  it('has 20 prompts at each of 10 levels', () => {
    expect(PROMPTS[language].map(prompts => prompts.length)).toEqual(
      Array(10).fill(20),
    );
  });

  it('has 14 pictured words at each of 10 levels', () => {
    expect(WORDS[language].map(levelWords => levelWords.length)).toEqual(
      Array(10).fill(14),
    );
  });

  it('repeats no prompt', () => {
    expect(findDuplicates(PROMPTS[language].flat())).toEqual([]);
  });

  it.each(['text', 'picture', 'meaning'])(
    'gives each word its own %s',
    field => {
      expect(findDuplicates(words.map(word => word[field]))).toEqual([]);
    },
  );

  it('has longer prompts at each level than below', () => {
    const lengths = PROMPTS[language].map(computeMeanLength);

    expect(lengths).toEqual(
      [...lengths].sort((first, second) => first - second),
    );
  });

  it('has words over twice as long at level 10 as at level 1', () => {
    const lengths = WORDS[language].map(levelWords =>
      computeMeanLength(levelWords.map(word => word.text)),
    );

    expect(lengths[9]).toBeGreaterThan(2 * lengths[0]);
  });

  it.each(['meaning', 'firstSound', 'soundExample'])(
    'has no %s that contains its word',
    cue => {
      expect(words.filter(word => containsText(word[cue], word.text))).toEqual(
        [],
      );
    },
  );

  it('marks a first sound in every word', () => {
    expect(words.filter(word => word.firstSound === '')).toEqual([]);
  });
});

it('puts each picture in use into exactly one category', () => {
  const usedPictures = new Set(
    Object.values(WORDS)
      .flat(2)
      .map(word => word.picture),
  );

  expect([...PICTURES].sort()).toEqual([...usedPictures].sort());
});

it('puts each category into exactly one group', () => {
  expect(CATEGORY_GROUPS.flat().sort()).toEqual(
    Object.keys(PICTURES_BY_CATEGORY).sort(),
  );
});

it('lists only known pictures as overlapping', () => {
  const pictures = Object.entries(OVERLAPPING_PICTURES).flat(2);

  expect(pictures.filter(picture => !PICTURES.includes(picture))).toEqual([]);
});
