import { audio, audioRoute, audioSession } from './audio';
import { keepAwake } from './keepAwake';

const clipboard = {
  getText: () => navigator.clipboard.readText(),
  setText: (text) => navigator.clipboard.writeText(text),
};

export function createBrowserAdapters(config) {
  return { config, audio, audioRoute, audioSession, clipboard, keepAwake };
}
