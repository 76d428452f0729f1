import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { HomeScreen } from '@/screens/HomeScreen';
import { selectPendingEndSessionIds } from '@/store/onlineSessionSlice';

import { DAY_MS, EXPIRED_ENTITLEMENT } from '../../test/entitlements';
import { createErrorResponse, ONLINE_SESSION } from '../../test/fakeApi';
import { setIsConnected } from '../../test/fakeNetInfo';
import { advanceTime, pressButton } from '../../test/interactions';
import { renderWithProviders } from '../../test/renderWithProviders';

const OPEN_SESSION = { data: ONLINE_SESSION };

async function renderHome({ currentSession = createErrorResponse(404, 'session_not_found'), entitlement } = {}) {
  const result = await renderWithProviders(HomeScreen, {
    entitlement,
    responses: { 'GET /sessions/current': currentSession },
  });

  await advanceTime(100);

  return result;
}

beforeEach(() => jest.useFakeTimers());

it.each([
  [/^In person/, ROUTES.IN_PERSON_SESSION],
  [/^Online/, ROUTES.ONLINE_SESSION],
  [/^Presets/, ROUTES.PRESETS],
  [/^Settings/, ROUTES.SETTINGS],
])('%s opens %s', async (name, expectedRouteName) => {
  const { navigationRef } = await renderHome();

  await pressButton(name);

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
});

it('shows the banner and disables only Online while offline', async () => {
  await renderHome();

  await setIsConnected(false);

  expect(screen.getByRole('alert')).toHaveTextContent(/^You’re offline/);
  expect(screen.getByRole('button', { name: /^Online/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^In person/ })).toBeEnabled();
});

it('does not treat an unknown network state as offline', async () => {
  await renderHome();

  await setIsConnected(null);

  expect(screen.getByRole('button', { name: /^Online/ })).toBeEnabled();
});

it('notices a session that another device opens', async () => {
  const { fakeApi } = await renderHome();

  fakeApi.responses['GET /sessions/current'] = OPEN_SESSION;
  await advanceTime(31000);

  expect(screen.getByRole('button', { name: 'Return to session' })).toBeEnabled();
});

describe('with an open session', () => {
  it('returns to it even after the entitlement has expired', async () => {
    const { navigationRef } = await renderHome({ currentSession: OPEN_SESSION, entitlement: EXPIRED_ENTITLEMENT });

    await pressButton('Return to session');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: ROUTES.ONLINE_SESSION,
      params: { isReturning: true },
    });
  });

  it('ends it and opens a new one after confirmation', async () => {
    const { navigationRef, store } = await renderHome({ currentSession: OPEN_SESSION });

    await pressButton('End it and start a new one');
    await pressButton('End and start new');

    expect(selectPendingEndSessionIds(store.getState())).toEqual([ONLINE_SESSION.id]);
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: ROUTES.ONLINE_SESSION, params: undefined });
  });

  it('keeps it when the confirmation is cancelled', async () => {
    const { store } = await renderHome({ currentSession: OPEN_SESSION });

    await pressButton('End it and start a new one');
    await pressButton('Cancel');

    expect(selectPendingEndSessionIds(store.getState())).toEqual([]);
  });

  it('keeps it and shows no Paywall when the entitlement cannot be verified', async () => {
    const { navigationRef, store } = await renderHome({ currentSession: OPEN_SESSION });

    jest.setSystemTime(Date.now() + 8 * DAY_MS);
    await pressButton('End it and start a new one');

    expect(screen.getByText(/We couldn’t check your subscription/)).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().name).not.toBe(ROUTES.PAYWALL);
    expect(selectPendingEndSessionIds(store.getState())).toEqual([]);
  });

  it('keeps it and shows the Paywall when a new one could not be opened', async () => {
    const { navigationRef, store } = await renderHome({
      currentSession: OPEN_SESSION,
      entitlement: EXPIRED_ENTITLEMENT,
    });

    await pressButton('End it and start a new one');

    expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.PAYWALL);
    expect(selectPendingEndSessionIds(store.getState())).toEqual([]);
  });
});
