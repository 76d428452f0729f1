import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Header } from '@/components/Header';
import { LanguagePicker } from '@/components/LanguagePicker';
import { Logo } from '@/components/Logo';
import { Ripples } from '@/components/Ripples';
import { Text } from '@/components/Text';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLanguage } from '@/i18n/useLanguage';
import { Spacing } from '@/theme/layout';

/** The header of Join and of the free tool's start page. It drops the logo whenever a form needs the space. */
export function BrandHero({ title, subtitle, onBack, onLanguageChange }) {
  const language = useLanguage();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  const styles = useStyles();
  const isCompact = isShortWindow || isKeyboardVisible;

  const languagePicker = (
    <View style={styles.languagePicker}>
      <LanguagePicker value={language.code} onChange={onLanguageChange} />
    </View>
  );

  return (
    <Header action={languagePicker} onBack={onBack}>
      {!isCompact && <Ripples edge="start" />}
      {!isCompact && <Ripples edge="end" />}
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {!isCompact && (
          <View style={styles.logo}>
            <Logo width={104} />
          </View>
        )}
        <Text isCentered color="onHeader" role="heading" variant={isCompact ? 'heading' : 'title'}>
          {title}
        </Text>
        <Text isCentered color="onHeaderSecondary">
          {subtitle}
        </Text>
      </View>
    </Header>
  );
}

const useStyles = makeStyles({
  languagePicker: { marginEnd: Spacing.sm },
  content: { alignItems: 'center', gap: Spacing.xs, paddingBottom: Spacing.xxl, paddingHorizontal: Spacing.xl },
  compactContent: { paddingBottom: Spacing.lg },
  logo: { marginBottom: Spacing.lg, marginTop: Spacing.md },
});
