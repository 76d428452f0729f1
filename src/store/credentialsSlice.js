import { createSlice } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '@/store/accountSlice';
import { sessionEndRequested } from '@/store/onlineSessionSlice';

// Persisted in secure storage, unlike the other slices.
const initialState = { accessToken: null, joinCredentials: null };

function eraseJoinCredentials(state) {
  state.joinCredentials = null;
}

export const credentialsSlice = createSlice({
  name: 'credentials',
  initialState,
  reducers: {
    /** @param {{ payload: import('@/store/api/schema').components['schemas']['JoinDetailsResponse'] }} action */
    joinCredentialsIssued(state, action) {
      const { username, password } = action.payload;

      state.joinCredentials = { username, password };
    },
    joinCredentialsExpired: eraseJoinCredentials,
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (_state, { payload }) => ({ ...initialState, accessToken: payload.accessToken }))
      .addCase(signedOut, () => initialState)
      .addCase(sessionEndRequested, eraseJoinCredentials);
  },
  selectors: {
    selectAccessToken: (state) => state.accessToken,
    selectJoinCredentials: (state) => state.joinCredentials,
    /** Null if another device created the join details with this `username`. */
    selectSessionPassword: (state, username) =>
      state.joinCredentials?.username === username ? state.joinCredentials?.password : null,
  },
});

export const { joinCredentialsExpired, joinCredentialsIssued } = credentialsSlice.actions;
export const { selectAccessToken, selectJoinCredentials, selectSessionPassword } = credentialsSlice.selectors;
