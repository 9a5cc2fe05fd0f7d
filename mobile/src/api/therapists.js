/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Therapist'][]>} The rows of every page. */
export const listTherapists = async (api, page = 1) => {
  const {results, next} = await api.get('/therapists', {params: {page}});
  return next
    ? [...results, ...(await listTherapists(api, page + 1))]
    : results;
};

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
