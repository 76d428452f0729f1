import { BillingError, PLAN_IDS } from '@/services/billing';

import { NativeBilling } from '../../../modules/billing';

const SPECIFIC_ERROR_CODES = ['pending', 'cancelled', 'unavailable'];

function throwBillingError(cause) {
  throw new BillingError(SPECIFIC_ERROR_CODES.includes(cause.code) ? cause.code : 'failed', { cause });
}

async function getOffers() {
  const storeOffers = await NativeBilling.getOffers().catch(throwBillingError);
  const offers = PLAN_IDS.flatMap((planId) => storeOffers.filter((offer) => offer.planId === planId));

  // StoreKit omits a product that is not for sale, and reports no error.
  if (offers.length === 0) {
    throw new BillingError('unavailable');
  }

  return offers;
}

/** Google Play refuses to sell a subscription twice, where StoreKit returns the existing one. */
async function recoverOwnedPurchase(error) {
  const ownedPurchase = error.code === 'already_owned' && (await NativeBilling.getEntitlement());

  if (!ownedPurchase) {
    throw error;
  }

  return ownedPurchase;
}

function subscribe(listener) {
  const subscription = NativeBilling.onPurchaseChange(listener);

  NativeBilling.startObserving();

  return () => {
    subscription.remove();
    NativeBilling.stopObserving();
  };
}

/** @returns {import('@/services/billing').Billing} */
export function createStoreBilling() {
  return {
    getOffers,
    purchase: (planId, accountId) =>
      NativeBilling.purchase(planId, accountId).catch(recoverOwnedPurchase).catch(throwBillingError),
    // On iOS a nil result arrives as undefined.
    restore: () => NativeBilling.restore().then((purchase) => purchase ?? null, throwBillingError),
    getEntitlement: () => NativeBilling.getEntitlement().then((purchase) => purchase ?? null, throwBillingError),
    finishPurchase: (purchase) => NativeBilling.finishPurchase(purchase.id).catch(throwBillingError),
    subscribe,
  };
}
