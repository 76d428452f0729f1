import { createFakeAudioRoute } from '../dev/fakeAudioRoute';
import { createFakeAudioSession } from '../dev/fakeAudioSession';
import { createFakeBilling } from '../dev/fakeBilling';
import { FakeAudioContext } from './fakeAudioContext';

export function createFakeAudio(createContext = () => new FakeAudioContext()) {
  return {
    createContext,
    setEndedListener(source, listener) {
      source.onEnded = listener;
    },

    getOutputLatencyMs: () => 0,
  };
}

function createFakeSecureStorage() {
  const items = new Map();

  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
  };
}

export function createFakeAdapters() {
  let clipboardText = '';

  return {
    config: { apiUrl: 'https://api.evenside.test', siteUrl: 'https://evenside.test' },
    audio: createFakeAudio(),
    audioRoute: createFakeAudioRoute(),
    audioSession: createFakeAudioSession(),
    billing: createFakeBilling(),
    clipboard: {
      getText: jest.fn(async () => clipboardText),
      setText: jest.fn(async (text) => {
        clipboardText = text;
      }),
    },
    keepAwake: { activate: jest.fn(() => jest.fn()) },
    secureStorage: createFakeSecureStorage(),
    share: { shareText: jest.fn(async () => {}) },
  };
}
