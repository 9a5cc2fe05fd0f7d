import {reportPain, restartAndOpenPatient, submitAssessment} from './steps.mjs';
import {createColleague, publishPlan} from '../support/api.mjs';
import {
  getGroup,
  getHeading,
  openPatient,
  selectRadio,
  tapButton,
  tapDialogButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {waitUntilStored} from '../support/storage.mjs';

const listRecords = async (therapist, path) =>
  (await therapist.api.get(path)).results;

test('an assessment draft survives a restart', async ({
  page,
  therapist,
  patient,
}) => {
  await openPatient(page, therapist, patient);
  await tapButton(page, 'New assessment');
  await selectRadio(page, '6');
  await tapButton(page, 'Add note');
  await page.getByLabel('Note').fill('Tires quickly');
  await waitUntilStored(page, 'Tires quickly');

  await restartAndOpenPatient(page, patient);
  await tapButton(page, 'New assessment');

  await expect(page.getByRole('radio', {name: '6'})).toBeChecked();
  await expect(page.getByLabel('Note')).toHaveValue('Tires quickly');
});

test('"not assessed" saves no score, and 0 saves 0', async ({
  page,
  therapist,
  patient,
}) => {
  await openPatient(page, therapist, patient);
  await tapButton(page, 'New assessment');

  await selectRadio(page, '6');
  await selectRadio(page, 'Not assessed');
  await tapButton(page, /Memory/);
  await selectRadio(page, '0');
  await tapButton(page, 'Save and get recommendations');

  await expect(getHeading(page, 'Recommendations')).toBeVisible();
  const [assessment] = await listRecords(therapist, '/assessments');
  expect(assessment.scores).toEqual({memory: 0});
});

test('a recommendation is rejected with a reason', async ({
  page,
  therapist,
  patient,
}) => {
  await submitAssessment(therapist, patient, {memory: 3});
  await openPatient(page, therapist, patient);
  await tapButton(page, '1 recommendation');

  await tapButton(page, 'Reject');
  await page.getByLabel('Reason').fill('Too tiring for now');
  await tapDialogButton(page, 'Reject');

  await expect(getHeading(page, 'Nothing to review')).toBeVisible();
  expect(await listRecords(therapist, '/recommendations')).toMatchObject([
    {state: 'rejected', rejectReason: 'Too tiring for now'},
  ]);
});

test('several recommendations are accepted as one version', async ({
  page,
  therapist,
  patient,
}) => {
  await submitAssessment(therapist, patient, {
    fineMotor: 3,
    memory: 3,
    speech: 3,
  });
  await openPatient(page, therapist, patient);
  await tapButton(page, '3 recommendations');

  await page.getByRole('checkbox', {name: 'Memory cards'}).tap();
  await page.getByRole('checkbox', {name: 'Read aloud'}).tap();
  await tapButton(page, 'Accept 2 selected as version 1');

  await expect(getHeading(page, 'Plan, version 1')).toBeVisible();
  const [plan] = await listRecords(therapist, '/plans');
  expect(plan.items.map(item => item.exerciseId).sort()).toEqual([
    'memory-cards',
    'read-aloud',
  ]);
});

test('pain reported during an edit warns before the publish', async ({
  page,
  therapist,
  patient,
}) => {
  const plan = await publishPlan(therapist, patient);
  await openPatient(page, therapist, patient);
  await tapButton(page, 'Edit plan');
  await tapButton(page, 'Increase: Level');
  await reportPain(therapist.api, plan.items[0]);

  await tapButton(page, 'Publish version 2');

  await expect(page.getByRole('dialog')).toContainText('Pain was 8 of 10');
  expect(await listRecords(therapist, '/plans')).toHaveLength(1);
});

test('a plan draft survives a restart', async ({page, therapist, patient}) => {
  await publishPlan(therapist, patient, [{level: 3}]);
  await openPatient(page, therapist, patient);
  await tapButton(page, 'Edit plan');
  await tapButton(page, 'Increase: Level');
  await page.getByLabel('Note for the patient').fill('Sit upright');
  await waitUntilStored(page, 'Sit upright');

  await restartAndOpenPatient(page, patient);
  await tapButton(page, 'Edit plan');

  await expect(getGroup(page, 'Level')).toContainText('4');
  await expect(page.getByLabel('Note for the patient')).toHaveValue(
    'Sit upright',
  );
});

test("a colleague's concurrent publish is merged without loss", async ({
  page,
  therapist,
  patient,
}) => {
  const colleague = await createColleague(therapist, {
    displayName: 'Tom Achebe',
  });
  await publishPlan(therapist, patient, [{level: 3, minutes: 5}]);
  await openPatient(page, therapist, patient);
  await tapButton(page, 'Edit plan');
  await tapButton(page, 'Increase: Level');
  const publishColleaguePlanFirst = async route => {
    await publishPlan(colleague, patient, [{level: 3, minutes: 15}]);
    await route.continue();
  };
  await page.route('**/plans', publishColleaguePlanFirst, {times: 1});

  await tapButton(page, 'Publish version 2');
  await expect(page.getByRole('alert')).toContainText(
    /Tom Achebe.*5 to 15 minutes/,
  );
  await tapButton(page, 'Merge with my draft');
  await tapButton(page, 'Publish version 3');

  await expect(getHeading(page, 'Plan, version 3')).toBeVisible();
  const [plan] = await listRecords(therapist, '/plans');
  expect(plan.items).toMatchObject([{level: 4, minutes: 15}]);
});
