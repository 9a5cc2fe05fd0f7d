import {pictureNaming, readAloud, wordPictureMatching} from 'exercise-core';
import {listLevels} from 'exercise-core/testing/catalogue';

import {CHOICE_GAP_DP, computeChoiceLayout} from './choiceLayout';
import {fitFontSize} from './fitFontSize';
import {PICTURES} from '../../assets/pictures';

const LANGUAGES = ['en', 'de', 'es'];
const LEVELS = listLevels('word-picture-matching');
// What the other parts of each exercise leave on a 360 x 640 phone.
const PHONE_TEXT_BOX = {width: 280, height: 230};
const PHONE_BOARD = {width: 320, height: 360};

const listItems = (rules, language) =>
  LEVELS.flatMap(level => rules.getPool({language, level}));

it.each(LANGUAGES)('bundles the picture of every word in %s', language => {
  const words = listItems(pictureNaming, language);

  expect(words.filter(word => !(word.picture in PICTURES))).toEqual([]);
});

it.each(LANGUAGES)(
  'fits every prompt in %s on a phone at size 20 or more',
  language => {
    const fontSizes = listItems(readAloud, language).map(({text}) =>
      fitFontSize({text, box: PHONE_TEXT_BOX, maxFontSize: 34}),
    );

    expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(20);
  },
);

describe.each([
  ['a grid', false],
  ['a stack', true],
])('the choices on a phone, as %s', (_, isStacked) => {
  const layouts = LEVELS.map(level => {
    const {choiceCount} = wordPictureMatching.getLevelParameters(level);
    return {
      level,
      choiceCount,
      ...computeChoiceLayout({choiceCount, board: PHONE_BOARD, isStacked}),
    };
  });

  it.each(layouts)(
    'fit at level $level',
    ({choiceCount, columnCount, tileSize}) => {
      const rowCount = Math.ceil(choiceCount / columnCount);

      expect(columnCount * (tileSize.width + CHOICE_GAP_DP)).toBeLessThan(
        PHONE_BOARD.width,
      );
      expect(rowCount * (tileSize.height + CHOICE_GAP_DP)).toBeLessThan(
        PHONE_BOARD.height,
      );
    },
  );

  it.each(layouts)('measure 56 dp or more at level $level', ({tileSize}) => {
    expect(Math.min(tileSize.width, tileSize.height)).toBeGreaterThanOrEqual(
      56,
    );
  });
});
