import { createSlice } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '@/store/accountSlice';
import { sessionEndRequested } from '@/store/onlineSessionSlice';

// Persisted in secure storage, unlike the other slices.
const initialState = { accessToken: null, joinCredentials: null };

export const credentialsSlice = createSlice({
  name: 'credentials',
  initialState,
  reducers: {
    /** @param {{ payload: import('./api/schema').components['schemas']['JoinDetailsResponse'] }} action */
    joinCredentialsIssued(state, action) {
      const { username, password } = action.payload;

      state.joinCredentials = { username, password };
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (_state, { payload }) => ({ ...initialState, accessToken: payload.accessToken }))
      .addCase(signedOut, () => initialState)
      .addCase(sessionEndRequested, (state) => {
        state.joinCredentials = null;
      });
  },
  selectors: {
    selectAccessToken: (state) => state.accessToken,
    /** Null if another device created the join details with this `username`. */
    selectSessionPassword: (state, username) =>
      state.joinCredentials?.username === username ? state.joinCredentials?.password : null,
  },
});

export const { joinCredentialsIssued } = credentialsSlice.actions;
export const { selectAccessToken, selectSessionPassword } = credentialsSlice.selectors;
