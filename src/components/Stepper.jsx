import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

/** − and + buttons on either side of `children`. `label` names the value for screen readers. */
export function Stepper({ label, min, max, value, children, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <IconButton
        isTinted
        icon={IconName.minus}
        isDisabled={value <= min}
        label={t('common:decrease', { label })}
        onPress={() => onChange(value - 1)}
      />
      {children}
      <IconButton
        isTinted
        icon={IconName.plus}
        isDisabled={value >= max}
        label={t('common:increase', { label })}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center', flexDirection: 'row', gap: Spacing.md } });
