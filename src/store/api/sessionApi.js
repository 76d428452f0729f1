import { selectAccount } from '@/store/accountSlice';
import { api, dispatchOnSuccess } from '@/store/api/api';
import { joinCredentialsExpired, joinCredentialsIssued, selectJoinCredentials } from '@/store/credentialsSlice';
import { selectPendingEndSessionIds, sessionEndConfirmed, sessionEndRequested } from '@/store/onlineSessionSlice';

async function sendPendingEnds({ dispatch, getState }, sendRequest) {
  for (const sessionId of selectPendingEndSessionIds(getState())) {
    const { error } = await sendRequest({ method: 'DELETE', url: `/sessions/${sessionId}` });

    if (error && error.errorCode !== 'session_not_found') {
      return { error };
    }

    dispatch(sessionEndConfirmed({ sessionId }));
  }

  return { data: null };
}

/** Returns the account's open session, or null. A session that was ended on this device is not open. */
async function fetchCurrentSession({ dispatch, getState }, sendRequest) {
  // A session can be created or ended while the request is in flight.
  const stateBeforeRequest = getState();
  /** @type {{ data?: import('@/store/api/schema').components['schemas']['OnlineSessionResponse'], error?: object }} */
  const { data, error } = await sendRequest({ url: '/sessions/current' });

  if (!error) {
    const isEnded = [stateBeforeRequest, getState()].some((state) =>
      selectPendingEndSessionIds(state).includes(data.id),
    );

    return { data: isEnded ? null : data };
  }

  if (error.errorCode !== 'session_not_found') {
    return { error };
  }

  if (selectJoinCredentials(getState()) === selectJoinCredentials(stateBeforeRequest)) {
    dispatch(joinCredentialsExpired());
  }

  return { data: null };
}

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCurrentSession: build.query({
      queryFn: (_argument, queryApi, _options, sendRequest) => fetchCurrentSession(queryApi, sendRequest),
      providesTags: ['CurrentSession'],
    }),
    createSession: build.mutation({
      async queryFn(_argument, queryApi, _options, sendRequest) {
        // The server answers 409 while it considers the previous session open.
        const { error } = await sendPendingEnds(queryApi, sendRequest);

        return error ? { error } : sendRequest({ method: 'POST', url: '/sessions' });
      },
      onQueryStarted: dispatchOnSuccess(joinCredentialsIssued),
      invalidatesTags: ['CurrentSession'],
    }),
    replaceSessionCredentials: build.mutation({
      query: (sessionId) => ({ method: 'POST', url: `/sessions/${sessionId}/credentials` }),
      onQueryStarted: dispatchOnSuccess(joinCredentialsIssued),
      invalidatesTags: ['CurrentSession'],
    }),
    joinSession: build.mutation({
      // A client is a guest, also on a device where a therapist is signed in.
      query: (data) => ({ method: 'POST', url: '/sessions/join', data, accessToken: null }),
    }),
    sendPendingEnds: build.mutation({
      queryFn: (_argument, queryApi, _options, sendRequest) => sendPendingEnds(queryApi, sendRequest),
    }),
  }),
});

/** Ends the session on this device at once. `usePendingEndRetry` then tells the server until it confirms. */
export function endOnlineSession(sessionId) {
  return (dispatch, getState) => {
    dispatch(sessionEndRequested({ sessionId, accountId: selectAccount(getState()).id }));
    dispatch(sessionApi.util.upsertQueryEntries([{ endpointName: 'getCurrentSession', value: null }]));
  };
}

export const {
  useCreateSessionMutation,
  useGetCurrentSessionQuery,
  useJoinSessionMutation,
  useLazyGetCurrentSessionQuery,
  useReplaceSessionCredentialsMutation,
  useSendPendingEndsMutation,
} = sessionApi;
