import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SWATCHES } from '@/theme/colors';
import { IconName } from '@/theme/icons';
import { Radius, Spacing } from '@/theme/layout';

const NAME_KEYS = {
  teal: 'client:look.colors.teal',
  blue: 'client:look.colors.blue',
  violet: 'client:look.colors.violet',
  rose: 'client:look.colors.rose',
  coral: 'client:look.colors.coral',
  amber: 'client:look.colors.amber',
  green: 'client:look.colors.green',
  slate: 'client:look.colors.slate',
};

const SWATCH_SIZE = 42;

export function SwatchPicker({ label, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View aria-label={label} role="radiogroup" style={styles.grid}>
        {Object.entries(SWATCHES).map(([name, color]) => (
          <View key={name} style={styles.cell}>
            <Touchable
              aria-checked={color === value}
              aria-label={t(NAME_KEYS[name])}
              role="radio"
              style={[styles.ring, color === value && { borderColor: color }]}
              onPress={() => onChange(color)}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && <Icon color="onSwatch" name={IconName.check} />}
              </View>
            </Touchable>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles({
  field: { gap: Spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: Spacing.xs },
  cell: { alignItems: 'center', width: '25%' },
  ring: { borderColor: 'transparent', borderRadius: Radius.pill, borderWidth: 2, padding: 2 },
  swatch: {
    alignItems: 'center',
    borderRadius: Radius.pill,
    height: SWATCH_SIZE,
    justifyContent: 'center',
    width: SWATCH_SIZE,
  },
});
