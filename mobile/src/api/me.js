/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TherapyRecord']>} */
export const getTherapyRecord = api => api.get('/me/therapy');
