import {listSessions, publishPlan} from '../support/api.mjs';
import {
  getButton,
  getPatientRow,
  openPatient,
  openTab,
  signInPatient,
  signInTherapist,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {
  playTappingSession,
  startExercise,
  stopExercise,
} from '../support/player.mjs';

test.beforeEach(async ({page, therapist, patient}) => {
  await publishPlan(therapist, patient, [{level: 3}]);
  await signInPatient(page, patient);
});

test('5. an offline session is stored once after reconnecting', async ({
  page,
  secondPage,
  therapist,
  patient,
}) => {
  await page.context().setOffline(true);
  await playTappingSession(page);
  await expect(
    page.getByText('Saved on this device', {exact: true}),
  ).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByText('Sent to your therapist')).toBeVisible();
  await openPatient(secondPage, therapist, patient);
  await openTab(secondPage, 'Sessions');
  await expect(secondPage.getByText('Effort 2')).toHaveCount(1);
  expect(await listSessions(therapist, patient)).toMatchObject([
    {metrics: {repetitionCount: 5}},
  ]);
});

test('6. a session of 20 s is not saved', async ({
  page,
  therapist,
  patient,
}) => {
  // On a running clock, slow taps could extend the session to 30 s.
  await page.clock.pauseAt(Date.now() + 60000);
  await startExercise(page);
  await page.clock.fastForward(20000);
  await expect(page.getByRole('timer')).toHaveText('4:40 to go');

  await stopExercise(page);
  await page.clock.resume();

  await expect(getButton(page, 'Tap the targets, To do · 5 min')).toBeVisible();
  expect(await listSessions(therapist, patient)).toEqual([]);
});

test('9. pain 8 alerts the therapist and lowers the proposed level', async ({
  page,
  secondPage,
  therapist,
  patient,
}) => {
  await playTappingSession(page, {pain: 8});
  await expect(page.getByText('Sent to your therapist')).toBeVisible();

  await signInTherapist(secondPage, therapist);

  await expect(getPatientRow(secondPage, patient)).toContainText('Pain 8');
  await getPatientRow(secondPage, patient).tap();
  await tapButton(secondPage, '1 recommendation');
  await expect(
    secondPage
      .getByRole('group', {name: 'Lower the level'})
      .getByLabel('from 3 to 2'),
  ).toBeVisible();
});
