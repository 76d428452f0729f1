import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { isEntitled } from '@/entitlement/cache';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useGetOffersQuery } from '@/store/api/entitlementApi';
import { activatePlan, refreshEntitlement, restorePurchase } from '@/store/entitlementThunks';

const TRIAL_OFFER = { planId: 'trial', price: null };

/**
 * `isComplete` turns true when the account becomes entitled, also through another device or a late delivery.
 * `failure` has a store's `code`, the code `nothingToRestore`, or an ApiError's `errorCode`.
 */
export function usePaywall() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { entitlement, status, isAwaitingDelivery } = useEntitlement();
  const offersQuery = useGetOffersQuery(undefined, { skip: isOffline, refetchOnMountOrArgChange: true });
  const [initialStatus] = useState(status);
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const [request, setRequest] = useState({});

  const offers = [...(entitlement?.isTrialAvailable ? [TRIAL_OFFER] : []), ...(offersQuery.data ?? [])];
  const selectedOffer = offers.find((offer) => offer.planId === selectedPlanId) ?? offers[0];
  const canSendRequest = !isOffline && !request.pendingAction;

  useEffect(() => {
    dispatch(refreshEntitlement());
  }, [dispatch]);

  async function runAction(pendingAction, thunk) {
    setRequest({ pendingAction });

    try {
      const newEntitlement = await dispatch(thunk);

      setRequest(
        isEntitled(newEntitlement?.status) ? { hasSucceeded: true } : { failure: { code: 'nothingToRestore' } },
      );
    } catch (failure) {
      setRequest({ failure });

      // The request may have succeeded without its response, or on another device.
      if (failure.errorCode) {
        dispatch(refreshEntitlement());
      }
    }
  }

  return {
    offers,
    selectedOffer,
    isLoadingOffers: offersQuery.isFetching && !offersQuery.data,
    isStoreUnavailable: offersQuery.isError && !offersQuery.isFetching,
    isOffline,
    // A purchase that is paid but undelivered must not be bought again.
    canActivate: canSendRequest && (!isAwaitingDelivery || selectedOffer === TRIAL_OFFER),
    canRestore: canSendRequest,
    // A join link can open the Viewer above the Paywall, and leaving the Paywall would close it.
    isComplete: isFocused && isEntitled(status) && (request.hasSucceeded || status !== initialStatus),
    pendingAction: request.pendingAction,
    // The notice of a pending delivery already explains that failure.
    failure: isAwaitingDelivery ? undefined : request.failure,
    selectPlan: setSelectedPlanId,
    reloadOffers: () => offersQuery.refetch(),
    activateSelectedPlan: () => runAction('activate', activatePlan(selectedOffer.planId)),
    restorePurchase: () => runAction('restore', restorePurchase()),
  };
}
