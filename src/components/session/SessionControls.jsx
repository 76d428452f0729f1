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

const COLUMN_MIN_WIDTH = 328;

/**
 * The stimulation settings, in two columns where they fit, followed by `children`. `hasLight` adds the output mode and
 * the photosensitivity note.
 */
export function SessionControls({ session, hasLight, children }) {
  const { t } = useTranslation();
  const { isRunInProgress, settings } = useSessionSnapshot(session);

  return (
    <View style={styles.columns}>
      <Card style={styles.column}>
        <StepperSlider
          {...SETTING_RANGES.speed}
          hint={t('session:controls.passDuration', { seconds: getPassDurationMs(settings.speed) / 1000 })}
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
        <SegmentedControl
          isInline
          label={t('session:controls.tone')}
          options={translateOptions(t, TONE_LABEL_KEYS)}
          value={settings.tone}
          onChange={(tone) => session.updateSettings({ tone })}
        />
      </Card>
      <View style={styles.column}>
        <Card style={styles.setCard}>
          <SetControls isRunInProgress={isRunInProgress} settings={settings} onChange={session.updateSettings} />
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
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md },
  column: { flexBasis: COLUMN_MIN_WIDTH, flexGrow: 1, gap: Spacing.md, maxWidth: '100%' },
  setCard: { gap: Spacing.xs, paddingVertical: Spacing.sm },
  outputMode: { paddingVertical: Spacing.sm },
});
