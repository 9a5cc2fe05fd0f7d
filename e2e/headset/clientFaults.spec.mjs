import {
  acceptJob,
  callWearer,
  enterPairingCode,
  expect,
  expectInScene,
  getClientUrl,
  putOnHeadset,
  sendJob,
  stopTask,
  test,
  waitForJob,
  waitForTask,
} from './clientFixtures.mjs';
import {getHeading} from '../support/app.mjs';

const SCANNING_ITEM = {exerciseId: 'visual-scanning', level: 1};

test('a browser without a headset says so', async ({page}) => {
  await page.goto(getClientUrl());

  await expect(getHeading(page, 'Open this page in a headset')).toBeVisible();
});

test('a wrong pairing code is refused', async ({headsetPage}) => {
  await enterPairingCode(headsetPage, '000000');

  await expect(headsetPage.getByRole('alert')).toHaveText(
    'Code invalid or expired',
  );
});

test('a revoked headset ends its job and asks for a new code', async ({
  headsetPage,
  headset,
  therapist,
  patient,
}) => {
  await sendJob({therapist, patient, headset}, SCANNING_ITEM);
  await expectInScene(headsetPage, 'Is this your picture?');

  await therapist.api.post(`/headsets/${headset.id}/revoke`);

  await expectInScene(headsetPage, 'This headset was removed');
  await expect(
    getHeading(headsetPage, 'Enter the pairing code'),
  ).toBeAttached();
});

test('a result from a network outage arrives afterwards', async ({
  headsetPage,
  headset,
  therapist,
  patient,
}) => {
  const job = await sendJob({therapist, patient, headset}, SCANNING_ITEM);
  await acceptJob(headsetPage);
  await waitForTask(headsetPage);

  await headsetPage.context().setOffline(true);
  await callWearer(headsetPage, 'touchObject', 'target');
  await stopTask(headsetPage);
  await headsetPage.clock.fastForward(30000);
  await expectInScene(headsetPage, 'No connection');
  await headsetPage.context().setOffline(false);

  const {result} = await waitForJob(therapist, job, 'done');
  expect(result.metrics.repetitionCount).toBe(1);
});

test('losing the hands pauses the exercise', async ({
  headsetPage,
  headset,
  therapist,
  patient,
}) => {
  await sendJob({therapist, patient, headset}, SCANNING_ITEM);
  await acceptJob(headsetPage);
  await waitForTask(headsetPage);

  await callWearer(headsetPage, 'hideHand', 'left');
  await callWearer(headsetPage, 'hideHand', 'right');

  await expectInScene(headsetPage, 'Where is your hand?');
});

test('a one-handed wearer who leaves virtual reality keeps the result', async ({
  headsetPage,
  therapist,
  patient,
}) => {
  await callWearer(headsetPage, 'hideHand', 'left');
  const headset = await putOnHeadset(headsetPage, therapist);
  const job = await sendJob({therapist, patient, headset}, SCANNING_ITEM);
  await acceptJob(headsetPage);
  await waitForTask(headsetPage);
  await callWearer(headsetPage, 'touchObject', 'target');

  await callWearer(headsetPage, 'endSession');

  const {result} = await waitForJob(therapist, job, 'done');
  expect(result.metrics.repetitionCount).toBe(1);
});
