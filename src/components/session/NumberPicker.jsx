import { Picker } from '@react-native-picker/picker';
import { makeStyles, useTheme } from '@rneui/themed';

import { Stepper } from '@/components/Stepper';
import { useLanguage } from '@/i18n/useLanguage';
import { CONTROL_HEIGHT, Radius, Spacing } from '@/theme/layout';
import { getFontStyle } from '@/theme/typography';

/** The platform's picker between − and + buttons. `formatCount` returns a count with its unit. */
export function NumberPicker({ label, min, max, value, formatCount, onChange }) {
  const { theme } = useTheme();
  const { usesSystemFont } = useLanguage();
  const styles = useStyles();

  const counts = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  const textStyle = { ...getFontStyle('subheading', usesSystemFont), color: theme.colors.text };

  return (
    <Stepper label={label} max={max} min={min} value={value} onChange={onChange}>
      <Picker
        accessibilityLabel={label}
        dropdownIconColor={theme.colors.primary}
        itemStyle={textStyle}
        selectedValue={value}
        style={[styles.picker, textStyle]}
        onValueChange={(_value, index) => onChange(counts[index])}
      >
        {counts.map((count) => (
          <Picker.Item key={count} label={formatCount(count)} value={count} />
        ))}
      </Picker>
    </Stepper>
  );
}

const useStyles = makeStyles((theme) => ({
  picker: {
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.controlBorder,
    borderRadius: Radius.control,
    flex: 1,
    marginVertical: Spacing.xs,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: Spacing.md,
  },
}));
