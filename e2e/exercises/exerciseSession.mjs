import {expect} from '@playwright/test';

import {listSessions, publishPlan} from '../support/api.mjs';
import {signInPatient} from '../support/app.mjs';
import {startExercise} from '../support/player.mjs';

/** Prescribes `exerciseId` at level 1, and starts it on a running clock. */
export const openExercise = async ({page, therapist, patient}, exerciseId) => {
  await publishPlan(therapist, patient, [{exerciseId, level: 1}]);
  await signInPatient(page, patient);
  await startExercise(page);
};

/** Returns the metrics of the only session of `patient`, once the server has it. */
export const waitForSavedMetrics = async (therapist, patient) => {
  await expect.poll(() => listSessions(therapist, patient)).toHaveLength(1);
  const [session] = await listSessions(therapist, patient);
  return session.metrics;
};
