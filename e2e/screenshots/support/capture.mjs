import path from 'node:path';
import {setTimeout} from 'node:timers/promises';

import {expect} from '@playwright/test';

import {
  findScrollView,
  listBrokenWords,
  listRawLocaleKeys,
} from './inspection.mjs';
import {LOCALE_AREAS} from './locales.mjs';
import {ROOT_DIRECTORY} from '../../../dev/backend.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/screenshots');
const TRANSITION_DURATION_MS = 250;
// A resize renders, measures and renders again, each in a frame of its own.
const LAYOUT_FRAME_COUNT = 5;
const MAX_PAGE_COUNT = 4;

const waitForLayout = page =>
  page.evaluate(async frameCount => {
    for (let index = 0; index < frameCount; index += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);

const applyVariant = async (page, {viewport, colorScheme}) => {
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await waitForLayout(page);
};

const saveImage = async (page, imageName) => {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${imageName}.png`),
  });
  expect
    .soft(await page.evaluate(listRawLocaleKeys, LOCALE_AREAS), imageName)
    .toEqual([]);
  expect.soft(await page.evaluate(listBrokenWords), imageName).toEqual([]);
};

const saveFurtherPages = async (page, imageName) => {
  const scrollView = (await page.evaluateHandle(findScrollView)).asElement();
  if (!scrollView) {
    return;
  }
  const scrollToPage = async pageIndex => {
    await scrollView.evaluate((element, index) => {
      element.scrollTop = index * element.clientHeight;
    }, pageIndex);
    await waitForLayout(page);
  };
  const pageCount = await scrollView.evaluate(element =>
    Math.ceil(element.scrollHeight / element.clientHeight),
  );
  for (let index = 1; index < Math.min(pageCount, MAX_PAGE_COUNT); index += 1) {
    await scrollToPage(index);
    await saveImage(page, `${imageName}.${index + 1}`);
  }
  await scrollToPage(0);
};

/**
 * Saves and checks the screen in each of `variants`.
 *
 * - isLong: also saves what scrolling reveals.
 * - enterState: runs once for each viewport, for a state that a resize resets.
 */
export const captureVariants = async ({
  page,
  variants,
  name,
  isLong,
  enterState,
}) => {
  for (const [index, variant] of variants.entries()) {
    const imageName = `${variant.name}/${name}`;
    await applyVariant(page, variant);
    if (variant.viewport.width !== variants[index - 1]?.viewport.width) {
      await enterState?.();
      await setTimeout(TRANSITION_DURATION_MS);
    }
    await saveImage(page, imageName);
    // The colour scheme does not change the layout.
    if (isLong && variant.colorScheme === 'light') {
      await saveFurtherPages(page, imageName);
    }
  }
  await applyVariant(page, variants[0]);
};
