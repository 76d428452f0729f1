import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SetControls } from '@/components/session/SetControls';
import { StepperSlider } from '@/components/StepperSlider';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';
import { OUTPUT_MODE_LABEL_KEYS, TONE_LABEL_KEYS, translateOptions } from '@/i18n/settingLabels';
import { getPassDurationMs, hasPhotosensitivityRisk, SETTING_RANGES } from '@/stimulation/settings';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

const COLUMN_MIN_WIDTH = 310;

/** The stimulation settings, in two columns where they fit. `hasLight` adds the output mode and its risk notice. */
export function SessionControls({ session, hasLight }) {
  const { t } = useTranslation();
  const { isRunInProgress, settings } = useSessionSnapshot(session);

  return (
    <Card style={styles.card}>
      <View style={[styles.column, styles.sliderColumn]}>
        <StepperSlider
          {...SETTING_RANGES.speed}
          hint={t('session:controls.passDuration', {
            seconds: getPassDurationMs(settings.speed) / 1000,
            minimumFractionDigits: 2,
          })}
          label={t('session:controls.speed')}
          value={settings.speed}
          onChange={(speed) => session.updateSettings({ speed })}
        />
        {hasLight && hasPhotosensitivityRisk(settings) && (
          <Notice icon={IconName.flashAlertOutline} message={t('session:photosensitivity')} variant="warning" />
        )}
        <StepperSlider
          {...SETTING_RANGES.volume}
          label={t('session:controls.volume')}
          value={settings.volume}
          onChange={(volume) => session.updateSettings({ volume })}
        />
      </View>
      <View style={styles.column}>
        <View style={styles.tone}>
          <SegmentedControl
            isInline
            label={t('session:controls.tone')}
            options={translateOptions(t, TONE_LABEL_KEYS)}
            value={settings.tone}
            onChange={(tone) => session.updateSettings({ tone })}
          />
        </View>
        <SetControls isRunInProgress={isRunInProgress} settings={settings} onChange={session.updateSettings} />
      </View>
      {hasLight && (
        <View style={styles.outputMode}>
          <SegmentedControl
            label={t('session:controls.outputMode')}
            options={translateOptions(t, OUTPUT_MODE_LABEL_KEYS)}
            value={settings.outputMode}
            onChange={(outputMode) => session.updateSettings({ outputMode })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    columnGap: Spacing.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingBottom: Spacing.sm,
    paddingTop: Spacing.md,
  },
  column: { flexBasis: COLUMN_MIN_WIDTH, flexGrow: 1, maxWidth: '100%' },
  sliderColumn: { gap: Spacing.sm, paddingBottom: Spacing.sm },
  tone: { marginBottom: Spacing.sm },
  outputMode: { paddingVertical: Spacing.sm, width: '100%' },
});
