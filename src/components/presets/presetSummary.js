import { OUTPUT_MODE_LABEL_KEYS, TONE_LABEL_KEYS } from '@/i18n/settingLabels';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';

const NO_BREAK_SPACE = '\u00A0';

export function getPresetSummary(t, { speed, volume, tone, autoSetEnabled, autoSetCount, passLimit, outputMode }) {
  return [
    t('presets:summary.speed', { value: speed }),
    t('presets:summary.volume', { value: volume }),
    t(TONE_LABEL_KEYS[tone]),
    autoSetEnabled && t('session:setCount', { count: autoSetCount }),
    !autoSetEnabled && passLimit !== null && t('session:passCount', { count: passLimit }),
    outputMode !== DEFAULT_SETTINGS.outputMode && t(OUTPUT_MODE_LABEL_KEYS[outputMode]),
  ]
    .filter(Boolean)
    .map((part) => part.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}
