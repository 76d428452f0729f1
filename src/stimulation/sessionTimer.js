/** Measures the session time. `getElapsedMs` returns `null` until the first `start`; later calls change nothing. */
export function createSessionTimer() {
  let startedAtMs = null;

  return {
    start(elapsedMs = 0) {
      startedAtMs ??= performance.now() - elapsedMs;
    },

    getElapsedMs: () => (startedAtMs === null ? null : performance.now() - startedAtMs),
  };
}
