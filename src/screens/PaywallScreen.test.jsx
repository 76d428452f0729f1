import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PaywallScreen } from '@/screens/PaywallScreen';

import { createFakeBilling } from '../../dev/fakeBilling';
import { createTrialEntitlement, EXPIRED_ENTITLEMENT, NO_ENTITLEMENT } from '../../test/entitlements';
import { ACCOUNT, ACTIVE_ENTITLEMENT, createErrorResponse } from '../../test/fakeApi';
import { setIsConnected } from '../../test/fakeNetInfo';
import { advanceTime, pressButton } from '../../test/interactions';
import { renderWithProviders } from '../../test/renderWithProviders';

const PURCHASE_ROUTE = 'POST /entitlement/purchases';
const ACCEPTED_PURCHASE = { [PURCHASE_ROUTE]: { data: ACTIVE_ENTITLEMENT } };

const createPendingPromise = () => new Promise(() => {});

async function renderPaywall({ billing = createFakeBilling(), entitlement = NO_ENTITLEMENT, responses } = {}) {
  const rendering = await renderWithProviders(PaywallScreen, { adapters: { billing }, entitlement, responses });

  await advanceTime(100);

  return rendering;
}

async function buyPlan(name) {
  await pressButton(name, 'radio');
  await pressButton('Subscribe');
}

function expectHome(navigationRef) {
  return waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Home'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('offers', () => {
  it('shows the store prices with the trial selected', async () => {
    await renderPaywall();

    expect(await screen.findByRole('radio', { name: 'Monthly' })).toHaveTextContent(/\$9\.99/);
    expect(screen.getByRole('radio', { name: 'Yearly' })).toHaveTextContent(/\$89\.99/);
    expect(screen.getByRole('radio', { name: '7-day free trial' })).toBeChecked();
  });

  it('shows the renewal terms of the selected plan', async () => {
    await renderPaywall();

    await pressButton('Yearly', 'radio');

    expect(screen.getByText(/^\$89\.99 a year.*Renews automatically/)).toBeOnTheScreen();
  });

  it('offers the trial while prices are loading', async () => {
    await renderPaywall({ billing: { ...createFakeBilling(), getOffers: createPendingPromise } });

    expect(screen.getByText('Loading prices…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
  });

  it.each([
    [/Your free trial has ended/, createTrialEntitlement(-1)],
    [/Your subscription has expired/, EXPIRED_ENTITLEMENT],
  ])('shows %s and no trial offer', async (message, entitlement) => {
    await renderPaywall({ entitlement });

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('loads the prices on Retry after the store was unavailable', async () => {
    const { adapters } = await renderPaywall({ billing: createFakeBilling('unavailable') });

    await screen.findByText(/The store can’t be reached/);
    adapters.billing.setState('trial');
    await pressButton('Retry');

    expect(await screen.findByText('$9.99')).toBeOnTheScreen();
  });

  it('disables the actions offline and loads the prices once online', async () => {
    await setIsConnected(false);
    await renderPaywall();

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();

    await setIsConnected(true);

    expect(await screen.findByText('$9.99')).toBeOnTheScreen();
  });

  it.each([
    ['Terms', '/terms?language=en'],
    ['Privacy', '/privacy?language=en'],
  ])('links %s to %s on the site', async (name, path) => {
    const { adapters } = await renderPaywall();

    Linking.openURL.mockResolvedValue();
    await pressButton(name, 'link');

    expect(Linking.openURL).toHaveBeenLastCalledWith(adapters.config.siteUrl + path);
  });

  it('closes to Home without an entitlement', async () => {
    const { navigationRef } = await renderPaywall();

    await pressButton('Close');

    await expectHome(navigationRef);
  });

  it('closes when the account has subscribed on another device', async () => {
    const { navigationRef } = await renderPaywall({ responses: { 'GET /entitlement': { data: ACTIVE_ENTITLEMENT } } });

    await expectHome(navigationRef);
  });

  it('stays open when the server reports that a cached subscription has expired', async () => {
    const responses = { 'GET /entitlement': { data: EXPIRED_ENTITLEMENT } };

    await renderPaywall({ entitlement: ACTIVE_ENTITLEMENT, responses });

    expect(await screen.findByText(/Your subscription has expired/)).toBeOnTheScreen();
  });
});

describe('trial', () => {
  it('starts without a store', async () => {
    const responses = { 'POST /entitlement/trial': { data: createTrialEntitlement() } };
    const { navigationRef } = await renderPaywall({ billing: createFakeBilling('unavailable'), responses });

    await pressButton('Start free trial');

    await expectHome(navigationRef);
  });

  it('can be tried again after the server was unreachable', async () => {
    await renderPaywall();

    await pressButton('Start free trial');

    expect(await screen.findByText(/We can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
  });

  it('is withdrawn when the server reports that it was used', async () => {
    const { fakeApi } = await renderPaywall({
      responses: { 'POST /entitlement/trial': createErrorResponse(409, 'trial_used') },
    });

    fakeApi.responses['GET /entitlement'] = { data: createTrialEntitlement(-1) };
    await pressButton('Start free trial');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeEnabled();
    expect(screen.getByText(/already had its free trial/)).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('submits the selected plan for the account and finishes it', async () => {
    const { adapters, fakeApi, navigationRef } = await renderPaywall({
      entitlement: createTrialEntitlement(),
      responses: ACCEPTED_PURCHASE,
    });

    await buyPlan('Yearly');
    await expectHome(navigationRef);

    const [{ body }] = fakeApi.getRequests(PURCHASE_ROUTE);

    expect(JSON.parse(body.purchaseToken)).toMatchObject({ accountId: ACCOUNT.id, planId: 'yearly' });
    await expect(adapters.billing.getEntitlement()).resolves.toMatchObject({ isFinished: true });
  });

  it('blocks other actions while the payment sheet is open', async () => {
    await renderPaywall({ billing: { ...createFakeBilling(), purchase: createPendingPromise } });

    await buyPlan('Monthly');

    expect(screen.getByRole('button', { name: 'Subscribe', busy: true })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it.each([
    ['cancelled', /You haven’t been charged/],
    ['pending', /waiting for approval/],
    ['failure', /The store couldn’t complete that/],
  ])('submits nothing in store state %s and shows %s', async (state, message) => {
    const { fakeApi } = await renderPaywall({ billing: createFakeBilling(state) });

    await buyPlan('Monthly');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(fakeApi.getRequests(PURCHASE_ROUTE)).toEqual([]);
  });

  it.each([
    [400, 'invalid_purchase', /couldn’t confirm this purchase/],
    [409, 'purchase_in_use', /belongs to another Evenside account/],
    [503, 'store_unavailable', /Your purchase is safe/],
  ])('stays unfinished after %i %s and shows %s', async (status, errorCode, message) => {
    const { adapters } = await renderPaywall({
      responses: { [PURCHASE_ROUTE]: createErrorResponse(status, errorCode) },
    });

    await buyPlan('Monthly');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    await expect(adapters.billing.getEntitlement()).resolves.toMatchObject({ isFinished: false });
  });

  it('cannot be bought again while the server is unreachable', async () => {
    await renderPaywall();

    await buyPlan('Monthly');
    await screen.findByText(/Your purchase is safe/);

    expect(screen.getByRole('button', { name: 'Subscribe', busy: false })).toBeDisabled();
  });
});

describe('restore', () => {
  it('leads to Home with an active subscription', async () => {
    const { navigationRef } = await renderPaywall({
      billing: createFakeBilling('active'),
      responses: ACCEPTED_PURCHASE,
    });

    await pressButton('Restore');

    await expectHome(navigationRef);
  });

  it.each(['trial', 'expired'])('finds nothing during a trial in store state %s', async (state) => {
    const entitlement = createTrialEntitlement();

    await renderPaywall({
      billing: createFakeBilling(state),
      entitlement,
      responses: { [PURCHASE_ROUTE]: { data: entitlement } },
    });
    await pressButton('Restore');

    expect(await screen.findByText(/No active subscription was found/)).toBeOnTheScreen();
  });
});
