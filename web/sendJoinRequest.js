import { REQUEST_TIMEOUT_MS, toApiError } from '@/services/apiError';

/** The site's only HTTP request. It uses fetch, because axios would add 22 KB to Join. Rejects with an `ApiError`. */
export async function sendJoinRequest(apiUrl, body) {
  const response = await fetch(`${apiUrl}/sessions/join`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((error) => {
    throw toApiError({ code: error.name === 'TimeoutError' ? 'ETIMEDOUT' : error.name });
  });
  // An error page from a proxy or load balancer is not JSON.
  const data = await response.json().catch(() => null);

  if (!response.ok || !data) {
    throw toApiError({ response: { status: response.status, headers: Object.fromEntries(response.headers), data } });
  }

  return data;
}
