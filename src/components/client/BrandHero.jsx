import { makeStyles } from '@rneui/themed';
import { useWindowDimensions, View } from 'react-native';

import { Header } from '@/components/Header';
import { LanguagePicker } from '@/components/LanguagePicker';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useLanguage } from '@/i18n/useLanguage';
import { Spacing } from '@/theme/layout';

const MIN_HEIGHT_WITH_LOGO = 640;

export function BrandHero({ title, subtitle, onBack, onLanguageChange }) {
  const language = useLanguage();
  const { height } = useWindowDimensions();
  const styles = useStyles();
  const isCompact = height < MIN_HEIGHT_WITH_LOGO;

  const languagePicker = (
    <View style={styles.languagePicker}>
      <LanguagePicker value={language.code} onChange={onLanguageChange} />
    </View>
  );

  return (
    <Header action={languagePicker} onBack={onBack}>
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
