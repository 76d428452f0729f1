import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLanguagePicker } from '@/components/account/AppLanguagePicker';
import { Wordmark } from '@/components/account/Wordmark';
import { Logo } from '@/components/Logo';
import { Ripples } from '@/components/Ripples';
import { Text } from '@/components/Text';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { Spacing } from '@/theme/layout';

/** On an upright phone it collapses to one row whenever the form needs the space. */
export function WelcomeHero({ isCodeStep }) {
  const { t } = useTranslation();
  const layout = useWindowLayout();
  const isNarrowWindow = useIsNarrowWindow();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCollapsed = layout === 'phone' && (isCodeStep || isKeyboardVisible || isNarrowWindow || isShortWindow);

  return (
    <>
      {!isCollapsed && <Ripples edge="start" />}
      {!isCollapsed && <Ripples edge="end" />}
      <View style={styles.bar}>
        <View>{isCollapsed && <Wordmark />}</View>
        <AppLanguagePicker />
      </View>
      {!isCollapsed && (
        <View style={styles.brand}>
          <Logo />
          <Text isCentered color="onHeader" lang="en" role="heading" style={styles.name} variant="display">
            {t('common:appName')}
          </Text>
          <Text isCentered color="onHeaderSecondary">
            {t('common:tagline')}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    columnGap: Spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
  },
  brand: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: Spacing.xl, paddingBottom: 56 },
  name: { marginTop: Spacing.xl },
});
