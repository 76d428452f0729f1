import { Platform } from 'react-native';

import { FakeAudioContext } from '../fakeAudioContext';
import { createFakeAudioApiModule } from './fakeAudioApiModule';
import { createFakeAudioRouteModule } from './fakeAudioRouteModule';

/** The native side of the phone. Like the app's entry point, it is created once for each test file. */
export const device = {
  audioApi: createFakeAudioApiModule(Platform.OS),
  audioRoute: createFakeAudioRouteModule(),
  /** The most recently created context. */
  audioContext: null,
  secureItems: new Map(),
  clipboardText: '',
  sharedMessage: null,
  isKeptAwake: false,
  areTimersSuspended: false,
  suspendedDurationMs: 0,
};

export class DeviceAudioContext extends FakeAudioContext {
  constructor() {
    super();
    device.audioContext = this;
  }

  resume() {
    device.audioApi.isSessionActive = true;

    return super.resume();
  }
}

/** A fake of react-native-sensitive-info's Nitro object. */
export class FakeSensitiveInfo {
  async setItem({ service, key, value, accessControl }) {
    device.secureItems.set(`${service}/${key}`, { service, key, value, metadata: { accessControl } });
  }

  async getItem({ service, key }) {
    return device.secureItems.get(`${service}/${key}`) ?? null;
  }

  async deleteItem({ service, key }) {
    return device.secureItems.delete(`${service}/${key}`);
  }
}
