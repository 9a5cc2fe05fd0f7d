import {DEVICE_PIN, startSupervision} from './steps.mjs';
import {listSessions, publishPlan} from '../support/api.mjs';
import {
  getButton,
  getHeading,
  signInTherapist,
  submitPin,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {
  rateSession,
  startExercise,
  stopExercise,
  tapTargets,
} from '../support/player.mjs';
import {waitUntilStored} from '../support/storage.mjs';

test.beforeEach(({therapist, patient}) =>
  publishPlan(therapist, patient, [{level: 3}]),
);

test('an offline session records the therapist, the level and the note', async ({
  page,
  therapist,
  patient,
}) => {
  await startSupervision(page, therapist, patient);
  await page.context().setOffline(true);

  await tapButton(page, 'Decrease: Level this time');
  await startExercise(page);
  await tapTargets(page, 3);
  await page.clock.fastForward(30000);
  await stopExercise(page);
  await page.getByLabel('Therapist’s note').fill('Needed elbow support');
  await tapButton(page, 'Ask the patient to rate it');
  await rateSession(page);
  await tapButton(page, 'Done');
  await page.context().setOffline(false);

  await expect
    .poll(() => listSessions(therapist, patient))
    .toMatchObject([
      {
        supervisedBy: therapist.user.id,
        level: 2,
        therapistNote: 'Needed elbow support',
        metrics: {repetitionCount: 3},
      },
    ]);
});

test('the exercise is in the language of the patient', async ({
  page,
  therapist,
  patient,
}) => {
  await therapist.api.patch(`/patients/${patient.id}`, {language: 'de'});
  await startSupervision(page, therapist, patient);

  await tapButton(page, 'Start');

  await expect(getHeading(page, 'Ziele antippen')).toBeVisible();
});

test('after a restart, only the right PIN opens other records', async ({
  page,
  therapist,
  patient,
}) => {
  await startSupervision(page, therapist, patient);
  await page.reload();
  await tapButton(page, 'End session');

  await submitPin(page, '0000');
  await expect(page.getByRole('alert')).toContainText('not right');
  await submitPin(page, DEVICE_PIN);

  await expect(getHeading(page, 'Patients')).toBeVisible();
});

test('the password replaces a forgotten PIN', async ({
  page,
  therapist,
  patient,
}) => {
  await startSupervision(page, therapist, patient);
  await tapButton(page, 'End session');

  await tapButton(page, 'I forgot my PIN');
  await tapButton(page, 'Sign out');
  await tapButton(page, 'I am a therapist');
  await signInTherapist(page, therapist);

  await expect(getButton(page, /Rosa Marín/)).toBeVisible();
});

test('a session that a crash interrupted can be saved', async ({
  page,
  therapist,
  patient,
}) => {
  await startSupervision(page, therapist, patient);
  await startExercise(page);
  await page.clock.fastForward(40000);
  await tapTargets(page, 1);
  await waitUntilStored(page, '/checkpoints/');

  await page.reload();
  await tapButton(page, /Tap the targets Save/);
  await tapButton(page, 'Ask the patient to rate it');
  await rateSession(page);

  await expect.poll(() => listSessions(therapist, patient)).toHaveLength(1);
});
