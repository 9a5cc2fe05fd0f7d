import {test} from './support/fixtures.mjs';
import {activatePatient, createPatient, publishPlan} from '../support/api.mjs';
import {getPatientRow} from '../support/app.mjs';
import {reportPain} from '../therapist/steps.mjs';

const PATIENT_LIST_URL = /\/api\/patients(\?|$)/;

test('a list that loads, fails and is empty', async ({
  app,
  page,
  therapist,
}) => {
  const routes = [];
  await page.route(PATIENT_LIST_URL, route => routes.push(route));
  await app.signInTherapist(therapist);
  await app.capture('patients-loading', {isLoading: true});
  await page.route(PATIENT_LIST_URL, route => route.abort());
  await Promise.all(routes.map(route => route.abort()));
  await app.capture('patients-error');
  await page.unrouteAll();
  await app.tap('common.retry');
  await app.waitForText('patients.empty.all.title');
  await app.capture('patients-empty');

  await app.tap('patients.form.addTitle');
  await app.capture('form-add-patient');
  await app.fill('patients.form.displayName', 'Lena Tan');
  await app.tap('patients.form.create');
  await app.capture('form-errors');
  await app.tap('common.back');
  await app.capture('form-discard');
});

test('a patient without records', async ({app, page, therapist, patient}) => {
  await app.signInTherapist(therapist);
  await getPatientRow(page, patient).tap();
  for (const tab of ['progress', 'sessions', 'history', 'overview']) {
    await app.tapControl('tab', `patientDetail.tabs.${tab}`);
    await app.capture(`patient-empty-${tab}`);
  }
  await app.tap('patientDetail.recommendations', {count: 0});
  await app.capture('recommendations-empty');
  await app.tap('plan.edit');
  await app.capture('plan-empty');

  await app.tap('plan.addFromLibrary');
  await app.tapControl('checkbox', 'catalogue.titles.path-tracing');
  await app.tap('plan.addSelected', {count: 1});
  await publishPlan(therapist, patient);
  await app.waitForText('plan.conflict.merge');
  await app.capture('plan-conflict');
});

test('long content, deletion and archive', async ({app, page, therapist}) => {
  const patient = await createPatient(therapist, {
    displayName: 'María de los Ángeles Fernández-Villalobos y Santamaría',
    medicalRecordNumber: 'RR-2026-000481-B',
    goal: 'walk to the market on Saturdays without my stick, carry the shopping home and cook for the whole family again',
    precautions:
      'Left shoulder subluxation. Dizzy when standing up quickly. Thickened drinks only.',
  });
  const plan = await publishPlan(therapist, patient);
  const patientApi = await activatePatient(patient);
  await reportPain(patientApi, plan.items[0]);
  await patientApi.post('/me/deletion-request');
  await app.signInTherapist(therapist);
  await getPatientRow(page, patient).tap();
  await app.capture('patient-long-content', {isLong: true});
  await app.tapControl('button', 'records.deletion.title');
  await app.capture('patient-deletion-offer');
  await app.tap('records.deletion.continue');
  await app.captureAndCancel('patient-deletion-confirmation');

  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await app.waitForText('common.stale.title');
  await app.capture('patients-offline');
  await page.unrouteAll();

  await getPatientRow(page, patient).tap();
  await therapist.api.post(`/patients/${patient.id}/archive`);
  await app.waitForText('patientDetail.archived');
  await app.tap('common.moreActions');
  await app.tap('patientDetail.actions.restore.label');
  await app.captureAndCancel('patient-menu-restore');
  await app.tapControl('button', 'records.deletion.title');
  await app.tap('records.deletion.continue');
  await app.tapControl('switch', 'records.deletion.understood');
  await app.tap('records.deletion.confirm');
  await app.waitForText('records.deletion.doneMessage');
  await app.capture('patient-deleted');
});
