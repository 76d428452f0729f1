import { getRunState, isInProgressPhase } from '@/stimulation/runState';
import { AUTO_SET_PASS_COUNT, INTER_SET_DELAY_MS } from '@/stimulation/settings';
import { findSegmentIndex, getRunPosition, getSegmentEndMs } from '@/stimulation/timeline';

// The stimulus is drawn behind the run's clock by the output latency, so recent segments stay in the run.
const SEGMENT_RETENTION_MS = 2000;

/** Returns the segment that plays the rest of a set from `firstPassIndex`, with at least `minPassCount` passes. */
function createSegment(
  { startMs, setIndex, firstPassIndex = 0, setElapsedMs = 0, wasAutoSet = false, minPassCount = 1 },
  settings,
) {
  const isAutoSet = wasAutoSet || settings.autoSetEnabled;
  const passLimit = isAutoSet ? AUTO_SET_PASS_COUNT : settings.passLimit;
  const passCount = passLimit === null ? null : Math.max(passLimit - firstPassIndex, minPassCount);

  return { startMs, setIndex, firstPassIndex, passCount, setElapsedMs, isAutoSet, settings };
}

/** Returns a run of `segments` followed by the sets that Auto Set still has to play. */
function createRun(segments, settings) {
  const allSegments = [...segments];

  while (settings.autoSetEnabled && allSegments.at(-1).setIndex + 1 < settings.autoSetCount) {
    const previousSegment = allSegments.at(-1);
    const startMs = getSegmentEndMs(previousSegment) + INTER_SET_DELAY_MS;

    allSegments.push(createSegment({ startMs, setIndex: previousSegment.setIndex + 1 }, settings));
  }

  return { settings, segments: allSegments, pausedAtMs: null, stoppedAtMs: null, deadlineMs: null };
}

/** Ends the current segment after the pass in progress and plays the rest of its set with `settings`. */
function splitSegment({ segment, passIndex }, settings) {
  const head = {
    ...segment,
    passCount: passIndex + 1 - segment.firstPassIndex,
    isAutoSet: segment.isAutoSet || settings.autoSetEnabled,
  };
  const startMs = getSegmentEndMs(head);
  const tail = createSegment(
    {
      startMs,
      setIndex: segment.setIndex,
      firstPassIndex: passIndex + 1,
      setElapsedMs: segment.setElapsedMs + startMs - segment.startMs,
      wasAutoSet: segment.isAutoSet,
      minPassCount: 0,
    },
    settings,
  );

  return tail.passCount === 0 ? [head] : [head, tail];
}

/**
 * @param {object} settings
 * @param {number} nowMs Time of the first beep, an integer.
 * @param {number} setCount Sets that the session has completed before this run.
 * @returns {import('@/stimulation/timeline').Run}
 */
export function startRun(settings, nowMs, setCount = 0) {
  return createRun([createSegment({ startMs: nowMs, setIndex: setCount }, settings)], settings);
}

/** Applies `settings` from the first pass that starts after `nowMs`. */
export function updateRunSettings(run, settings, nowMs) {
  if (!isInProgressPhase(getRunState(run, nowMs).phase)) {
    return run && { ...run, settings };
  }

  const position = getRunPosition(run, nowMs);
  const firstRetainedIndex = findSegmentIndex(run, position.timeMs - SEGMENT_RETENTION_MS);
  const segments = [
    ...run.segments.slice(firstRetainedIndex, position.segmentIndex),
    ...(position.isSetComplete ? [position.segment] : splitSegment(position, settings)),
  ];

  return { ...createRun(segments, settings), pausedAtMs: run.pausedAtMs, deadlineMs: run.deadlineMs };
}

export function pauseRun(run, nowMs) {
  return run && { ...run, pausedAtMs: run.pausedAtMs ?? run.stoppedAtMs ?? nowMs };
}

/** Continues a paused run at the start of the interrupted pass, or with the next set after an inter-set delay. */
export function resumeRun(run, nowMs) {
  if (getRunState(run, nowMs).phase !== 'paused') {
    return run;
  }

  const { isSetComplete, passIndex, segment, setElapsedMs } = getRunPosition(run, nowMs);

  if (isSetComplete) {
    return startRun(run.settings, nowMs, segment.setIndex + 1);
  }

  const resumedSegment = createSegment(
    {
      startMs: nowMs,
      setIndex: segment.setIndex,
      firstPassIndex: passIndex,
      setElapsedMs,
      wasAutoSet: segment.isAutoSet,
    },
    run.settings,
  );

  return createRun([resumedSegment], run.settings);
}

export function stopRun(run, nowMs) {
  return run && { ...run, stoppedAtMs: run.stoppedAtMs ?? nowMs };
}

/** Moves the deadline later. A deadline that has passed stays, because only a resume may restart playback. */
export function extendRunDeadline(run, deadlineMs, nowMs) {
  return run && nowMs < run.deadlineMs && run.deadlineMs < deadlineMs ? { ...run, deadlineMs } : run;
}
