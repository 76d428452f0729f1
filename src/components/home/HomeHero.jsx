import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Wordmark } from '@/components/account/Wordmark';
import { Header } from '@/components/Header';
import { EntitlementChip } from '@/components/subscription/EntitlementChip';
import { Text } from '@/components/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { selectAccount } from '@/store/accountSlice';
import { Spacing } from '@/theme/layout';

export const HOME_MAX_WIDTH = 760;

export function HomeHero() {
  const { t } = useTranslation();
  const displayName = useSelector((state) => selectAccount(state)?.displayName);
  const isShortWindow = useIsShortWindow();

  return (
    <Header>
      <View style={[styles.hero, isShortWindow && styles.shortHero]}>
        <View style={styles.topRow}>
          <Wordmark />
          {!!displayName && (
            <Text color="onHeaderSecondary" numberOfLines={1} style={styles.displayName} variant="caption">
              {displayName}
            </Text>
          )}
        </View>
        <View style={styles.titleGroup}>
          <Text color="onHeader" role="heading" variant={isShortWindow ? 'heading' : 'title'}>
            {t('account:home.title')}
          </Text>
          <EntitlementChip />
        </View>
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignSelf: 'center',
    gap: Spacing.xxl,
    maxWidth: HOME_MAX_WIDTH + 2 * Spacing.lg,
    padding: Spacing.xl,
    paddingBottom: Spacing.xxl,
    width: '100%',
  },
  shortHero: { gap: Spacing.md, paddingBottom: Spacing.lg, paddingTop: Spacing.lg },
  topRow: { alignItems: 'center', flexDirection: 'row', gap: Spacing.lg, justifyContent: 'space-between' },
  displayName: { flexShrink: 1 },
  titleGroup: { alignItems: 'flex-start', gap: Spacing.sm },
});
