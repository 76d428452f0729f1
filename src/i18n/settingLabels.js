export const TONE_LABEL_KEYS = { low: 'session:tones.low', mid: 'session:tones.mid', high: 'session:tones.high' };

export const OUTPUT_MODE_LABEL_KEYS = {
  lightAndSound: 'session:outputModes.lightAndSound',
  lightOnly: 'session:outputModes.lightOnly',
  soundOnly: 'session:outputModes.soundOnly',
};

/** Converts a `{value: translationKey}` table to the `options` of a SegmentedControl. */
export function translateOptions(t, labelKeys) {
  return Object.entries(labelKeys).map(([value, key]) => ({ value, label: t(key) }));
}
