// Registers a fake for each native module that the phone's adapters reach. The libraries' JavaScript stays real.
import { NativeModules, Platform } from 'react-native';

import { createFakeNativeBilling } from '../fakeNativeBilling';
import { device } from './fakeDevice';

jest.mock('react-native-audio-api', () => ({
  ...jest.requireActual('react-native-audio-api'),
  AudioContext: require('./fakeDevice').DeviceAudioContext,
}));
jest.mock('react-native-nitro-modules', () => ({
  getHybridObjectConstructor: () => require('./fakeDevice').FakeSensitiveInfo,
}));

globalThis.AudioEventEmitter = device.audioApi;

Object.assign(NativeModules, {
  AudioAPIModule: device.audioApi,
  AudioRoute: device.audioRoute,
  Billing: createFakeNativeBilling(Platform.select({ ios: 'appStore', android: 'playStore' })),
  ReactNativeKCKeepAwake: {
    activate: () => Object.assign(device, { isKeptAwake: true }),
    deactivate: () => Object.assign(device, { isKeptAwake: false }),
  },
  RNCClipboard: {
    getString: async () => device.clipboardText,
    setString: (clipboardText) => Object.assign(device, { clipboardText }),
    addListener() {},
    removeListeners() {},
  },
  RNShare: {
    getConstants: () => ({}),
    // The result of a dismissed share sheet.
    async open({ message }) {
      device.sharedMessage = message;

      return { success: false, message: 'CANCELED' };
    },
  },
});
