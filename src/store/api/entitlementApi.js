import { api } from '@/store/api/api';

export const entitlementApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEntitlement: build.query({
      query: () => ({ url: '/entitlement' }),
    }),
    startTrial: build.mutation({
      query: () => ({ method: 'POST', url: '/entitlement/trial' }),
    }),
    submitPurchase: build.mutation({
      /** @param {import('@/store/api/schema').components['schemas']['PurchaseRequest']} purchase */
      query: ({ billingPlatform, purchaseToken }) => ({
        method: 'POST',
        url: '/entitlement/purchases',
        data: { billingPlatform, purchaseToken },
      }),
    }),
    /** Asks the device's store, not our server. */
    getOffers: build.query({
      queryFn: (_argument, { extra }) =>
        extra.adapters.billing.getOffers().then(
          (offers) => ({ data: offers }),
          (error) => ({ error: { code: error.code } }),
        ),
    }),
  }),
});

export const { useGetOffersQuery } = entitlementApi;

const selectEntitlementQuery = entitlementApi.endpoints.getEntitlement.select();

export const selectIsRefreshingEntitlement = (state) => selectEntitlementQuery(state).isLoading;
