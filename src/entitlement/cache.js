/** @typedef {import('@/store/api/schema').components['schemas']['EntitlementResponse']} Entitlement */

const DAY_MS = 24 * 60 * 60 * 1000;
const CACHE_LIFETIME_MS = 7 * DAY_MS;
const MAX_CLOCK_ROLLBACK_MS = DAY_MS;
const TRIAL_DAY_COUNT = 7;

/**
 * Returns the status that the cache supports at device time `nowMs`. A subscription outlasts its `expiresAt` here,
 * because it may have been renewed since.
 *
 * @param {{ entitlement: Entitlement | null, verifiedAtMs: number | null }} cache
 * @returns {'trial' | 'active' | 'expired' | 'none' | 'unverified'} `unverified` if only the server can tell.
 */
export function getCachedStatus({ entitlement, verifiedAtMs }, nowMs) {
  const ageMs = nowMs - verifiedAtMs;

  if (!entitlement || ageMs > CACHE_LIFETIME_MS || ageMs < -MAX_CLOCK_ROLLBACK_MS) {
    return 'unverified';
  }

  return entitlement.status === 'trial' && nowMs >= Date.parse(entitlement.expiresAt) ? 'expired' : entitlement.status;
}

export function isEntitled(status) {
  return status === 'trial' || status === 'active';
}

/** Rounds up, but a device clock that is behind the server's never gives a new trial an eighth day. */
export function getRemainingTrialDays({ expiresAt }, nowMs) {
  return Math.min(TRIAL_DAY_COUNT, Math.ceil((Date.parse(expiresAt) - nowMs) / DAY_MS));
}
