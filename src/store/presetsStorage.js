// AsyncStorage's default store is the one that iOS excludes from backups.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

import { createRangeSchema } from '@/forms/presetSchema';
import { OUTPUT_MODES, SETTING_RANGES, TONES } from '@/stimulation/settings';

const STORAGE_KEY = 'presets';

// A new version needs a migration from this one, and its own fixture in fixtures/.
const FORMAT_VERSION = 1;

const storedDataSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  presets: z.array(
    z.object({
      id: z.string(),
      label: z.string().check(z.regex(/\S/)),
      speed: createRangeSchema(SETTING_RANGES.speed),
      volume: createRangeSchema(SETTING_RANGES.volume),
      tone: z.enum(TONES),
      autoSetEnabled: z.boolean(),
      autoSetCount: createRangeSchema(SETTING_RANGES.autoSetCount),
      passLimit: z.nullable(createRangeSchema(SETTING_RANGES.passLimit)),
      outputMode: z.enum(OUTPUT_MODES),
      updatedAt: z.string(),
    }),
  ),
});

export class PresetError extends Error {
  /** @param {'unreadable' | 'duplicateLabel'} code */
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

let lastOperation = Promise.resolve();

// Operations run one at a time, so that two overlapping writes cannot lose each other's change.
function enqueueOperation(operation) {
  lastOperation = lastOperation.then(operation, operation);

  return lastOperation;
}

async function readStoredPresets() {
  const json = await AsyncStorage.getItem(STORAGE_KEY);

  try {
    return json === null ? [] : storedDataSchema.parse(JSON.parse(json)).presets;
  } catch {
    // The parser's error is dropped, because it can quote a label.
    throw new PresetError('unreadable', `The stored presets do not match format version ${FORMAT_VERSION}`);
  }
}

export function readPresets() {
  return enqueueOperation(readStoredPresets);
}

/** Writes `update(storedPresets)` and returns it. Rejects without writing if the stored presets cannot be read. */
export function updatePresets(update) {
  return enqueueOperation(async () => {
    const presets = update(await readStoredPresets());

    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, presets }));

    return presets;
  });
}

/** Moves the stored data to a key of its own, so that a new list can start without destroying it. */
export function archivePresets() {
  return enqueueOperation(async () => {
    await AsyncStorage.setItem(`${STORAGE_KEY}.archived.${Date.now()}`, await AsyncStorage.getItem(STORAGE_KEY));
    await AsyncStorage.removeItem(STORAGE_KEY);
  });
}
