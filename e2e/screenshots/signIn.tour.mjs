import {test} from './support/fixtures.mjs';

test('patient sign-in', async ({app, page, therapist, patient}) => {
  await page.goto('/');
  await app.waitForText('auth.invite.title');
  await app.capture('sign-in-invite');
  await app.fill('auth.invite.codeLabel', 'K7MR4W');
  await app.tap('common.continue');
  await app.capture('sign-in-invite-error');

  await app.fill('auth.invite.codeLabel', patient.inviteCode);
  await app.tap('common.continue');
  await app.waitForText('auth.pin.choose.title');
  await app.capture('sign-in-pin-setup');
  await app.submitPin();
  await app.submitPin();
  await app.waitForText('today.noPlan.title');
  await app.capture('today-empty');
  await app.tapControl('tab', 'common.tabs.progress');
  await app.capture('progress-empty');

  await page.reload();
  await app.waitForText('auth.pin.enter.title');
  await app.capture('sign-in-pin');
  await app.submitPin('0000');
  await app.waitForText('errors.invalid_pin');
  await app.capture('sign-in-pin-error');

  await app.submitPin();
  await app.waitForText('today.noPlan.title');
  await therapist.api.post(`/patients/${patient.id}/archive`);
  await app.waitForText('errors.account_inactive');
  await app.capture('sign-in-account-closed');
});

test('therapist sign-in', async ({app, page}) => {
  await page.goto('/');
  await app.tap('auth.invite.therapist');
  await app.capture('sign-in-therapist');
  await app.tap('auth.therapist.submit');
  await app.capture('sign-in-therapist-error');

  await app.fill('auth.email.label', 'maya@riverside.example');
  await app.tap('auth.password.title');
  await app.capture('sign-in-password-request');
  await app.tap('auth.password.hasCode');
  await app.capture('sign-in-password-new');
  await app.tap('auth.password.submit');
  await app.capture('sign-in-password-error');
});

test('unreadable storage', async ({app, page}) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('I/O error');
    };
  });
  await page.goto('/');
  await app.waitForText('auth.startup.title');
  await app.capture('app-startup-error');
});

test('render error', async ({app, page, therapist}) => {
  await page.route(/\/api\/patients(\?|$)/, route =>
    route.fulfill({json: {results: [{id: '1', displayName: {}}], next: null}}),
  );
  // React logs the error that this tour provokes.
  await page.removeAllListeners('console');
  await app.signInTherapist(therapist);
  await app.waitForText('common.renderError.message');
  await app.capture('app-render-error');
});
