import {test} from './support/fixtures.mjs';
import {publishPlan, recordSession} from '../support/api.mjs';
import {tapCenter} from '../support/player.mjs';

// Shorter than the idle timeout. Three of them complete a round.
const PLAY_INTERVAL_MS = 41000;

const tapTarget = ({t}, page) =>
  tapCenter(page, page.getByLabel(t('motor.target'), {exact: true}));

test('a session from countdown to Summary', async ({
  app,
  page,
  therapist,
  patient,
}) => {
  const plan = await publishPlan(therapist, patient, [{minutes: 15}]);
  await recordSession(therapist.api, plan.items[0], {
    level: 2,
    metrics: {score: 20, repetitionCount: 2, movementTimeMs: 1400},
  });
  await app.signInPatient(patient);
  await app.tap('today.start');
  await app.startExercise();
  for (let index = 0; index < 3; index += 1) {
    await tapTarget(app, page);
    await page.clock.fastForward(PLAY_INTERVAL_MS);
  }
  await app.waitForText('player.round.next');
  await app.capture('player-round-done');
  await app.tap('player.pause.action');
  await app.capture('player-pause');
  await app.tap('player.pause.stop');

  await app.waitForText('player.ratings.effort.title');
  await page.reload();
  await app.submitPin();
  await app.waitForText('today.interrupted.title');
  await app.capture('today-interrupted');
  await app.tap('today.interrupted.action');

  for (const question of ['effort', 'pain', 'mood']) {
    await app.selectNumber(2);
    await app.capture(`rating-${question}`);
    await app.tap('common.next');
  }
  await app.waitForText('player.summary.sent');
  await app.capture('summary', {isLong: true});
});

test('a session that hurts', async ({app, page, therapist, patient}) => {
  await publishPlan(therapist, patient);
  await app.signInPatient(patient);
  await app.tap('today.start');
  await app.startExercise();
  await page.clock.fastForward(PLAY_INTERVAL_MS);
  await app.tap('player.pause.action');
  await app.tap('player.pause.hurts');
  await app.submitRatings([8, 4]);
  await app.waitForText('help.signsTitle');
  await app.tap('common.back');
  await app.capture('summary-pain');
  await app.tap('player.summary.close');
  await app.capture('today-pain-rest');
  await app.tapControl('button', 'today.status.rest');
  await app.capture('instructions-rest-warning');
});

test('a session that the server refuses', async ({
  app,
  page,
  therapist,
  patient,
}) => {
  await publishPlan(therapist, patient);
  await page.route('**/api/sessions', route =>
    route.fulfill({
      status: 400,
      json: {code: 'invalid_input', detail: 'Refused.'},
    }),
  );
  await app.signInPatient(patient);
  await app.tap('today.start');
  await app.startExercise();
  await page.clock.fastForward(PLAY_INTERVAL_MS);
  await app.tap('player.pause.action');
  await app.tap('player.pause.stop');
  await app.submitRatings([2, 0, 4]);
  await app.capture('summary-unsent');
  await app.tap('player.summary.close');
  await app.waitForText('today.sync.rejected', {count: 1});
  await app.capture('today-refused-upload');
});

test('long instructions without a video', async ({
  app,
  page,
  therapist,
  patient,
}) => {
  await publishPlan(therapist, patient, [
    {
      exerciseId: 'sit-to-stand',
      requiresAssistance: true,
      patientInstructions:
        'Use the kitchen chair, and ask Pablo to stand on your left. Rest between the sets.',
    },
  ]);
  await page.route('**/api/media/**', route => route.abort());
  await app.signInPatient(patient);
  await app.tap('today.start');
  await app.waitForText('video.offline');
  await app.capture('instructions-offline', {isLong: true});

  // The countdown would end before every variant is captured.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) =>
      delayMs >= 1000 ? undefined : startTimer(callback, delayMs);
  });
  await app.tap('player.instructions.confirmAssistance');
  await app.capture('player-countdown');
});
