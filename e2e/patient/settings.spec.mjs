import {
  getButton,
  getHeading,
  signInPatient,
  submitPin,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';

test.beforeEach(async ({page, patient}) => {
  await signInPatient(page, patient);
  await page.getByRole('tab', {name: 'Settings'}).tap();
});

test('the PIN signs a patient in again after sign-out', async ({page}) => {
  await tapButton(page, 'Sign out');
  await tapButton(page.getByRole('dialog'), 'Sign out');

  await submitPin(page);

  await expect(getHeading(page, 'Hello, Rosa')).toBeVisible();
});

test('the app starts without the PIN once it is turned off', async ({page}) => {
  await page.getByRole('switch', {name: 'Ask for my PIN at start'}).tap();
  await page.getByRole('tab', {name: 'Today'}).tap();

  await page.reload();

  await expect(getHeading(page, 'Hello, Rosa')).toBeVisible();
});

test('a patient requests deletion and withdraws the request', async ({
  page,
  therapist,
  patient,
}) => {
  const getDueAt = async () =>
    (await therapist.api.get(`/patients/${patient.id}`)).deletionDueAt;

  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Yes, delete it');
  await expect(page.getByText('Your account will be deleted by')).toBeVisible();
  expect(await getDueAt()).not.toBeNull();

  await tapButton(page, 'Keep my account');
  await expect(getButton(page, 'Delete my account')).toBeVisible();
  expect(await getDueAt()).toBeNull();
});
