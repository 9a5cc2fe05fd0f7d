import {test} from './support/fixtures.mjs';
import {publishPlan, recordSession} from '../support/api.mjs';

const DAY_MS = 24 * 3600 * 1000;

test('a patient with weeks of practice', async ({
  app,
  page,
  demoTherapist: {api},
  language,
}) => {
  const [{id}] = (await api.get('/patients?search=Rosa')).results;
  await api.patch(`/patients/${id}`, {language});
  await app.signInPatient(await api.post(`/patients/${id}/invite`));
  await app.waitForText('today.exercises');
  await app.capture('today', {isLong: true});
  await page.context().setOffline(true);
  await app.waitForText('today.sync.offline');
  await app.capture('today-offline');
  await page.context().setOffline(false);

  await app.tap('today.extra.title');
  await app.capture('today-extra-practice');
  await app.tap('common.back');
  await app.tap('help.open');
  await app.capture('help', {isLong: true});
  await app.tap('common.back');

  await app.tapControl('tab', 'common.tabs.progress');
  await app.capture('progress', {isLong: true});
});

test('patient settings', async ({app, patient}) => {
  await app.signInPatient(patient);
  await app.tapControl('tab', 'common.tabs.settings');
  await app.capture('settings-patient', {isLong: true});
  await app.tap('settings.signOut.action');
  await app.captureAndCancel('settings-sign-out');
  await app.tap('patientSettings.deletion.action');
  await app.capture('settings-deletion');
  await app.tap('patientSettings.deletion.confirm');
  await app.waitForText('patientSettings.deletion.withdraw');
  await app.capture('settings-deletion-pending');
});

test('days with nothing left to do', async ({
  app,
  page,
  therapist,
  patient,
}) => {
  const plan = await publishPlan(therapist, patient, [{sessionsPerWeek: 1}]);
  await recordSession(therapist.api, plan.items[0]);
  await app.signInPatient(patient);
  await app.waitForText('today.day.allDone');
  await app.capture('today-all-done');

  // One session a week falls on Monday.
  const isSunday = new Date().getUTCDay() === 0;
  await page.clock.fastForward((isSunday ? 2 : 1) * DAY_MS);
  await app.waitForText('today.day.restDay');
  await app.capture('today-rest-day');
});

test('a first start that does not load', async ({app, page, patient}) => {
  const routes = [];
  await page.route('**/api/me/therapy', route => routes.push(route));
  await app.signInPatient(patient);
  await app.capture('today-loading', {isLoading: true});
  await page.route('**/api/me/therapy', route => route.abort());
  await Promise.all(routes.map(route => route.abort()));
  await app.waitForText('common.loadFailed');
  await app.capture('today-error');
});

test('neglect layout', async ({app, therapist, patient}) => {
  await therapist.api.patch(`/patients/${patient.id}`, {neglectSide: 'left'});
  await publishPlan(therapist, patient, [{exerciseId: 'visual-scanning'}]);
  await app.signInPatient(patient);
  await app.waitForText('today.exercises');
  await app.capture('neglect-today');
  await app.tap('today.start');
  await app.capture('neglect-instructions');
  await app.startExercise();
  await app.capture('neglect-exercise');
});

test.describe('without the notification permission', () => {
  test.use({permissions: []});

  test('reminder banners', async ({app, page, therapist, patient}) => {
    await publishPlan(therapist, patient);
    await page.clock.setSystemTime(new Date().setUTCHours(18));
    await app.signInPatient(patient);
    await app.waitForText('reminders.notification.body');
    await app.capture('today-reminder');
    await app.tapControl('tab', 'common.tabs.settings');
    await app.capture('settings-notifications-off');
  });
});
