import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroScreen } from '@/components/HeroScreen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { EntitlementNotice } from '@/components/subscription/EntitlementNotice';
import { OfferList } from '@/components/subscription/OfferList';
import { PaywallActions } from '@/components/subscription/PaywallActions';
import { PaywallHero } from '@/components/subscription/PaywallHero';
import { usePaywall } from '@/hooks/usePaywall';
import { ROUTES } from '@/navigation/routes';

export function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const paywall = usePaywall();

  useEffect(() => {
    if (paywall.isComplete) {
      navigation.popTo(ROUTES.HOME);
    }
  }, [navigation, paywall.isComplete]);

  return (
    <HeroScreen hero={<PaywallHero onClose={() => navigation.goBack()} />}>
      {paywall.isOffline && <OfflineBanner message={t('paywall:notices.offline')} />}
      <EntitlementNotice isOnPaywall />
      <OfferList paywall={paywall} />
      <PaywallActions paywall={paywall} />
    </HeroScreen>
  );
}
