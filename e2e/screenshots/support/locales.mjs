import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {createInstance} from 'i18next';

import {ROOT_DIRECTORY} from '../../../dev/backend.mjs';

const LOCALE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/src/locales');

/** The first segment of every locale key. */
export const LOCALE_AREAS = readdirSync(path.join(LOCALE_DIRECTORY, 'en'))
  .filter(fileName => fileName.endsWith('.json'))
  .map(fileName => path.basename(fileName, '.json'));

const readArea = (language, area) =>
  JSON.parse(
    readFileSync(path.join(LOCALE_DIRECTORY, language, `${area}.json`)),
  );

/** Resolves to the `t` function of `language`. */
export const loadTranslator = language => {
  const translation = Object.fromEntries(
    LOCALE_AREAS.map(area => [area, readArea(language, area)]),
  );
  return createInstance().init({
    lng: language,
    resources: {[language]: {translation}},
    interpolation: {escapeValue: false},
  });
};
