import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { useDisposable } from '@/hooks/useDisposable';
import { createTherapistSession } from '@/realtime/therapistSession';
import { useAdapters } from '@/services/AdaptersContext';
import { selectAccessToken } from '@/store/credentialsSlice';

/** Takes control of an online session while the component is mounted. Returns null during the first render. */
export function useTherapistSession(sessionId) {
  const { config } = useAdapters();
  const accessToken = useSelector(selectAccessToken);
  const session = useDisposable(
    useCallback(() => createTherapistSession({ config, sessionId, accessToken }), [accessToken, config, sessionId]),
  );

  useBackgroundSync(session);

  return session;
}
