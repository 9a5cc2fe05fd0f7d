import {startSupervision} from './steps.mjs';
import {listSessions, publishPlan} from '../support/api.mjs';
import {tapButton} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {pairHeadset, sendHeadsetJob} from '../support/headsetApi.mjs';
import {rateSession} from '../support/player.mjs';

test('a supervised session can use a headset', async ({
  page,
  therapist,
  patient,
}) => {
  await publishPlan(therapist, patient, [
    {exerciseId: 'reach-and-drag', device: 'either'},
  ]);
  const headset = await pairHeadset(therapist);
  await startSupervision(page, therapist, patient);

  await sendHeadsetJob(page);
  const job = await headset.finishJob(await headset.pollJob());
  await tapButton(page, 'Ask the patient to rate it');
  await rateSession(page);

  await expect
    .poll(() => listSessions(therapist, patient))
    .toMatchObject([{id: job.id, device: 'headset', supervised: true}]);
});
