import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';

import { createFakeAdapters } from './fakeAdapters';
import { installFakeApi } from './fakeApi';
import { createTestStore } from './renderWithProviders';

/**
 * Launches the whole app and waits for its first screen: Home, or Welcome with `isSignedIn: false`.
 *
 * @param {object} [options]
 * @param {object} [options.adapters] Replaces some of the fake adapters.
 * @param {object} [options.responses] See `installFakeApi`.
 * @param {boolean} [options.isSignedIn]
 * @param {object} [options.entitlement] The cached entitlement. Defaults to an active subscription.
 */
export async function renderApp({ adapters: adapterOverrides, responses, ...signInOptions } = {}) {
  const adapters = { ...createFakeAdapters(), ...adapterOverrides };
  const fakeApi = installFakeApi(responses);
  const { persistor } = await createTestStore({ adapters, ...signInOptions });

  await persistor.flush();
  await launchApp(adapters);

  return { adapters, fakeApi };
}

/** Launches the app on whatever AsyncStorage and `adapters.secureStorage` hold. */
async function launchApp(adapters) {
  render(<App adapters={adapters} />);
  await waitFor(() => expect(screen.queryByTestId('launch-screen')).toBeNull());
}

export async function relaunchApp(adapters) {
  screen.unmount();
  await launchApp(adapters);
}
