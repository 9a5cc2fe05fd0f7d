import {expect, test} from './clientFixtures.mjs';
import {
  acceptJob,
  callWearer,
  expectInScene,
  measureReach,
  stopTask,
  touchButton,
  waitForResult,
  waitForTask,
} from './clientSteps.mjs';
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
  const jobResponse = page.waitForResponse('**/headset-jobs');
  await tapButton(page, 'Do on headset');
  const job = await (await jobResponse).json();

  await acceptJob(headsetPage);
  await measureReach(headsetPage);
  await waitForTask(headsetPage);
  await callWearer(headsetPage, 'dragObjectAroundCorner', 'left');
  await headsetPage.clock.fastForward(30000);
  await stopTask(headsetPage);
  await waitForResult(headsetPage, therapist, job);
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

for (const [inputName, wearerMethod] of [
  ['its trigger', 'clickObject'],
  ['pointing', 'pointAtObject'],
]) {
  test(`a controller selects items by ${inputName}`, async ({
    headsetPage,
    therapist,
    startJob,
  }) => {
    await callWearer(headsetPage, 'switchToControllers');
    const job = await startJob({exerciseId: 'visual-scanning', level: 1});

    for (const itemKind of ['different', 'target', 'target']) {
      await callWearer(headsetPage, wearerMethod, itemKind);
    }
    // The next board would suppress a touch that began in its first frame.
    await expectInScene(headsetPage, 'Find all of these');
    await stopTask(headsetPage);

    const {metrics} = await waitForResult(headsetPage, therapist, job);
    expect(metrics).toEqual({
      score: 67,
      repetitionCount: 2,
      leftOmissionCount: 0,
      rightOmissionCount: 0,
      centerOfCancellation: 0,
    });
  });
}

test('mirror therapy reflects the stronger hand', async ({
  headsetPage,
  startJob,
}) => {
  await startJob({exerciseId: 'mirror-therapy', level: 1});

  await callWearer(headsetPage, 'moveFingertip', 'right', {
    x: 0.2,
    y: -0.3,
    z: -0.3,
  });

  const {x} = await callWearer(headsetPage, 'getFingertipPosition', 'left');
  expect(x).toBeCloseTo(-0.2);
});

test('mirror therapy counts only the repetitions with finger movement', async ({
  headsetPage,
  therapist,
  startJob,
}) => {
  // 30 s leave time for a set of two repetitions.
  const job = await startJob({
    exerciseId: 'mirror-therapy',
    level: 1,
    durationSec: 30,
  });

  await callWearer(headsetPage, 'pinchFingers', 'right');
  await callWearer(headsetPage, 'waitForPrompt', 'Rest your hand');
  await headsetPage.clock.fastForward(20000);

  const {metrics} = await waitForResult(headsetPage, therapist, job);
  expect(metrics).toEqual({
    score: 50,
    repetitionCount: 1,
    completedSetCount: 0,
  });
});

test('"It hurts" ends the job with a painful result', async ({
  headsetPage,
  therapist,
  startJob,
}) => {
  const job = await startJob({exerciseId: 'visual-scanning'});

  await touchButton(headsetPage, 'Pause');
  await touchButton(headsetPage, 'It hurts');

  const {isPainful} = await waitForResult(headsetPage, therapist, job);
  expect(isPainful).toBe(true);
});

for (const [exerciseId, level] of [
  ['reach-and-drag', 10],
  ['visual-scanning', 10],
  ['mirror-therapy', 8],
]) {
  test(`${exerciseId} at its top level takes under 100 draw calls for both eyes`, async ({
    headsetPage,
    startJob,
  }) => {
    await startJob({exerciseId, level});

    const drawCallCount = await callWearer(headsetPage, 'countDrawCalls');

    expect(drawCallCount).toBeGreaterThan(0);
    expect(drawCallCount).toBeLessThan(100);
  });
}
