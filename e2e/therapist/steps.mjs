/** Steps and locators that the therapist's tests share. */
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';

import {getPatientRow, tapButton} from '../support/app.mjs';

const DAY_MS = 24 * 60 * 60 * 1000;

export const getPastInstant = dayCount =>
  new Date(Date.now() - dayCount * DAY_MS).toISOString();

export const getGroup = (scope, name) =>
  scope.getByRole('group', {name, exact: true});

export const selectRadio = (scope, name) =>
  scope.getByRole('radio', {name, exact: true}).tap();

export const tapDialogButton = (page, name) =>
  tapButton(page.getByRole('dialog'), name);

export const selectMenuAction = async (page, name) => {
  await tapButton(page, 'More actions');
  await tapDialogButton(page, name);
};

export const restartAndOpenPatient = async (page, patient) => {
  await page.reload();
  await getPatientRow(page, patient).tap();
};

export const submitAssessment = (therapist, patient, scores, notes) =>
  therapist.api.post('/assessments', {patientId: patient.id, scores, notes});

export const reportPain = (api, planItem) =>
  api.post('/pain-alerts', {
    id: randomUUID(),
    planItemId: planItem.id,
    pain: 8,
  });

/** Taps a share button, and resolves to the {name, content} of the shared file. */
export const shareFile = async (page, buttonName) => {
  const downloadEvent = page.waitForEvent('download');
  await tapButton(page, buttonName);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
};

/** Resolves to everything that the app has stored on the device, as text. */
export const readDeviceStorage = async page =>
  JSON.stringify(await page.context().storageState({indexedDB: true}));
