import { BEEP_DURATION_MS, getPassBufferKey } from '@/stimulation/passBuffer';
import { getPassDurationMs, isSoundEnabled } from '@/stimulation/settings';
import { getSegmentEndMs, isPausedOrStopped } from '@/stimulation/timeline';

// The current segment and the next one. Each `ended` event schedules one more, so no JavaScript timer is needed.
const SCHEDULED_SEGMENT_COUNT = 2;

/** Returns the segment's start, or its next pass boundary if it has already started. */
function getSourceStartMs(segment, nowMs) {
  const passDurationMs = getPassDurationMs(segment.settings.speed);

  return segment.startMs + Math.max(0, Math.ceil((nowMs - segment.startMs) / passDurationMs)) * passDurationMs;
}

/** Returns the minimum of the set's end, a handover and the deadline. A beep that the deadline would cut is omitted. */
function getSourceStopMs(segment, deadlineMs) {
  const endMs = getSegmentEndMs(segment);

  if (deadlineMs === null || endMs <= deadlineMs) {
    return endMs;
  }

  const msSinceBeepOnset = (deadlineMs - segment.startMs) % (getPassDurationMs(segment.settings.speed) / 2);

  return msSinceBeepOnset < BEEP_DURATION_MS ? deadlineMs - msSinceBeepOnset : deadlineMs;
}

/** Lists the looping sources that must exist at `nowMs`. A source's `key` stays the same when its stop time changes. */
export function getSourceSchedule(run, nowMs) {
  if (run === null || isPausedOrStopped(run)) {
    return [];
  }

  return run.segments
    .filter((segment) => isSoundEnabled(segment.settings) && getSegmentEndMs(segment) > nowMs)
    .slice(0, SCHEDULED_SEGMENT_COUNT)
    .map((segment) => ({
      key: `${segment.startMs}/${getPassBufferKey(segment.settings)}`,
      settings: segment.settings,
      startMs: getSourceStartMs(segment, nowMs),
      stopMs: getSourceStopMs(segment, run.deadlineMs),
    }));
}
