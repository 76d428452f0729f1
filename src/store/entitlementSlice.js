import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { getCachedStatus } from '@/entitlement/cache';
import { signedIn, signedOut } from '@/store/accountSlice';
import { entitlementApi } from '@/store/api/entitlementApi';

const PERMANENT_PURCHASE_ERROR_CODES = ['invalid_purchase', 'purchase_in_use', 'validation_error'];

const { getEntitlement, startTrial, submitPurchase } = entitlementApi.endpoints;

const initialState = {
  entitlement: null,
  // The device time at which the server last reported the entitlement.
  verifiedAtMs: null,
  // The latest request id by endpoint name. A purchase or sign-out clears it, which outdates requests in flight.
  requestIds: {},
  // Whether the store holds a purchase that the server could not be asked about.
  isDeliveryPending: false,
};

function createCache(entitlement, verifiedAtMs) {
  return { ...initialState, entitlement, verifiedAtMs };
}

/** Any request id counts: on Android the Paywall and the sync after the payment sheet submit one purchase at once. */
function isMutationExpected(state, { arg }) {
  return arg.endpointName in state.requestIds;
}

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    deliverySettled(state) {
      state.isDeliveryPending = false;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (_state, { payload, meta }) => createCache(payload.entitlement, meta.receivedAtMs))
      .addCase(signedOut, () => initialState)
      .addMatcher(
        isAnyOf(getEntitlement.matchPending, startTrial.matchPending, submitPurchase.matchPending),
        (state, { meta }) => {
          state.requestIds[meta.arg.endpointName] = meta.requestId;
        },
      )
      .addMatcher(getEntitlement.matchFulfilled, (state, { payload, meta }) => {
        if (state.requestIds.getEntitlement === meta.requestId) {
          state.entitlement = payload;
          state.verifiedAtMs = meta.fulfilledTimeStamp;
        }
      })
      .addMatcher(isAnyOf(startTrial.matchFulfilled, submitPurchase.matchFulfilled), (state, { payload, meta }) =>
        isMutationExpected(state, meta) ? createCache(payload, meta.fulfilledTimeStamp) : state,
      )
      .addMatcher(submitPurchase.matchRejected, (state, { payload, meta }) => {
        if (isMutationExpected(state, meta)) {
          state.isDeliveryPending = !PERMANENT_PURCHASE_ERROR_CODES.includes(payload?.errorCode);
        }
      });
  },
  selectors: {
    selectEntitlement: (state) => state.entitlement,
    selectEntitlementStatus: getCachedStatus,
    selectIsDeliveryPending: (state) => state.isDeliveryPending,
  },
});

export const { deliverySettled } = entitlementSlice.actions;
export const { selectEntitlement, selectEntitlementStatus, selectIsDeliveryPending } = entitlementSlice.selectors;
