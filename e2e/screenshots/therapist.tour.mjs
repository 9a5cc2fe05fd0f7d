import {test} from './support/fixtures.mjs';
import {getButton, tapButton} from '../support/app.mjs';

test.beforeEach(async ({app, page, demoTherapist}) => {
  await app.signInTherapist(demoTherapist);
  await tapButton(page, /Rosa/);
});

test('patient list and detail', async ({app, page}) => {
  await app.capture('patient-overview', {isLong: true});
  await app.tapControl('button', 'patientDetail.pain.title', {pain: 8});
  await app.captureAndCancel('patient-pain-alert');
  await app.tap('catalogue.metrics.score');
  await app.captureAndCancel('patient-chart-menu');
  await app.tapControl('tab', 'patientDetail.tabs.progress');
  await app.capture('patient-progress');
  await app.tapControl('radio', 'patientDetail.progress.assessments');
  await app.capture('patient-assessments');
  await app.tapControl('tab', 'patientDetail.tabs.history');
  await app.capture('patient-history');
  await app.tapControl('tab', 'patientDetail.tabs.sessions');
  await app.capture('patient-sessions');
  await getButton(page, / · /).first().tap();
  await app.capture('patient-session', {isLong: true});
  await app.tap('common.done');

  // A tablet shows the last opened patient beside the list.
  await app.tap('common.back');
  await app.capture('patients');
  await page.getByRole('searchbox').fill('Zimmermann');
  await app.waitForText('patients.empty.search.title');
  await app.capture('patients-no-results');
});

test('patient actions', async ({app}) => {
  await app.tap('common.moreActions');
  await app.captureAndCancel('patient-menu');
  for (const action of ['report', 'export', 'reassign', 'invite', 'archive']) {
    await app.tap('common.moreActions');
    await app.tap(`patientDetail.actions.${action}.label`);
    await app.captureAndCancel(`patient-menu-${action}`);
  }
  await app.tap('common.moreActions');
  await app.tap('patientDetail.actions.report.label');
  await app.tapControl('radio', 'records.period.custom');
  await app.captureAndCancel('patient-menu-report-dates');
  await app.tap('common.moreActions');
  await app.tap('patientDetail.actions.edit.label');
  await app.capture('form-edit-patient', {isLong: true});
});

test('assessment and recommendations', async ({app}) => {
  await app.tap('assessment.title');
  await app.selectNumber(6);
  await app.tapControl('button', 'catalogue.domains.fineMotor');
  await app.selectNumber(4);
  await app.capture('assessment', {isLong: true});
  await app.tap('common.back');

  await app.tapNumbered('patientDetail.recommendations', 'count');
  await app.capture('recommendations', {isLong: true});
  await app.tap('recommendations.reject.action');
  await app.captureAndCancel('recommendations-reject');
});

test('plan editor', async ({app}) => {
  await app.tap('plan.edit');
  await app.tap('common.increase', {label: app.t('plan.fields.minutes')});
  await app.capture('plan-editor', {isLong: true});
  await app.tap('plan.addFromLibrary');
  await app.tapControl('checkbox', 'catalogue.titles.path-tracing');
  await app.capture('plan-picker');
  await app.tap('common.back');
  await app.tapNumbered('plan.publish', 'version');
  await app.waitForText('plan.painWarning.title');
  await app.captureAndCancel('plan-pain-warning');
  await app.tap('plan.discard.action');
  await app.capture('plan-discard');
});
