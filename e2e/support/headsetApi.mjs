/** Simulates a headset through the API, for tests of the app's side. */
import {expect} from '@playwright/test';

import {createApi} from './api.mjs';
import {getHeading, tapButton} from './app.mjs';

export const HEADSET_ITEM = {exerciseId: 'mirror-therapy', device: 'either'};

export const submitPairingCode = pairingCode =>
  createApi().post('/headsets/pair', {pairingCode});

/** Pairs a headset with the admin's clinic, and returns its `id` and its requests. */
export const pairHeadset = async (admin, label = 'Gym headset') => {
  const {id, pairingCode} = await admin.api.post('/headsets', {label});
  const api = createApi((await submitPairingCode(pairingCode)).headsetToken);
  const updateJob = (job, body) => api.patch(`/headset-jobs/${job.id}`, body);
  return {
    id,
    /** Resolves to the job that is now running, or to null. */
    pollJob: async () => (await api.get('/headset-jobs/next')) || null,
    declineJob: job =>
      updateJob(job, {state: 'failed', failureCode: 'declined'}),
    finishJob: (job, result) =>
      updateJob(job, {
        state: 'done',
        result: {
          durationSec: 300,
          metrics: {score: 82, repetitionCount: 40},
          ...result,
        },
      }),
  };
};

export const chooseHeadsetExercise = async page => {
  await tapButton(page, 'Start');
  await tapButton(page, 'Do on headset');
};

/** Sends the first exercise of Today to the patient's only headset. */
export const sendHeadsetJob = async page => {
  await chooseHeadsetExercise(page);
  await expect(getHeading(page, 'Waiting for headset')).toBeVisible();
};
