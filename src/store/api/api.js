import { createApi } from '@reduxjs/toolkit/query/react';

import { toApiError } from '@/services/apiError';
import { tokenRejected } from '@/store/accountSlice';
import { selectAccessToken } from '@/store/credentialsSlice';

/** @param {import('axios').AxiosRequestConfig & { accessToken?: string }} query */
async function sendRequest(query, { dispatch, extra, getState }) {
  const { accessToken = selectAccessToken(getState()), ...request } = query;
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};

  try {
    const response = await extra.httpClient.request({ headers, ...request });

    return { data: response.data || null };
  } catch (axiosError) {
    const error = toApiError(axiosError);

    // A late 401 for an earlier token must not sign out the current one.
    if (error.errorCode === 'unauthorized' && accessToken === selectAccessToken(getState())) {
      dispatch(tokenRejected());
    }

    return { error };
  }
}

/** Each resource injects its endpoints. A query returns an axios request, and fails with an `ApiError`. */
export const api = createApi({ baseQuery: sendRequest, endpoints: () => ({}), tagTypes: ['CurrentSession'] });

/** Returns an `onQueryStarted` handler that dispatches `actionCreator(responseData)` after a successful request. */
export function dispatchOnSuccess(actionCreator) {
  return async (_argument, { dispatch, queryFulfilled }) => {
    const [result] = await Promise.allSettled([queryFulfilled]);

    if (result.status === 'fulfilled') {
      dispatch(actionCreator(result.value.data));
    }
  };
}
