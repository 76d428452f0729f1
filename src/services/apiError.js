// Imports nothing from axios, which the site does not bundle.

export const REQUEST_TIMEOUT_MS = 10000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/**
 * @typedef {object} ApiError
 * @property {number | null} status The HTTP status, or null if there was no response.
 * @property {string} errorCode The server's code, or `timeout` or `unreachable` if there was no response.
 * @property {number | null} retryAfterSeconds
 */

/** @returns {ApiError} */
export function toApiError({ code, response }) {
  if (!response) {
    return {
      status: null,
      errorCode: TIMEOUT_CODES.includes(code) ? 'timeout' : 'unreachable',
      retryAfterSeconds: null,
    };
  }

  return {
    status: response.status,
    // An error page from a proxy or load balancer has no errorCode.
    errorCode: response.data?.errorCode ?? 'service_unavailable',
    retryAfterSeconds: Number(response.headers['retry-after']) || null,
  };
}
