/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Clinic']>} */
export const updateClinic = (api, changes) => api.patch('/clinic', changes);
