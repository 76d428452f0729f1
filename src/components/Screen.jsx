import { makeStyles } from '@rneui/themed';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FORM_MAX_WIDTH, Spacing } from '@/theme/layout';

/**
 * A page with a centered column inside the safe area. `header` and `footer` are fixed, and `hero` scrolls with the
 * content. Pass `isScrollable={false}` when `children` contain their own list.
 */
export function Screen({
  header,
  hero,
  footer,
  maxWidth = FORM_MAX_WIDTH,
  isScrollable = true,
  contentStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const paddingHorizontal = Math.max(insets.left, insets.right, Spacing.lg);
  const columnStyle = [styles.column, { maxWidth: maxWidth + 2 * paddingHorizontal, paddingHorizontal }];
  const bottomStyle = { paddingBottom: Math.max(insets.bottom, Spacing.lg) };

  const content = (
    <View
      style={[columnStyle, styles.content, !isScrollable && styles.fixedContent, !footer && bottomStyle, contentStyle]}
    >
      {children}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {isScrollable ? (
        <ScrollView bounces={!hero} contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
          {hero}
          {content}
        </ScrollView>
      ) : (
        content
      )}
      {!!footer && (
        <View style={styles.footer}>
          <View style={[columnStyle, styles.footerContent, bottomStyle]}>{footer}</View>
        </View>
      )}
      {!!hero && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { backgroundColor: theme.colors.background, flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: { alignSelf: 'center', width: '100%' },
  content: { flexGrow: 1, gap: Spacing.lg, paddingBottom: Spacing.lg, paddingTop: Spacing.lg },
  fixedContent: { flexBasis: 0, flexShrink: 1 },
  footer: { borderTopColor: theme.colors.divider, borderTopWidth: 1 },
  footerContent: { gap: Spacing.sm, paddingTop: Spacing.md },
  statusBarBackground: { backgroundColor: theme.colors.header, position: 'absolute', top: 0, width: '100%' },
}));
