import axios from 'axios';

import {ApiError, convertHttpError} from './errors';

const REQUEST_TIMEOUT_MS = 15000;

// axios's own timeout behaves differently on Android and iOS; an abort does not.
const startDeadline = config => {
  const controller = new AbortController();
  config.signal = controller.signal;
  config.deadlineTimer = setTimeout(
    () => controller.abort(),
    REQUEST_TIMEOUT_MS,
  );
  return config;
};

const readResponseBody = ({config, data, status}) => {
  clearTimeout(config.deadlineTimer);
  const expectsJson = status !== 204 && !config.responseType;
  if (expectsJson && typeof data !== 'object') {
    throw new ApiError({
      code: 'unreachable',
      detail: 'The response body is not JSON.',
    });
  }
  return data;
};

const throwApiError = error => {
  clearTimeout(error.config?.deadlineTimer);
  throw convertHttpError(error);
};

/**
 * Returns an axios instance whose requests resolve to the response body and
 * reject with an ApiError.
 */
export const createClient = ({httpOptions, deviceId}) => {
  const client = axios.create({
    ...httpOptions,
    headers: {'X-Device-Id': deviceId},
  });
  client.interceptors.request.use(startDeadline);
  client.interceptors.response.use(readResponseBody, throwApiError);
  return client;
};
