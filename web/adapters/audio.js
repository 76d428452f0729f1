const UNKNOWN_ROUTE = { outputType: 'unknown', isMono: false, outputLatencyMs: 0 };

export const audio = {
  createContext: () => new AudioContext(),

  setEndedListener(source, listener) {
    source.onended = listener;
  },

  // The run clock averages the steps of `currentTime`, so it is already half a buffer behind.
  // Older Safari versions have no `outputLatency`.
  getOutputLatencyMs: (context) => (context.baseLatency / 2 + (context.outputLatency ?? 0)) * 1000,
};

// A browser exposes neither the output device's type nor its changes.
export const audioRoute = {
  getRoute: async () => UNKNOWN_ROUTE,
  subscribe: () => () => {},
};

// Web Audio has no lock-screen controls and no audio focus, so there is nothing to acquire.
export const audioSession = {
  activate: () => ({ setIsPlaying() {}, release() {} }),
};
