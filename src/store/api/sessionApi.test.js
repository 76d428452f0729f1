import { selectIsTokenRejected, signedIn, signedOut } from '@/store/accountSlice';
import { endOnlineSession, sessionApi } from '@/store/api/sessionApi';
import { selectSessionPassword } from '@/store/credentialsSlice';
import { selectPendingEndSessionIds } from '@/store/onlineSessionSlice';

import { createErrorResponse, createSignInResponse, installFakeApi, ONLINE_SESSION } from '../../../test/fakeApi';
import { createTestStore } from '../../../test/renderWithProviders';

const END_ROUTE = `DELETE /sessions/${ONLINE_SESSION.id}`;
const SESSION_CREATED = { status: 201, data: { ...ONLINE_SESSION, password: '7KDMX3FA' } };
const SESSION_NOT_FOUND = createErrorResponse(404, 'session_not_found');

async function setUpApi(responses) {
  const fakeApi = installFakeApi({ 'POST /sessions': SESSION_CREATED, ...responses });
  const { store } = await createTestStore();
  const callEndpoint = (name) => store.dispatch(sessionApi.endpoints[name].initiate());

  return { callEndpoint, fakeApi, store };
}

beforeEach(() => jest.useFakeTimers());

it('sends the access token', async () => {
  const { callEndpoint, fakeApi } = await setUpApi();

  await callEndpoint('createSession');

  expect(fakeApi.requests[0].headers.Authorization).toBe('Bearer access-token');
});

it('ignores a 401 for a token that was replaced while the request was in flight', async () => {
  const { callEndpoint, store } = await setUpApi({
    'POST /sessions': () => {
      store.dispatch(signedIn({ ...createSignInResponse().data, accessToken: 'newer-token' }));

      return createErrorResponse(401, 'unauthorized');
    },
  });

  await callEndpoint('createSession');

  expect(selectIsTokenRejected(store.getState())).toBe(false);
});

it('keeps the password until the session ends', async () => {
  const { callEndpoint, store } = await setUpApi();

  await callEndpoint('createSession');

  expect(selectSessionPassword(store.getState(), 'R4W9HT')).toBe('7KDMX3FA');

  store.dispatch(endOnlineSession(ONLINE_SESSION.id));

  expect(selectSessionPassword(store.getState(), 'R4W9HT')).toBeNull();
});

it('does not store a password that arrives after a sign-out', async () => {
  const { callEndpoint, store } = await setUpApi({
    'POST /sessions': () => {
      store.dispatch(signedOut());

      return SESSION_CREATED;
    },
  });

  await callEndpoint('createSession');
  await jest.advanceTimersByTimeAsync(0);

  expect(selectSessionPassword(store.getState(), 'R4W9HT')).toBeNull();
});

it('erases the password of a session that expired or was ended on another device', async () => {
  const { callEndpoint, store } = await setUpApi({ 'GET /sessions/current': SESSION_NOT_FOUND });

  await callEndpoint('createSession');
  await callEndpoint('getCurrentSession');

  expect(selectSessionPassword(store.getState(), 'R4W9HT')).toBeNull();
});

it('keeps the password of a session that was created while a 404 was in flight', async () => {
  const { callEndpoint, store } = await setUpApi({
    'GET /sessions/current': jest
      .fn(() => ({ data: ONLINE_SESSION }))
      .mockImplementationOnce(async () => {
        await callEndpoint('createSession');

        return SESSION_NOT_FOUND;
      }),
  });

  await callEndpoint('getCurrentSession');

  expect(selectSessionPassword(store.getState(), 'R4W9HT')).toBe('7KDMX3FA');
});

it('has no password for join details that another device replaced', async () => {
  const { callEndpoint, store } = await setUpApi();

  await callEndpoint('createSession');

  expect(selectSessionPassword(store.getState(), 'XXXXXX')).toBeNull();
});

it('sends an unconfirmed end before it creates a session', async () => {
  const { callEndpoint, fakeApi, store } = await setUpApi({ [END_ROUTE]: { status: 204 } });

  store.dispatch(endOnlineSession(ONLINE_SESSION.id));
  await callEndpoint('createSession');

  expect(fakeApi.requests.map(({ route }) => route)).toEqual([END_ROUTE, 'POST /sessions']);
});

it('does not report a session as open after it was ended on this device', async () => {
  const { callEndpoint, store } = await setUpApi({
    'GET /sessions/current': () => {
      store.dispatch(endOnlineSession(ONLINE_SESSION.id));

      return { data: ONLINE_SESSION };
    },
  });

  expect((await callEndpoint('getCurrentSession')).data).toBeNull();
});

it.each([
  [404, 'session_not_found', []],
  [401, 'unauthorized', [ONLINE_SESSION.id]],
  [503, 'service_unavailable', [ONLINE_SESSION.id]],
])('after %i %s, the pending ends are %j', async (status, errorCode, expectedSessionIds) => {
  const { callEndpoint, store } = await setUpApi({ [END_ROUTE]: createErrorResponse(status, errorCode) });

  store.dispatch(endOnlineSession(ONLINE_SESSION.id));
  await callEndpoint('sendPendingEnds');

  expect(selectPendingEndSessionIds(store.getState())).toEqual(expectedSessionIds);
});

it('keeps a pending end for its own account across a sign-out', async () => {
  const { store } = await setUpApi();

  store.dispatch(endOnlineSession(ONLINE_SESSION.id));
  store.dispatch(signedOut());
  store.dispatch(signedIn({ ...createSignInResponse().data, account: { id: 'another-account' } }));

  expect(selectPendingEndSessionIds(store.getState())).toEqual([]);

  store.dispatch(signedIn(createSignInResponse().data));

  expect(selectPendingEndSessionIds(store.getState())).toEqual([ONLINE_SESSION.id]);
});
