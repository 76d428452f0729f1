import { screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { Linking } from 'react-native';

import { SettingsScreen } from '@/screens/SettingsScreen';
import { selectIsSignedIn } from '@/store/accountSlice';
import { selectAccessToken } from '@/store/credentialsSlice';
import { selectEntitlement } from '@/store/entitlementSlice';

import { ACCOUNT } from '../../test/fakeApi';
import { setIsConnected } from '../../test/fakeNetInfo';
import { pressButton, typeText } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { renderWithProviders } from '../../test/renderWithProviders';

const ACCOUNT_UPDATED = ({ body }) => ({ data: { ...ACCOUNT, ...body } });

const renderSettings = (responses) => renderWithProviders(SettingsScreen, { responses });

async function saveDisplayName(displayName) {
  await pressButton(/^Display name/);
  await typeText('Display name', displayName);
  await pressButton('Save');
}

async function pressAndConfirm(name) {
  await pressButton(name);
  await pressButton(name);
}

beforeEach(() => jest.useFakeTimers());

it('changes the language and tells the server', async () => {
  const { fakeApi } = await renderSettings({ 'PATCH /account': ACCOUNT_UPDATED });

  await pressButton(/^Language/);
  await pressButton('Deutsch', 'radio');

  expect(i18next.language).toBe('de');
  expect(fakeApi.getRequests('PATCH /account')[0].body).toEqual({ locale: 'de' });
});

it.each([
  ['Privacy policy', 'https://evenside.test/privacy?language=en'],
  ['Terms of use', 'https://evenside.test/terms?language=en'],
])('opens %s on the site', async (name, expectedUrl) => {
  Linking.openURL.mockResolvedValue();
  await renderSettings();

  await pressButton(name);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('disables only what needs the server while offline', async () => {
  await renderSettings();

  await setIsConnected(false);

  expect(screen.getByRole('button', { name: /^Display name/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Language/ })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});

describe('display name', () => {
  it('shows the saved name', async () => {
    await renderSettings({ 'PATCH /account': ACCOUNT_UPDATED });

    await saveDisplayName(' Praxis Süd ');

    expect(screen.getByText('Praxis Süd')).toBeOnTheScreen();
  });

  it('keeps the typed name and offers Retry when the save fails', async () => {
    await renderSettings();

    await saveDisplayName('Praxis Süd');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Praxis Süd');
  });

  it('asks before Back discards a typed name', async () => {
    await renderSettings();
    await pressButton(/^Display name/);
    await typeText('Display name', 'Praxis Süd');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Praxis Süd');
  });

  it('refuses 101 characters without a request', async () => {
    const { fakeApi } = await renderSettings();

    await saveDisplayName('a'.repeat(101));

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 100 characters.');
    expect(fakeApi.getRequests('PATCH /account')).toEqual([]);
  });
});

describe('sign-out', () => {
  it('revokes the token and clears the cached entitlement', async () => {
    const { fakeApi, store } = await renderSettings({ 'POST /auth/sign-out': { status: 204 } });

    await pressAndConfirm('Sign out');

    expect(fakeApi.getRequests('POST /auth/sign-out')[0].headers.Authorization).toBe('Bearer access-token');
    expect(selectEntitlement(store.getState())).toBeNull();
  });

  it('erases the token when the server is unreachable', async () => {
    const { store } = await renderSettings();

    await pressAndConfirm('Sign out');

    expect(selectAccessToken(store.getState())).toBeNull();
  });

  it('does nothing when cancelled', async () => {
    const { store } = await renderSettings();

    await pressButton('Sign out');
    await pressButton('Cancel');

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });
});

describe('account deletion', () => {
  it('first explains the store subscription and the presets', async () => {
    const { fakeApi } = await renderSettings();

    await pressButton('Delete account');

    expect(screen.getByText(/cancel that in the store.*Your presets stay on this device/)).toBeOnTheScreen();
    expect(fakeApi.getRequests('DELETE /account')).toEqual([]);
  });

  it('signs out once the server confirms', async () => {
    await renderApp({ responses: { 'DELETE /account': { status: 204 } } });
    await pressButton(/^Settings/);

    await pressAndConfirm('Delete account');

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
    expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
  });

  it('stays signed in and offers Retry when it fails', async () => {
    const { store } = await renderSettings();

    await pressAndConfirm('Delete account');

    expect(selectIsSignedIn(store.getState())).toBe(true);
    expect(screen.getByRole('alert')).toHaveTextContent(/^We couldn’t delete your account\. We can’t reach the server/);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});
