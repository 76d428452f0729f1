// `currentTime` advances in steps of one output buffer. Smaller errors are averaged over SMOOTHING_MS.
const MAX_JITTER_MS = 60;
const SMOOTHING_MS = 2000;

// An audio clock that stands still for this long, or is this far off, is no longer followed.
const STALL_TIMEOUT_MS = 1000;

// Upper bound of the rate difference between two hardware clocks. It matters while JavaScript timers are suspended.
const MAX_DRIFT_RATIO = 0.001;

/**
 * The monotonic clock of a run. It is `performance.now()`, corrected to follow the audio clock, so the stimulus and
 * the counters stay aligned with the beeps and keep advancing when the audio clock does not.
 */
export function createRunClock(context) {
  // Starts at 0, because the viewer reports this time and a phone's performance.now() would reveal its uptime.
  let correctionMs = -Math.floor(performance.now());
  let latestTimeMs = -Infinity;
  let alignedAtMs = performance.now();
  let previousAudioTime = context.currentTime;
  let audioOffsetMs = previousAudioTime * 1000 - (alignedAtMs + correctionMs);

  const getSmoothedTimeMs = () => performance.now() + correctionMs;

  function getTimeMs() {
    latestTimeMs = Math.max(latestTimeMs, getSmoothedTimeMs());

    return latestTimeMs;
  }

  /** Maps the current run time to the current audio time. Sources scheduled with the previous offset are invalid. */
  function resetAudioOffset() {
    const timeMs = getTimeMs();

    correctionMs = timeMs - performance.now();
    audioOffsetMs = context.currentTime * 1000 - timeMs;
  }

  /** Corrects the clock toward the audio clock. Returns false if the two have diverged. */
  function alignToAudio() {
    const audioTime = context.currentTime;
    const nowMs = performance.now();
    const elapsedMs = nowMs - alignedAtMs;
    const audioTimeMs = audioTime * 1000 - audioOffsetMs;
    const errorMs = audioTimeMs - (nowMs + correctionMs);
    const isAligned = Math.abs(errorMs) <= STALL_TIMEOUT_MS + elapsedMs * MAX_DRIFT_RATIO;

    if (audioTime === previousAudioTime) {
      return isAligned;
    }

    previousAudioTime = audioTime;
    alignedAtMs = nowMs;

    if (isAligned) {
      correctionMs += Math.abs(errorMs) > MAX_JITTER_MS ? errorMs : errorMs * Math.min(1, elapsedMs / SMOOTHING_MS);
      latestTimeMs = Math.max(latestTimeMs, audioTimeMs);
    } else {
      resetAudioOffset();
    }

    return isAligned;
  }

  return {
    getTimeMs,
    getSmoothedTimeMs,
    getAudioOffsetMs: () => audioOffsetMs,
    isAudioStalled: () =>
      context.currentTime === previousAudioTime && performance.now() - alignedAtMs > STALL_TIMEOUT_MS,
    resetAudioOffset,
    alignToAudio,
  };
}
