import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLanguagePicker } from '@/components/account/AppLanguagePicker';
import { Wordmark } from '@/components/account/Wordmark';
import { Header } from '@/components/Header';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { Spacing } from '@/theme/layout';

/** Collapses to one row whenever the form needs the space. */
export function WelcomeHero({ isCodeStep }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCollapsed = isCodeStep || isKeyboardVisible || isShortWindow;

  return (
    <Header>
      <View style={styles.bar}>
        <View>{isCollapsed && <Wordmark />}</View>
        <AppLanguagePicker />
      </View>
      {!isCollapsed && (
        <View style={styles.brand}>
          <Logo />
          <Text isCentered color="onHeader" role="heading" style={styles.name} variant="display">
            {t('common:appName')}
          </Text>
          <Text isCentered color="onHeaderSecondary">
            {t('common:tagline')}
          </Text>
        </View>
      )}
    </Header>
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
  brand: { alignItems: 'center', paddingBottom: 56, paddingHorizontal: Spacing.xl, paddingTop: Spacing.xl },
  name: { marginTop: Spacing.xl },
});
