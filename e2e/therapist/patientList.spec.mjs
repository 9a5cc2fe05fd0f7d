import {reportPain, submitAssessment} from './steps.mjs';
import {createPatient, inviteTherapist, publishPlan} from '../support/api.mjs';
import {
  getButton,
  getGroup,
  getHeading,
  getPatientRow,
  openPatient,
  selectRadio,
  signInTherapist,
  tapButton,
} from '../support/app.mjs';
import {TABLET_VIEWPORT, expect, test} from '../support/fixtures.mjs';

const getRows = page => getButton(page, /Stroke \d/);

test('search ignores case and accents', async ({page, therapist, patient}) => {
  await createPatient(therapist, {displayName: 'Henrik Berg'});
  await signInTherapist(page, therapist);
  await expect(getRows(page)).toHaveCount(2);

  await page.getByLabel('Name or record number').fill('MARIN');

  await expect(getRows(page)).toHaveCount(1);
  await expect(getPatientRow(page, patient)).toBeVisible();
});

test('each filter lists its own patients', async ({
  page,
  therapist,
  patient,
}) => {
  const colleague = await inviteTherapist(therapist);
  const plan = await publishPlan(therapist, patient);
  await reportPain(therapist.api, plan.items[0]);
  await therapist.api.patch(`/patients/${patient.id}`, {
    therapistId: colleague.id,
  });
  await createPatient(therapist, {displayName: 'Henrik Berg'});
  await signInTherapist(page, therapist);

  await selectRadio(page, 'Needs attention 1');
  await expect(getRows(page)).toHaveText([/Rosa Marín.*Pain 8/]);

  await selectRadio(page, 'Mine 1');
  await expect(getRows(page)).toHaveText([/Henrik Berg/]);

  await selectRadio(page, 'All 2');
  await expect(getRows(page)).toHaveText([/Rosa Marín/, /Henrik Berg/]);
});

test('scrolling loads the patients after the first 50', async ({
  page,
  therapist,
}) => {
  await Promise.all(Array.from({length: 50}, () => createPatient(therapist)));
  const lastPatient = await createPatient(therapist, {
    displayName: 'Zoe Young',
  });
  await signInTherapist(page, therapist);
  await getRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getPatientRow(page, lastPatient)).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('a landscape tablet accepts a recommendation beside the list', async ({
  page,
  therapist,
  patient,
}) => {
  await submitAssessment(therapist, patient, {memory: 3});
  await page.setViewportSize(TABLET_VIEWPORT);
  await openPatient(page, therapist, patient);

  await tapButton(getGroup(page, 'Add an exercise: Memory cards'), 'Accept');

  await expect(getHeading(page, 'Plan, version 1')).toBeInViewport();
  await expect(getPatientRow(page, patient)).toContainText('New plan');
});

test('a portrait tablet fits the list and the main actions', async ({
  page,
  therapist,
  patient,
}) => {
  await page.setViewportSize({width: 768, height: 1024});

  await openPatient(page, therapist, patient);

  await expect(getButton(page, 'New assessment')).toBeInViewport({ratio: 1});
  await expect(getButton(page, 'Start session')).toBeInViewport({ratio: 1});
  await expect(getPatientRow(page, patient)).toBeInViewport();
});
