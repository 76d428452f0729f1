import { makeStyles } from '@rneui/themed';

import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CONTROL_HEIGHT, Radius, Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

const TITLE_COLORS = { clear: 'primary', danger: 'onPrimary', outline: 'primary', solid: 'onPrimary', surface: 'text' };

/**
 * `variant` is a key of TITLE_COLORS; 'surface' is for a button in a Notice. `color` is a token name that overrides the
 * variant's title color, such as 'onHeader' for a header action.
 */
export function Button({
  title,
  icon,
  variant = 'solid',
  color = TITLE_COLORS[variant],
  isCompact,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDisabled={isDisabled && !isLoading}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...props}
    >
      {isLoading && <Spinner aria-hidden color={color} size="small" />}
      {!isLoading && !!icon && <Icon color={color} name={icon} size={18} />}
      <Text isCentered color={color} style={[styles.title, isCompact && styles.compactTitle]} variant="label">
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  button: {
    alignItems: 'center',
    borderRadius: Radius.control,
    flexDirection: 'row',
    gap: Spacing.sm,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
  },
  solid: { backgroundColor: theme.colors.primary },
  danger: { backgroundColor: theme.colors.danger },
  outline: { borderColor: theme.colors.primary, borderWidth: 1 },
  surface: { backgroundColor: theme.colors.surfaceOnTint, boxShadow: `0 1px 2px ${theme.colors.shadow}` },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: Spacing.md, paddingVertical: Spacing.xs },
  title: { flexShrink: 1 },
  compactTitle: { fontSize: 15 },
}));
