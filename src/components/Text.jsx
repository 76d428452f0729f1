import { useTheme } from '@rneui/themed';
import { Text as NativeText, StyleSheet } from 'react-native';

import { getLanguage } from '@/i18n/languages';
import { useLanguage } from '@/i18n/useLanguage';
import { getFontStyle, getMaxFontScale } from '@/theme/typography';

/**
 * `color` is a token name. `isLtr` keeps timers and credentials left-to-right in Arabic. `lang` is the code of the
 * text's language, if that is not the app's.
 */
export function Text({ variant = 'body', color = 'text', isCentered, isTabular, isLtr, style, ...props }) {
  const { theme } = useTheme();
  const appLanguage = useLanguage();
  const { direction, usesSystemFont } = props.lang ? getLanguage(props.lang) : appLanguage;

  return (
    <NativeText
      // With the default, "none", Android ignores soft hyphens.
      android_hyphenationFrequency="normal"
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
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
