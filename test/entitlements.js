import { ACTIVE_ENTITLEMENT } from './fakeApi';

export const DAY_MS = 24 * 60 * 60 * 1000;

export const NO_ENTITLEMENT = {
  status: 'none',
  plan: null,
  expiresAt: null,
  isTrialAvailable: true,
  billingPlatform: null,
  willRenew: null,
};

export const EXPIRED_ENTITLEMENT = {
  ...ACTIVE_ENTITLEMENT,
  status: 'expired',
  expiresAt: '2025-03-10T12:00:00Z',
  willRenew: false,
};

export function createTrialEntitlement(remainingMs = 7 * DAY_MS) {
  return {
    ...NO_ENTITLEMENT,
    status: remainingMs > 0 ? 'trial' : 'expired',
    plan: 'trial',
    expiresAt: new Date(Date.now() + remainingMs).toISOString(),
    isTrialAvailable: false,
  };
}
