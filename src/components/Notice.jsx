import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { STATUS_COLORS } from '@/theme/colors';
import { IconName } from '@/theme/icons';
import { Radius, Spacing } from '@/theme/layout';

const DEFAULT_ICONS = {
  danger: IconName.alertCircleOutline,
  info: IconName.informationOutline,
  success: IconName.checkCircle,
  warning: IconName.alertOutline,
};

/** An inline message, with `children` such as a Retry button below it. */
export function Notice({
  variant = 'info',
  icon = DEFAULT_ICONS[variant],
  message,
  isAnnounced = variant !== 'info',
  style,
  children,
}) {
  const { theme } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const { background, foreground } = STATUS_COLORS[variant];

  useAnnouncement(isAnnounced && message);

  return (
    <View style={[styles.notice, { backgroundColor: theme.colors[background] }, style]}>
      <View style={styles.row}>
        {!isNarrowWindow && <Icon color={foreground} name={icon} size={22} />}
        <Text color={foreground} role={isAnnounced ? 'alert' : undefined} style={styles.message} variant="caption">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: Radius.control, gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: Spacing.md },
  message: { flexShrink: 1 },
});
