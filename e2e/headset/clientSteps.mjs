/**
 * Steps through the headset client. Its page's clock is paused, and each
 * fastForward runs one frame, so no result depends on the machine's speed.
 */
import {expect} from '@playwright/test';

import {tapButton} from '../support/app.mjs';

const WEARER_FRAME_MS = 200;
const POLL_FRAME_MS = 1000;
const POLL_OPTIONS = {intervals: [50], timeout: 60000};

/** Calls `method` of the wearer in emulatedWearer.js, and runs frames until it settles. */
export const callWearer = async (page, method, ...parameters) => {
  let isSettled = false;
  const call = page
    .evaluate(
      ([name, values]) => window.wearer[name](...values),
      [method, parameters],
    )
    .finally(() => {
      isSettled = true;
    });
  const runFrames = async () => {
    while (!isSettled) {
      await page.clock.fastForward(WEARER_FRAME_MS);
    }
  };
  const [result] = await Promise.all([call, runFrames()]);
  return result;
};

const pollEachFrame = (page, getValue, message) =>
  expect.poll(
    async () => {
      await page.clock.fastForward(POLL_FRAME_MS);
      return getValue();
    },
    {...POLL_OPTIONS, message},
  );

/** Waits for a dialog's title, a prompt or a button's label in the scene. */
export const expectInScene = (page, text) =>
  pollEachFrame(
    page,
    () => page.evaluate(name => window.wearer.countObjects(name), text),
    text,
  ).toBeGreaterThan(0);

export const touchButton = async (page, label) => {
  await expectInScene(page, label);
  await callWearer(page, 'touchObject', label);
};

export const enterPairingCode = async (page, pairingCode) => {
  for (const digit of pairingCode) {
    await tapButton(page, digit);
  }
  await tapButton(page, 'Pair');
};

/** Pairs the client with the admin's clinic, presses Start and returns the headset. */
export const startPairedSession = async (page, admin) => {
  const headset = await admin.api.post('/headsets', {label: 'Gym headset'});
  await enterPairingCode(page, headset.pairingCode);
  await tapButton(page, 'Start');
  return headset;
};

export const acceptJob = async page => {
  await touchButton(page, 'Yes, it is mine');
  await touchButton(page, 'I am ready');
};

export const measureReach = async page => {
  await callWearer(page, 'drawCircle', 'left', 0.3);
  await page.clock.fastForward(10000);
};

export const waitForTask = page => expectInScene(page, 'Pause');

export const stopTask = async page => {
  await touchButton(page, 'Pause');
  await touchButton(page, 'Stop for now');
};

/** Waits until `job` is done on the server, and returns its result. */
export const waitForResult = async (page, therapist, job) => {
  const fetchJob = () => therapist.api.get(`/headset-jobs/${job.id}`);
  await pollEachFrame(page, fetchJob).toMatchObject({state: 'done'});
  return (await fetchJob()).result;
};
