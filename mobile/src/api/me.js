/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['User']>} */
export const getMe = api => api.get('/me');

/** @returns {Promise<Schemas['User']>} */
export const updateMe = (api, {language}) => api.patch('/me', {language});

/** @returns {Promise<Schemas['TherapyRecord']>} */
export const getTherapyRecord = api => api.get('/me/therapy');
