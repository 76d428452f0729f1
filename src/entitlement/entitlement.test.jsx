import { act, screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../dev/fakeBilling';
import { createTrialEntitlement, DAY_MS, EXPIRED_ENTITLEMENT, NO_ENTITLEMENT } from '../../test/entitlements';
import { ACTIVE_ENTITLEMENT, createErrorResponse, NO_RESPONSE } from '../../test/fakeApi';
import { createFakeAudioDevice } from '../../test/fakeAudioDevice';
import { setIsConnected } from '../../test/fakeNetInfo';
import { advanceTime, pressButton, setAppState } from '../../test/interactions';
import { relaunchApp, renderApp } from '../../test/renderApp';

const ENTITLEMENT_ROUTE = 'GET /entitlement';
const PURCHASE_ROUTE = 'POST /entitlement/purchases';

const queryPaywall = () => screen.queryByText('One subscription, all your devices');
const queryStartButton = () => screen.queryByRole('button', { name: 'Start' });

async function relaunchOffline({ clockChangeMs, entitlement }) {
  const { adapters, fakeApi } = await renderApp({ entitlement });

  await setIsConnected(false);
  jest.setSystemTime(Date.now() + clockChangeMs);
  await relaunchApp(adapters);

  return fakeApi;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.clearAllTimers());

describe('opening a session', () => {
  it('works offline on day 6', async () => {
    await relaunchOffline({ clockChangeMs: 6 * DAY_MS });

    await pressButton('In person');

    expect(queryStartButton()).toBeOnTheScreen();
  });

  it.each([
    ['on day 8', 8 * DAY_MS],
    ['with the clock set back 2 days', -2 * DAY_MS],
  ])('asks to connect once, and reports no expiry, offline %s', async (_description, clockChangeMs) => {
    await relaunchOffline({ clockChangeMs });

    await pressButton('In person');

    expect(screen.getByText(/Connect to the internet once/)).toBeOnTheScreen();
    expect(screen.getByText(/We couldn’t check your subscription/)).toBeOnTheScreen();
    expect(screen.queryByText(/expired/i)).toBeNull();
    expect(queryStartButton()).toBeNull();
  });

  it('works on day 8 as soon as the server responds', async () => {
    const fakeApi = await relaunchOffline({ clockChangeMs: 8 * DAY_MS });

    fakeApi.responses[ENTITLEMENT_ROUTE] = { data: ACTIVE_ENTITLEMENT };
    await pressButton('In person');

    expect(queryStartButton()).toBeOnTheScreen();
  });

  it('stops asking to connect when the network returns', async () => {
    const fakeApi = await relaunchOffline({ clockChangeMs: 8 * DAY_MS });

    fakeApi.responses[ENTITLEMENT_ROUTE] = { data: ACTIVE_ENTITLEMENT };
    await setIsConnected(true);

    expect(await screen.findByText('Yearly subscription')).toBeOnTheScreen();
  });

  it('shows the Paywall when the trial has ended offline', async () => {
    await relaunchOffline({ clockChangeMs: 3 * DAY_MS, entitlement: createTrialEntitlement(2 * DAY_MS) });

    await pressButton('In person');

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('does not wait for the server while the cache is valid', async () => {
    await renderApp({ responses: { [ENTITLEMENT_ROUTE]: NO_RESPONSE } });

    await pressButton('In person');

    expect(queryStartButton()).toBeOnTheScreen();
  });
});

describe('a running session', () => {
  it.each([
    ['an expiry', { data: EXPIRED_ENTITLEMENT }, 'Subscription expired'],
    ['a 401', createErrorResponse(401, 'unauthorized'), 'Send me a code'],
  ])('plays through %s, which takes effect after End session', async (_description, response, expectedText) => {
    const device = createFakeAudioDevice();
    const { fakeApi } = await renderApp({ adapters: device.adapters });

    await pressButton('In person');
    await pressButton('Start');
    fakeApi.responses[ENTITLEMENT_ROUTE] = response;
    await setAppState('active');
    await advanceTime(2600);

    expect(device.context.beeps).toHaveLength(4);
    expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();

    await pressButton('End session');
    await pressButton('End session');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a purchase that completes later', () => {
  async function buyWithoutServer(billingState) {
    const app = await renderApp({
      adapters: { billing: createFakeBilling(billingState) },
      entitlement: NO_ENTITLEMENT,
    });

    await pressButton('See plans');
    await screen.findByText('$89.99');
    await pressButton('Yearly', 'radio');
    await pressButton('Subscribe');
    app.fakeApi.responses[PURCHASE_ROUTE] = { data: ACTIVE_ENTITLEMENT };

    return app;
  }

  it.each([
    ['after 30 s', () => advanceTime(30000)],
    ['on Try again', () => pressButton('Try again')],
    ['on return to the foreground', () => setAppState('active')],
    ['after a relaunch', relaunchApp],
  ])('is delivered %s if the server was unreachable', async (_description, triggerDelivery) => {
    const { adapters } = await buyWithoutServer('trial');

    await screen.findByRole('button', { name: 'Try again', busy: false });
    await triggerDelivery(adapters);

    expect(await screen.findByText('Yearly subscription')).toBeOnTheScreen();
    await expect(adapters.billing.getEntitlement()).resolves.toMatchObject({ isFinished: true });
  });

  it('is delivered when the store approves it', async () => {
    const { adapters } = await buyWithoutServer('pending');

    await act(async () => adapters.billing.setState('active'));

    expect(await screen.findByText('Yearly subscription')).toBeOnTheScreen();
  });
});
