import axios from 'axios';

import {convertHttpError} from '../../../mobile/src/api/errors';

const REQUEST_TIMEOUT_MS = 10000;

/** Returns the server's headset routes. Each rejects with an ApiError. */
export const createApi = () => {
  const http = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal's HTML page must not pass for a confirmation.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });
  http.interceptors.response.use(
    response => (response.status === 204 ? null : response.data),
    error => Promise.reject(convertHttpError(error)),
  );
  const buildOptions = token => ({headers: {Authorization: `Bearer ${token}`}});

  return {
    pairHeadset: pairingCode => http.post('/headsets/pair', {pairingCode}),
    fetchNextJob: token => http.get('/headset-jobs/next', buildOptions(token)),
    updateJob: (token, jobId, update) =>
      http.patch(`/headset-jobs/${jobId}`, update, buildOptions(token)),
  };
};
