import {test} from './support/fixtures.mjs';
import {publishPlan} from '../support/api.mjs';
import {getPatientRow, tapButton} from '../support/app.mjs';
import {
  HEADSET_ITEM,
  pairHeadset,
  submitPairingCode,
} from '../support/headsetApi.mjs';

test('a patient sends an exercise to a headset', async ({
  app,
  page,
  therapist,
  patient,
}) => {
  await publishPlan(therapist, patient, [
    {exerciseId: 'reach-and-drag', device: 'headset'},
  ]);
  await app.signInPatient(patient);
  await app.tap('today.start');
  await app.capture('instructions-headset-only');
  await app.tap('headsets.start');
  await app.waitForText('headsets.none.title');
  await app.capture('job-no-headset');
  await app.tap('common.back');

  const headset = await pairHeadset(therapist, 'Gym 1');
  await pairHeadset(therapist, 'Occupational therapy, room 12');
  await app.tap('today.start');
  await page.context().setOffline(true);
  await app.tap('headsets.start');
  await app.waitForText('headsets.unreachable');
  await app.capture('job-offline');
  await page.context().setOffline(false);
  await app.waitForText('headsets.choice.title');
  await app.capture('job-choice');

  await tapButton(page, /^Gym 1/);
  await app.waitForText('headsets.job.symbolHint');
  await app.capture('job-waiting');
  await page.clock.fastForward('02:00');
  await app.capture('job-overdue');
  const job = await headset.pollJob();
  await app.waitForText('headsets.job.stop.label');
  await app.capture('job-running');
  await app.tap('headsets.job.stop.label');
  await app.capture('job-stop');
  await app.tap('headsets.job.stop.dismiss');
  await app.tap('common.back');
  await app.capture('today-headset-job');
  await app.tapControl('button', 'headsets.job.running.title');
  await headset.declineJob(job);
  await app.waitForText('headsets.failures.declined.title');
  await app.capture('job-failed');
});

test('an assisted exercise for either device', async ({
  app,
  therapist,
  patient,
}) => {
  await publishPlan(therapist, patient, [
    {...HEADSET_ITEM, requiresAssistance: true},
  ]);
  await app.signInPatient(patient);
  await app.tap('today.start');
  await app.capture('instructions-either-device');
  await app.tap('headsets.start');
  await app.capture('job-assistance');
});

test('an admin pairs a headset', async ({app, page, therapist}) => {
  await app.signInTherapist(therapist);
  await app.tapControl('tab', 'common.tabs.headsets');
  await app.capture('headsets-empty');
  await app.tap('headsets.actions.create.title');
  await app.fill('headsets.labelField.label', 'Gym 1');
  await app.capture('headsets-name');
  await app.tap('headsets.actions.create.label');
  await app.waitForText('headsets.pairing.enterCode');
  await app.capture('headsets-code');

  // The server withholds a code after 10 minutes.
  await page.route('**/api/headsets/*', async route => {
    const headset = await (await route.fetch()).json();
    await route.fulfill({json: {...headset, pairingCode: null}});
  });
  await app.waitForText('headsets.pairing.expired.title');
  await app.capture('headsets-code-expired');
  await page.unrouteAll({behavior: 'wait'});
  await app.tap('headsets.pairing.expired.action');
  await submitPairingCode(await page.getByText(/^\d{3} \d{3}$/).innerText());
  await app.waitForText('headsets.pairing.paired.message');
  await app.capture('headsets-paired');
});

test('an admin manages headsets', async ({app, page, therapist, patient}) => {
  await pairHeadset(therapist, 'Gym 1');
  const {id} = await pairHeadset(therapist, 'Home loan 2');
  await therapist.api.post(`/headsets/${id}/lend`, {patientId: patient.id});
  await app.signInTherapist(therapist);
  await app.tapControl('tab', 'common.tabs.headsets');
  await app.capture('headsets', {isLong: true});

  await app.tap('headsets.actions.lend.label');
  await app.capture('headsets-lend');
  await getPatientRow(page, patient).tap();
  await app.captureAndCancel('headsets-lend-confirmation');
  await app.tap('headsets.actions.return.label');
  await app.captureAndCancel('headsets-return');
  await app.tap('common.moreActions');
  await app.captureAndCancel('headsets-menu');
  for (const action of ['rename', 'renew', 'revoke']) {
    await app.tap('common.moreActions');
    await app.tap(`headsets.actions.${action}.label`);
    await app.captureAndCancel(`headsets-${action}`);
  }
});
