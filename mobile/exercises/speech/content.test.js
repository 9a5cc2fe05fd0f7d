import {pictureNaming, readAloud} from 'exercise-core';
import {listLevels} from 'exercise-core/testing/catalogue';

import {fitFontSize} from './fitFontSize';
import {PICTURES} from '../../assets/pictures';

const LANGUAGES = ['en', 'de', 'es'];
const LEVELS = listLevels('read-aloud');
// The space for a read-aloud prompt on a 360 x 640 dp phone.
const PHONE_TEXT_BOX = {width: 280, height: 230};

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
