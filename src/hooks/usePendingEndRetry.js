import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useSendPendingEndsMutation } from '@/store/api/sessionApi';
import { selectPendingEndSessionIds } from '@/store/onlineSessionSlice';

const RETRY_INTERVAL_MS = 5000;

/** Repeats End session until the server confirms it, including an end that was stored before a relaunch. */
export function usePendingEndRetry() {
  const hasPendingEnd = useSelector((state) => selectPendingEndSessionIds(state).length > 0);
  const isOffline = useIsOffline();
  const [sendPendingEnds] = useSendPendingEndsMutation();

  useEffect(() => {
    if (!hasPendingEnd || isOffline) {
      return undefined;
    }

    const intervalId = setInterval(() => sendPendingEnds(), RETRY_INTERVAL_MS);

    sendPendingEnds();

    return () => clearInterval(intervalId);
  }, [hasPendingEnd, isOffline, sendPendingEnds]);
}
