import './installNativeModules';

import { createNativeAdapters } from '@/services/native/createNativeAdapters';

import { device } from './fakeDevice';

const { audio, audioRoute, clipboard, keepAwake, secureStorage, share } = createNativeAdapters({});

it('stores a secure item without a biometric requirement', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(await secureStorage.getItem('token')).toBe('secret');
  expect(device.secureItems.get('evenside/token').metadata.accessControl).toBe('none');
});

it('returns null for a removed secure item', async () => {
  await secureStorage.setItem('token', 'secret');
  await secureStorage.removeItem('token');

  expect(await secureStorage.getItem('token')).toBeNull();
});

it('reads back the text that it copied', async () => {
  clipboard.setText('K7MXQ4TD');

  expect(await clipboard.getText()).toBe('K7MXQ4TD');
});

it('does not reject when the share sheet is dismissed', async () => {
  await share.shareText('K7MXQ4TD');

  expect(device.sharedMessage).toBe('K7MXQ4TD');
});

it.each([
  ['keeps the screen awake', keepAwake.activate, () => device.isKeptAwake],
  ['observes the route', () => audioRoute.subscribe(() => {}), () => device.audioRoute.isObserving],
])('%s until the last of two users releases it', (_behavior, acquire, isActive) => {
  const [releaseFirst, releaseSecond] = [acquire(), acquire()];

  releaseFirst();
  releaseFirst();
  expect(isActive()).toBe(true);

  releaseSecond();
  expect(isActive()).toBe(false);
});

it('keeps the audio session active when a context opens while another is closing', async () => {
  const closing = audio.createContext().close();

  await audio.createContext().resume();
  await closing;

  expect(device.audioApi.isSessionActive).toBe(true);
});
