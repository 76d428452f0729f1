import { createBrowserAdapters } from '../../web/adapters';
import { createFakeAudioRoute } from '../fakeAudioRoute';
import { createFakeAudioSession } from '../fakeAudioSession';
import { createFakeBilling } from '../fakeBilling';

const SECURE_KEY_PREFIX = 'secure:';

const secureStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};

function createFakeShare() {
  const sharedTexts = [];

  return {
    sharedTexts,

    async shareText(text) {
      sharedTexts.push(text);
      console.info(`Share sheet:\n${text}`);
    },
  };
}

export function createPreviewAdapters(config) {
  return {
    ...createBrowserAdapters(config),
    audioRoute: createFakeAudioRoute(),
    audioSession: createFakeAudioSession(),
    billing: createFakeBilling(),
    secureStorage,
    share: createFakeShare(),
  };
}
