/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PainAlertPage']>} */
export const listPainAlerts = (api, params) =>
  api.get('/pain-alerts', {params});

/**
 * @param {Schemas['NewPainAlertRequest']} alert
 * @returns {Promise<Schemas['PainAlert']>}
 */
export const uploadPainAlert = (api, alert) => api.post('/pain-alerts', alert);

/** @returns {Promise<Schemas['PainAlert']>} */
export const acknowledgePainAlert = (api, {id, note}) =>
  api.post(`/pain-alerts/${id}/acknowledge`, {note});
