import {createPatient, listSessions, publishPlan} from './support/api.mjs';
import {
  getButton,
  getHeading,
  openTab,
  redeemInvite,
  signInPatient,
  signOut,
  submitInviteCode,
  submitPin,
  submitTherapistSignIn,
  tapButton,
} from './support/app.mjs';
import {expect, test} from './support/fixtures.mjs';
import {playTappingSession} from './support/player.mjs';
import {waitUntilStored} from './support/storage.mjs';

test('a code works in lower case with a hyphen', async ({page, patient}) => {
  const code = patient.inviteCode.toLowerCase();
  await page.goto('/');

  await submitInviteCode(page, ` ${code.slice(0, 4)}-${code.slice(4)}`);

  await expect(getHeading(page, 'Choose a PIN')).toBeVisible();
});

test('an unreachable server is reported at sign-in', async ({page}) => {
  await page.route('**/api/**', route => route.abort());
  await page.goto('/');

  await submitInviteCode(page, 'AAAA2222');

  await expect(page.getByRole('alert')).toContainText("Can't connect");
});

test('a request without a response times out after 15 s', async ({page}) => {
  await page.route('**/api/**', () => page.clock.fastForward(15000));
  await page.clock.install();
  await page.goto('/');

  await submitInviteCode(page, 'AAAA2222');

  await expect(page.getByRole('alert')).toContainText(
    'No answer came in 15 seconds',
  );
});

test('a lost response does not use up the invite', async ({page, patient}) => {
  await page.route(
    '**/auth/invite',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await page.goto('/');
  await redeemInvite(page, patient);
  await expect(page.getByRole('alert')).toContainText("Can't connect");

  await submitPin(page);

  await expect(getHeading(page, 'Hello, Rosa')).toBeVisible();
});

test('the PIN opens the cached plan without the server', async ({
  page,
  therapist,
  patient,
}) => {
  await publishPlan(therapist, patient);
  await signInPatient(page, patient);
  await waitUntilStored(page, 'therapyRecord');
  await page.route('**/api/**', route => route.abort());

  await page.reload();
  await submitPin(page);

  await expect(getButton(page, 'Tap the targets, To do · 5 min')).toBeVisible();
});

test('archiving signs the patient out and says why', async ({
  page,
  therapist,
  patient,
}) => {
  await signInPatient(page, patient);

  await therapist.api.post(`/patients/${patient.id}/archive`);

  await expect(page.getByText('This account is closed')).toBeVisible();
});

test('a second patient does not inherit a PIN that was turned off', async ({
  page,
  therapist,
  patient,
}) => {
  const henrik = await createPatient(therapist, {displayName: 'Henrik Berg'});
  await signInPatient(page, patient);
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'Ask for my PIN at start'}).tap();
  await signOut(page);
  await tapButton(page, 'New code');
  await redeemInvite(page, henrik, '5678');
  await expect(getHeading(page, 'Hello, Henrik')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'New code')).toBeVisible();
});

test("a therapist's sign-in keeps a locked patient's unsent session", async ({
  page,
  therapist,
  patient,
}) => {
  await publishPlan(therapist, patient);
  await signInPatient(page, patient);
  await page.route('**/api/sessions', route => route.abort());
  await playTappingSession(page);
  await page.reload();

  await tapButton(page, 'New code');
  await submitTherapistSignIn(page, therapist);
  await page.unroute('**/api/sessions');
  await openTab(page, 'Settings');
  await signOut(page);
  await submitPin(page);

  await expect
    .poll(() => listSessions(therapist, patient))
    .toMatchObject([{supervised: false}]);
});

test.describe("when a patient's first record fails to load", () => {
  test.beforeEach(async ({page, patient}) => {
    await page.route('**/api/me/therapy', route => route.abort());
    await page.goto('/');
    await redeemInvite(page, patient);
    await expect(getButton(page, 'Try again')).toBeVisible();
  });

  test('Help opens', async ({page}) => {
    await tapButton(page, 'Get help');

    await expect(getButton(page, /999/)).toBeVisible();
  });

  test('they can sign out', async ({page}) => {
    await signOut(page);

    await expect(getHeading(page, 'Welcome back')).toBeVisible();
  });
});
