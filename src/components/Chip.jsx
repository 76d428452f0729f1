import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { STATUS_COLORS } from '@/theme/colors';
import { IconName } from '@/theme/icons';
import { Radius, Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

const SINGLE_LINE_PROPS = { maxFontSizeMultiplier: 1.2, numberOfLines: 1 };

/**
 * A status pill, or a button with `onPress`. `variant` is a key of STATUS_COLORS, and `hasMenu` adds a caret. With
 * `isSingleLine` the height does not depend on `label`, and with `isLabelHidden` only screen readers get `label`.
 */
export function Chip({ icon, label, variant = 'info', hasMenu, isLabelHidden, isSingleLine, style, ...props }) {
  const { theme } = useTheme();
  const { background, foreground } = STATUS_COLORS[variant];
  const Container = props.onPress ? Touchable : View;

  return (
    <Container
      style={[styles.container, props.onPress && styles.touchTarget, style]}
      {...props}
      aria-label={props['aria-label'] ?? (isLabelHidden ? label : undefined)}
    >
      <View style={[styles.pill, { backgroundColor: theme.colors[background] }]}>
        {!!icon && <Icon color={foreground} name={icon} size={isLabelHidden ? 19 : 15} />}
        {!isLabelHidden && (
          <Text
            {...(isSingleLine && SINGLE_LINE_PROPS)}
            color={foreground}
            style={styles.label}
            variant="captionStrong"
          >
            {label}
          </Text>
        )}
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
  touchTarget: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  pill: {
    alignItems: 'center',
    borderRadius: Radius.hero,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 33,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.xs,
  },
  label: { flexShrink: 1 },
  caret: { marginHorizontal: -6 },
});
