import {refreshCredentials} from './auth';
import {ApiError} from './errors';

/**
 * Opens the API for one sign-in. Its `api` never carries another account's
 * token, and fails every request once it is closed.
 */
export const openConnection = ({
  client,
  credentials,
  onRefresh,
  onUnauthorized,
}) => {
  let tokens = credentials;
  let pendingRefresh = null;
  let isClosed = false;

  const getAuthorization = () => `Bearer ${tokens.accessToken}`;

  const requireOpen = value => {
    if (isClosed) {
      throw new ApiError({
        code: 'invalid_token',
        detail: 'The connection is closed.',
      });
    }
    return value;
  };

  const reportUnauthorized = async error => {
    if (error.status === 401 && !isClosed) {
      await onUnauthorized?.(error.code);
    }
    throw error;
  };

  // The new token expires if the app is suspended between refresh and retry.
  const reportRetryFailure = error =>
    error.code === 'token_expired'
      ? Promise.reject(error)
      : reportUnauthorized(error);

  const requestNewTokens = async () => {
    tokens = await refreshCredentials(client, tokens.refreshToken).then(
      requireOpen,
      reportUnauthorized,
    );
    await onRefresh?.(tokens);
  };

  /** Renews the tokens. Concurrent callers share one request. */
  const refreshTokens = () => {
    pendingRefresh ??= requestNewTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  };

  const sendOnce = config =>
    client
      .request({
        ...requireOpen(config),
        headers: {Authorization: getAuthorization()},
      })
      .then(requireOpen);

  const sendRequest = async config => {
    const sentTokens = tokens;
    try {
      return await sendOnce(config);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      if (tokens === sentTokens) {
        await refreshTokens();
      }
      return sendOnce(config).catch(reportRetryFailure);
    }
  };

  return {
    api: {
      get: (url, config) => sendRequest({...config, method: 'get', url}),
      post: (url, data) => sendRequest({method: 'post', url, data}),
      patch: (url, data) => sendRequest({method: 'patch', url, data}),
      delete: url => sendRequest({method: 'delete', url}),
    },
    getCredentials: () => tokens,
    getAccessToken: () => tokens.accessToken,
    refreshTokens,
    close: () => {
      isClosed = true;
    },
  };
};
