import { useEffect, useReducer } from 'react';
import { useSelector } from 'react-redux';

import { selectEntitlement, selectEntitlementStatus, selectIsDeliveryPending } from '@/store/entitlementSlice';

const RENDER_INTERVAL_MS = 60000;

/** The cached entitlement for display. Its `status` also changes as time passes. */
export function useEntitlement() {
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  const entitlement = useSelector(selectEntitlement);
  const status = useSelector((state) => selectEntitlementStatus(state, Date.now()));
  const isDeliveryPending = useSelector(selectIsDeliveryPending);

  useEffect(() => {
    const intervalId = setInterval(forceRender, RENDER_INTERVAL_MS);

    return () => clearInterval(intervalId);
  }, []);

  // An undelivered renewal changes nothing for a subscriber.
  return { entitlement, status, isAwaitingDelivery: isDeliveryPending && status !== 'active' };
}
