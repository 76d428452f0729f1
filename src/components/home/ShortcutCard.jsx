import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Spacing } from '@/theme/layout';

export function ShortcutCard({ icon, title, description, onPress }) {
  return (
    <Card style={styles.card} onPress={onPress}>
      <Icon color="primary" name={icon} size={26} />
      <View>
        <Text variant="label">{title}</Text>
        <Text color="textSecondary" variant="caption">
          {description}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: Spacing.xs },
});
