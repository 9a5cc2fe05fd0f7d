import {listSessions, publishPlan} from '../support/api.mjs';
import {
  getButton,
  signInPatient,
  submitPin,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {finishExercise, skipCountdown} from '../support/player.mjs';
import {waitUntilStored} from '../support/storage.mjs';
import {DAY_MS, NOON_TIME_ZONE} from '../support/time.mjs';

const expectVideoToPlay = page =>
  expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);

const completeExercise = async page => {
  await tapButton(page, 'I am ready');
  await skipCountdown(page);
  await finishExercise(page);
  await tapButton(page, 'Back to today');
};

test.use({timezoneId: NOON_TIME_ZONE});

test.beforeEach(({therapist, patient}) => publishPlan(therapist, patient));

test('after seven days offline the app starts, plays its video and later syncs each session once', async ({
  page,
  therapist,
  patient,
}) => {
  await signInPatient(page, patient);
  await tapButton(page, 'Start');
  await expectVideoToPlay(page);
  await page.route('**/api/**', route => route.abort());
  await completeExercise(page);
  await expect(getButton(page, 'Tap the targets, To do · 4 min')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 7 * DAY_MS);
  await page.reload();
  await submitPin(page);

  await tapButton(page, 'Tap the targets, To do · 5 min');
  await expectVideoToPlay(page);
  await completeExercise(page);

  await page.context().setOffline(true);
  await page.unroute('**/api/**');
  await page.context().setOffline(false);

  await expect.poll(() => listSessions(therapist, patient)).toHaveLength(2);
  await expect(page.getByText(/to be sent|saved on this device/)).toBeHidden();
});

test('a missing video does not block the exercise', async ({page, patient}) => {
  await page.route('**/api/media/**', route => route.abort());
  await signInPatient(page, patient);
  await tapButton(page, 'Start');
  await expect(page.getByText('Connect to download this video.')).toBeVisible();

  await tapButton(page, 'I am ready');

  await expect(page.getByRole('timer')).toBeVisible();
});

test('Today draws from the cache while requests hang', async ({
  page,
  patient,
}) => {
  await signInPatient(page, patient);
  await waitUntilStored(page, 'therapyRecord');
  await page.route('**/api/**', () => {});
  await page.reload();
  const timedOutUrls = [];
  page.on('requestfailed', request => timedOutUrls.push(request.url()));

  await submitPin(page);

  await expect(getButton(page, 'Tap the targets, To do · 5 min')).toBeVisible();
  expect(timedOutUrls).toEqual([]);
});
