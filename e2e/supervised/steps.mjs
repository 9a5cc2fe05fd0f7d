import {expect} from '@playwright/test';

import {openPatient, submitPin, tapButton} from '../support/app.mjs';

export const DEVICE_PIN = '2580';

export const startSupervision = async (page, therapist, patient) => {
  await page.clock.install();
  await openPatient(page, therapist, patient);
  await tapButton(page, 'Start session');
  await submitPin(page, DEVICE_PIN);
  await submitPin(page, DEVICE_PIN);
  await expect(page.getByText('Supervised session')).toBeVisible();
};
