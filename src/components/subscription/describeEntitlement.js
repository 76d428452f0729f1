import { getRemainingTrialDays } from '@/entitlement/cache';
import { formatDate } from '@/i18n/format';
import { IconName } from '@/theme/icons';

export function describeStatus(t, { entitlement, status }) {
  switch (status) {
    case 'trial':
      return {
        icon: IconName.clockOutline,
        label: t('paywall:status.trial', { count: getRemainingTrialDays(entitlement, Date.now()) }),
      };
    case 'active':
      return {
        icon: IconName.checkCircleOutline,
        label: entitlement.plan === 'yearly' ? t('paywall:status.yearly') : t('paywall:status.monthly'),
      };
    case 'expired':
      return {
        icon: IconName.alertCircleOutline,
        label: entitlement.plan === 'trial' ? t('paywall:status.trialEnded') : t('paywall:status.subscriptionExpired'),
      };
    case 'none':
      return { icon: IconName.lockOutline, label: t('paywall:status.none') };
    default:
      return { icon: IconName.cloudSyncOutline, label: t('paywall:status.unverified') };
  }
}

/** Returns when the plan renews or ends, or null if that is not known. */
export function describePeriod(t, { entitlement, status }, language) {
  if (status === 'none' || status === 'unverified') {
    return null;
  }

  const date = formatDate(entitlement.expiresAt, language);

  if (status === 'expired') {
    return t('paywall:period.ended', { date });
  }

  // The store has not been asked since the period ended.
  if (Date.parse(entitlement.expiresAt) < Date.now()) {
    return null;
  }

  return entitlement.willRenew ? t('paywall:period.renews', { date }) : t('paywall:period.ends', { date });
}
