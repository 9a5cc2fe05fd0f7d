import {expectAccessibleControls} from './controls.mjs';
import {publishPlan} from '../support/api.mjs';
import {
  getButton,
  openPatient,
  openTab,
  signInPatient,
  signInTherapist,
  submitInviteCode,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {answerRating, skipCountdown} from '../support/player.mjs';

// The narrowest phone, and tall enough that no content scrolls behind a footer.
test.use({viewport: {width: 360, height: 2000}});

test('the sign-in screens have accessible controls', async ({
  page,
  patient,
}) => {
  await page.goto('/');
  await expectAccessibleControls(page, 'Enter your code');
  await tapButton(page, 'I am a therapist');
  await expectAccessibleControls(page, 'Therapist sign-in');
  await tapButton(page, 'Back');
  await submitInviteCode(page, patient.inviteCode);
  await expectAccessibleControls(page, 'Choose a PIN');
});

test("the patient's tabs have accessible controls", async ({
  page,
  therapist,
  patient,
}) => {
  await publishPlan(therapist, patient);
  await signInPatient(page, patient);
  await expectAccessibleControls(page, 'Today’s exercises');
  await openTab(page, 'Progress');
  await expectAccessibleControls(page, 'My progress');
  await openTab(page, 'Settings');
  await expectAccessibleControls(page, 'Text size');
  await tapButton(page, 'Get help');
  await expectAccessibleControls(page, 'Is any of this new?');
});

test('the player has accessible controls', async ({
  page,
  therapist,
  patient,
}) => {
  await publishPlan(therapist, patient, [{exerciseId: 'read-aloud'}]);
  await signInPatient(page, patient);
  await tapButton(page, 'Start');
  await expectAccessibleControls(page, 'I am ready');
  await tapButton(page, 'I am ready');
  await skipCountdown(page);
  await expectAccessibleControls(page, 'Said it');
  await page.clock.fastForward(30000);
  await tapButton(page, 'Pause');
  await expectAccessibleControls(page, 'Take your time');
  await tapButton(page, 'Stop for now');
  for (const question of ['How hard was it?', 'Did it hurt?']) {
    await expectAccessibleControls(page, question);
    await answerRating(page, question, 2);
  }
  await tapButton(page, 'Skip');
  await expectAccessibleControls(page, 'Back to today');
});

test("the therapist's tabs have accessible controls", async ({
  page,
  therapist,
  patient,
}) => {
  await signInTherapist(page, therapist);
  await expectAccessibleControls(page, patient.displayName);
  await tapButton(page, 'Add');
  await expectAccessibleControls(page, 'Birth year');
  await tapButton(page, 'Back');
  await openTab(page, 'Library');
  await expectAccessibleControls(page, 'Match the word');
  await openTab(page, 'Headsets');
  await expectAccessibleControls(page, 'No headsets yet');
  await openTab(page, 'Settings');
  await expectAccessibleControls(page, 'Text size');
});

test('the planning screens have accessible controls', async ({
  page,
  therapist,
  patient,
}) => {
  await publishPlan(therapist, patient);
  await openPatient(page, therapist, patient);
  await expectAccessibleControls(page, 'Edit plan');
  await tapButton(page, 'Edit plan');
  await expectAccessibleControls(page, 'Sessions a week');
  await tapButton(page, 'Back');
  await tapButton(page, 'New assessment');
  await expectAccessibleControls(page, 'Add note');
  await page.getByRole('radio', {name: '3'}).tap();
  await tapButton(page, 'Save and get recommendations');
  await expectAccessibleControls(page, 'Add an exercise');
});

test('a dialog hides the screen behind it until it closes', async ({
  page,
  therapist,
  patient,
}) => {
  await openPatient(page, therapist, patient);

  await tapButton(page, 'More actions');
  await tapButton(page, 'Archive');
  await expect(getButton(page, 'New assessment')).toHaveCount(0);

  await tapButton(page, 'Cancel');
  await expect(getButton(page, 'New assessment')).toBeVisible();
});
