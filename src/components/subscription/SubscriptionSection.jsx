import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { describePeriod, describeStatus } from '@/components/subscription/describeEntitlement';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useLanguage } from '@/i18n/useLanguage';
import { ROUTES } from '@/navigation/routes';
import { IconName } from '@/theme/icons';

const STORES = {
  appStore: { titleKey: 'paywall:actions.manageAppStore', url: 'https://apps.apple.com/account/subscriptions' },
  playStore: {
    titleKey: 'paywall:actions.managePlayStore',
    url: 'https://play.google.com/store/account/subscriptions',
  },
};

export function SubscriptionSection() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { entitlement, status } = useEntitlement();
  const { icon, label } = describeStatus(t, { entitlement, status });
  const isUnverified = status === 'unverified';
  // The store that sold the subscription, which need not be this device's.
  const store = STORES[entitlement?.billingPlatform];

  return (
    <ListCard>
      <ListRow
        icon={icon}
        subtitle={
          isUnverified ? t('paywall:notices.connectOnce') : describePeriod(t, { entitlement, status }, language.code)
        }
        title={label}
      />
      {status !== 'active' && !isUnverified && (
        <ListRow
          icon={IconName.tagOutline}
          title={t('paywall:actions.seePlans')}
          onPress={() => navigation.navigate(ROUTES.PAYWALL)}
        />
      )}
      {!!store && (
        <ListRow
          icon={IconName.storeOutline}
          role="link"
          title={t(store.titleKey)}
          trailing={<Icon isDirectional color="textSecondary" name={IconName.openInNew} size={18} />}
          onPress={() => openUrl(store.url)}
        />
      )}
    </ListCard>
  );
}
