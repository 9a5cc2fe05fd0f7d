import {inviteTherapist} from '../support/api.mjs';
import {
  getHeading,
  openTab,
  signInTherapist,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {waitForPasswordCode} from '../support/mail.mjs';

const NEW_PASSWORD = 'four quiet river stones';

const openPasswordFlow = async (page, email) => {
  await page.goto('/');
  await tapButton(page, 'I am a therapist');
  await page.getByLabel('E-mail').fill(email);
  await tapButton(page, 'Set or reset password');
};

const submitPassword = async (page, password) => {
  await page.getByLabel('New password').fill(password);
  await tapButton(page, 'Save and sign in');
};

const getCodeField = page => page.getByLabel('Code from the e-mail');

test('a set-up code still works after a weak password was rejected', async ({
  page,
  therapist: admin,
}) => {
  const {email} = await inviteTherapist(admin);
  await openPasswordFlow(page, email);
  await tapButton(page, 'I already have a code');
  await getCodeField(page).fill(await waitForPasswordCode(email));
  await submitPassword(page, 'password123');
  await expect(page.getByRole('alert')).toContainText('too easy to guess');

  await submitPassword(page, NEW_PASSWORD);

  await expect(getHeading(page, 'Patients')).toBeVisible();
});

test('a reset signs this device in and the other one out', async ({
  page,
  secondPage,
  therapist,
}) => {
  await signInTherapist(secondPage, therapist);
  await openPasswordFlow(page, therapist.email);

  await tapButton(page, 'Send me a code');
  // The message at index 0 holds the set-up code.
  await getCodeField(page).fill(await waitForPasswordCode(therapist.email, 1));
  await submitPassword(page, NEW_PASSWORD);

  await expect(getHeading(page, 'Patients')).toBeVisible();
  await expect(secondPage.getByText('You were signed out')).toBeVisible();
});

test('a signed-in therapist changes the password in Settings', async ({
  page,
  secondPage,
  therapist,
}) => {
  await signInTherapist(page, therapist);
  await openTab(page, 'Settings');

  await tapButton(page, 'Change password');
  await tapButton(page, 'Send me a code');
  await getCodeField(page).fill(await waitForPasswordCode(therapist.email, 1));
  await submitPassword(page, NEW_PASSWORD);

  await expect(getHeading(page, 'Patients')).toBeVisible();
  await signInTherapist(secondPage, {...therapist, password: NEW_PASSWORD});
});
