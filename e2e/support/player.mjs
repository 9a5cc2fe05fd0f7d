/** Steps through the exercise player, on a page from signInPatient. */
import {expect} from '@playwright/test';

import {tapButton} from './app.mjs';

export const skipCountdown = async page => {
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.fastForward(3000);
  await expect(page.getByText('Get ready')).toBeHidden();
};

export const startExercise = async page => {
  await tapButton(page, 'Start');
  await tapButton(page, /I am ready|Someone is with me/);
  await skipCountdown(page);
};

export const tapCenter = async (page, locator) => {
  const {x, y, width, height} = await locator.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
};

export const tapTargets = async (page, targetCount) => {
  for (let hitCount = 1; hitCount <= targetCount; hitCount += 1) {
    await tapCenter(page, page.getByLabel('Target', {exact: true}));
    await expect(page.getByLabel(`Targets hit: ${hitCount}`)).toBeVisible();
  }
};

export const stopExercise = async page => {
  await tapButton(page, 'Pause');
  await tapButton(page, 'Stop for now');
};

export const answerRating = async (page, question, value) => {
  await page
    .getByRole('radiogroup', {name: question})
    .getByRole('radio', {name: new RegExp(`^${value}\\b`)})
    .tap();
  await tapButton(page, 'Next');
};

export const rateSession = async (page, {effort = 2, pain = 0} = {}) => {
  await answerRating(page, 'How hard was it?', effort);
  await answerRating(page, 'Did it hurt?', pain);
  await tapButton(page, 'Skip');
};

/** Lets 30 s pass, stops the running exercise and rates it, which leads to the Summary. */
export const finishExercise = async (page, ratings) => {
  await page.clock.fastForward(30000);
  await stopExercise(page);
  await rateSession(page, ratings);
  await expect(page.getByRole('button', {name: 'Back to today'})).toBeVisible();
};

export const playTappingSession = async (page, ratings) => {
  await startExercise(page);
  await tapTargets(page, 5);
  await finishExercise(page, ratings);
};
