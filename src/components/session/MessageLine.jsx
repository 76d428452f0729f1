import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { STATUS_COLORS } from '@/theme/colors';
import { IconName } from '@/theme/icons';
import { Radius, Spacing } from '@/theme/layout';

const ICONS = { danger: IconName.alertCircleOutline, warning: IconName.alertOutline };

/**
 * The reserved line above Start and Stop. A long message grows upward, so the button below it stays in place.
 *
 * @param {object} props
 * @param {import('@/components/session/runMessage').RunMessage} props.message
 * @param {{ title: string, onPress: () => void }} [props.action]
 */
export function MessageLine({ message: { text, variant }, action }) {
  const { theme } = useTheme();
  const isPlain = variant === 'plain';
  const { background, foreground } = isPlain ? { foreground: 'textSecondary' } : STATUS_COLORS[variant];

  useAnnouncement(text);

  return (
    <View style={[styles.line, !isPlain && [styles.alert, { backgroundColor: theme.colors[background] }]]}>
      {!isPlain && !action && <Icon color={foreground} name={ICONS[variant]} size={20} />}
      <Text
        color={foreground}
        isCentered={isPlain}
        maxFontSizeMultiplier={1.15}
        role="status"
        style={styles.text}
        testID="run-message"
        variant={isPlain ? 'caption' : 'captionStrong'}
      >
        {text}
      </Text>
      {!!action && <Button isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm, marginVertical: Spacing.sm },
  alert: { borderRadius: Radius.card, padding: Spacing.sm, paddingStart: Spacing.md },
  text: { flexBasis: 170, flexGrow: 1 },
  // Never the full width, where a thumb that aims for Stop could land on Resume.
  action: { marginStart: 'auto', maxWidth: '100%' },
});
