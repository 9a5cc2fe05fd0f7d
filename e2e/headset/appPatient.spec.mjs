import {listSessions, publishPlan} from '../support/api.mjs';
import {
  getButton,
  getHeading,
  signInPatient,
  submitPin,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {
  HEADSET_ITEM,
  chooseHeadsetExercise,
  pairHeadset,
  sendHeadsetJob,
} from '../support/headsetApi.mjs';
import {answerRating, rateSession} from '../support/player.mjs';

const PAINFUL_STOP = {durationSec: 8, isPainful: true};

test.beforeEach(async ({page, therapist, patient}) => {
  await publishPlan(therapist, patient, [HEADSET_ITEM]);
  await signInPatient(page, patient);
});

test("the chosen headset's result is saved as one session", async ({
  page,
  therapist,
  patient,
}) => {
  await pairHeadset(therapist, 'Gym 1');
  const headset = await pairHeadset(therapist, 'Gym 2');
  await chooseHeadsetExercise(page);
  await tapButton(page, /^Gym 2/);
  await expect(getHeading(page, 'Waiting for headset')).toBeVisible();
  const job = await headset.pollJob();
  await expect(getHeading(page, 'Running on the headset')).toBeVisible();

  await headset.finishJob(job);
  await rateSession(page);

  await expect(page.getByText('Sent to your therapist')).toBeVisible();
  expect(await listSessions(therapist, patient)).toMatchObject([
    {
      id: job.id,
      device: 'headset',
      headsetId: headset.id,
      metrics: {score: 82},
    },
  ]);
});

test('a result that arrives while the app is closed is rated from Today', async ({
  page,
  therapist,
  patient,
}) => {
  const headset = await pairHeadset(therapist);
  await sendHeadsetJob(page);
  await page.goto('about:blank');
  const job = await headset.finishJob(await headset.pollJob());

  await page.goto('/');
  await submitPin(page);
  await tapButton(page, /Rate your headset exercise/);
  await rateSession(page);

  await expect
    .poll(() => listSessions(therapist, patient))
    .toMatchObject([{id: job.id}]);
});

test('pain in the first seconds raises an alert', async ({page, therapist}) => {
  const headset = await pairHeadset(therapist);
  await sendHeadsetJob(page);

  await headset.finishJob(await headset.pollJob(), PAINFUL_STOP);
  await answerRating(page, 'Did it hurt?', 8);

  await expect
    .poll(() => therapist.api.get('/pain-alerts'))
    .toMatchObject({results: [{pain: 8}]});
});

test('a painful stop can be rated after the app closed on the ratings', async ({
  page,
  therapist,
}) => {
  const headset = await pairHeadset(therapist);
  await sendHeadsetJob(page);
  await headset.finishJob(await headset.pollJob(), PAINFUL_STOP);
  await expect(getHeading(page, 'Did it hurt?')).toBeVisible();
  await page.reload();
  await submitPin(page);

  await tapButton(page, /Rate your headset exercise/);
  await answerRating(page, 'Did it hurt?', 8);

  await expect
    .poll(() => therapist.api.get('/pain-alerts'))
    .toMatchObject({results: [{pain: 8}]});
});

test('a painful stop with mild pain is rated only once', async ({
  page,
  therapist,
}) => {
  const headset = await pairHeadset(therapist);
  await sendHeadsetJob(page);
  await headset.finishJob(await headset.pollJob(), PAINFUL_STOP);

  await answerRating(page, 'Did it hurt?', 2);
  await tapButton(page, 'Back');

  await expect(getHeading(page, 'Hello, Rosa')).toBeVisible();
  await expect(getButton(page, /Rate your headset exercise/)).toBeHidden();
});

test('Do on tablet cancels the job and starts the player', async ({
  page,
  therapist,
}) => {
  const headset = await pairHeadset(therapist);
  await sendHeadsetJob(page);
  await page.clock.fastForward('02:00');

  await tapButton(page, 'Do on tablet');

  await expect(getButton(page, 'Pause')).toBeVisible();
  expect(await headset.pollJob()).toBeNull();
});

test('a wrong device clock does not shorten the wait', async ({
  page,
  therapist,
}) => {
  await pairHeadset(therapist);
  await tapButton(page, 'Start');
  await page.clock.setSystemTime(Date.now() + 3600000);

  await tapButton(page, 'Do on headset');

  await expect(page.getByText(/Gym headset · 0:(?!00)/)).toBeVisible();
});

test('a declined job can be sent again', async ({page, therapist}) => {
  const headset = await pairHeadset(therapist);
  await sendHeadsetJob(page);
  await headset.declineJob(await headset.pollJob());
  await expect(getHeading(page, 'The exercise did not start')).toBeVisible();

  await tapButton(page, 'Try again');

  await expect.poll(headset.pollJob).toMatchObject({state: 'running'});
});

test('the tablet is offered while offline', async ({page}) => {
  await page.context().setOffline(true);
  await chooseHeadsetExercise(page);

  await tapButton(page, 'Do on tablet');

  await expect(getButton(page, 'Pause')).toBeVisible();
});
