import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useEntitlement } from '@/hooks/useEntitlement';
import { ROUTES } from '@/navigation/routes';
import { selectIsRefreshingEntitlement } from '@/store/api/entitlementApi';
import { syncEntitlement } from '@/store/entitlementThunks';
import { IconName } from '@/theme/icons';

/**
 * Says what keeps the account from opening a session, and offers the next step. Home stays mounted below a session,
 * so its notice is never announced.
 */
export function EntitlementNotice({ isOnPaywall = false }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isRefreshing = useSelector(selectIsRefreshingEntitlement);
  const { entitlement, status, isAwaitingDelivery } = useEntitlement();

  if (isAwaitingDelivery || status === 'unverified') {
    const message = isAwaitingDelivery ? t('paywall:notices.deliveryPending') : t('paywall:notices.connectOnce');

    return (
      <Notice icon={IconName.cloudSyncOutline} isAnnounced={isOnPaywall} message={message} variant="warning">
        <Button
          isCompact
          isLoading={isRefreshing}
          title={t('common:tryAgain')}
          variant="surface"
          onPress={() => dispatch(syncEntitlement())}
        />
      </Notice>
    );
  }

  const plansButton = !isOnPaywall && (
    <Button isCompact title={t('paywall:actions.seePlans')} onPress={() => navigation.navigate(ROUTES.PAYWALL)} />
  );

  if (status === 'expired') {
    const message =
      entitlement.plan === 'trial' ? t('paywall:notices.trialEnded') : t('paywall:notices.subscriptionExpired');

    return (
      <Notice isAnnounced={false} message={message} variant="warning">
        {plansButton}
      </Notice>
    );
  }

  return status === 'none' && !isOnPaywall ? (
    <Notice message={t('paywall:notices.noPlan')}>{plansButton}</Notice>
  ) : null;
}
