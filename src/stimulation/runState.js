import { getPassDurationMs } from '@/stimulation/settings';
import { getRunPosition } from '@/stimulation/timeline';

const IDLE_STATE = {
  phase: 'idle',
  setCount: 0,
  setElapsedMs: 0,
  passCount: 0,
  setPassLimit: null,
  setProgress: null,
  delayRemainingMs: 0,
};

/** Whether the run advances by itself in `phase`. */
export function isActivePhase(phase) {
  return phase === 'playing' || phase === 'interSetDelay';
}

export function isInProgressPhase(phase) {
  return isActivePhase(phase) || phase === 'paused';
}

function getPhase(run, { isSetComplete, segmentIndex }, nowMs) {
  if (isSetComplete && segmentIndex === run.segments.length - 1) {
    return 'finished';
  }

  if (run.stoppedAtMs !== null) {
    return 'stopped';
  }

  if (run.pausedAtMs !== null || nowMs >= (run.deadlineMs ?? Infinity)) {
    return 'paused';
  }

  return isSetComplete ? 'interSetDelay' : 'playing';
}

function getSetPassLimit(run, setIndex) {
  const { firstPassIndex, passCount } = run.segments.findLast((segment) => segment.setIndex === setIndex);

  return passCount === null ? null : firstPassIndex + passCount;
}

/**
 * Derives the phase and the counters. `passCount` includes the pass in progress.
 *
 * @param {import('@/stimulation/timeline').Run | null} run
 * @param {number} nowMs
 */
export function getRunState(run, nowMs) {
  if (run === null) {
    return IDLE_STATE;
  }

  const position = getRunPosition(run, nowMs);
  const { isSetComplete, passIndex, segment, segmentIndex, setElapsedMs, timeMs } = position;
  const phase = getPhase(run, position, nowMs);
  const setPassLimit = getSetPassLimit(run, segment.setIndex);
  const fractionalPassCount =
    segment.firstPassIndex + (setElapsedMs - segment.setElapsedMs) / getPassDurationMs(segment.settings.speed);

  return {
    phase,
    setCount: segment.setIndex + (isSetComplete || phase === 'stopped' ? 1 : 0),
    setElapsedMs,
    passCount: isSetComplete ? passIndex : passIndex + 1,
    setPassLimit,
    setProgress: setPassLimit === null ? null : fractionalPassCount / setPassLimit,
    delayRemainingMs: phase === 'interSetDelay' ? run.segments[segmentIndex + 1].startMs - timeMs : 0,
  };
}
