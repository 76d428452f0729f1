import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { IconName } from '@/theme/icons';
import { DISABLED_OPACITY, Spacing } from '@/theme/layout';

/**
 * A button with `onPress`, or a container for the buttons in `children`. A disabled card dims only its icon, because
 * `description` gives the reason.
 */
export function SessionModeCard({ icon, title, description, isDisabled = false, children, onPress }) {
  const isTablet = useWindowLayout() === 'tablet';
  const isNarrowWindow = useIsNarrowWindow();
  const isShortWindow = useIsShortWindow();
  const styles = useStyles();
  const phoneIconSize = isNarrowWindow || isShortWindow ? 48 : 64;
  const hasChevron = !children && !isDisabled && !isNarrowWindow && !isTablet;

  return (
    <Card
      disabled={isDisabled}
      style={[styles.card, !isShortWindow && styles.tallCard, isDisabled && styles.disabledCard]}
      onPress={onPress}
    >
      <View style={isTablet ? styles.column : styles.row}>
        <View style={isDisabled && styles.disabledIcon}>
          <IconCircle icon={icon} size={isTablet ? 96 : phoneIconSize} />
        </View>
        <View style={[styles.row, !isTablet && styles.fill]}>
          <View style={styles.fill}>
            <Text color={isDisabled ? 'textSecondary' : 'text'} variant="heading">
              {title}
            </Text>
            <Text color="textSecondary" variant={isTablet ? 'body' : 'caption'}>
              {description}
            </Text>
          </View>
          {hasChevron && <Icon isDirectional color="textSecondary" name={IconName.chevronRight} size={22} />}
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = makeStyles((theme) => ({
  card: { flexGrow: 1, gap: Spacing.md, justifyContent: 'center', minHeight: 104 },
  tallCard: { minHeight: 136 },
  disabledCard: {
    backgroundColor: theme.colors.background,
    borderColor: theme.colors.controlBorder,
    borderStyle: 'dashed',
    borderWidth: 1,
    boxShadow: 'none',
    padding: Spacing.lg - 1,
  },
  disabledIcon: { opacity: DISABLED_OPACITY },
  row: { alignItems: 'center', flexDirection: 'row', gap: Spacing.md },
  column: { flexGrow: 1, gap: Spacing.xxl, padding: Spacing.sm },
  fill: { flex: 1 },
}));
