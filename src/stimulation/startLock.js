const MANUAL_STOP_LOCK_MS = 500;
const AUTOMATIC_STOP_LOCK_MS = 1500;

/** Disables Start briefly after a run ends, so that a late tap meant for Stop cannot restart the stimulation. */
export function createStartLock() {
  let wasRunInProgress = false;
  let lockedUntilMs = -Infinity;

  return {
    trackRun(isRunInProgress, phase) {
      if (wasRunInProgress && !isRunInProgress) {
        lockedUntilMs = performance.now() + (phase === 'stopped' ? MANUAL_STOP_LOCK_MS : AUTOMATIC_STOP_LOCK_MS);
      }

      wasRunInProgress = isRunInProgress;
    },

    isLocked: () => performance.now() < lockedUntilMs,
  };
}
