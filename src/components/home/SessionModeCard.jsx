import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

const LARGE_ICON_MIN_WIDTH = 360;

/** A button with `onPress`, or a container for the buttons in `children`. */
export function SessionModeCard({ icon, title, description, children, ...props }) {
  const { width } = useWindowDimensions();

  return (
    <Card style={styles.card} {...props}>
      <View style={styles.row}>
        <IconCircle icon={icon} size={width < LARGE_ICON_MIN_WIDTH ? 44 : 64} />
        <View style={styles.labels}>
          <Text variant="heading">{title}</Text>
          <Text color="textSecondary" variant="caption">
            {description}
          </Text>
        </View>
        {!children && <Icon isDirectional color="textSecondary" name={IconName.chevronRight} size={22} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Two cards share a row in landscape and on a tablet.
  card: { flexBasis: 320, flexGrow: 1, flexShrink: 1, gap: Spacing.md, justifyContent: 'center', minHeight: 120 },
  row: { alignItems: 'center', flexDirection: 'row', gap: Spacing.md },
  labels: { flex: 1 },
});
