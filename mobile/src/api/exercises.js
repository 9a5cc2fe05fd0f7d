/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Exercise'][]>} */
export const listExercises = async api => (await api.get('/exercises')).results;
