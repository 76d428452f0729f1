function createNativeError(code) {
  return Object.assign(new Error(`The native module rejected with code ${code}`), { code });
}

/**
 * A fake of the `Billing` TurboModule with each platform's differences. Tests arrange the store through `store`.
 *
 * @param {'appStore' | 'playStore'} billingPlatform
 */
export function createFakeNativeBilling(billingPlatform = 'appStore') {
  const isAppStore = billingPlatform === 'appStore';
  const listeners = new Set();
  let isObserving = false;

  const store = {
    // Neither store guarantees an order.
    offers: [
      { planId: 'yearly', price: '$89.99' },
      { planId: 'monthly', price: '$9.99' },
    ],
    ownedPurchase: isAppStore ? undefined : null,
    isAvailable: true,
    purchaseErrorCode: null,
    addPurchase({ isFinished }) {
      store.ownedPurchase = { id: '1000', billingPlatform, purchaseToken: 'purchase-token', isFinished };

      return store.ownedPurchase;
    },
    approvePurchase() {
      store.addPurchase({ isFinished: false });

      if (isObserving) {
        listeners.forEach((listener) => listener());
      }
    },
  };

  async function sendRequest(getResponse) {
    if (!store.isAvailable) {
      throw createNativeError('unavailable');
    }

    return getResponse();
  }

  function purchase() {
    if (store.purchaseErrorCode) {
      throw createNativeError(store.purchaseErrorCode);
    }

    if (store.ownedPurchase && !isAppStore) {
      throw createNativeError('already_owned');
    }

    return store.ownedPurchase ?? store.addPurchase({ isFinished: false });
  }

  return {
    store,
    getOffers: () => sendRequest(() => store.offers),
    purchase: () => sendRequest(purchase),
    restore: () => sendRequest(() => store.ownedPurchase),
    getEntitlement: () => sendRequest(() => store.ownedPurchase),
    // On Google Play the server's acknowledgement, which precedes this call, has this effect.
    async finishPurchase(purchaseId) {
      if (store.ownedPurchase?.id === purchaseId) {
        store.addPurchase({ isFinished: true });
      }
    },
    startObserving() {
      isObserving = true;
    },
    stopObserving() {
      isObserving = false;
    },
    onPurchaseChange(listener) {
      listeners.add(listener);

      return { remove: () => listeners.delete(listener) };
    },
  };
}
