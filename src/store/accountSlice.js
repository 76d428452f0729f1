import { createSlice } from '@reduxjs/toolkit';

import { isEntitled } from '@/entitlement/cache';

/** @typedef {import('@/store/api/schema').components['schemas']} Schemas */

const initialState = {
  /** @type {Schemas['AccountResponse'] | null} */
  profile: null,
  // Set by a 401 and by a confirmed deletion. The sign-out that follows either waits until no session is open.
  isTokenRejected: false,
  isDeleted: false,
  // Set by a sign-in without an active entitlement, until Home has opened the Paywall.
  isPaywallPending: false,
  // Whether this device was last used to join a session as a client.
  isClientDevice: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: {
      /** @param {Schemas['SignInResponse']} payload */
      prepare: (payload) => ({ payload, meta: { receivedAtMs: Date.now() } }),
      reducer: (_state, { payload }) => ({
        ...initialState,
        profile: payload.account,
        isPaywallPending: !isEntitled(payload.entitlement.status),
      }),
    },
    signedOut: (state) => ({ ...initialState, isClientDevice: state.isClientDevice }),
    profileReceived(state, { payload }) {
      // A response can arrive after its account has signed out.
      if (state.profile?.id === payload.id) {
        state.profile = payload;
      }
    },
    tokenRejected(state) {
      state.isTokenRejected = true;
    },
    accountDeleted(state) {
      state.isDeleted = true;
    },
    paywallOpened(state) {
      state.isPaywallPending = false;
    },
    clientDeviceChanged(state, { payload }) {
      state.isClientDevice = payload;
    },
  },
  selectors: {
    selectAccount: (state) => state.profile,
    selectIsSignedIn: (state) => state.profile !== null,
    selectIsTokenRejected: (state) => state.isTokenRejected,
    selectIsAccountDeleted: (state) => state.isDeleted,
    selectIsPaywallPending: (state) => state.isPaywallPending,
    selectIsClientDevice: (state) => state.isClientDevice,
  },
});

export const {
  accountDeleted,
  clientDeviceChanged,
  paywallOpened,
  profileReceived,
  signedIn,
  signedOut,
  tokenRejected,
} = accountSlice.actions;
export const {
  selectAccount,
  selectIsAccountDeleted,
  selectIsClientDevice,
  selectIsPaywallPending,
  selectIsSignedIn,
  selectIsTokenRejected,
} = accountSlice.selectors;
