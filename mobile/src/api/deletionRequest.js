/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PatientProfile']>} */
export const requestDeletion = api => api.post('/me/deletion-request');

/** @returns {Promise<Schemas['PatientProfile']>} */
export const withdrawDeletionRequest = api =>
  api.delete('/me/deletion-request');
