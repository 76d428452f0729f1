import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountPicker } from '@/components/session/CountPicker';
import { Stepper } from '@/components/Stepper';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

const COUNT_WIDTH = 36;
const STEPPER_WIDTH = 2 * (TOUCH_TARGET_SIZE + Spacing.md) + COUNT_WIDTH;

/**
 * A switch with the count that it enables. `count` holds the props of `CountPicker`. During a run the count changes
 * with − and + instead, because the picker's sheet would cover Stop. Both controls get the same width, so that
 * Start and Stop never rewrap the row.
 */
export function CountSetting({ label, count, isEnabled, isRunInProgress, onToggle }) {
  const [pickerWidth, setPickerWidth] = useState(STEPPER_WIDTH);

  const countControl = isRunInProgress ? (
    <View key="stepper" style={[styles.control, { width: pickerWidth }]}>
      <Stepper {...count}>
        <Text isCentered isTabular color="primary" maxFontSizeMultiplier={1.1} style={styles.count} variant="label">
          {count.value}
        </Text>
      </Stepper>
    </View>
  ) : (
    <View key="picker" style={styles.control} onLayout={({ nativeEvent }) => setPickerWidth(nativeEvent.layout.width)}>
      <CountPicker {...count} />
    </View>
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
  control: { alignItems: 'flex-end', maxWidth: '100%', minWidth: STEPPER_WIDTH },
  count: { width: COUNT_WIDTH },
});
