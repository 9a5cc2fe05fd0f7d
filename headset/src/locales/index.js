import {createInstance} from 'i18next';

import de from './de.json';
import en from './en.json';
import es from './es.json';
import * as appDe from '../../../mobile/src/locales/de';
import * as appEn from '../../../mobile/src/locales/en';
import * as appEs from '../../../mobile/src/locales/es';

// Text that both devices show comes from the app. Naming each area keeps the others out of the build.
const TRANSLATIONS = {
  en: {
    ...en,
    catalogue: appEn.catalogue,
    errors: appEn.errors,
    motor: appEn.motor,
    paced: appEn.paced,
    player: appEn.player,
  },
  de: {
    ...de,
    catalogue: appDe.catalogue,
    errors: appDe.errors,
    motor: appDe.motor,
    paced: appDe.paced,
    player: appDe.player,
  },
  es: {
    ...es,
    catalogue: appEs.catalogue,
    errors: appEs.errors,
    motor: appEs.motor,
    paced: appEs.paced,
    player: appEs.player,
  },
};

const translator = createInstance();
translator.init({
  lng: 'en',
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, translation]) => [
      language,
      {translation},
    ]),
  ),
  initAsync: false,
  // The page sets textContent, and a canvas has no markup.
  interpolation: {escapeValue: false},
});

export const getTranslator = language => translator.getFixedT(language);

/** Returns the language for what is shown outside a patient's job. */
export const getDeviceLanguage = () =>
  navigator.languages
    .map(tag => tag.split('-')[0])
    .find(language => language in TRANSLATIONS) ?? 'en';

export {formatClock} from '../../../mobile/src/locales/formatClock.js';
