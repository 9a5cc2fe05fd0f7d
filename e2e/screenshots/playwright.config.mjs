import {defineConfig} from '@playwright/test';

import baseConfig from '../playwright.config.mjs';
import {TABLET_VIEWPORT} from '../support/fixtures.mjs';

const PHONE_VIEWPORT = {width: 360, height: 740};

// React logs its warnings only in a development build.
process.env.NODE_ENV = 'development';

const createVariant = (name, viewport, colorScheme) => ({
  name,
  viewport,
  colorScheme,
});

export default defineConfig(baseConfig, {
  testMatch: '*.tour.mjs',
  globalSetup: ['../support/globalSetup.mjs', './support/globalSetup.mjs'],
  outputDir: '../../build/e2e/results',
  // The tours of both languages use the same demo accounts.
  workers: 1,
  timeout: 300000,
  use: {viewport: PHONE_VIEWPORT, permissions: ['notifications']},
  projects: [
    {
      name: 'english',
      use: {
        language: 'en',
        textSize: 'normal',
        variants: [
          createVariant('phone-light', PHONE_VIEWPORT, 'light'),
          createVariant('phone-dark', PHONE_VIEWPORT, 'dark'),
          createVariant('tablet-dark', TABLET_VIEWPORT, 'dark'),
          createVariant('tablet-light', TABLET_VIEWPORT, 'light'),
        ],
      },
    },
    {
      name: 'german',
      use: {
        language: 'de',
        locale: 'de-DE',
        textSize: 'largest',
        variants: [
          createVariant('phone-german-largest', PHONE_VIEWPORT, 'light'),
        ],
      },
    },
  ],
});
