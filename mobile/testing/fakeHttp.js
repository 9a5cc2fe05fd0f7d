import {AxiosError} from 'axios';

/** Returns the [status, body] of an error in the server's format. */
export const buildErrorResponse = (status, code) => [
  status,
  {code, detail: code},
];

/**
 * Returns axios options whose requests go to `routes`. A key is "METHOD /path",
 * and its function returns [status, body]. Any other request gets no response.
 */
export const createFakeHttpOptions = routes => ({
  baseURL: 'https://mendway.example',
  adapter: async config => {
    const handleRequest =
      routes[`${config.method.toUpperCase()} ${config.url}`];
    if (!handleRequest) {
      throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    }
    const [status, data] = await handleRequest({
      ...config,
      body: config.data && JSON.parse(config.data),
    });
    const response = {config, status, data, headers: {}};
    if (status >= 400) {
      throw new AxiosError(
        `Status ${status}`,
        'ERR_BAD_RESPONSE',
        config,
        null,
        response,
      );
    }
    return response;
  },
});
