import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';

/** The hero's headphone or client status. Screen readers announce each change. */
export function StatusChip({ status: { icon, labelKey, variant }, maxWidth }) {
  const { t } = useTranslation();
  const label = t(labelKey);

  useAnnouncement(label);

  return (
    <Chip
      isSingleLine
      icon={icon}
      label={label}
      role="status"
      style={[styles.chip, { maxWidth }]}
      testID="session-status"
      variant={variant}
    />
  );
}

const styles = StyleSheet.create({ chip: { minHeight: TOUCH_TARGET_SIZE } });
