import uuid from 'react-native-uuid';

import { BillingError } from '@/services/billing';

const DAY_MS = 24 * 60 * 60 * 1000;
const PLAN_DURATIONS_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

const OFFERS = [
  { planId: 'monthly', price: '$9.99' },
  { planId: 'yearly', price: '$89.99' },
];

/**
 * - `trial`: the store account owns nothing, as during the server's trial. A purchase succeeds.
 * - `active`, `expired`: it owns a subscription in that state, which Restore finds. A purchase succeeds.
 * - `cancelled`: the user closes the payment sheet.
 * - `pending`: a purchase waits for approval. Changing the state to `active` approves it.
 * - `failure`: the payment fails.
 * - `unavailable`: every request fails.
 */
export const FAKE_BILLING_STATES = ['trial', 'active', 'expired', 'cancelled', 'pending', 'failure', 'unavailable'];

function createPurchase({ planId = 'monthly', accountId = null, remainingMs = PLAN_DURATIONS_MS[planId], isFinished }) {
  const id = uuid.v4();
  const expiresAt = new Date(Date.now() + remainingMs).toISOString();
  // server/dev/fake_purchase_verifier.py reads this format.
  const purchaseToken = JSON.stringify({ id, accountId, planId, expiresAt });

  return { id, billingPlatform: 'appStore', purchaseToken, isFinished };
}

/** @returns {import('@/services/billing').Billing & { getState: () => string, setState: (state: string) => void }} */
export function createFakeBilling(initialState = 'trial') {
  let state;
  let ownedPurchase = null;
  let pendingOrder = null;
  let purchaseListener = null;

  function setState(nextState) {
    state = nextState;

    if (state === 'active' && pendingOrder) {
      ownedPurchase = createPurchase({ ...pendingOrder, isFinished: false });
      pendingOrder = null;
      purchaseListener?.();
    } else if (state === 'active') {
      ownedPurchase = createPurchase({ isFinished: true });
    } else if (state === 'expired') {
      ownedPurchase = createPurchase({ remainingMs: -DAY_MS, isFinished: true });
    } else if (state === 'trial') {
      ownedPurchase = null;
    }
  }

  function purchase(planId, accountId) {
    switch (state) {
      case 'cancelled':
        throw new BillingError('cancelled');
      case 'failure':
        throw new BillingError('failed');
      case 'pending':
        pendingOrder = { planId, accountId };
        throw new BillingError('pending');
      default:
        ownedPurchase = createPurchase({ planId, accountId, isFinished: false });

        return ownedPurchase;
    }
  }

  async function sendRequest(getResponse) {
    if (state === 'unavailable') {
      throw new BillingError('unavailable');
    }

    return getResponse();
  }

  setState(initialState);

  return {
    getOffers: () => sendRequest(() => OFFERS),
    purchase: (planId, accountId) => sendRequest(() => purchase(planId, accountId)),
    restore: () => sendRequest(() => ownedPurchase),
    getEntitlement: () => sendRequest(() => ownedPurchase),
    async finishPurchase(finishedPurchase) {
      ownedPurchase = { ...finishedPurchase, isFinished: true };
    },
    subscribe(listener) {
      purchaseListener = listener;

      return () => {
        purchaseListener = null;
      };
    },
    getState: () => state,
    setState,
  };
}
