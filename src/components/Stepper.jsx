import { mdiMinus, mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Spacing } from '@/theme/layout';

import { IconButton } from './IconButton';

/** − and + buttons on either side of `children`. `label` names the value for screen readers. */
export function Stepper({ label, min, max, value, children, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <IconButton
        isTinted
        icon={mdiMinus}
        isDisabled={value <= min}
        label={t('common:decrease', { label })}
        onPress={() => onChange(value - 1)}
      />
      {children}
      <IconButton
        isTinted
        icon={mdiPlus}
        isDisabled={value >= max}
        label={t('common:increase', { label })}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center', flexDirection: 'row', gap: Spacing.md } });
