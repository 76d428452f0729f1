import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Wordmark } from '@/components/account/Wordmark';
import { Ripples } from '@/components/Ripples';
import { EntitlementChip } from '@/components/subscription/EntitlementChip';
import { Text } from '@/components/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { selectAccount } from '@/store/accountSlice';
import { Spacing } from '@/theme/layout';

export const HOME_MAX_WIDTH = 720;

export function HomeHero() {
  const { t } = useTranslation();
  const displayName = useSelector((state) => selectAccount(state)?.displayName);
  const isShortWindow = useIsShortWindow();

  return (
    <>
      <Ripples edge="end" />
      <View style={[styles.hero, isShortWindow && styles.shortHero]}>
        <Wordmark />
        <View style={styles.titleGroup}>
          <View style={styles.titles}>
            {!!displayName && <Text color="onHeaderSecondary">{displayName}</Text>}
            <Text color="onHeader" role="heading" variant={isShortWindow ? 'heading' : 'title'}>
              {t('account:home.title')}
            </Text>
          </View>
          <EntitlementChip />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: Spacing.xxl,
    justifyContent: 'space-between',
    maxWidth: HOME_MAX_WIDTH + 2 * Spacing.xl,
    padding: Spacing.xl,
    paddingBottom: Spacing.xxl,
    width: '100%',
  },
  shortHero: { gap: Spacing.md, paddingBottom: Spacing.lg, paddingTop: Spacing.lg },
  titleGroup: { alignItems: 'flex-start', gap: Spacing.sm },
  titles: { alignSelf: 'stretch' },
});
