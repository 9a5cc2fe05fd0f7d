import {reportPain, submitAssessment} from './steps.mjs';
import {createColleague, publishPlan, recordSession} from '../support/api.mjs';
import {
  getButton,
  getGroup,
  openPatient,
  openTab,
  tapButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {getPastInstant} from '../support/time.mjs';

test('the overview charts the chosen metric and marks a level change', async ({
  page,
  therapist,
  patient,
}) => {
  const plan = await publishPlan(therapist, patient);
  for (const [dayCount, level, movementTimeMs] of [
    [9, 3, 2000],
    [5, 4, 1800],
    [1, 4, 1400],
  ]) {
    await recordSession(therapist.api, plan.items[0], {
      startedAt: getPastInstant(dayCount),
      level,
      metrics: {score: 60, movementTimeMs},
    });
  }
  await openPatient(page, therapist, patient);

  await tapButton(page, 'Score');
  await tapButton(page, 'Movement time');

  await expect(
    page.getByLabel(
      /^Movement time: From 2.0 s.*level\s3.* to 1.4 s.*level\s4/,
    ),
  ).toContainText('Level 4');
});

test('progress charts tablet and headset sessions separately', async ({
  page,
  therapist,
  patient,
}) => {
  const plan = await publishPlan(therapist, patient, [
    {exerciseId: 'reach-and-drag', device: 'either'},
  ]);
  await recordSession(therapist.api, plan.items[0], {metrics: {score: 80}});
  await recordSession(therapist.api, plan.items[0], {
    device: 'headset',
    metrics: {score: 45},
  });
  await openPatient(page, therapist, patient);

  await openTab(page, 'Progress');

  await expect(getGroup(page, 'Score')).toContainText(
    /Tablet.*so far: 80.*Headset.*so far: 45/,
  );
});

test('progress shows assessments over time with their notes', async ({
  page,
  therapist,
  patient,
}) => {
  await submitAssessment(
    therapist,
    patient,
    {speech: 0},
    {speech: 'Nods only'},
  );
  await submitAssessment(therapist, patient, {speech: 3});
  await openPatient(page, therapist, patient);

  await openTab(page, 'Progress');

  await expect(page.getByLabel(/^Speech: From 0 on .* to 3 on/)).toBeVisible();
  await expect(getGroup(page, 'Speech')).toContainText('Nods only');
});

test('a session opens with its supervisor, values and note', async ({
  page,
  therapist,
  patient,
}) => {
  const plan = await publishPlan(therapist, patient, [
    {exerciseId: 'read-aloud'},
  ]);
  await recordSession(therapist.api, plan.items[0], {
    metrics: {score: 75, listenedPromptCount: 0},
    mood: 4,
    therapistNote: 'Tired after lunch',
  });
  await openPatient(page, therapist, patient);

  await openTab(page, 'Sessions');
  await tapButton(page, /Read aloud/);

  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Maya Lindqvist');
  await expect(dialog).toContainText(
    'Measured Prompts listened to 0 Self-reported Score 75 Effort 2 of 5 Pain 0 of 10 Mood 4 of 5',
    {useInnerText: true},
  );
  await expect(dialog).toContainText('Tired after lunch');
});

test('history says who changed what in the plan', async ({
  page,
  therapist,
  patient,
}) => {
  const colleague = await createColleague(therapist, {
    displayName: 'Tom Achebe',
  });
  await publishPlan(therapist, patient, [{level: 3}]);
  await publishPlan(colleague, patient, [{level: 5}]);
  await openPatient(page, therapist, patient);

  await openTab(page, 'History');

  await expect(getGroup(page, 'Plan, version 2')).toContainText(
    /Tom Achebe.*Tap the targets: level 3 to 5/,
  );
});

test('an acknowledged pain alert moves to the history with its note', async ({
  page,
  therapist,
  patient,
}) => {
  const plan = await publishPlan(therapist, patient);
  await reportPain(therapist.api, plan.items[0]);
  await openPatient(page, therapist, patient);

  await tapButton(page, /Pain 8 of 10/);
  await page.getByLabel('Note for colleagues').fill('Phoned her');
  await tapButton(page, 'Acknowledge');

  await expect(getButton(page, /Pain 8 of 10/)).toBeHidden();
  await openTab(page, 'History');
  await expect(getGroup(page, 'Pain alert acknowledged')).toContainText(
    'Phoned her',
  );
});
