import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { NumberPicker } from '@/components/session/NumberPicker';
import { SheetDescription } from '@/components/session/SheetDescription';
import { Sheet } from '@/components/Sheet';

/** A chip that opens a `NumberPicker` in a sheet. */
export function CountPicker({ description, icon, ...pickerProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const { formatCount, label, value } = pickerProps;
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Chip
        hasMenu
        isSingleLine
        aria-label={t('session:controls.changeCount', { label, value: formatCount(value) })}
        icon={icon}
        label={formatCount(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={label} onClose={closeSheet}>
        <SheetDescription>{description}</SheetDescription>
        <NumberPicker {...pickerProps} />
        <Button title={t('common:done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
