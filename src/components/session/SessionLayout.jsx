import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { useSessionLayout } from '@/components/session/useSessionLayout';
import { Spacing } from '@/theme/layout';

const CONTENT_MAX_WIDTH = 960;

/**
 * The frame of both session screens. `children` scroll. `runControls` are anchored to the bottom edge and never
 * shrink: on a screen that is too low for everything, the hero gives way and scrolls.
 */
export function SessionLayout({ title, counters, chips, runControls, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isCompact, isSplit } = useSessionLayout();
  const styles = useStyles();

  const leaveScreen = () => navigation.goBack();
  const endButton = (
    <Button
      isCompact
      aria-label={t('session:end.confirm')}
      color="onHeader"
      title={t('session:end.action')}
      variant="clear"
      onPress={leaveScreen}
    />
  );
  const footer = (
    <View style={[!isSplit && styles.column, { paddingBottom: Math.max(insets.bottom, Spacing.lg) }]}>
      {runControls}
    </View>
  );
  const sideInset = Math.max(insets.left, insets.right);

  return (
    <View style={[styles.screen, isSplit && styles.splitScreen, { paddingHorizontal: sideInset }]}>
      <View style={isSplit ? styles.splitHero : styles.hero}>
        <ScrollView bounces={false}>
          <Header action={endButton} style={styles.header} title={title} onBack={leaveScreen}>
            {counters}
            <View style={[styles.chips, isCompact ? styles.compactChips : styles.wrappingChips]}>{chips}</View>
          </Header>
        </ScrollView>
        {isSplit && footer}
      </View>
      <ScrollView contentContainerStyle={[styles.column, styles.content]} style={styles.controls}>
        {children}
      </ScrollView>
      {!isSplit && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { backgroundColor: theme.colors.background, flex: 1, justifyContent: 'flex-end' },
  splitScreen: { flexDirection: 'row' },
  hero: { flexShrink: 1 },
  splitHero: { flex: 1, justifyContent: 'flex-end', marginStart: Spacing.lg },
  header: { paddingHorizontal: 0 },
  chips: {
    alignItems: 'center',
    columnGap: Spacing.sm,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: Spacing.md,
  },
  compactChips: { paddingBottom: Spacing.sm, paddingTop: Spacing.xs },
  wrappingChips: { flexWrap: 'wrap', paddingBottom: Spacing.md, paddingTop: Spacing.sm },
  controls: { flex: 1 },
  column: { alignSelf: 'center', maxWidth: CONTENT_MAX_WIDTH, paddingHorizontal: Spacing.lg, width: '100%' },
  content: { gap: Spacing.md, paddingVertical: Spacing.lg },
  footer: { borderColor: theme.colors.divider, borderTopWidth: 1 },
}));
