import { signedIn, signedOut } from '@/store/accountSlice';
import { api, dispatchOnSuccess } from '@/store/api/api';
import { selectAccessToken } from '@/store/credentialsSlice';

/** @typedef {import('@/store/api/schema').components['schemas']} Schemas */

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: build.mutation({
      /** @param {Schemas['SignInCodeRequest']} data */
      query: (data) => ({ method: 'POST', url: '/auth/code', data }),
    }),
    verifySignInCode: build.mutation({
      /** @param {Schemas['SignInRequest']} data */
      query: (data) => ({ method: 'POST', url: '/auth/verify', data }),
      onQueryStarted: dispatchOnSuccess(signedIn),
    }),
    revokeAccessToken: build.mutation({
      query: (accessToken) => ({ method: 'POST', url: '/auth/sign-out', accessToken }),
    }),
  }),
});

/** Erases the token from this device at once, also offline, and asks the server to revoke it. */
export function signOut() {
  return (dispatch, getState) => {
    const accessToken = selectAccessToken(getState());

    dispatch(signedOut());
    dispatch(authApi.endpoints.revokeAccessToken.initiate(accessToken, { track: false }));
  };
}

export const { useRequestSignInCodeMutation, useVerifySignInCodeMutation } = authApi;
