import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { IconName } from '@/theme/icons';
import { Radius, Spacing } from '@/theme/layout';

/** A row of a ListCard. `leading` and `trailing` elements replace the icon and a pressable row's chevron. */
export function ListRow({ icon, leading, title, subtitle, trailing, isDestructive, style, ...props }) {
  const isNarrowWindow = useIsNarrowWindow();
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  const hasChevron = !!props.onPress && trailing === undefined;

  return (
    <Container pressedStyle={props.onPress && styles.pressed} style={[styles.row, style]} {...props}>
      {!isNarrowWindow && (icon ? <Icon color={isDestructive ? 'danger' : 'primary'} name={icon} /> : leading)}
      <View style={styles.labels}>
        <Text color={isDestructive ? 'danger' : 'text'} variant="label">
          {title}
        </Text>
        {!!subtitle && (
          <Text color="textSecondary" variant="caption">
            {subtitle}
          </Text>
        )}
      </View>
      {hasChevron ? <Icon isDirectional color="textSecondary" name={IconName.chevronRight} size={22} /> : trailing}
    </Container>
  );
}

const useStyles = makeStyles((theme) => ({
  row: {
    alignItems: 'center',
    borderRadius: Radius.card,
    flexDirection: 'row',
    gap: Spacing.md,
    minHeight: 56,
    outlineOffset: -2,
    paddingHorizontal: Spacing.lg,
    paddingVertical: 11,
  },
  pressed: { backgroundColor: theme.colors.primaryTint },
  labels: { flex: 1 },
}));
