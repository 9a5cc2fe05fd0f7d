import {randomUUID} from 'node:crypto';

import {
  createColleague,
  createPatient,
  inviteTherapist,
} from '../support/api.mjs';
import {
  getButton,
  openTab,
  selectRadio,
  signInPatient,
  signInTherapist,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {waitForMail, waitForPasswordCode} from '../support/mail.mjs';

const openTeam = async (page, therapist) => {
  await signInTherapist(page, therapist);
  await openTab(page, 'Settings');
  await tapButton(page, /^Team/);
};

const confirmAction = async (page, rowName, actionLabel) => {
  await tapButton(page, rowName);
  await tapButton(page, actionLabel);
  await tapButton(page.getByRole('dialog', {name: '?'}), actionLabel);
};

test('an added therapist is invited in their language', async ({
  page,
  therapist: admin,
}) => {
  const email = `${randomUUID()}@example.org`;
  await openTeam(page, admin);

  await tapButton(page, 'Add therapist');
  await page.getByLabel('Name', {exact: true}).fill('Jonas Weber');
  await page.getByLabel('E-mail').fill(email);
  await selectRadio(page, 'Deutsch');
  await tapButton(page, 'Add and send code');

  await expect(getButton(page, /Jonas/)).toContainText('No password yet');
  expect((await waitForMail(email)).text).toContain('„Passwort festlegen“');
});

test('an admin sends a new set-up code', async ({page, therapist: admin}) => {
  const {email} = await inviteTherapist(admin);
  await openTeam(page, admin);

  await confirmAction(page, /Jonas/, 'Send a new code');

  expect(await waitForPasswordCode(email, 1)).not.toBe(
    await waitForPasswordCode(email, 0),
  );
});

test('a promoted therapist gets the admin controls without a restart', async ({
  page,
  secondPage,
  therapist: admin,
}) => {
  await openTeam(secondPage, await createColleague(admin));
  await expect(secondPage.getByText('Jonas Weber (you)')).toBeVisible();
  await expect(getButton(secondPage, 'Add therapist')).toBeHidden();
  await openTeam(page, admin);

  await confirmAction(page, /Jonas/, 'Make admin');

  await expect(getButton(secondPage, 'Add therapist')).toBeVisible();
});

test('the last admin cannot give up the rights', async ({page, therapist}) => {
  await openTeam(page, therapist);

  await confirmAction(page, /Maya/, 'Remove admin rights');

  await expect(page.getByRole('alert')).toContainText(
    'Make someone else an admin first',
  );
});

test('deactivation reassigns the patients to the chosen successor', async ({
  page,
  therapist: admin,
}) => {
  await createPatient(await createColleague(admin));
  await createColleague(admin, {displayName: 'Ines Duarte'});
  await openTeam(page, admin);

  await tapButton(page, /Jonas/);
  await tapButton(page, 'Deactivate');
  await page
    .getByLabel('Who takes over 1 patient?')
    .selectOption('Ines Duarte');
  await tapButton(page, 'Deactivate');

  await expect(getButton(page, /Jonas/)).toContainText('Deactivated');
  await expect(getButton(page, /Ines/)).toContainText('1 patient');
});

test('a reactivated therapist signs in again', async ({
  page,
  secondPage,
  therapist: admin,
}) => {
  const colleague = await createColleague(admin);
  await signInTherapist(secondPage, colleague);
  await admin.api.post(`/therapists/${colleague.user.id}/deactivate`, {
    successorId: admin.user.id,
  });
  await expect(secondPage.getByText('This account is closed')).toBeVisible();
  await openTeam(page, admin);

  await confirmAction(page, /Jonas/, 'Reactivate');

  await expect(page.getByText('Jonas Weber is active again')).toBeVisible();
  await signInTherapist(secondPage, colleague);
});

test("a new clinic number reaches the patient's Help screen before the PIN", async ({
  page,
  secondPage: patientPage,
  therapist,
  patient,
}) => {
  await signInPatient(patientPage, patient);
  await patientPage.reload();
  await tapButton(patientPage, 'Get help');
  await signInTherapist(page, therapist);

  await openTab(page, 'Settings');
  await tapButton(page, /^Phone numbers/);
  await page.getByLabel('Clinic number').fill('020 7946 0123');
  await tapButton(page, 'Save');

  await expect(patientPage.getByText('020 7946 0123')).toBeVisible();
});
