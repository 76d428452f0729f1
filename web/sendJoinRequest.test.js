import { sendJoinRequest } from './sendJoinRequest';

const sendRequest = () => sendJoinRequest('https://api.evenside.test', { joinCode: 'K7MXQ4TD' });

afterEach(() => jest.restoreAllMocks());

it('rejects with the errorCode and Retry-After of a lockout', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(Response.json({ errorCode: 'join_locked' }, { status: 429, headers: { 'Retry-After': '600' } }));

  await expect(sendRequest()).rejects.toEqual({ status: 429, errorCode: 'join_locked', retryAfterSeconds: 600 });
});

it.each([200, 502])('rejects with service_unavailable for an HTML page with status %i', async (status) => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('<html></html>', { status }));

  await expect(sendRequest()).rejects.toMatchObject({ errorCode: 'service_unavailable' });
});

it.each([
  ['timeout', new DOMException('signal timed out', 'TimeoutError')],
  ['unreachable', new TypeError('Failed to fetch')],
])('rejects with %s if there is no response', async (errorCode, error) => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(error);

  await expect(sendRequest()).rejects.toMatchObject({ errorCode });
});
