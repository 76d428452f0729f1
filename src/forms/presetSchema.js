import * as z from 'zod/mini';

import { AUTO_SET_PASS_COUNT, DEFAULT_SETTINGS, OUTPUT_MODES, SETTING_RANGES, TONES } from '@/stimulation/settings';
import { normalizeDigits } from '@/utils/normalizeDigits';

const MAX_LABEL_LENGTH = 20;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}]/u;
const RANGE_MESSAGE_KEY = 'presets:errors.range';

const labelSchema = z.string().check(
  z.overwrite((label) => label.trim().normalize('NFC')),
  z.regex(VISIBLE_CHARACTER_PATTERN, 'presets:errors.labelRequired'),
  z.refine((label) => [...label].length <= MAX_LABEL_LENGTH, 'presets:errors.labelTooLong'),
);

function parseInteger(text) {
  const digits = normalizeDigits(text).trim();

  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function createRangeSchema({ min, max }) {
  return z.int(RANGE_MESSAGE_KEY).check(z.gte(min, RANGE_MESSAGE_KEY), z.lte(max, RANGE_MESSAGE_KEY));
}

function createNumberFieldSchema(range) {
  return z.pipe(z.transform(parseInteger), createRangeSchema(range));
}

/** Parses the editor's values to a label and settings. A hidden count that is invalid takes its default. */
export function createPresetSchema({ autoSetEnabled, passLimitEnabled }) {
  const autoSetCount = createNumberFieldSchema(SETTING_RANGES.autoSetCount);
  const passLimit = passLimitEnabled ? createNumberFieldSchema(SETTING_RANGES.passLimit) : z.transform(() => null);

  return z.object({
    label: labelSchema,
    speed: createNumberFieldSchema(SETTING_RANGES.speed),
    volume: createNumberFieldSchema(SETTING_RANGES.volume),
    tone: z.enum(TONES),
    autoSetEnabled: z.boolean(),
    autoSetCount: autoSetEnabled ? autoSetCount : z.catch(autoSetCount, DEFAULT_SETTINGS.autoSetCount),
    passLimit: autoSetEnabled ? z.catch(passLimit, null) : passLimit,
    outputMode: z.enum(OUTPUT_MODES),
  });
}

export function toPresetFormValues({
  label = '',
  speed,
  volume,
  tone,
  autoSetEnabled,
  autoSetCount,
  passLimit,
  outputMode,
}) {
  return {
    label,
    speed: String(speed),
    volume: String(volume),
    tone,
    autoSetEnabled,
    autoSetCount: String(autoSetCount),
    passLimitEnabled: passLimit !== null,
    passLimit: String(passLimit ?? AUTO_SET_PASS_COUNT),
    outputMode,
  };
}
