import {
  activatePatient,
  createClinicAdmin,
  createPatient,
} from '../support/api.mjs';
import {
  getHeading,
  getPatientRow,
  signInPatient,
  signInTherapist,
  submitInviteCode,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';

test('1. an added patient is listed as invited, with a code', async ({
  page,
  therapist,
}) => {
  await signInTherapist(page, therapist);
  await expect(getHeading(page, 'No patients yet')).toBeVisible();

  await tapButton(page, 'Add patient');
  await page.getByLabel('Name', {exact: true}).fill('Lena Tan');
  await page.getByLabel('Birth year').fill('1975');
  await tapButton(page, /Stroke date/);
  await page.getByLabel('Pick a date').fill('2024-12-28');
  await tapButton(page, 'OK');
  await page
    .getByRole('radiogroup', {name: 'Affected side'})
    .getByText('Right')
    .tap();
  await page.getByRole('checkbox', {name: 'Motor'}).tap();
  await tapButton(page, 'Save and create invite code');
  await expect(getHeading(page, 'Lena Tan')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', {name: 'Stroke'})).toHaveText([
    /Lena Tan.*Invited · [A-Z2-9]{8}$/,
  ]);
});

test('2. a valid code and a PIN activate the patient', async ({
  page,
  therapist,
  patient,
}) => {
  await signInPatient(page, patient);

  await expect(
    page.getByText('Your therapist has not set a plan yet'),
  ).toBeVisible();
  expect(await therapist.api.get(`/patients/${patient.id}`)).toMatchObject({
    status: 'active',
  });
});

test('3. a used code is rejected', async ({page, patient}) => {
  await activatePatient(patient);
  await page.goto('/');

  await submitInviteCode(page, patient.inviteCode);

  await expect(page.getByRole('alert')).toContainText(
    'Code invalid or expired',
  );
  await page.reload();
  await expect(getHeading(page, 'Enter your code')).toBeVisible();
});

test('11. a patient of another clinic is not found', async ({
  page,
  therapist,
  patient,
  runCommand,
}) => {
  const foreignPatient = await createPatient(
    await createClinicAdmin(runCommand),
    {displayName: 'Henrik Berg'},
  );
  await signInTherapist(page, therapist);
  await expect(getPatientRow(page, patient)).toBeVisible();

  await page.getByRole('searchbox').fill('Henrik');

  await expect(getHeading(page, 'No results')).toBeVisible();
  expect(await therapist.api.get(`/patients?id=${foreignPatient.id}`)).toEqual({
    results: [],
    next: null,
  });
});
