const WIRED_ROUTE = { outputType: 'wired', isMono: false, outputLatencyMs: 0 };

/** An `audioRoute` adapter that defaults to wired headphones. `setRoute(changes)` simulates a route change. */
export function createFakeAudioRoute(initialRoute) {
  const listeners = new Set();
  let route = { ...WIRED_ROUTE, ...initialRoute };

  return {
    getRoute: async () => route,

    subscribe(listener) {
      listeners.add(listener);

      return () => listeners.delete(listener);
    },

    setRoute(changes) {
      route = { ...route, ...changes };
      listeners.forEach((listener) => listener(route));
    },
  };
}
