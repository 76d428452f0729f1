import { Picker } from '@react-native-picker/picker';
import { makeStyles, useTheme } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SheetDescription } from '@/components/session/SheetDescription';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { useLanguage } from '@/i18n/useLanguage';
import { CONTROL_HEIGHT, Radius, Spacing } from '@/theme/layout';
import { getFontStyle } from '@/theme/typography';

/** A chip that opens the platform's number picker in a sheet. `formatCount` returns a count with its unit. */
export function CountPicker({ label, description, icon, min, max, value, formatCount, onChange }) {
  const { t } = useTranslation();
  const { theme } = useTheme();
  const { usesSystemFont } = useLanguage();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  const counts = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  const textStyle = { ...getFontStyle('subheading', usesSystemFont), color: theme.colors.text };
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Chip
        hasMenu
        aria-label={t('session:controls.changeCount', { label, value: formatCount(value) })}
        icon={icon}
        label={formatCount(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={label} onClose={closeSheet}>
        <SheetDescription>{description}</SheetDescription>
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
        <Button title={t('common:done')} onPress={closeSheet} />
      </Sheet>
    </>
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
