import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';

import { STATUS_COLORS } from '@/theme/colors';
import { IconName } from '@/theme/icons';
import { Radius, Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A status pill, or a button with `onPress`. `variant` is a key of STATUS_COLORS; `hasMenu` adds a caret. */
export function Chip({ icon, label, variant = 'info', hasMenu, style, ...props }) {
  const { theme } = useTheme();
  const { background, foreground } = STATUS_COLORS[variant];
  const Container = props.onPress ? Touchable : View;

  return (
    <Container style={[styles.container, props.onPress && styles.touchTarget, style]} {...props}>
      <View style={[styles.pill, { backgroundColor: theme.colors[background] }]}>
        {!!icon && <Icon color={foreground} name={icon} size={15} />}
        <Text color={foreground} style={styles.label} variant="captionStrong">
          {label}
        </Text>
        {hasMenu && (
          <View style={styles.caret}>
            <Icon color={foreground} name={IconName.menuDown} size={20} />
          </View>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: Radius.hero, justifyContent: 'center', maxWidth: '100%' },
  touchTarget: { minHeight: TOUCH_TARGET_SIZE },
  pill: {
    alignItems: 'center',
    borderRadius: Radius.hero,
    flexDirection: 'row',
    gap: 6,
    minHeight: 33,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.xs,
  },
  label: { flexShrink: 1 },
  caret: { marginHorizontal: -6 },
});
