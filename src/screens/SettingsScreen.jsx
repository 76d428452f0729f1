import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppLanguagePicker } from '@/components/account/AppLanguagePicker';
import { ProfessionalUseNotice } from '@/components/account/ProfessionalUseNotice';
import { Header } from '@/components/Header';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { AccountActions } from '@/components/settings/AccountActions';
import { DisplayNameRow } from '@/components/settings/DisplayNameRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SubscriptionSection } from '@/components/subscription/SubscriptionSection';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { selectAccount } from '@/store/accountSlice';
import { IconName } from '@/theme/icons';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  // Null while this screen animates out after a sign-out.
  const account = useSelector(selectAccount);
  const isOffline = useIsOffline();
  const openLegalPage = useOpenLegalPage();

  return (
    <Screen header={<Header title={t('account:settings.title')} onBack={() => navigation.goBack()} />}>
      {isOffline && <OfflineBanner message={t('account:settings.offline')} />}
      <SettingsSection title={t('account:settings.account')}>
        <ListCard>
          <ListRow icon={IconName.emailOutline} subtitle={account?.email} title={t('account:welcome.email')} />
          <DisplayNameRow displayName={account?.displayName} isDisabled={isOffline} />
          <AppLanguagePicker variant="row" />
        </ListCard>
      </SettingsSection>
      <SettingsSection title={t('account:settings.subscription')}>
        <SubscriptionSection />
      </SettingsSection>
      <SettingsSection title={t('account:settings.about')}>
        <ProfessionalUseNotice />
        <ListCard>
          <ListRow
            icon={IconName.lockOutline}
            title={t('account:settings.privacy')}
            onPress={() => openLegalPage('privacy')}
          />
          <ListRow
            icon={IconName.fileDocumentOutline}
            title={t('account:settings.terms')}
            onPress={() => openLegalPage('terms')}
          />
        </ListCard>
      </SettingsSection>
      <AccountActions isOffline={isOffline} />
    </Screen>
  );
}
