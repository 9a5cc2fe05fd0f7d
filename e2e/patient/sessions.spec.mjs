import {listSessions, publishPlan} from '../support/api.mjs';
import {
  getButton,
  getHeading,
  signInPatient,
  submitPin,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {
  answerRating,
  finishExercise,
  rateSession,
  startExercise,
  tapTargets,
} from '../support/player.mjs';
import {waitUntilStored} from '../support/storage.mjs';
import {NOON_TIME_ZONE, getPastInstant} from '../support/time.mjs';

const reportPain = async (page, pain) => {
  await tapButton(page, 'Pause');
  await tapButton(page, 'It hurts');
  await answerRating(page, 'Did it hurt?', pain);
};

test.use({timezoneId: NOON_TIME_ZONE});

test.beforeEach(async ({page, therapist, patient}) => {
  await publishPlan(therapist, patient);
  await signInPatient(page, patient);
});

test('"It hurts" under 30 s raises an alert without a session', async ({
  page,
  therapist,
  patient,
}) => {
  await startExercise(page);

  await reportPain(page, 8);

  await expect(getHeading(page, 'Get help')).toBeVisible();
  await expect
    .poll(() => therapist.api.get(`/patients/${patient.id}`))
    .toMatchObject({openPainAlertCount: 1});
  expect(await listSessions(therapist, patient)).toEqual([]);
});

test('"It hurts" after 30 s saves the session', async ({
  page,
  therapist,
  patient,
}) => {
  await startExercise(page);
  await page.clock.fastForward(35000);

  await reportPain(page, 8);
  await answerRating(page, 'How hard was it?', 4);

  await expect(getHeading(page, 'Get help')).toBeVisible();
  await expect
    .poll(() => listSessions(therapist, patient))
    .toMatchObject([{pain: 8, effort: 4}]);
});

test('a session that a crash interrupted is saved at the next start', async ({
  page,
  therapist,
  patient,
}) => {
  await startExercise(page);
  await tapTargets(page, 3);
  await page.clock.fastForward(40000);
  await expect(page.getByRole('timer')).toHaveText(/^(4:[012]|3:)/);
  await waitUntilStored(page, '/checkpoints/');
  await page.reload();
  await submitPin(page);

  await tapButton(page, 'Rate and save');
  await rateSession(page);
  await tapButton(page, 'Back to today');

  await expect(getButton(page, 'Tap the targets, To do · 4 min')).toBeVisible();
  await expect(getButton(page, 'Rate and save')).toBeHidden();
  await expect
    .poll(() => listSessions(therapist, patient))
    .toMatchObject([{metrics: {repetitionCount: 3}}]);
});

test('"It hurts" under 30 s can be rated after a crash on the ratings', async ({
  page,
  therapist,
  patient,
}) => {
  await startExercise(page);
  await tapButton(page, 'Pause');
  await tapButton(page, 'It hurts');
  await waitUntilStored(page, '/checkpoints/');
  await page.reload();
  await submitPin(page);

  await tapButton(page, 'Rate and save');
  await answerRating(page, 'Did it hurt?', 8);

  await expect
    .poll(() => therapist.api.get(`/patients/${patient.id}`))
    .toMatchObject({openPainAlertCount: 1});
});

test.describe('a session that spans midnight', () => {
  // Tokyo has no daylight saving, and its midnight is not the server's.
  test.use({timezoneId: 'Asia/Tokyo'});

  test('counts for the day of its start', async ({
    page,
    therapist,
    patient,
  }) => {
    const localDate = getPastInstant(1).slice(0, 10);
    const midnightMs = Date.parse(`${localDate}T24:00:00+09:00`);
    await page.clock.setSystemTime(midnightMs - 120000);
    await startExercise(page);

    await page.clock.setSystemTime(midnightMs);
    await finishExercise(page);
    await tapButton(page, 'Back to today');

    await expect(
      getButton(page, 'Tap the targets, To do · 5 min'),
    ).toBeVisible();
    await expect(page.getByLabel('1 day in a row')).toBeVisible();
    await expect
      .poll(() => listSessions(therapist, patient))
      .toMatchObject([{localDate}]);
  });
});
