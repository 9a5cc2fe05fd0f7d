/** Runs a game on a stopped clock, so that its timeouts ignore the machine's speed. */
import {expect} from '@playwright/test';

import {waitForSavedMetrics} from './exerciseSession.mjs';
import {publishPlan} from '../support/api.mjs';
import {signInPatient, tapButton} from '../support/app.mjs';
import {rateSession, skipCountdown, stopExercise} from '../support/player.mjs';

const CLOCK_STEP_MS = 200;
const MIN_SESSION_DURATION_MS = 30000;
// pauseAt needs a time that is still ahead when the page receives it.
const PAUSE_OFFSET_MS = 10000;

export const advanceClockUntil = (page, locator) =>
  expect(async () => {
    await page.clock.runFor(CLOCK_STEP_MS);
    expect(await locator.count()).toBeGreaterThan(0);
  }).toPass({intervals: [0], timeout: 30000});

export const startGame = async ({page, therapist, patient}, planItem) => {
  await publishPlan(therapist, patient, [planItem]);
  await signInPatient(page, patient);
  await tapButton(page, 'Start');
  await expect(page.getByText('I am ready')).toBeVisible();
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(nowMs + PAUSE_OFFSET_MS);
  await tapButton(page, 'I am ready');
  await skipCountdown(page);
};

/** Ends and rates the session, and returns the metrics that reach the server. */
export const saveGame = async ({page, therapist, patient}) => {
  await page.clock.fastForward(MIN_SESSION_DURATION_MS);
  await stopExercise(page);
  await page.clock.resume();
  await rateSession(page);
  return waitForSavedMetrics(therapist, patient);
};
