const UNKNOWN_ROUTE = { outputType: 'unknown', isMono: false, outputLatencyMs: 0 };

export const audio = {
  createContext: () => new AudioContext(),

  setEndedListener(source, listener) {
    source.onended = listener;
  },

  // Older Safari versions have no `outputLatency`.
  getOutputLatencyMs: (context) => (context.baseLatency + (context.outputLatency ?? 0)) * 1000,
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
