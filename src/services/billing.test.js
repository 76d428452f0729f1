import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeNativeBilling } from '../../test/fakeNativeBilling';

const ACCOUNT_ID = '6f1c1f0e-5b0a-4c58-9d43-0c2f6a1b7e11';

function setUpFakeBilling(state) {
  const billing = createFakeBilling(state);

  return { billing, approvePurchase: () => billing.setState('active') };
}

function setUpStoreBilling(billingPlatform, state) {
  const nativeModule = createFakeNativeBilling(billingPlatform);
  const { store } = nativeModule;

  store.isAvailable = state !== 'unavailable';
  store.purchaseErrorCode = { cancelled: 'cancelled', pending: 'pending', failure: 'failed' }[state];

  if (state === 'active') {
    store.addPurchase({ isFinished: true });
  }

  jest.resetModules();
  jest.doMock('../../modules/billing', () => ({ NativeBilling: nativeModule }));

  const billing = require('./native/storeBilling').createStoreBilling();

  return { billing, nativeModule, store, approvePurchase: store.approvePurchase };
}

describe.each([
  ['fake billing', setUpFakeBilling],
  ['store billing on iOS', (state) => setUpStoreBilling('appStore', state)],
  ['store billing on Android', (state) => setUpStoreBilling('playStore', state)],
])('Billing contract: %s', (_name, setUpBilling) => {
  it('lists the monthly offer before the yearly one', async () => {
    const { billing } = setUpBilling('trial');

    await expect(billing.getOffers()).resolves.toEqual([
      { planId: 'monthly', price: '$9.99' },
      { planId: 'yearly', price: '$89.99' },
    ]);
  });

  it.each(['restore', 'getEntitlement'])('resolves %s to null without a purchase', async (methodName) => {
    const { billing } = setUpBilling('trial');

    await expect(billing[methodName]()).resolves.toBeNull();
  });

  it.each(['restore', 'getEntitlement'])('resolves %s to an earlier purchase', async (methodName) => {
    const { billing } = setUpBilling('active');

    await expect(billing[methodName]()).resolves.toEqual({
      id: expect.any(String),
      billingPlatform: expect.stringMatching(/^(appStore|playStore)$/),
      purchaseToken: expect.stringMatching(/^[!-~]+$/),
      isFinished: true,
    });
  });

  it('keeps a new purchase unfinished', async () => {
    const { billing } = setUpBilling('trial');

    const purchase = await billing.purchase('monthly', ACCOUNT_ID);

    expect(purchase.isFinished).toBe(false);
    await expect(billing.getEntitlement()).resolves.toEqual(purchase);
  });

  it('reports a purchase as finished after finishPurchase', async () => {
    const { billing } = setUpBilling('trial');
    const purchase = await billing.purchase('monthly', ACCOUNT_ID);

    await billing.finishPurchase(purchase);

    await expect(billing.getEntitlement()).resolves.toEqual({ ...purchase, isFinished: true });
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['failure', 'failed'],
  ])('creates no purchase in state %s and rejects with code %s', async (state, code) => {
    const { billing } = setUpBilling(state);

    await expect(billing.purchase('yearly', ACCOUNT_ID)).rejects.toMatchObject({ name: 'BillingError', code });
    await expect(billing.getEntitlement()).resolves.toBeNull();
  });

  it.each(['getOffers', 'purchase', 'restore', 'getEntitlement'])(
    'rejects %s while the store is unavailable',
    async (methodName) => {
      const { billing } = setUpBilling('unavailable');

      await expect(billing[methodName]('monthly', ACCOUNT_ID)).rejects.toMatchObject({
        name: 'BillingError',
        code: 'unavailable',
      });
    },
  );

  it('calls the listener when a pending purchase is approved', async () => {
    const { billing, approvePurchase } = setUpBilling('pending');
    const listener = jest.fn();

    billing.subscribe(listener);
    await Promise.allSettled([billing.purchase('monthly', ACCOUNT_ID)]);
    approvePurchase();

    expect(listener).toHaveBeenCalledTimes(1);
    await expect(billing.getEntitlement()).resolves.toMatchObject({ isFinished: false });
  });

  it('does not call the listener after unsubscribing', async () => {
    const { billing, approvePurchase } = setUpBilling('pending');
    const listener = jest.fn();
    const unsubscribe = billing.subscribe(listener);

    await Promise.allSettled([billing.purchase('monthly', ACCOUNT_ID)]);
    unsubscribe();
    approvePurchase();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('store billing', () => {
  it('passes the plan id and account id to the store', async () => {
    const { billing, nativeModule } = setUpStoreBilling('appStore', 'trial');
    const purchaseSpy = jest.spyOn(nativeModule, 'purchase');

    await billing.purchase('yearly', ACCOUNT_ID);

    expect(purchaseSpy).toHaveBeenCalledWith('yearly', ACCOUNT_ID);
  });

  it('returns the existing purchase when Google Play reports that it is already owned', async () => {
    const { billing } = setUpStoreBilling('playStore', 'active');

    await expect(billing.purchase('monthly', ACCOUNT_ID)).resolves.toMatchObject({ purchaseToken: 'purchase-token' });
  });

  it('rejects with code unavailable when the store sells neither plan', async () => {
    const { billing, store } = setUpStoreBilling('playStore', 'trial');

    store.offers = [{ planId: 'weekly', price: '$2.99' }];

    await expect(billing.getOffers()).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('maps an unknown native error code to failed', async () => {
    const { billing, store } = setUpStoreBilling('appStore', 'trial');

    store.purchaseErrorCode = 'EUNSPECIFIED';

    await expect(billing.purchase('monthly', ACCOUNT_ID)).rejects.toMatchObject({ code: 'failed' });
  });
});
