/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Credentials']>} */
export const signInWithPassword = (api, {email, password}) =>
  api.post('/auth/login', {email, password});

export const requestPasswordCode = (api, {email}) =>
  api.post('/auth/password/code', {email});

/** @returns {Promise<Schemas['Credentials']>} */
export const setPassword = (api, {email, code, password}) =>
  api.post('/auth/password', {email, code, password});

/** @returns {Promise<Schemas['Credentials']>} */
export const signInWithPin = (api, {userId, deviceSecret, pin}) =>
  api.post('/auth/pin', {userId, deviceSecret, pin});

export const checkInvite = (api, {code, deviceSecret}) =>
  api.post('/auth/invite/check', {code, deviceSecret});

/** @returns {Promise<Schemas['Credentials']>} */
export const redeemInvite = (api, {code, deviceSecret, pin}) =>
  api.post('/auth/invite', {code, deviceSecret, pin});

/** @returns {Promise<Schemas['Credentials']>} */
export const refreshCredentials = (api, refreshToken) =>
  api.post('/auth/refresh', {refreshToken});

export const revokeTokens = api => api.post('/auth/logout');
