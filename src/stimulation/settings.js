export const SETTING_RANGES = {
  speed: { min: 1, max: 15 },
  volume: { min: 1, max: 20 },
  autoSetCount: { min: 2, max: 60 },
  passLimit: { min: 4, max: 120 },
};

export const TONE_FREQUENCIES_HZ = { low: 220, mid: 440, high: 880 };
export const TONES = Object.keys(TONE_FREQUENCIES_HZ);
export const OUTPUT_MODES = ['lightAndSound', 'lightOnly', 'soundOnly'];

export const AUTO_SET_PASS_COUNT = 24;
export const INTER_SET_DELAY_MS = 3000;

export const DEFAULT_SETTINGS = {
  speed: 8,
  volume: 6,
  tone: 'mid',
  autoSetEnabled: false,
  autoSetCount: 5,
  passLimit: null,
  outputMode: 'lightAndSound',
};

// From this speed the stimulus crosses the centre more than 3 times a second.
const MIN_PHOTOSENSITIVE_SPEED = 13;

export function getPassDurationMs(speed) {
  'worklet';
  return 2400 - 150 * (speed - 1);
}

export function isStimulusEnabled(settings) {
  'worklet';
  return settings.outputMode !== 'soundOnly';
}

export function isSoundEnabled(settings) {
  return settings.outputMode !== 'lightOnly';
}

export function hasPhotosensitivityRisk(settings) {
  return isStimulusEnabled(settings) && settings.speed >= MIN_PHOTOSENSITIVE_SPEED;
}

/**
 * Applies the stimulation settings in `changes` and ignores its other keys, so that a preset's label cannot reach the
 * network. Returns `settings` itself when no value differs.
 */
export function mergeSettings(settings, changes) {
  const changedEntries = Object.entries(changes).filter(([key, value]) => key in settings && value !== settings[key]);

  return changedEntries.length === 0 ? settings : { ...settings, ...Object.fromEntries(changedEntries) };
}
