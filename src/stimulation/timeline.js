import { getPassDurationMs } from '@/stimulation/settings';

/**
 * @typedef {object} Segment Consecutive passes of one set that share their settings.
 * @property {number} startMs
 * @property {number} setIndex Number of the session's sets that precede this set.
 * @property {number} firstPassIndex Number of this set's passes that precede the segment.
 * @property {number | null} passCount `null` when only Stop ends the set.
 * @property {number} setElapsedMs Set time at `startMs`.
 * @property {boolean} isAutoSet Whether Auto Set was on at any time during this set.
 * @property {object} settings
 */

/**
 * @typedef {object} Run
 * @property {object} settings The latest settings, which apply from the next pass.
 * @property {Segment[]} segments In time order. A gap between two segments is an inter-set delay.
 * @property {number | null} pausedAtMs
 * @property {number | null} stoppedAtMs
 * @property {number | null} deadlineMs Time at which the run pauses unless the deadline is extended.
 */

export function getSegmentEndMs(segment) {
  'worklet';
  return segment.startMs + (segment.passCount ?? Infinity) * getPassDurationMs(segment.settings.speed);
}

/** Returns the index of the last segment that has started at `timeMs`, or 0 before the first one starts. */
export function findSegmentIndex(run, timeMs) {
  'worklet';
  let index = 0;

  while (index + 1 < run.segments.length && run.segments[index + 1].startMs <= timeMs) {
    index += 1;
  }

  return index;
}

export function isPausedOrStopped(run) {
  'worklet';
  return run.pausedAtMs !== null || run.stoppedAtMs !== null;
}

/** Locates `nowMs` on the run's timeline. The position stays fixed from a pause, a stop or the deadline on. */
export function getRunPosition(run, nowMs) {
  const timeMs = Math.min(run.pausedAtMs ?? run.stoppedAtMs ?? nowMs, run.deadlineMs ?? Infinity);
  const segmentIndex = findSegmentIndex(run, timeMs);
  const segment = run.segments[segmentIndex];
  const endMs = getSegmentEndMs(segment);
  const segmentElapsedMs = Math.max(0, Math.min(timeMs, endMs) - segment.startMs);

  return {
    timeMs,
    segment,
    segmentIndex,
    isSetComplete: timeMs >= endMs,
    passIndex: segment.firstPassIndex + Math.floor(segmentElapsedMs / getPassDurationMs(segment.settings.speed)),
    setElapsedMs: segment.setElapsedMs + segmentElapsedMs,
  };
}
