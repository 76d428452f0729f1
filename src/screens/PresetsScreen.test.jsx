import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { AccountSync } from '@/components/account/AccountSync';
import { ROUTES } from '@/navigation/routes';
import { PresetsScreen } from '@/screens/PresetsScreen';
import { selectIsSignedIn } from '@/store/accountSlice';
import { accountApi } from '@/store/api/accountApi';
import { signOut } from '@/store/api/authApi';
import storedPresets from '@/store/fixtures/presets-v1.json';

import { advanceTime, pressButton, typeText } from '../../test/interactions';
import { renderWithProviders } from '../../test/renderWithProviders';

const [FOX] = storedPresets.presets;

function storeLabels(labels) {
  const presets = labels.map((label) => ({ ...FOX, id: label, label }));

  return AsyncStorage.setItem('presets', JSON.stringify({ version: 1, presets }));
}

async function requestDeletion() {
  fireEvent(screen.getByRole('button', { name: /Fox/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.setItem('presets', JSON.stringify(storedPresets));
});

describe('list', () => {
  it('says how to add the first preset', async () => {
    await storeLabels([]);
    await renderWithProviders(PresetsScreen);

    expect(screen.getByText('No presets yet — save one from a session.')).toBeOnTheScreen();
  });

  it('summarizes each preset', async () => {
    await renderWithProviders(PresetsScreen);

    expect(screen.getByText('Speed 11 · Volume 9 · Low · 4 sets')).toBeOnTheScreen();
    expect(screen.getByText('Speed 10 · Volume 5 · Mid · 24 passes · Sound only')).toBeOnTheScreen();
  });

  it('sorts 500 presets and renders only the first rows', async () => {
    await storeLabels(Array.from({ length: 500 }, (_, index) => `Client ${500 - index}`));
    await renderWithProviders(PresetsScreen);

    expect(screen.getAllByText(/^Client/)).toHaveLength(10);
    expect(screen.getAllByText(/^Client/)[1]).toHaveTextContent('Client 2');
  });

  it('opens a preset in the editor', async () => {
    const { navigationRef } = await renderWithProviders(PresetsScreen);

    await pressButton(/Fox/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: ROUTES.PRESET_EDITOR, params: { presetId: FOX.id } });
  });

  it.each([
    ['sign-out', signOut()],
    ['account deletion', accountApi.endpoints.deleteAccount.initiate()],
  ])('keeps the presets after %s and a relaunch', async (_name, action) => {
    const responses = { 'DELETE /account': { status: 204 }, 'POST /auth/sign-out': { status: 204 } };
    const { store } = await renderWithProviders(<AccountSync isSessionOpen={false} />, { responses });

    await act(async () => store.dispatch(action));
    await advanceTime(100);
    expect(selectIsSignedIn(store.getState())).toBe(false);

    await screen.unmountAsync();
    await renderWithProviders(PresetsScreen);
    expect(screen.getByText('Fox')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('compares text in the same way as labels', async () => {
    await renderWithProviders(PresetsScreen);

    await typeText('Search', ' iÇ ');

    expect(screen.getByText('İç')).toBeOnTheScreen();
    expect(screen.queryByText('Fox')).toBeNull();
  });

  it('says that nothing matches, until it is cleared', async () => {
    await renderWithProviders(PresetsScreen);

    await typeText('Search', '.*');
    expect(screen.getByText('No matching presets')).toBeOnTheScreen();

    await pressButton('Clear search');
    expect(screen.getByText('Fox')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('removes a preset after confirmation', async () => {
    await renderWithProviders(PresetsScreen);

    await requestDeletion();
    expect(screen.getByText('Delete “Fox”?')).toBeOnTheScreen();

    await pressButton('Delete');
    expect(screen.queryByText('Fox')).toBeNull();
  });

  it('keeps a preset when the confirmation is cancelled', async () => {
    await renderWithProviders(PresetsScreen);

    await requestDeletion();
    await pressButton('Cancel');

    expect(screen.getByText('Fox')).toBeOnTheScreen();
  });

  it('reports a failed write and keeps the preset', async () => {
    await renderWithProviders(PresetsScreen);

    await requestDeletion();
    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent('The preset couldn’t be deleted. Try again.');
    expect(screen.getByText('Fox')).toBeOnTheScreen();
  });
});

describe('storage errors', () => {
  it('reports a failed read and retries it', async () => {
    const getItem = jest
      .spyOn(AsyncStorage, 'getItem')
      .mockImplementation((key) =>
        key === 'presets' ? Promise.reject(new Error('I/O error')) : Promise.resolve(null),
      );

    await renderWithProviders(PresetsScreen);
    expect(screen.getByText(/^The device’s storage didn’t answer/)).toBeOnTheScreen();
    expect(screen.queryByText('Start a new list')).toBeNull();

    getItem.mockRestore();
    await pressButton('Try again');
    expect(screen.getByText('Fox')).toBeOnTheScreen();
  });

  it('reports corrupt data, and starts a new list only after confirmation', async () => {
    await AsyncStorage.setItem('presets', '{damaged');
    await renderWithProviders(PresetsScreen);
    expect(screen.getByText(/^They are damaged/)).toBeOnTheScreen();

    await pressButton('Start a new list');
    expect(await AsyncStorage.getItem('presets')).toBe('{damaged');

    await pressButton('Start over');
    expect(screen.getByText(/^No presets yet/)).toBeOnTheScreen();
  });
});
