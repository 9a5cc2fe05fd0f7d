import {shareFile} from './steps.mjs';
import {activatePatient, createColleague} from '../support/api.mjs';
import {
  getHeading,
  openPatient,
  selectRadio,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {readDeviceStorage} from '../support/storage.mjs';

const confirmDeletion = async page => {
  await tapButton(page, /Deletion requested/);
  await tapButton(page, 'Continue to deletion');
  await page.getByRole('switch', {name: 'cannot be undone'}).tap();
  await tapButton(page, 'Delete permanently');
};

const createAssessmentDraft = async page => {
  await tapButton(page, 'New assessment');
  await selectRadio(page, '5');
  await tapButton(page, 'Back');
};

const expectPatientErased = async (page, patient) => {
  await expect(getHeading(page, 'Records deleted')).toBeVisible();
  await expect
    .poll(() => readDeviceStorage(page))
    .not.toMatch(new RegExp(`${patient.id}|${patient.displayName}`));
};

test.beforeEach(async ({patient}) => {
  const patientApi = await activatePatient(patient);
  await patientApi.post('/me/deletion-request');
});

test('a deletion request offers the report first', async ({
  page,
  therapist,
  patient,
}) => {
  await openPatient(page, therapist, patient);

  await tapButton(page, /Deletion requested/);
  const file = await shareFile(page, 'Share the report');

  expect(file.content).toMatch(/^%PDF-/);
});

test('a confirmed deletion leaves nothing on any therapist device', async ({
  page,
  secondPage: colleaguePage,
  therapist,
  patient,
}) => {
  await openPatient(colleaguePage, await createColleague(therapist), patient);
  await createAssessmentDraft(colleaguePage);
  await openPatient(page, therapist, patient);
  await createAssessmentDraft(page);
  expect(await readDeviceStorage(page)).toContain(patient.displayName);

  await confirmDeletion(page);

  await expectPatientErased(page, patient);
  await expectPatientErased(colleaguePage, patient);
});
