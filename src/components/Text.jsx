import { useTheme } from '@rneui/themed';
import { Text as NativeText, StyleSheet } from 'react-native';

import { useLanguage } from '@/i18n/useLanguage';
import { getFontStyle } from '@/theme/typography';

/** `color` is a token name. `isLtr` keeps timers and credentials left-to-right in Arabic. */
export function Text({ variant = 'body', color = 'text', isCentered, isTabular, isLtr, style, ...props }) {
  const { theme } = useTheme();
  const { direction, usesSystemFont } = useLanguage();

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        getFontStyle(variant, usesSystemFont),
        { color: theme.colors[color], writingDirection: isLtr ? 'ltr' : direction },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { maxWidth: '100%', textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
