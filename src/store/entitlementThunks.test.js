import { signedOut } from '@/store/accountSlice';
import { selectEntitlement, selectIsDeliveryPending } from '@/store/entitlementSlice';
import { activatePlan, refreshEntitlement, restorePurchase, syncEntitlement } from '@/store/entitlementThunks';

import { createFakeBilling } from '../../dev/fakeBilling';
import { NO_ENTITLEMENT } from '../../test/entitlements';
import { createFakeAdapters } from '../../test/fakeAdapters';
import { ACCOUNT, ACTIVE_ENTITLEMENT, createErrorResponse, installFakeApi } from '../../test/fakeApi';
import { createTestStore } from '../../test/renderWithProviders';

const PURCHASE_ROUTE = 'POST /entitlement/purchases';

async function setUpStore(billingState) {
  const fakeApi = installFakeApi();
  const billing = createFakeBilling(billingState);
  const { store } = await createTestStore({
    adapters: { ...createFakeAdapters(), billing },
    entitlement: NO_ENTITLEMENT,
  });

  return { billing, fakeApi, store };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('ignores a refresh that began before a purchase', async () => {
  const { fakeApi, store } = await setUpStore();

  fakeApi.responses[PURCHASE_ROUTE] = { data: ACTIVE_ENTITLEMENT };
  fakeApi.responses['GET /entitlement'] = async () => {
    await store.dispatch(activatePlan('yearly'));

    return { data: NO_ENTITLEMENT };
  };

  await store.dispatch(refreshEntitlement());

  expect(selectEntitlement(store.getState()).status).toBe('active');
});

it.each([
  ['GET /entitlement', refreshEntitlement()],
  [PURCHASE_ROUTE, activatePlan('yearly')],
])('keeps the cache empty when %s responds after a sign-out', async (route, thunk) => {
  const { fakeApi, store } = await setUpStore();

  fakeApi.responses[route] = () => {
    store.dispatch(signedOut());

    return { data: ACTIVE_ENTITLEMENT };
  };

  await Promise.allSettled([store.dispatch(thunk)]);

  expect(selectEntitlement(store.getState())).toBeNull();
});

it('keeps the first response when a concurrent submission of the same purchase fails', async () => {
  const { billing, fakeApi, store } = await setUpStore();
  const responses = [{ data: ACTIVE_ENTITLEMENT }, createErrorResponse(503, 'store_unavailable')];

  fakeApi.responses[PURCHASE_ROUTE] = () => responses.shift();
  await billing.purchase('yearly', ACCOUNT.id);
  await Promise.all([store.dispatch(syncEntitlement()), store.dispatch(syncEntitlement())]);

  expect(fakeApi.getRequests(PURCHASE_ROUTE)).toHaveLength(2);
  expect(selectEntitlement(store.getState()).status).toBe('active');
  expect(selectIsDeliveryPending(store.getState())).toBe(false);
});

it('does not submit a finished purchase without Restore', async () => {
  const { fakeApi, store } = await setUpStore('active');

  await store.dispatch(syncEntitlement());

  expect(fakeApi.getRequests(PURCHASE_ROUTE)).toEqual([]);
});

it('repeats a restore that did not reach the server', async () => {
  const { fakeApi, store } = await setUpStore('active');

  await expect(store.dispatch(restorePurchase())).rejects.toMatchObject({ errorCode: 'unreachable' });
  fakeApi.responses[PURCHASE_ROUTE] = { data: ACTIVE_ENTITLEMENT };
  await store.dispatch(syncEntitlement());

  expect(selectEntitlement(store.getState()).status).toBe('active');
});

it('refreshes the cache while the store is unavailable', async () => {
  const { fakeApi, store } = await setUpStore('unavailable');

  fakeApi.responses['GET /entitlement'] = { data: ACTIVE_ENTITLEMENT };
  await store.dispatch(syncEntitlement());

  expect(selectEntitlement(store.getState()).status).toBe('active');
});
