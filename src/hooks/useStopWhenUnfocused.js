import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';

/** Stops a run whose Stop button another screen covers. Start still receives presses while that screen slides in. */
export function useStopWhenUnfocused(session) {
  const isFocused = useIsFocused();
  const { isRunInProgress } = useSessionSnapshot(session);

  useEffect(() => {
    if (isRunInProgress && !isFocused) {
      session.stop();
    }
  }, [isFocused, isRunInProgress, session]);
}
