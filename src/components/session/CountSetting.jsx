import { StyleSheet, View } from 'react-native';

import { CountPicker } from '@/components/session/CountPicker';
import { Stepper } from '@/components/Stepper';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { Spacing } from '@/theme/layout';

/**
 * A switch with the count that it enables. `count` holds the props of `CountPicker`. During a run the count changes
 * with − and + instead, because the picker's sheet would cover Stop.
 */
export function CountSetting({ label, count, isEnabled, isRunInProgress, onToggle }) {
  const countControl = isRunInProgress ? (
    <Stepper {...count}>
      <Text isCentered isTabular color="primary" style={styles.count} variant="subheading">
        {count.value}
      </Text>
    </Stepper>
  ) : (
    <CountPicker {...count} />
  );

  return (
    <View style={styles.row}>
      <View style={styles.labelAndCount}>
        <Text style={styles.label} variant="label">
          {label}
        </Text>
        {isEnabled && countControl}
      </View>
      <Switch label={label} value={isEnabled} onChange={onToggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: Spacing.md },
  labelAndCount: { alignItems: 'center', columnGap: Spacing.sm, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  label: { flexGrow: 1, flexShrink: 1 },
  count: { minWidth: 24 },
});
