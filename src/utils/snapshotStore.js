/** An external store for `useSyncExternalStore`. A snapshot with the same values as the current one is ignored. */
export function createSnapshotStore(initialSnapshot) {
  const listeners = new Set();
  let snapshot = initialSnapshot;

  return {
    getSnapshot: () => snapshot,

    setSnapshot(nextSnapshot) {
      if (Object.keys(nextSnapshot).some((key) => nextSnapshot[key] !== snapshot[key])) {
        snapshot = nextSnapshot;
        listeners.forEach((listener) => listener());
      }
    },

    subscribe(listener) {
      listeners.add(listener);

      return () => listeners.delete(listener);
    },
  };
}
