/** Steps that the therapist's tests share. */
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';

import {getPatientRow, tapButton, tapDialogButton} from '../support/app.mjs';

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
