import {defineConfig} from '@playwright/test';
import which from 'which';

export default defineConfig({
  testMatch: '*.spec.mjs',
  globalSetup: './support/globalSetup.mjs',
  outputDir: '../build/e2e/results',
  fullyParallel: true,
  workers: 2,
  timeout: 120000,
  expect: {timeout: 20000},
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
  },
});
