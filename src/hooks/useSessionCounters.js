import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 100;

function areCountersEqual(first, second) {
  return Object.keys(first).every((key) => first[key] === second[key]);
}

/** Re-renders its component on every tick, so only the component that draws the counters calls it. */
export function useSessionCounters(session) {
  const [counters, setCounters] = useState(() => session.getCounters());

  useEffect(() => {
    const updateCounters = () => {
      const nextCounters = session.getCounters();

      setCounters((previousCounters) =>
        areCountersEqual(previousCounters, nextCounters) ? previousCounters : nextCounters,
      );
    };

    const intervalId = setInterval(updateCounters, POLL_INTERVAL_MS);
    const unsubscribe = session.subscribe(updateCounters);

    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [session]);

  return counters;
}
