import { AudioContext, AudioManager } from 'react-native-audio-api';

const openContexts = new Set();

/** The library activates the iOS audio session when a context starts, but never deactivates it. */
class SessionAudioContext extends AudioContext {
  constructor() {
    super();
    openContexts.add(this);
  }

  async close() {
    await super.close();
    openContexts.delete(this);

    // Deactivation pauses the engine that all contexts share.
    if (openContexts.size === 0) {
      await AudioManager.setAudioSessionActivity(false).catch((error) =>
        console.warn('Audio session deactivation failed:', error),
      );
    }
  }
}

export const audio = {
  createContext: () => new SessionAudioContext(),

  setEndedListener(source, listener) {
    source.onEnded = listener;
  },

  // A native context has no outputLatency. The audio route reports it instead.
  getOutputLatencyMs: () => 0,
};
