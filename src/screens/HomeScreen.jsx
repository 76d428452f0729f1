import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Grid } from '@/components/Grid';
import { HeroScreen } from '@/components/HeroScreen';
import { HOME_MAX_WIDTH, HomeHero } from '@/components/home/HomeHero';
import { OnlineModeCard } from '@/components/home/OnlineModeCard';
import { SessionModeCard } from '@/components/home/SessionModeCard';
import { ShortcutCard } from '@/components/home/ShortcutCard';
import { OfflineBanner } from '@/components/OfflineBanner';
import { EntitlementNotice } from '@/components/subscription/EntitlementNotice';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOpenSession } from '@/hooks/useOpenSession';
import { usePaywallAfterSignIn } from '@/hooks/usePaywallAfterSignIn';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { ROUTES } from '@/navigation/routes';
import { selectPresetCount } from '@/store/presetsSlice';
import { IconName } from '@/theme/icons';
import { FORM_MAX_WIDTH, Spacing } from '@/theme/layout';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isTablet = useWindowLayout() === 'tablet';
  const openSession = useOpenSession();
  const presetCount = useSelector(selectPresetCount);

  usePaywallAfterSignIn();

  return (
    <HeroScreen contentStyle={styles.content} hero={<HomeHero />} maxWidth={isTablet ? HOME_MAX_WIDTH : FORM_MAX_WIDTH}>
      {isOffline && <OfflineBanner message={t('account:home.offline')} />}
      <EntitlementNotice />
      <View style={styles.cards}>
        <Grid minColumnWidth={300}>
          <SessionModeCard
            description={t('account:home.inPersonDescription')}
            icon={IconName.headphones}
            title={t('account:home.inPerson')}
            onPress={() => openSession(ROUTES.IN_PERSON_SESSION)}
          />
          <OnlineModeCard isOffline={isOffline} />
        </Grid>
        <Grid minColumnWidth={136}>
          <ShortcutCard
            description={
              presetCount > 0 ? t('account:home.presetCount', { count: presetCount }) : t('account:home.presetsEmpty')
            }
            icon={IconName.bookmarkOutline}
            title={t('account:home.presets')}
            onPress={() => navigation.navigate(ROUTES.PRESETS)}
          />
          <ShortcutCard
            description={t('account:home.settingsDescription')}
            icon={IconName.cogOutline}
            title={t('account:settings.title')}
            onPress={() => navigation.navigate(ROUTES.SETTINGS)}
          />
        </Grid>
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: Spacing.xl },
  cards: { gap: Spacing.md },
});
