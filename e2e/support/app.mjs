/** Steps through the app's screens that several tests share. */
import {expect} from '@playwright/test';

export const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

export const tapButton = (scope, name) => getButton(scope, name).tap();

export const getHeading = (page, name) =>
  page.getByRole('heading', {name, exact: true});

export const openTab = (page, name) =>
  page.getByRole('tab', {name, exact: true}).tap();

export const signInTherapist = async (page, {email, password}) => {
  await page.goto('/');
  await tapButton(page, 'I am a therapist');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await tapButton(page, 'Sign in');
  await expect(getHeading(page, 'Patients')).toBeVisible();
};

export const getPatientRow = (page, patient) =>
  page.getByRole('button', {name: patient.displayName});

export const openPatient = async (page, therapist, patient) => {
  await signInTherapist(page, therapist);
  await getPatientRow(page, patient).tap();
};

export const submitInviteCode = async (page, code) => {
  await page.getByLabel('Invite code').fill(code);
  await tapButton(page, 'Continue');
};

export const submitPin = async (page, pin = '1234') => {
  for (const digit of pin) {
    await tapButton(page, digit);
  }
  await tapButton(page, 'Continue');
};

/** Signs in with the invite code. The page gets a fake clock that runs in real time. */
export const signInPatient = async (page, patient) => {
  await page.clock.install();
  await page.goto('/');
  await submitInviteCode(page, patient.inviteCode);
  await submitPin(page);
  await submitPin(page);
  await expect(page.getByRole('tablist')).toBeVisible();
};
