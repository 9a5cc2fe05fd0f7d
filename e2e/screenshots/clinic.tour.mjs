import {expect, test} from './support/fixtures.mjs';
import {inviteTherapist, publishPlan} from '../support/api.mjs';
import {getPatientRow, tapButton} from '../support/app.mjs';

test('library', async ({app, page, therapist}) => {
  await app.signInTherapist(therapist);
  await app.tapControl('tab', 'common.tabs.library');
  await app.capture('library', {isLong: true});
  await app.tap('catalogue.titles.target-tapping');
  await expect(page.locator('video')).toBeVisible();
  await app.capture('library-exercise', {isLong: true});
  await app.tap('library.try', {level: 1});
  await app.startExercise();
  await app.tap('player.pause.action');
  await app.tap('player.pause.stop');
  await app.capture('library-trial-summary');
  await app.tap('common.done');
  await app.tap('common.back');
  await app.tapControl('radio', 'catalogue.disciplines.speech');
  await app.tapControl('checkbox', 'catalogue.devices.headset');
  await app.capture('library-no-results');
});

test('therapist settings', async ({app, demoTherapist}) => {
  await app.signInTherapist(demoTherapist);
  await app.tapControl('tab', 'common.tabs.settings');
  await app.capture('settings-therapist', {isLong: true});
  await app.tap('auth.password.title_change');
  await app.capture('settings-password');
  await app.tap('common.back');
  await app.tapControl('button', 'clinic.numbers.title');
  await app.capture('settings-numbers');
  await app.tap('common.back');
  await app.tapControl('button', 'clinic.team.manage');
  await app.capture('team');
  await app.tap('clinic.add.title');
  await app.capture('team-add');
});

test('team actions', async ({app, page, therapist}) => {
  await inviteTherapist(therapist);
  await app.signInTherapist(therapist);
  await app.tapControl('tab', 'common.tabs.settings');
  await app.tapControl('button', 'clinic.team.manage');
  const selectAction = async (rowName, action) => {
    await tapButton(page, rowName);
    await app.tap(`clinic.actions.${action}.label`);
  };

  await tapButton(page, /Jonas/);
  await app.captureAndCancel('team-menu');
  await selectAction(/Maya/, 'demote');
  await app.tap('clinic.actions.demote.label');
  await app.waitForText('errors.last_admin');
  await app.captureAndCancel('team-demote-error');
  await selectAction(/Jonas/, 'resendCode');
  await app.captureAndCancel('team-resend-code');
  await selectAction(/Jonas/, 'promote');
  await app.captureAndCancel('team-promote');
  await selectAction(/Jonas/, 'deactivate');
  await app.capture('team-deactivate');
  await app.tap('clinic.actions.deactivate.label');
  await selectAction(/Jonas/, 'reactivate');
  await app.capture('team-reactivate');
});

test('supervised session', async ({app, page, therapist, patient}) => {
  await publishPlan(therapist, patient, [
    {exerciseId: 'memory-cards'},
    {exerciseId: 'reach-and-drag', minutes: 10},
    {exerciseId: 'read-aloud'},
  ]);
  await app.signInTherapist(therapist);
  await getPatientRow(page, patient).tap();
  await app.tap('supervised.start');
  await app.capture('supervised-pin-setup');
  await app.submitPin();
  await app.submitPin();
  await app.waitForText('supervised.title');
  await app.capture('supervised-choice');

  await app.tap('today.start');
  await app.startExercise();
  await page.context().setOffline(true);
  await page.clock.fastForward(40000);
  await app.tap('player.pause.action');
  await app.tap('player.pause.stop');
  await app.tap('supervised.observations.verbalCues');
  await app.capture('supervised-note', {isLong: true});
  await app.tap('supervised.toRatings');
  await app.submitRatings([2, 0, 4]);
  await app.tap('common.done');
  await app.capture('supervised-choice-next');

  await app.tap('supervised.end');
  await app.capture('supervised-unlock');
  await app.tap('supervised.forgotPin');
  await app.captureAndCancel('supervised-forgot-pin');
  await app.submitPin();
  await app.waitForText('supervised.uploads.pending');
  await app.capture('patients-unsent-session');
});
