import { makeStyles } from '@rneui/themed';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RunControls } from '@/components/session/RunControls';
import { SessionHero } from '@/components/session/SessionHero';
import { useSessionLayout } from '@/components/session/useSessionLayout';
import { useStopWhenUnfocused } from '@/hooks/useStopWhenUnfocused';
import { CONTROL_HEIGHT, Radius, Spacing } from '@/theme/layout';

const CONTENT_MAX_WIDTH = 960;

/**
 * The frame of both session screens. `children` scroll. Start and Stop are anchored to the bottom edge and never
 * shrink: on a screen that is too low for everything, the hero gives way and scrolls.
 */
export function SessionLayout({ session, getMessage, children, ...heroProps }) {
  const insets = useSafeAreaInsets();
  const { heroWidth, isSplit, runButtonHeight, sideInset } = useSessionLayout();
  const styles = useStyles();

  useStopWhenUnfocused(session);

  const footer = (
    <View style={[!isSplit && styles.column, { paddingBottom: Math.max(insets.bottom, Spacing.lg) }]}>
      <RunControls buttonHeight={runButtonHeight} getMessage={getMessage} session={session} />
    </View>
  );

  return (
    <View style={[styles.screen, isSplit && styles.splitScreen, { paddingHorizontal: sideInset }]}>
      <View style={isSplit ? [styles.splitHero, { width: heroWidth }] : styles.hero}>
        <ScrollView bounces={false} style={!isSplit && styles.heroScroll}>
          <SessionHero {...heroProps} session={session} />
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
  heroScroll: { borderBottomEndRadius: Radius.hero, borderBottomStartRadius: Radius.hero, flexGrow: 0 },
  splitHero: { justifyContent: 'flex-end', marginStart: Spacing.lg },
  controls: { flex: 1, minHeight: CONTROL_HEIGHT },
  column: { alignSelf: 'center', maxWidth: CONTENT_MAX_WIDTH, paddingHorizontal: Spacing.lg, width: '100%' },
  content: { gap: Spacing.md, paddingVertical: Spacing.md },
  footer: { borderColor: theme.colors.divider, borderTopWidth: 1 },
}));
