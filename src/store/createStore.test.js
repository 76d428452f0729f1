import AsyncStorage from '@react-native-async-storage/async-storage';

import { selectAccount, selectIsSignedIn } from '@/store/accountSlice';
import { joinCredentialsIssued, selectAccessToken, selectSessionPassword } from '@/store/credentialsSlice';
import { selectEntitlementStatus } from '@/store/entitlementSlice';
import { selectLanguageCode } from '@/store/languageSlice';
import { selectPendingEndSessionIds } from '@/store/onlineSessionSlice';

import { createFakeAdapters } from '../../test/fakeAdapters';
import { createTestStore } from '../../test/renderWithProviders';
import storedStateV1 from './fixtures/storedStateV1.json';

async function loadStore({ asyncStorage = {}, secureStorage = {} }) {
  const adapters = createFakeAdapters();

  await AsyncStorage.setMany(asyncStorage);
  await Promise.all(Object.entries(secureStorage).map((entry) => adapters.secureStorage.setItem(...entry)));

  const { store, persistor } = await createTestStore({ adapters, isSignedIn: false });

  await persistor.flush();

  return { adapters, state: store.getState() };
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
