import { StyleSheet, View } from 'react-native';

import { Slider } from '@/components/Slider';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { Spacing } from '@/theme/layout';

export function StepperSlider({ label, hint, min, max, value, onChange }) {
  const controlProps = { label, max, min, value, onChange };

  return (
    <View>
      <View style={styles.titleRow}>
        <View style={styles.labels}>
          <Text variant="label">{label}</Text>
          {!!hint && (
            <Text isTabular color="textSecondary" variant="caption">
              {hint}
            </Text>
          )}
        </View>
        <View style={styles.value}>
          <Text isTabular color="primary" variant="subheading">
            {value}
          </Text>
        </View>
      </View>
      <Stepper {...controlProps}>
        <Slider {...controlProps} />
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { alignItems: 'flex-end', flexDirection: 'row', gap: Spacing.sm, marginBottom: 2 },
  labels: { alignItems: 'baseline', columnGap: 6, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  // Wide enough for two digits, so that a new value cannot rewrap the labels and move the buttons.
  value: { alignItems: 'flex-end', minWidth: 32 },
});
