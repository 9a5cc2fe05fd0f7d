import {selectMenuAction, shareFile} from './steps.mjs';
import {
  createPatient,
  inviteTherapist,
  publishPlan,
  recordSession,
} from '../support/api.mjs';
import {
  getButton,
  getPatientRow,
  openPatient,
  selectRadio,
  tapButton,
  tapDialogButton,
} from '../support/app.mjs';
import {expect, test} from '../support/fixtures.mjs';
import {getPastInstant} from '../support/time.mjs';

test("a regenerated invite is shared in the patient's language", async ({
  page,
  context,
  therapist,
}) => {
  const patient = await createPatient(therapist, {language: 'es'});
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openPatient(page, therapist, patient);

  await selectMenuAction(page, 'Regenerate invite');
  await tapDialogButton(page, 'Regenerate invite');
  await tapButton(page, 'Share the code');

  const {inviteCode} = await therapist.api.get(`/patients/${patient.id}`);
  expect(inviteCode).not.toBe(patient.inviteCode);
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`Su código para la app Mendway es ${inviteCode}.`);
});

test('a patient is reassigned to a colleague', async ({
  page,
  therapist,
  patient,
}) => {
  const colleague = await inviteTherapist(therapist, {
    displayName: 'Tom Achebe',
  });
  await openPatient(page, therapist, patient);

  await selectMenuAction(page, 'Change therapist');
  await selectRadio(page, 'Tom Achebe');

  await expect
    .poll(() => therapist.api.get(`/patients/${patient.id}`))
    .toMatchObject({therapistId: colleague.id});
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an archived patient is restored from the archive', async ({
  page,
  therapist,
  patient,
}) => {
  await openPatient(page, therapist, patient);
  await selectMenuAction(page, 'Archive');
  await tapDialogButton(page, 'Archive');
  await expect(page.getByText('The patient cannot sign in')).toBeVisible();
  await tapButton(page, 'Back');

  await selectRadio(page, 'Archived 1');
  await getPatientRow(page, patient).tap();
  await selectMenuAction(page, 'Restore');
  await tapDialogButton(page, 'Restore');

  await expect(getButton(page, 'New assessment')).toBeVisible();
});

test('the progress report is shared as a PDF', async ({
  page,
  therapist,
  patient,
}) => {
  await openPatient(page, therapist, patient);

  await selectMenuAction(page, 'Progress report (PDF)');
  const file = await shareFile(page, 'Share the report');

  expect(file.name).toMatch(/^Progress-report-Rosa-Marin-[\d-]{10}\.pdf$/);
  expect(file.content).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test('the CSV export holds the sessions of the chosen dates', async ({
  page,
  therapist,
  patient,
}) => {
  const plan = await publishPlan(therapist, patient);
  await recordSession(therapist.api, plan.items[0], {
    startedAt: getPastInstant(9),
  });
  const session = await recordSession(therapist.api, plan.items[0], {
    startedAt: getPastInstant(2),
  });
  await openPatient(page, therapist, patient);

  await selectMenuAction(page, 'Export sessions (CSV)');
  await selectRadio(page, 'Choose dates');
  await tapButton(page, /^From/);
  await page.getByLabel('Pick a date').fill(session.localDate);
  await tapButton(page, 'OK');
  const file = await shareFile(page, 'Share the file');

  const [, ...rows] = file.content.trim().split('\r\n');
  expect(rows).toEqual([expect.stringContaining(session.id)]);
});
