import {startSupervision} from './steps.mjs';
import {createApi, listSessions, publishPlan} from '../support/api.mjs';
import {getHeading, tapButton} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {rateSession} from '../support/player.mjs';

test('a supervised session can use a headset', async ({
  page,
  therapist,
  patient,
}) => {
  await publishPlan(therapist, patient, [
    {exerciseId: 'reach-and-drag', device: 'either'},
  ]);
  const {pairingCode} = await therapist.api.post('/headsets', {label: 'Gym'});
  const {headsetToken} = await createApi().post('/headsets/pair', {
    pairingCode,
  });
  const headsetApi = createApi(headsetToken);
  await startSupervision(page, therapist, patient);

  await tapButton(page, 'Start');
  await tapButton(page, 'Do on headset');
  await expect(getHeading(page, 'Waiting for headset')).toBeVisible();
  const job = await headsetApi.get('/headset-jobs/next');
  await headsetApi.patch(`/headset-jobs/${job.id}`, {
    state: 'done',
    result: {durationSec: 300, metrics: {score: 80, repetitionCount: 40}},
  });
  await tapButton(page, 'Ask the patient to rate it');
  await rateSession(page);

  await expect
    .poll(() => listSessions(therapist, patient))
    .toMatchObject([{id: job.id, device: 'headset', supervised: true}]);
});
