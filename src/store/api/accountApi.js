import { accountDeleted, profileReceived } from '@/store/accountSlice';
import { api, dispatchOnSuccess } from '@/store/api/api';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query({
      query: () => ({ url: '/account' }),
      onQueryStarted: dispatchOnSuccess(profileReceived),
    }),
    updateAccount: build.mutation({
      /** @param {import('@/store/api/schema').components['schemas']['AccountUpdate']} data */
      query: (data) => ({ method: 'PATCH', url: '/account', data }),
      onQueryStarted: dispatchOnSuccess(profileReceived),
    }),
    deleteAccount: build.mutation({
      query: () => ({ method: 'DELETE', url: '/account' }),
      onQueryStarted: dispatchOnSuccess(accountDeleted),
    }),
  }),
});

export const { useDeleteAccountMutation, useGetAccountQuery, useUpdateAccountMutation } = accountApi;
