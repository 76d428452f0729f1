import { pauseRun, stopRun, updateRunSettings } from '@/stimulation/run';
import { getRunState } from '@/stimulation/runState';
import { isPausedOrStopped } from '@/stimulation/timeline';

/** The therapist's copy of the viewer's run, with an estimate of the clock that its times refer to. */
export function createReportedRun() {
  let run = null;
  let clockOffsetMs = 0;
  let minSetCount = 0;

  const getTimeMs = () => performance.now() + clockOffsetMs;

  function getState() {
    const state = getRunState(run, getTimeMs());

    return { ...state, setCount: Math.max(state.setCount, minSetCount) };
  }

  return {
    getRun: () => run,
    getTimeMs,
    getState,

    applyReport(report) {
      const offsetMs = report.sentAt - performance.now();
      const isSamePlayback = run !== null && !isPausedOrStopped(run);

      // The report with the least network delay gives the best estimate, and keeps the counters monotonic.
      clockOffsetMs = isSamePlayback ? Math.max(clockOffsetMs, offsetMs) : offsetMs;
      run = report.run;
    },

    reset(setCount) {
      minSetCount = setCount;
      run = null;
    },

    pause() {
      run = pauseRun(run, getTimeMs());
    },

    stop() {
      run = stopRun(run, getTimeMs());
    },

    updateSettings(settings) {
      run = updateRunSettings(run, settings, getTimeMs());
    },
  };
}
