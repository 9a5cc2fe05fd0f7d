/** Drives the real build of the headset client, as the server serves it, on an emulated headset. */
import {fileURLToPath} from 'node:url';

import {startPairedSession, acceptJob, waitForTask} from './clientSteps.mjs';
import {publishPlan} from '../support/api.mjs';
import {test as baseTest, expect} from '../support/fixtures.mjs';

// Rendering is in software, so each pixel costs time.
const VIEWPORT = {width: 320, height: 200};
const SCRIPT_PATHS = ['iwer/build/iwer.js', './emulatedWearer.js'].map(
  specifier => fileURLToPath(import.meta.resolve(specifier)),
);

export const getClientUrl = () => `${process.env.PREVIEW_API_URL}/headset/`;

export const test = baseTest.extend({
  /** If true, frames and timers run only when a step of clientSteps.mjs advances the clock. */
  isClockPaused: [true, {option: true}],

  /** The unpaired client. Fails its test on an error, or on a request to another origin. */
  headsetPage: async ({browser, isClockPaused}, provide) => {
    const context = await browser.newContext({viewport: VIEWPORT});
    const page = await context.newPage();
    const errors = [];
    const origins = new Set();
    page.on('pageerror', error => errors.push(error.stack));
    // iwer logs the errors of a frame, and three.js those of a shader.
    page.on('console', message => {
      if (/^\w*Error:|Shader Error/.test(message.text())) {
        errors.push(message.text());
      }
    });
    page.on('request', request => origins.add(new URL(request.url()).origin));
    if (isClockPaused) {
      await page.clock.install({time: 0});
      await page.clock.pauseAt(Date.now());
    }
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
    provide(await startPairedSession(headsetPage, therapist)),

  /** Sends that headset a job for a new plan item, and resolves to the job. */
  sendJob: ({therapist, patient, headset}, provide) =>
    provide(async ({durationSec, ...item}) => {
      const plan = await publishPlan(therapist, patient, [
        {device: 'headset', ...item},
      ]);
      return therapist.api.post('/headset-jobs', {
        headsetId: headset.id,
        planItemId: plan.items[0].id,
        durationSec,
      });
    }),

  /** Sends a job, and resolves to it once its task is running. */
  startJob: ({headsetPage, sendJob}, provide) =>
    provide(async item => {
      const job = await sendJob(item);
      await acceptJob(headsetPage);
      await waitForTask(headsetPage);
      return job;
    }),
});

export {expect};
