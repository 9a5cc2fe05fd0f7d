/** Steps through the app's screens that several tests share. */
import {expect} from '@playwright/test';

export const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

export const tapButton = (scope, name) => getButton(scope, name).tap();

export const getHeading = (page, name) =>
  page.getByRole('heading', {name, exact: true});

export const getGroup = (scope, name) =>
  scope.getByRole('group', {name, exact: true});

export const selectRadio = (scope, name) =>
  scope.getByRole('radio', {name, exact: true}).tap();

export const tapDialogButton = (page, name) =>
  tapButton(page.getByRole('dialog'), name);

export const openTab = (page, name) =>
  page.getByRole('tab', {name, exact: true}).tap();

/** Signs in from the invite code screen. */
export const submitTherapistSignIn = async (page, {email, password}) => {
  await tapButton(page, 'I am a therapist');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await tapButton(page, 'Sign in');
  await expect(getHeading(page, 'Patients')).toBeVisible();
};

export const signInTherapist = async (page, therapist) => {
  await page.goto('/');
  await submitTherapistSignIn(page, therapist);
};

export const signOut = async page => {
  await tapButton(page, 'Sign out');
  await tapDialogButton(page, 'Sign out');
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

/** Submits the invite code of `patient`, then `pin` and its confirmation. */
export const redeemInvite = async (page, patient, pin) => {
  await submitInviteCode(page, patient.inviteCode);
  await submitPin(page, pin);
  await submitPin(page, pin);
};

/** Signs in with the invite code. The page gets a fake clock that runs in real time. */
export const signInPatient = async (page, patient) => {
  await page.clock.install();
  await page.goto('/');
  await redeemInvite(page, patient);
  await expect(page.getByRole('tablist')).toBeVisible();
};
