/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PatientPage']>} */
export const listPatients = (api, params) => api.get('/patients', {params});

/** @returns {Promise<Schemas['PatientCounts']>} */
export const countPatients = api => api.get('/patients/counts');

/** @returns {Promise<Schemas['Patient']>} */
export const getPatient = (api, patientId) => api.get(`/patients/${patientId}`);

/**
 * @param {Schemas['NewPatientRequest']} patient
 * @returns {Promise<Schemas['Patient']>}
 */
export const createPatient = (api, patient) => api.post('/patients', patient);

/** @returns {Promise<Schemas['Patient']>} */
export const updatePatient = (api, patientId, changes) =>
  api.patch(`/patients/${patientId}`, changes);

/** @returns {Promise<Schemas['Patient']>} */
export const regenerateInvite = (api, patientId, {revokeDevices}) =>
  api.post(`/patients/${patientId}/invite`, {revokeDevices});

/** @returns {Promise<Schemas['Patient']>} */
export const archivePatient = (api, patientId) =>
  api.post(`/patients/${patientId}/archive`);

/** @returns {Promise<Schemas['Patient']>} */
export const restorePatient = (api, patientId) =>
  api.post(`/patients/${patientId}/restore`);

export const deletePatient = (api, patientId) =>
  api.delete(`/patients/${patientId}`);

/** @returns {Promise<string[]>} */
export const listPatientIds = async api => (await api.get('/patients/ids')).ids;
