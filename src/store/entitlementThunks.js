import { selectAccount } from '@/store/accountSlice';
import { entitlementApi } from '@/store/api/entitlementApi';
import { deliverySettled, selectEntitlementStatus, selectIsDeliveryPending } from '@/store/entitlementSlice';

const { endpoints } = entitlementApi;

/** Updates the cache. Never rejects: after a failure the cache stays as it is. */
export function refreshEntitlement() {
  return endpoints.getEntitlement.initiate(undefined, { forceRefetch: true, subscribe: false });
}

/** Resolves to the entitlement status. It waits for the server only if the cache is no longer valid. */
export function checkEntitlement() {
  return async (dispatch, getState) => {
    if (selectEntitlementStatus(getState(), Date.now()) === 'unverified') {
      await dispatch(refreshEntitlement());
    }

    return selectEntitlementStatus(getState(), Date.now());
  };
}

/** The store keeps a purchase until it is finished, so it is finished only after the server has accepted it. */
function deliverPurchase(purchase) {
  return async (dispatch, _getState, { adapters }) => {
    const entitlement = await dispatch(endpoints.submitPurchase.initiate(purchase, { track: false })).unwrap();

    await adapters.billing.finishPurchase(purchase);

    return entitlement;
  };
}

/** Resolves to the new entitlement. `planId` is `trial`, which involves no store, or the id of a store offer. */
export function activatePlan(planId) {
  return async (dispatch, getState, { adapters }) => {
    if (planId === 'trial') {
      return dispatch(endpoints.startTrial.initiate(undefined, { track: false })).unwrap();
    }

    const purchase = await adapters.billing.purchase(planId, selectAccount(getState()).id);

    return dispatch(deliverPurchase(purchase));
  };
}

/** Resolves to the new entitlement, or to null if the store account has no active subscription. */
export function restorePurchase() {
  return async (dispatch, _getState, { adapters }) => {
    const purchase = await adapters.billing.restore();
    const entitlement = purchase && (await dispatch(deliverPurchase(purchase)));

    return entitlement?.status === 'active' ? entitlement : null;
  };
}

function deliverUnfinishedPurchase() {
  return async (dispatch, getState, { adapters }) => {
    const purchase = await adapters.billing.getEntitlement();
    // A restored purchase is already finished, but its delivery can be pending too.
    const needsDelivery = purchase && (!purchase.isFinished || selectIsDeliveryPending(getState()));

    await dispatch(needsDelivery ? deliverPurchase(purchase) : deliverySettled());
  };
}

/** Updates the cache and delivers an unfinished purchase. Never rejects: the next call tries again. */
export function syncEntitlement() {
  return (dispatch) => Promise.allSettled([dispatch(refreshEntitlement()), dispatch(deliverUnfinishedPurchase())]);
}
