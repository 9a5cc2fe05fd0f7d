/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SessionPage']>} */
export const listSessions = (api, params) => api.get('/sessions', {params});

/**
 * @param {Schemas['NewSessionRequest']} session
 * @returns {Promise<Schemas['Session']>}
 */
export const uploadSession = (api, session) => api.post('/sessions', session);
