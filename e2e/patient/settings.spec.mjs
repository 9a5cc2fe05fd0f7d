import {
  getButton,
  getHeading,
  openTab,
  signInPatient,
  signOut,
  submitPin,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {waitUntilStored} from '../support/storage.mjs';

test.beforeEach(async ({page, patient}) => {
  await signInPatient(page, patient);
  await openTab(page, 'Settings');
});

test('the PIN signs a patient in again after sign-out', async ({page}) => {
  await signOut(page);

  await submitPin(page);

  await expect(getHeading(page, 'Hello, Rosa')).toBeVisible();
});

test('the app starts without the PIN once it is turned off', async ({page}) => {
  await page.getByRole('switch', {name: 'Ask for my PIN at start'}).tap();
  await waitUntilStored(page, 'device/preferences');

  await page.reload();

  await expect(getHeading(page, 'Hello, Rosa')).toBeVisible();
});

test.describe('a deletion request', () => {
  const getDeletionDueAt = async (therapist, patient) =>
    (await therapist.api.get(`/patients/${patient.id}`)).deletionDueAt;

  test.beforeEach(async ({page}) => {
    await tapButton(page, 'Delete my account');
    await tapButton(page, 'Yes, delete it');
    await expect(
      page.getByText('Your account will be deleted by'),
    ).toBeVisible();
  });

  test('reaches the server', async ({therapist, patient}) => {
    expect(await getDeletionDueAt(therapist, patient)).not.toBeNull();
  });

  test('can be withdrawn', async ({page, therapist, patient}) => {
    await tapButton(page, 'Keep my account');

    await expect(getButton(page, 'Delete my account')).toBeVisible();
    expect(await getDeletionDueAt(therapist, patient)).toBeNull();
  });
});
