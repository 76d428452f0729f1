import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectAccount } from '@/store/accountSlice';

export const onlineSessionSlice = createSlice({
  name: 'onlineSession',
  // `{ sessionId, accountId }` of each session that was ended on this device and that the server has not confirmed.
  // An entry outlives a sign-out and is sent when its account signs in again.
  initialState: { pendingEnds: [] },
  reducers: {
    sessionEndRequested(state, { payload }) {
      state.pendingEnds = [...state.pendingEnds.filter(({ sessionId }) => sessionId !== payload.sessionId), payload];
    },
    sessionEndConfirmed(state, { payload }) {
      state.pendingEnds = state.pendingEnds.filter(({ sessionId }) => sessionId !== payload.sessionId);
    },
  },
});

export const { sessionEndConfirmed, sessionEndRequested } = onlineSessionSlice.actions;

/** The signed-in account's sessions whose end the server has not confirmed. */
export const selectPendingEndSessionIds = createSelector(
  [(state) => state.onlineSession.pendingEnds, (state) => selectAccount(state)?.id],
  (pendingEnds, accountId) => pendingEnds.filter((end) => end.accountId === accountId).map((end) => end.sessionId),
);
