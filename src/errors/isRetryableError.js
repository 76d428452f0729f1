/** Whether repeating the request that failed with `apiError` can succeed. False if there is no error. */
export function isRetryableError(apiError) {
  return apiError?.status === null || apiError?.status >= 500;
}
