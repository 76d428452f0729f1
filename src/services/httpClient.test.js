import { toApiError } from '@/services/apiError';
import { createHttpClient } from '@/services/httpClient';

import { createErrorResponse, installFakeApi, UNREACHABLE } from '../../test/fakeApi';

it.each([
  ['a refused connection', UNREACHABLE, { status: null, errorCode: 'unreachable', retryAfterSeconds: null }],
  [
    'a 429 with Retry-After',
    createErrorResponse(429, 'join_locked', { 'retry-after': '600' }),
    { status: 429, errorCode: 'join_locked', retryAfterSeconds: 600 },
  ],
  [
    'a proxy’s error page',
    { status: 502, data: '<h1>Bad Gateway</h1>' },
    { status: 502, errorCode: 'service_unavailable', retryAfterSeconds: null },
  ],
])('converts %s to an ApiError', async (_description, response, expectedError) => {
  installFakeApi({ 'GET /health': response });

  const error = await createHttpClient({ apiUrl: 'https://api.evenside.test' }).get('/health').catch(toApiError);

  expect(error).toEqual(expectedError);
});
