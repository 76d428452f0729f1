import { getRunPosition } from '@/stimulation/timeline';

// Enough to reach beyond the heartbeat deadline at the highest speed.
const TRANSMITTED_SEGMENT_COUNT = 5;

/** Drops the past and the distant segments, so that a run of 60 sets fits in a message. */
export function trimRun(run, nowMs) {
  const { segmentIndex } = getRunPosition(run, nowMs);

  return { ...run, segments: run.segments.slice(segmentIndex, segmentIndex + TRANSMITTED_SEGMENT_COUNT) };
}
