import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountPicker } from '@/components/session/CountPicker';
import { Stepper } from '@/components/Stepper';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { CONTROL_HEIGHT, Spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

const COUNT_WIDTH = 36;
const STEPPER_WIDTH = 2 * (TOUCH_TARGET_SIZE + Spacing.md) + COUNT_WIDTH;

/**
 * A switch with the count that it enables. `count` holds the props of `CountPicker`. During a run the count changes
 * with − and + instead, because the picker's sheet would cover Stop. The stepper stays on the picker's line, so
 * that Start moves no control.
 */
export function CountSetting({ label, count, isEnabled, isRunInProgress, onToggle }) {
  const [isWrapped, setIsWrapped] = useState(false);
  const handleLayout = ({ nativeEvent }) => setIsWrapped(nativeEvent.layout.height > CONTROL_HEIGHT);

  const countControl = isRunInProgress ? (
    <View style={isWrapped && styles.wrappedStepper}>
      <Stepper {...count}>
        <Text isCentered isTabular color="primary" maxFontSizeMultiplier={1.1} style={styles.count} variant="label">
          {count.value}
        </Text>
      </Stepper>
    </View>
  ) : (
    <View style={[styles.picker, !isWrapped && styles.inlinePicker]}>
      <CountPicker {...count} />
    </View>
  );

  return (
    <View style={styles.row}>
      <View style={styles.labelAndCount} onLayout={handleLayout}>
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
  picker: { alignItems: 'flex-start', maxWidth: '100%', minWidth: STEPPER_WIDTH },
  inlinePicker: { alignItems: 'flex-end' },
  wrappedStepper: { width: '100%' },
  count: { width: COUNT_WIDTH },
});
