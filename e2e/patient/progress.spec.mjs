import {publishPlan, recordSession} from '../support/api.mjs';
import {openTab, signInPatient} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';

test('a trend across a level change says so', async ({
  page,
  therapist,
  patient,
}) => {
  const [planItem] = (await publishPlan(therapist, patient)).items;
  await recordSession(therapist.api, planItem, {
    level: 2,
    metrics: {score: 90},
  });
  await recordSession(therapist.api, planItem, {
    level: 3,
    metrics: {score: 70},
  });
  await signInPatient(page, patient);

  await openTab(page, 'Progress');

  const trendCard = page.getByRole('group', {name: 'Tap the targets'});
  await expect(trendCard).toContainText('Score was 90, now 70');
  await expect(trendCard).toContainText(
    'Level 2 then, level 3 now. It is harder.',
  );
});
