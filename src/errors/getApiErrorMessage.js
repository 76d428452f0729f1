const MESSAGE_KEYS = {
  entitlement_required: 'errors:api.entitlementRequired',
  invalid_code: 'errors:api.invalidCode',
  invalid_credentials: 'errors:api.invalidCredentials',
  invalid_purchase: 'errors:api.invalidPurchase',
  join_locked: 'errors:api.rateLimited',
  mail_unavailable: 'errors:api.mailUnavailable',
  payload_too_large: 'errors:api.invalidInput',
  purchase_in_use: 'errors:api.purchaseInUse',
  rate_limited: 'errors:api.rateLimited',
  service_unavailable: 'errors:api.serviceUnavailable',
  session_already_open: 'errors:api.sessionAlreadyOpen',
  session_ended: 'errors:api.sessionEnded',
  session_expired: 'errors:api.sessionExpired',
  session_in_use: 'errors:api.sessionInUse',
  session_not_found: 'errors:api.sessionEnded',
  store_unavailable: 'errors:api.storeUnavailable',
  timeout: 'errors:api.timeout',
  trial_used: 'errors:api.trialUsed',
  unauthorized: 'errors:api.unauthorized',
  unreachable: 'errors:api.unreachable',
  validation_error: 'errors:api.invalidInput',
};

/** Translates the result of `toApiError`. */
export function getApiErrorMessage(t, { errorCode, retryAfterSeconds }) {
  const retryAfterMinutes = Math.ceil((retryAfterSeconds || 1) / 60);

  return t(MESSAGE_KEYS[errorCode] ?? 'errors:api.unknown', { count: retryAfterMinutes });
}
