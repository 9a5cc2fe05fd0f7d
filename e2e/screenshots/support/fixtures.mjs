import {readFileSync} from 'node:fs';

import {createDriver} from './driver.mjs';
import {loadTranslator} from './locales.mjs';
import {
  createApi,
  createClinicAdmin,
  createPatient,
} from '../../support/api.mjs';
import {
  getHeading,
  openTab,
  signInTherapist,
  tapButton,
} from '../../support/app.mjs';
import {test as baseTest, expect} from '../../support/fixtures.mjs';

const ACCOUNTS_URL = new URL('../../../dev/accounts.json', import.meta.url);

// What the browser logs for a failed request, and react-native-web about other libraries.
const THIRD_PARTY_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket connection to/,
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  // React Navigation, about the names that the minifier chose.
  /^Got a component with the name/,
];

const isOwnWarning = message =>
  ['error', 'warning'].includes(message.type()) &&
  !THIRD_PARTY_MESSAGES.some(pattern => pattern.test(message.text()));

export const test = baseTest.extend({
  language: ['en', {option: true}],
  variants: [[], {option: true}],
  textSize: ['normal', {option: true, scope: 'worker'}],

  /** The storage of a signed-out device on which `textSize` was chosen. */
  deviceStorage: [
    async ({browser, runCommand, textSize}, provide) => {
      const context = await browser.newContext({
        baseURL: process.env.PREVIEW_URL,
        hasTouch: true,
        locale: 'en-GB',
      });
      const page = await context.newPage();
      await signInTherapist(page, await createClinicAdmin(runCommand));
      await openTab(page, 'Settings');
      await page.getByRole('radio', {name: textSize}).tap();
      await tapButton(page, 'Sign out');
      await tapButton(page.getByRole('dialog'), 'Sign out');
      await expect(getHeading(page, 'Enter your code')).toBeVisible();
      const storage = await context.storageState({indexedDB: true});
      await context.close();
      await provide(storage);
    },
    {scope: 'worker'},
  ],

  storageState: ({deviceStorage}, provide) => provide(deviceStorage),

  patient: async ({therapist, language}, provide) =>
    provide(await createPatient(therapist, {language})),

  /** The admin of the demo clinic. */
  demoTherapist: async ({}, provide) => {
    const [{email, password}] = JSON.parse(
      readFileSync(ACCOUNTS_URL),
    ).therapists;
    const {accessToken} = await createApi().post('/auth/login', {
      email,
      password,
    });
    await provide({email, password, api: createApi(accessToken)});
  },

  /** Drives the app, and fails its tour on a console error or warning. */
  app: async ({page, language, variants}, provide) => {
    const warnings = [];
    page.on('console', message => {
      if (isOwnWarning(message)) {
        warnings.push(message.text());
      }
    });
    await page.clock.install();
    const t = await loadTranslator(language);
    await provide(createDriver({page, t, language, variants}));
    expect(warnings).toEqual([]);
  },
});

export {expect};
