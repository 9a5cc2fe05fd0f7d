import {
  activatePatient,
  createPatient,
  publishPlan,
  recordSession,
} from '../support/api.mjs';
import {
  getHeading,
  getPatientRow,
  openTab,
  selectRadio,
  signInPatient,
  signInTherapist,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {waitForMail} from '../support/mail.mjs';
import {playTappingSession} from '../support/player.mjs';

const MAX_RECONNECT_DELAY_MS = 30000;

test("pain of 8 reaches the therapist's open list", async ({
  page: patientPage,
  secondPage: therapistPage,
  therapist,
  patient,
}) => {
  await publishPlan(therapist, patient);
  await signInTherapist(therapistPage, therapist);
  await expect(getPatientRow(therapistPage, patient)).not.toContainText('Pain');
  await signInPatient(patientPage, patient);

  await playTappingSession(patientPage, {pain: 8});

  await expect(getPatientRow(therapistPage, patient)).toContainText('Pain 8');
});

test('pain of 8 sends the therapist an e-mail without patient data', async ({
  therapist,
  patient,
}) => {
  const plan = await publishPlan(therapist, patient);
  const patientApi = await activatePatient(patient);

  await recordSession(patientApi, plan.items[0], {pain: 8});

  // The message at index 0 holds the set-up code.
  const {subject, text} = await waitForMail(therapist.email, 1);
  expect(subject).toBe('Mendway: a patient needs your attention');
  expect(text).not.toMatch(/Rosa|pain|8/i);
});

test('a change during a lost connection appears after the reconnect', async ({
  page,
  therapist,
}) => {
  let isReachable = false;
  await page.routeWebSocket('**/events', socket =>
    isReachable ? socket.connectToServer() : socket.close(),
  );
  await page.clock.install();
  await signInTherapist(page, therapist);
  await expect(getHeading(page, 'No patients yet')).toBeVisible();
  const patient = await createPatient(therapist);

  isReachable = true;
  await page.clock.fastForward(MAX_RECONNECT_DELAY_MS);

  await expect(getPatientRow(page, patient)).toBeVisible();
});

test('a language that is chosen offline reaches the server later', async ({
  page,
  therapist,
}) => {
  await signInTherapist(page, therapist);
  await openTab(page, 'Settings');
  await page.context().setOffline(true);
  await selectRadio(page, 'Deutsch');
  await expect(getHeading(page, 'Optionen')).toBeVisible();

  await page.context().setOffline(false);

  await expect
    .poll(() => therapist.api.get('/me'))
    .toMatchObject({language: 'de'});
});
