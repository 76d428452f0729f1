import { useEffect, useState } from 'react';

import { useCreateSessionMutation, useLazyGetCurrentSessionQuery } from '@/store/api/sessionApi';

function toOutcome({ data, error }) {
  if (error || !data) {
    return { error: error ?? { errorCode: 'session_ended' } };
  }

  // expiresAt is on the server's clock, which may differ from this device's.
  return { onlineSession: { ...data, expiresAtMs: Date.now() + data.expiresInMs } };
}

/**
 * Creates an online session, or with `isReturning` loads the account's open one. While the request is in flight,
 * the result has neither `onlineSession` nor `error`.
 */
export function useOnlineSessionRequest(isReturning) {
  const [createSession] = useCreateSessionMutation();
  const [getCurrentSession] = useLazyGetCurrentSessionQuery();
  const [request, setRequest] = useState({ isReturning });
  const [response, setResponse] = useState(null);

  useEffect(() => {
    const sendRequest = request.isReturning ? getCurrentSession : createSession;

    sendRequest().then((result) => setResponse({ request, outcome: toOutcome(result) }));
  }, [createSession, getCurrentSession, request]);

  return {
    ...(response?.request === request && response.outcome),
    isReturning: request.isReturning,
    retryRequest: () => setRequest({ ...request }),
    returnToSession: () => setRequest({ isReturning: true }),
  };
}
