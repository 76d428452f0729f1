import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;
const SECOND_MS = 1000;
const MINUTE_MS = 60000;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);

  return () => clearInterval(intervalId);
}

// Rounds up, stays at 0 after `endsAtMs`, and re-renders only when the result changes.
function useRemainingUnits(endsAtMs, clock, unitMs) {
  return useSyncExternalStore(subscribeToClock, () => Math.max(0, Math.ceil((endsAtMs - clock.now()) / unitMs)));
}

/** `endsAtMs` is on the wall clock, which unlike `performance.now()` keeps running while the device sleeps. */
export function useRemainingSeconds(endsAtMs) {
  return useRemainingUnits(endsAtMs, Date, SECOND_MS);
}

/** `endsAtMs` is a time on `clock`, which is `Date` or `performance`. */
export function useRemainingMinutes(endsAtMs, clock) {
  return useRemainingUnits(endsAtMs, clock, MINUTE_MS);
}
