import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useAdapters } from '@/services/AdaptersContext';
import { selectIsDeliveryPending } from '@/store/entitlementSlice';
import { syncEntitlement } from '@/store/entitlementThunks';

const DELIVERY_RETRY_INTERVAL_MS = 30000;

/** Keeps the cached entitlement current. It never shows anything or navigates, because a session may be running. */
export function EntitlementSync() {
  const { billing } = useAdapters();
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const isDeliveryPending = useSelector(selectIsDeliveryPending);

  useEffect(() => billing.subscribe(() => dispatch(syncEntitlement())), [billing, dispatch]);

  useEffect(() => {
    if (isOffline) {
      return undefined;
    }

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        dispatch(syncEntitlement());
      }
    });

    dispatch(syncEntitlement());

    return () => subscription.remove();
  }, [dispatch, isOffline]);

  useEffect(() => {
    if (isOffline || !isDeliveryPending) {
      return undefined;
    }

    const intervalId = setInterval(() => dispatch(syncEntitlement()), DELIVERY_RETRY_INTERVAL_MS);

    return () => clearInterval(intervalId);
  }, [dispatch, isDeliveryPending, isOffline]);

  return null;
}
