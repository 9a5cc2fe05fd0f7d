export const queryKeys = {
  exercises: ['exercises'],
  therapyRecord: ['therapyRecord'],
  patientLists: ['patientLists'],
  therapists: ['therapists'],
  headsets: ['headsets'],
  headsetJobs: ['headsetJobs'],
};

/** Returns the key of a patient, or of one of their resources. */
export const getPatientKey = (patientId, ...resource) => [
  'patient',
  patientId,
  ...resource,
];

/** Returns the id in a key from getPatientKey, or undefined for any other key. */
export const getKeyPatientId = ([scope, patientId]) =>
  scope === 'patient' ? patientId : undefined;

/** Refetches what is on screen about the patient, and marks the rest stale. */
export const invalidatePatient = (queryClient, patientId) =>
  Promise.all(
    [
      getPatientKey(patientId),
      queryKeys.patientLists,
      queryKeys.therapyRecord,
    ].map(queryKey => queryClient.invalidateQueries({queryKey})),
  );
