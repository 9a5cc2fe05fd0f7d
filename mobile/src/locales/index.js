// Hermes lacks Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import 'moment/locale/de';
import 'moment/locale/es';

import {createInstance} from 'i18next';

import * as de from './de';
import * as en from './en';
import * as es from './es';

/** Each language's own name, and the BCP 47 tag for numbers and speech. */
export const LANGUAGES = {
  en: {name: 'English', tag: 'en-GB'},
  de: {name: 'Deutsch', tag: 'de-DE'},
  es: {name: 'Español', tag: 'es-ES'},
};

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(
  ([value, {name}]) => ({value, label: name}),
);

const createTranslator = (language, translation) => {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: {[language]: {translation: {...translation}}},
    initAsync: false,
    // React Native renders text as text, so nothing needs escaping.
    interpolation: {escapeValue: false},
  });
  return translator;
};

const TRANSLATORS = {
  en: createTranslator('en', en),
  de: createTranslator('de', de),
  es: createTranslator('es', es),
};

/** Returns the i18next instance of `language`, for an I18nextProvider. */
export const getTranslator = language => TRANSLATORS[language];

export const findSupportedLanguage = preferredLanguages =>
  preferredLanguages.find(language => language in LANGUAGES) ?? 'en';
