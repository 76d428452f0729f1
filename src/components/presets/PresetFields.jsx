import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { Grid } from '@/components/Grid';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { OUTPUT_MODE_LABEL_KEYS, TONE_LABEL_KEYS, translateOptions } from '@/i18n/settingLabels';
import { SETTING_RANGES } from '@/stimulation/settings';
import { Spacing } from '@/theme/layout';

export function PresetFields({ control }) {
  const { t } = useTranslation();
  const [autoSetEnabled, passLimitEnabled] = useWatch({ control, name: ['autoSetEnabled', 'passLimitEnabled'] });

  return (
    <>
      <FormTextField
        autoComplete="off"
        autoCorrect={false}
        control={control}
        enterKeyHint="done"
        hint={t('presets:editor.labelHint')}
        label={t('presets:editor.label')}
        name="label"
      />
      <Card style={styles.card}>
        <Grid minColumnWidth={110}>
          <NumberField control={control} label={t('session:controls.speed')} name="speed" />
          <NumberField control={control} label={t('session:controls.volume')} name="volume" />
        </Grid>
        <OptionField
          isInline
          control={control}
          label={t('session:controls.tone')}
          labelKeys={TONE_LABEL_KEYS}
          name="tone"
        />
      </Card>
      <Card style={styles.switchCard}>
        <SwitchField control={control} label={t('session:controls.autoSet')} name="autoSetEnabled" />
        {autoSetEnabled && (
          <NumberField
            control={control}
            label={t('session:controls.autoSetCount')}
            name="autoSetCount"
            style={styles.countField}
          />
        )}
        {!autoSetEnabled && (
          <SwitchField control={control} label={t('presets:editor.passLimit')} name="passLimitEnabled" />
        )}
        {!autoSetEnabled && passLimitEnabled && (
          <NumberField
            control={control}
            label={t('session:controls.passLimitCount')}
            name="passLimit"
            style={styles.countField}
          />
        )}
      </Card>
      <Card style={styles.outputCard}>
        <OptionField
          control={control}
          label={t('session:controls.outputMode')}
          labelKeys={OUTPUT_MODE_LABEL_KEYS}
          name="outputMode"
        />
        <Text color="textSecondary" variant="caption">
          {t('presets:editor.outputModeHint')}
        </Text>
      </Card>
    </>
  );
}

function NumberField({ name, ...props }) {
  const { t } = useTranslation();
  const range = SETTING_RANGES[name];

  return (
    <FormTextField
      selectTextOnFocus
      errorValues={range}
      hint={t('presets:editor.rangeHint', range)}
      inputMode="numeric"
      name={name}
      {...props}
    />
  );
}

function OptionField({ control, name, labelKeys, ...props }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });

  return (
    <SegmentedControl
      options={translateOptions(t, labelKeys)}
      value={field.value}
      onChange={field.onChange}
      {...props}
    />
  );
}

function SwitchField({ control, name, label }) {
  // A switch shows or hides a count, which changes whether that count is valid.
  const { field } = useController({ control, name, rules: { deps: ['autoSetCount', 'passLimit'] } });

  return (
    <View style={styles.switchRow}>
      <Text style={styles.switchLabel} variant="label">
        {label}
      </Text>
      <Switch label={label} value={field.value} onChange={field.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.lg },
  switchCard: { gap: Spacing.xs, paddingVertical: Spacing.sm },
  switchRow: { alignItems: 'center', flexDirection: 'row', gap: Spacing.md },
  switchLabel: { flex: 1 },
  countField: { marginBottom: Spacing.sm },
  outputCard: { gap: Spacing.sm },
});
