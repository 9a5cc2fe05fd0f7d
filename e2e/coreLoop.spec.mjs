import {listSessions} from './support/api.mjs';
import {
  getHeading,
  openPatient,
  selectRadio,
  signInPatient,
  submitPin,
  tapButton,
} from './support/app.mjs';
import {expect, test} from './support/fixtures.mjs';
import {playTappingSession} from './support/player.mjs';
import {NOON_TIME_ZONE} from './support/time.mjs';

test.use({timezoneId: NOON_TIME_ZONE});

test('an assessment leads to a plan, and offline practice to a higher level', async ({
  page: patientPage,
  secondPage: therapistPage,
  therapist,
  patient,
}) => {
  await test.step('assess and accept the recommendation', async () => {
    await openPatient(therapistPage, therapist, patient);
    await tapButton(therapistPage, 'New assessment');
    await tapButton(therapistPage, /Fine motor/);
    await selectRadio(therapistPage, '3');
    await tapButton(therapistPage, 'Save and get recommendations');
    await tapButton(therapistPage, 'Accept');
    await expect(getHeading(therapistPage, 'Plan, version 1')).toBeVisible();
  });

  await test.step('practise three times offline, then reconnect', async () => {
    await signInPatient(patientPage, patient);
    await patientPage.context().setOffline(true);
    for (let sessionCount = 0; sessionCount < 3; sessionCount += 1) {
      await playTappingSession(patientPage);
      await tapButton(patientPage, 'Back to today');
    }
    await patientPage.context().setOffline(false);
    await expect.poll(() => listSessions(therapist, patient)).toHaveLength(3);
  });

  await test.step('run the engine and accept the raise', async () => {
    await tapButton(therapistPage, 'No open recommendations');
    await tapButton(therapistPage, 'Run the engine now');
    await tapButton(therapistPage, 'Accept');
    await expect(getHeading(therapistPage, 'Plan, version 2')).toBeVisible();
  });

  await test.step('see the new level as the patient', async () => {
    await patientPage.reload();
    await submitPin(patientPage);
    await tapButton(patientPage, 'Start');
    await expect(patientPage.getByText('Level 4')).toBeVisible();
  });
});
