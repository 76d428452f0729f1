import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { getNextFrame, IDLE_FRAME } from '@/components/viewer/stimulusFrame';

// The audio clock drifts against the frame clock.
const CLOCK_SYNC_INTERVAL_MS = 250;

/** Returns a shared value that the UI thread sets to the current frame of `session`. React never renders for it. */
export function useStimulusFrame(session) {
  const frame = useSharedValue(IDLE_FRAME);
  const run = useSharedValue(null);
  const clockOffsetMs = useSharedValue(0);

  useEffect(() => {
    // Frame timestamps share the clock of the JavaScript thread's performance.now() on iOS, Android and the web.
    // The UI runtime's own performance.now() uses another clock on iOS, so the offset is measured on this thread.
    const syncClock = () => clockOffsetMs.set(session.getStimulusTimeMs() - performance.now());

    function syncRun() {
      syncClock();
      run.set(session.getSnapshot().run);
    }

    const unsubscribe = session.subscribe(syncRun);
    const interval = setInterval(syncClock, CLOCK_SYNC_INTERVAL_MS);

    syncRun();

    return () => {
      unsubscribe();
      clearInterval(interval);
    };
  }, [clockOffsetMs, run, session]);

  useFrameCallback(
    useCallback(
      ({ timestamp }) => {
        'worklet';

        frame.set(getNextFrame(frame.get(), run.get(), timestamp + clockOffsetMs.get()));
      },
      [clockOffsetMs, frame, run],
    ),
  );

  return frame;
}
