/** Returns the name of each draft that a therapist can have for a patient. */
export const getDraftNames = patientId => ({
  assessment: `assessment/${patientId}`,
  plan: `plan/${patientId}`,
});
