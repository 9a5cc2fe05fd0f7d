import {activatePatient, publishPlan, recordSession} from '../support/api.mjs';
import {
  getHeading,
  openPatient,
  signInPatient,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {NOON_TIME_ZONE} from '../support/time.mjs';

const RAISE_LABEL = 'Raise the level: Tap the targets';

const recordThreeGoodSessions = async (therapist, patient) => {
  const plan = await publishPlan(therapist, patient, [{level: 3}]);
  const patientApi = await activatePatient(patient);
  for (const score of [72, 80, 90]) {
    await recordSession(patientApi, plan.items[0], {
      metrics: {score},
      effort: 2,
    });
  }
};

test.use({timezoneId: NOON_TIME_ZONE});

test('4. a published plan reaches the patient', async ({
  page,
  secondPage,
  therapist,
  patient,
}) => {
  await signInPatient(secondPage, patient);
  await openPatient(page, therapist, patient);

  await tapButton(page, 'Create plan');
  await tapButton(page, 'Add from library');
  await page.getByRole('checkbox', {name: 'Tap the targets'}).tap();
  await page.getByRole('checkbox', {name: 'Reach and place'}).tap();
  await tapButton(page, 'Add 2 exercises');
  await tapButton(page, 'Publish version 1');
  await expect(getHeading(page, 'Plan, version 1')).toBeVisible();

  await expect(secondPage.getByRole('button', {name: 'To do'})).toHaveText([
    /Tap the targets/,
    /Reach and place/,
  ]);
});

test('7. three good sessions lead to a raise', async ({
  page,
  therapist,
  patient,
}) => {
  await recordThreeGoodSessions(therapist, patient);
  await openPatient(page, therapist, patient);

  await tapButton(page, 'No open recommendations');
  await tapButton(page, 'Run the engine now');

  await expect(
    page.getByRole('group', {name: RAISE_LABEL}).getByLabel('from 3 to 4'),
  ).toBeVisible();
});

test('8. accepting publishes the next version and expires the rest', async ({
  page,
  therapist,
  patient,
}) => {
  await recordThreeGoodSessions(therapist, patient);
  await therapist.api.post('/assessments', {
    patientId: patient.id,
    scores: {memory: 3},
  });
  await openPatient(page, therapist, patient);

  await tapButton(page, '2 recommendations');
  await tapButton(page.getByRole('group', {name: RAISE_LABEL}), 'Accept');

  await expect(getHeading(page, 'Plan, version 2')).toBeVisible();
  await expect(page.getByText('Level 4', {exact: true})).toBeVisible();
  const expired = await therapist.api.get(
    `/recommendations?patientId=${patient.id}&state=expired`,
  );
  expect(expired.results).toMatchObject([{exerciseId: 'memory-cards'}]);
});
