/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TherapistPage']>} */
export const listTherapists = (api, params) => api.get('/therapists', {params});

/**
 * @param {Schemas['NewTherapistRequest']} therapist
 * @returns {Promise<Schemas['Therapist']>}
 */
export const inviteTherapist = (api, therapist) =>
  api.post('/therapists', therapist);

export const resendSetupCode = (api, therapistId) =>
  api.post(`/therapists/${therapistId}/setup-code`);

/** @returns {Promise<Schemas['Therapist']>} */
export const updateTherapist = (api, therapistId, {isAdmin}) =>
  api.patch(`/therapists/${therapistId}`, {isAdmin});

/** @returns {Promise<Schemas['Therapist']>} */
export const deactivateTherapist = (api, therapistId, {successorId}) =>
  api.post(`/therapists/${therapistId}/deactivate`, {successorId});

/** @returns {Promise<Schemas['Therapist']>} */
export const reactivateTherapist = (api, therapistId) =>
  api.post(`/therapists/${therapistId}/reactivate`);
