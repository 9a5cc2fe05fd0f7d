import {publishPlan} from '../support/api.mjs';
import {getButton, signInPatient} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {
  HEADSET_ITEM,
  pairHeadset,
  sendHeadsetJob,
} from '../support/headsetApi.mjs';

test('10. Cancel and Do on tablet are offered after 2 minutes without pickup', async ({
  page,
  therapist,
  patient,
}) => {
  await pairHeadset(therapist);
  await publishPlan(therapist, patient, [HEADSET_ITEM]);
  await signInPatient(page, patient);
  await sendHeadsetJob(page);

  await page.clock.fastForward('01:00');
  await expect(page.getByText(/Gym headset · 1:/)).toBeVisible();
  await expect(getButton(page, 'Do on tablet')).toBeHidden();
  await page.clock.fastForward('01:00');

  await expect(getButton(page, 'Cancel')).toBeVisible();
  await expect(getButton(page, 'Do on tablet')).toBeVisible();
});
