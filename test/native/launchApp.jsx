import './installNativeModules';

import { renderAsync } from '@testing-library/react-native';
import { AppRegistry, AppState, DeviceEventEmitter, Linking } from 'react-native';

import { secureStorage } from '@/services/native/secureStorage';

import { installFakeApi } from '../fakeApi';
import { createTestStore } from '../renderWithProviders';
import { advanceTime, pressButton } from './deviceActions';
import { device } from './fakeDevice';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

require('../../index');

// The name that SceneDelegate.swift and MainActivity.kt start.
const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Evenside');
const Root = getRootComponent();

// The preset's mocks of these modules deliver no events.
AppState.addEventListener.mockImplementation((eventName, listener) =>
  DeviceEventEmitter.addListener(`appState:${eventName}`, listener),
);
Linking.addEventListener.mockImplementation((eventName, listener) =>
  DeviceEventEmitter.addListener(eventName, listener),
);

beforeEach(() => {
  jest.useFakeTimers();

  const getTimerClockMs = performance.now;

  // The monotonic clock keeps running while Android suspends the timers.
  performance.now = () => getTimerClockMs() + device.suspendedDurationMs;
  device.suspendedDurationMs = 0;
  AppState.currentState = 'active';
  device.areTimersSuspended = false;
  device.secureItems.clear();
});

// Reanimated unregisters a frame callback on the frame after the unmount, and starts no new loop until it has.
afterEach(() => advanceTime(100));

/** Cold-starts the production entry point. `isSignedIn` first stores an account, as an earlier launch would have. */
export async function launchApp({ isSignedIn = true, initialUrl = null, route, responses } = {}) {
  const fakeApi = installFakeApi(responses);

  if (isSignedIn) {
    const { persistor } = await createTestStore({ adapters: { config: {}, secureStorage } });

    await persistor.flush();
  }

  device.audioRoute.changeRoute({ outputType: 'wired', isMono: false, outputLatencyMs: 0, ...route });
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  await renderAsync(<Root />);
  await advanceTime(500);

  return fakeApi;
}

export async function openInPersonSession(options) {
  await launchApp(options);
  await pressButton(/^In person/);
  await advanceTime(500);
}
