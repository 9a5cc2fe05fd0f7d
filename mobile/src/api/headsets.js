/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['HeadsetPage']>} */
export const listHeadsets = (api, params) => api.get('/headsets', {params});

/** @returns {Promise<Schemas['Headset']>} */
export const getHeadset = (api, headsetId) => api.get(`/headsets/${headsetId}`);

/** @returns {Promise<Schemas['Headset']>} */
export const createHeadset = (api, {label}) => api.post('/headsets', {label});

/** @returns {Promise<Schemas['Headset']>} */
export const renameHeadset = (api, {headsetId, label}) =>
  api.patch(`/headsets/${headsetId}`, {label});

/** @returns {Promise<Schemas['Headset']>} */
export const renewPairingCode = (api, headsetId) =>
  api.post(`/headsets/${headsetId}/pairing-code`);

/** @returns {Promise<Schemas['Headset']>} */
export const lendHeadset = (api, {headsetId, patientId}) =>
  api.post(`/headsets/${headsetId}/lend`, {patientId});

/** @returns {Promise<Schemas['Headset']>} */
export const returnHeadset = (api, headsetId) =>
  api.post(`/headsets/${headsetId}/return`);

/** @returns {Promise<Schemas['Headset']>} */
export const revokeHeadset = (api, headsetId) =>
  api.post(`/headsets/${headsetId}/revoke`);
