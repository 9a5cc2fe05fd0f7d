/** Drives the real build of the headset client, as the server serves it, on an emulated headset. */
import {fileURLToPath} from 'node:url';

import {publishPlan} from '../support/api.mjs';
import {tapButton} from '../support/app.mjs';
import {test as baseTest, expect} from '../support/fixtures.mjs';

// Rendering is in software, so each pixel costs time.
const VIEWPORT = {width: 320, height: 200};
const SCRIPT_PATHS = ['iwer/build/iwer.js', './emulatedWearer.js'].map(
  specifier => fileURLToPath(import.meta.resolve(specifier)),
);

export const getClientUrl = () => `${process.env.PREVIEW_API_URL}/headset/`;

/** Calls `method` of the wearer in emulatedWearer.js. */
export const callWearer = (page, method, ...parameters) =>
  page.evaluate(
    ([name, values]) => window.wearer[name](...values),
    [method, parameters],
  );

/** Waits for a dialog's title, a prompt or a button's label in the scene. */
export const expectInScene = (page, name) =>
  expect
    .poll(() => callWearer(page, 'countObjects', name), name)
    .toBeGreaterThan(0);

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

/** Pairs the client with the admin's clinic, starts its session and returns the headset. */
export const putOnHeadset = async (page, admin) => {
  const headset = await admin.api.post('/headsets', {label: 'Gym headset'});
  await enterPairingCode(page, headset.pairingCode);
  await tapButton(page, 'Start');
  await page.waitForFunction(() => window.wearer.device.activeSession);
  return headset;
};

export const sendJob = async (
  {therapist, patient, headset},
  {durationSec, ...item},
) => {
  const plan = await publishPlan(therapist, patient, [
    {device: 'headset', ...item},
  ]);
  return therapist.api.post('/headset-jobs', {
    headsetId: headset.id,
    planItemId: plan.items[0].id,
    durationSec,
  });
};

export const acceptJob = async page => {
  await touchButton(page, 'Yes, it is mine');
  await touchButton(page, 'I am ready');
};

export const measureReach = async page => {
  await callWearer(page, 'drawCircle', 'left', 0.3);
  await page.clock.fastForward(10000);
};

export const waitForTask = async page => {
  await page.clock.fastForward(3000);
  await expectInScene(page, 'Pause');
};

export const stopTask = async page => {
  await touchButton(page, 'Pause');
  await touchButton(page, 'Stop for now');
};

/** Waits until `job` is in `state` on the server, and returns it. */
export const waitForJob = async (therapist, job, state) => {
  const fetchJob = () => therapist.api.get(`/headset-jobs/${job.id}`);
  await expect.poll(fetchJob).toMatchObject({state});
  return fetchJob();
};

export const test = baseTest.extend({
  /** The unpaired client. Fails its test on an error, or on a request to another origin. */
  headsetPage: async ({browser}, provide) => {
    const context = await browser.newContext({viewport: VIEWPORT});
    const page = await context.newPage();
    const errors = [];
    const origins = new Set();
    page.on('pageerror', error => errors.push(error.stack));
    // iwer catches the errors of a frame, and logs them.
    page.on('console', message => {
      if (/^\w*Error:/.test(message.text())) {
        errors.push(message.text());
      }
    });
    page.on('request', request => origins.add(new URL(request.url()).origin));
    await page.clock.install();
    for (const path of SCRIPT_PATHS) {
      await page.addInitScript({path});
    }
    await page.goto(getClientUrl());

    await provide(page);

    await context.close();
    expect([...new Set(errors)]).toEqual([]);
    expect([...origins]).toEqual([process.env.PREVIEW_API_URL]);
  },

  /** The server's record of that client, once it is paired and worn. */
  headset: async ({headsetPage, therapist}, provide) =>
    provide(await putOnHeadset(headsetPage, therapist)),
});

export {expect};
