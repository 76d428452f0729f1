import AsyncStorage from '@react-native-async-storage/async-storage';

import { selectAccount, selectIsSignedIn, signedIn } from '@/store/accountSlice';
import { signOut } from '@/store/api/authApi';
import { joinCredentialsIssued, selectAccessToken, selectSessionPassword } from '@/store/credentialsSlice';
import { selectEntitlementStatus } from '@/store/entitlementSlice';
import storedStateV1 from '@/store/fixtures/state-v1.json';
import { selectLanguageCode } from '@/store/languageSlice';
import { selectPendingEndSessionIds } from '@/store/onlineSessionSlice';

import { createFakeAdapters } from '../../test/fakeAdapters';
import { createSignInResponse, installFakeApi } from '../../test/fakeApi';
import { createTestStore } from '../../test/renderWithProviders';

async function loadStore({ asyncStorage = {}, secureStorage = {}, getFailingStorage }) {
  const adapters = createFakeAdapters();

  await AsyncStorage.setMany(asyncStorage);
  await Promise.all(Object.entries(secureStorage).map((entry) => adapters.secureStorage.setItem(...entry)));

  if (getFailingStorage) {
    jest.spyOn(getFailingStorage(adapters), 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  }

  const { store, persistor } = await createTestStore({ adapters, isSignedIn: false });

  await persistor.flush();

  return { adapters, persistor, store, state: store.getState() };
}

async function getStateAfterRelaunch({ adapters, persistor }) {
  await persistor.flush();

  const { store } = await createTestStore({ adapters, isSignedIn: false });

  return store.getState();
}

it('opens stored data of format version 1', async () => {
  const { state } = await loadStore(storedStateV1);

  expect(selectAccount(state).displayName).toBe('Praxis Süd');
  expect(selectAccessToken(state)).toBe('stored-token');
  expect(selectSessionPassword(state, 'R4W9HT')).toBe('7KDMX3FA');
  expect(selectEntitlementStatus(state, Date.parse('2026-06-02T00:00:00Z'))).toBe('active');
  expect(selectLanguageCode(state)).toBe('de');
  expect(selectPendingEndSessionIds(state)).toEqual(['0b9d7c52-8e3f-4a6b-b1d4-7a5e2c9f3d22']);
});

it('writes the access token and the session password to secure storage only', async () => {
  const adapters = createFakeAdapters();
  const { store, persistor } = await createTestStore({ adapters });

  store.dispatch(joinCredentialsIssued({ username: 'R4W9HT', password: '7KDMX3FA' }));
  await persistor.flush();

  expect(await adapters.secureStorage.getItem('persist:credentials')).toMatch(/access-token.*7KDMX3FA/);
  expect(await AsyncStorage.getAllKeys()).toEqual(['persist:root']);
  expect(await AsyncStorage.getItem('persist:root')).not.toMatch(/access-token|7KDMX3FA/);
});

it('erases Keychain items that outlived an uninstall', async () => {
  const { adapters, state } = await loadStore({ secureStorage: storedStateV1.secureStorage });

  expect(selectIsSignedIn(state)).toBe(false);
  expect(await adapters.secureStorage.getItem('persist:credentials')).not.toMatch(/stored-token|7KDMX3FA/);
});

it('starts signed out when the stored state is corrupt', async () => {
  const { state } = await loadStore({ ...storedStateV1, asyncStorage: { 'persist:root': '{"account":' } });

  expect(selectIsSignedIn(state)).toBe(false);
});

it('keeps the account for offline use when only the credentials are unreadable', async () => {
  const { state } = await loadStore({ ...storedStateV1, secureStorage: { 'persist:credentials': '{' } });

  expect(selectIsSignedIn(state)).toBe(true);
  expect(selectAccessToken(state)).toBeNull();
});

describe.each([
  ['AsyncStorage', () => AsyncStorage],
  ['secure storage', (adapters) => adapters.secureStorage],
])('after a failed read of %s', (_name, getFailingStorage) => {
  it('restores the stored state at the next launch', async () => {
    const launch = await loadStore({ ...storedStateV1, getFailingStorage });

    const state = await getStateAfterRelaunch(launch);

    expect(selectAccount(state)).toMatchObject({ displayName: 'Praxis Süd' });
    expect(selectAccessToken(state)).toBe('stored-token');
  });

  it('stores a sign-in', async () => {
    const launch = await loadStore({ ...storedStateV1, getFailingStorage });

    launch.store.dispatch(signedIn(createSignInResponse().data));

    const state = await getStateAfterRelaunch(launch);

    expect(selectAccount(state)).toMatchObject({ displayName: null });
    expect(selectAccessToken(state)).toBe('access-token');
  });

  it('stores a sign-out', async () => {
    installFakeApi();

    const launch = await loadStore({ ...storedStateV1, getFailingStorage });

    launch.store.dispatch(signOut());

    const state = await getStateAfterRelaunch(launch);

    expect(selectAccount(state)).toBeNull();
    expect(selectAccessToken(state)).toBeNull();
  });
});
