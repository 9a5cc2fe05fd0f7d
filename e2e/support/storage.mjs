import {expect} from '@playwright/test';

/** Resolves to everything that the app has stored on the device, as text. */
export const readDeviceStorage = async page =>
  JSON.stringify(await page.context().storageState({indexedDB: true}));

export const waitUntilStored = (page, text) =>
  expect.poll(() => readDeviceStorage(page)).toContain(text);
