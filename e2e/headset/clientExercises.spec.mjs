import {
  acceptJob,
  callWearer,
  expect,
  expectInScene,
  measureReach,
  sendJob,
  stopTask,
  test,
  touchButton,
  waitForJob,
  waitForTask,
} from './clientFixtures.mjs';
import {listSessions, publishPlan} from '../support/api.mjs';
import {getButton, signInPatient, tapButton} from '../support/app.mjs';
import {rateSession} from '../support/player.mjs';

test('a reach on the headset becomes one session in the app', async ({
  page,
  headsetPage,
  headset,
  therapist,
  patient,
}) => {
  await publishPlan(therapist, patient, [
    {exerciseId: 'reach-and-drag', device: 'either', level: 8},
  ]);
  await signInPatient(page, patient);
  await tapButton(page, 'Start');
  await tapButton(page, 'Do on headset');

  await acceptJob(headsetPage);
  await measureReach(headsetPage);
  await waitForTask(headsetPage);
  await callWearer(headsetPage, 'carryObjectAroundCorner', 'left');
  await headsetPage.clock.fastForward(30000);
  await stopTask(headsetPage);
  await rateSession(page, {effort: 3});

  await expect(getButton(page, 'Back to today')).toBeVisible();
  await expect
    .poll(() => listSessions(therapist, patient))
    .toMatchObject([
      {
        device: 'headset',
        headsetId: headset.id,
        effort: 3,
        metrics: {
          repetitionCount: 1,
          pathEfficiencyPercent: expect.closeTo(100 / Math.SQRT2, 0),
        },
      },
    ]);
});

test('a controller finds targets by trigger and by pointing', async ({
  headsetPage,
  headset,
  therapist,
  patient,
}) => {
  const job = await sendJob(
    {therapist, patient, headset},
    {exerciseId: 'visual-scanning', level: 1},
  );
  await callWearer(headsetPage, 'pickUpControllers');
  await acceptJob(headsetPage);
  await waitForTask(headsetPage);

  await callWearer(headsetPage, 'clickObject', 'different');
  await callWearer(headsetPage, 'clickObject', 'target');
  await callWearer(headsetPage, 'pointAtObject', 'target');
  await stopTask(headsetPage);

  const {result} = await waitForJob(therapist, job, 'done');
  expect(result.metrics).toEqual({
    score: 67,
    repetitionCount: 2,
    leftOmissionCount: 0,
    rightOmissionCount: 0,
    centerOfCancellation: 0,
  });
});

test('mirror therapy reflects the stronger hand and counts only the repetitions that it made', async ({
  headsetPage,
  headset,
  therapist,
  patient,
}) => {
  // 30 s leave time for a set of two repetitions.
  const job = await sendJob(
    {therapist, patient, headset},
    {exerciseId: 'mirror-therapy', level: 1, durationSec: 30},
  );
  await acceptJob(headsetPage);
  await waitForTask(headsetPage);

  await callWearer(headsetPage, 'moveFingertip', 'right', {
    x: 0.2,
    y: -0.3,
    z: -0.3,
  });
  const reflection = await callWearer(
    headsetPage,
    'getFingertipPosition',
    'left',
  );
  await callWearer(headsetPage, 'pinchFingers', 'right');
  await expectInScene(headsetPage, 'Rest your hand');
  await headsetPage.clock.fastForward(20000);

  const {result} = await waitForJob(therapist, job, 'done');
  expect(reflection.x).toBeCloseTo(-0.2);
  expect(result.metrics).toEqual({
    score: 50,
    repetitionCount: 1,
    completedSetCount: 0,
  });
});

test('"It hurts" ends the job with a painful result', async ({
  headsetPage,
  headset,
  therapist,
  patient,
}) => {
  const job = await sendJob(
    {therapist, patient, headset},
    {exerciseId: 'visual-scanning'},
  );
  await acceptJob(headsetPage);
  await waitForTask(headsetPage);

  await touchButton(headsetPage, 'Pause');
  await touchButton(headsetPage, 'It hurts');

  const {result} = await waitForJob(therapist, job, 'done');
  expect(result.isPainful).toBe(true);
});

test('the fullest board takes under 100 draw calls for both eyes', async ({
  headsetPage,
  headset,
  therapist,
  patient,
}) => {
  await sendJob(
    {therapist, patient, headset},
    {exerciseId: 'visual-scanning', level: 10},
  );
  await acceptJob(headsetPage);
  await waitForTask(headsetPage);

  const drawCallCount = await callWearer(headsetPage, 'countDrawCalls');

  expect(drawCallCount).toBeGreaterThan(0);
  expect(drawCallCount).toBeLessThan(100);
});
