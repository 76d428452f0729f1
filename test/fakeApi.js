import axios, { AxiosError } from 'axios';

export const ACCOUNT = {
  id: '6f1c1f0e-5b0a-4c58-9d43-0c2f6a1b7e11',
  email: 'therapist@example.com',
  displayName: null,
  locale: 'en',
  createdAt: '2026-01-01T00:00:00Z',
};

export const ACTIVE_ENTITLEMENT = {
  status: 'active',
  plan: 'yearly',
  expiresAt: '2099-01-01T12:00:00Z',
  isTrialAvailable: false,
  billingPlatform: 'appStore',
  willRenew: true,
};

export const ONLINE_SESSION = {
  id: '0b9d7c52-8e3f-4a6b-b1d4-7a5e2c9f3d22',
  joinCode: 'K7MXQ4TD',
  joinUrl: 'https://evenside.test/join#K7MXQ4TD',
  username: 'R4W9HT',
  expiresAt: '2099-01-01T12:00:00Z',
  expiresInMs: 43200000,
};

/** A response that fails like a refused connection. */
export const UNREACHABLE = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

/** A response that fails after the request's timeout. Use it with fake timers. */
export const NO_RESPONSE = ({ timeout }) =>
  new Promise((_resolve, reject) => {
    setTimeout(() => reject(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED)), timeout);
  });

/** Use it with fake timers. */
export function delayResponse(response, delayMs) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, response));
}

export function createSignInResponse(entitlement = ACTIVE_ENTITLEMENT) {
  return { data: { accessToken: 'access-token', account: ACCOUNT, entitlement } };
}

export function createErrorResponse(status, errorCode, headers) {
  return { status, data: { errorCode, message: errorCode }, headers };
}

/**
 * Answers the requests of every axios instance created afterwards. A route without a response is unreachable.
 *
 * @param responses Maps a route such as `'POST /sessions'` to `{ status = 200, data, headers }`, or to a function
 *   of the request that returns one.
 */
export function installFakeApi(responses = {}) {
  const fakeApi = {
    responses: { ...responses },
    /** Every request so far, as `{ route, body, headers, timeout }`. */
    requests: [],
    getRequests: (route) => fakeApi.requests.filter((request) => request.route === route),
  };

  axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const request = {
      route,
      body: config.data && JSON.parse(config.data),
      headers: config.headers,
      timeout: config.timeout,
    };
    const handler = fakeApi.responses[route] ?? UNREACHABLE;

    fakeApi.requests.push(request);

    const { status = 200, data = '', headers = {} } = typeof handler === 'function' ? await handler(request) : handler;
    const response = { status, data, headers, config };

    if (status >= 400) {
      throw new AxiosError(`Request failed with status code ${status}`, undefined, config, undefined, response);
    }

    return response;
  };

  return fakeApi;
}
