/** An error whose `code` selects the message that the app shows. */
export class ApiError extends Error {
  /** @param {import('./schema').components['schemas']['Error'] & {status?: number}} fields */
  constructor({code, detail, status, fieldErrors, retryAfter}) {
    super(detail);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.retryAfter = retryAfter;
  }

  /** Whether the server rejected the request itself, so a retry cannot help. */
  get isPermanent() {
    return (
      this.status >= 400 &&
      this.status < 500 &&
      ![401, 429].includes(this.status)
    );
  }
}

/**
 * Converts an axios error. A response without our error body came from a proxy
 * or a captive portal, so it counts as no response.
 */
export const convertHttpError = error => {
  const {data, status} = error.response ?? {};
  if (typeof data?.code === 'string' && typeof data.detail === 'string') {
    return new ApiError({...data, status});
  }
  const code = error.config?.signal?.aborted ? 'timeout' : 'unreachable';
  return new ApiError({code, detail: error.message});
};
