import {expect, test} from './clientFixtures.mjs';
import {
  callWearer,
  expectInScene,
  stopTask,
  waitForResult,
} from './clientSteps.mjs';
import {getHeading} from '../support/app.mjs';

const SCANNING_ITEM = {exerciseId: 'visual-scanning', level: 1};

test('a revoked headset ends its job and asks for a new code', async ({
  headsetPage,
  headset,
  therapist,
  sendJob,
}) => {
  await sendJob(SCANNING_ITEM);
  await expectInScene(headsetPage, 'Is this your picture?');

  await therapist.api.post(`/headsets/${headset.id}/revoke`);

  await expectInScene(headsetPage, 'This headset was removed');
  await expect(
    getHeading(headsetPage, 'Enter the pairing code'),
  ).toBeAttached();
});

test('a result from a network outage arrives afterwards', async ({
  headsetPage,
  therapist,
  startJob,
}) => {
  const job = await startJob(SCANNING_ITEM);

  await headsetPage.context().setOffline(true);
  await callWearer(headsetPage, 'touchObject', 'target');
  await stopTask(headsetPage);
  await headsetPage.clock.fastForward(30000);
  await expectInScene(headsetPage, 'No connection');
  await headsetPage.context().setOffline(false);

  const {metrics} = await waitForResult(headsetPage, therapist, job);
  expect(metrics.repetitionCount).toBe(1);
});

test('losing the hands pauses the exercise', async ({
  headsetPage,
  startJob,
}) => {
  await startJob(SCANNING_ITEM);

  await callWearer(headsetPage, 'hideHand', 'left');
  await callWearer(headsetPage, 'hideHand', 'right');

  await expectInScene(headsetPage, 'Where is your hand?');
});

// The hand is hidden before the session starts, so one input slot is never used.
const oneHandedTest = test.extend({
  headsetPage: async ({headsetPage}, provide) => {
    await callWearer(headsetPage, 'hideHand', 'left');
    await provide(headsetPage);
  },
});

oneHandedTest(
  'a one-handed wearer who leaves virtual reality keeps the result',
  async ({headsetPage, therapist, startJob}) => {
    const job = await startJob(SCANNING_ITEM);
    await callWearer(headsetPage, 'touchObject', 'target');

    await callWearer(headsetPage, 'endSession');

    const {metrics} = await waitForResult(headsetPage, therapist, job);
    expect(metrics.repetitionCount).toBe(1);
  },
);
