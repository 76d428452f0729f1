import { createPresetSchema, toPresetFormValues } from '@/forms/presetSchema';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';

function parseForm(changes) {
  const values = { ...toPresetFormValues(DEFAULT_SETTINGS), label: 'AB', ...changes };
  const { data, error } = createPresetSchema(values).safeParse(values);

  return data ?? error.issues.map(({ path, message }) => `${path}: ${message}`);
}

it('returns the label and the settings that filled the form', () => {
  expect(parseForm()).toEqual({ label: 'AB', ...DEFAULT_SETTINGS });
});

describe('label', () => {
  it.each([
    ['surrounding spaces', ' \u3000AB\u00A0', 'AB'],
    ['full-width letters', 'ＡＢ', 'ＡＢ'],
    ['20 characters', 'a'.repeat(20), 'a'.repeat(20)],
    ['20 emoji', '🦊'.repeat(20), '🦊'.repeat(20)],
    ['20 decomposed characters', 'E\u0301'.repeat(20), '\u00C9'.repeat(20)],
  ])('accepts %s', (_name, label, expected) => {
    expect(parseForm({ label }).label).toBe(expected);
  });

  it.each(['a', '🦊'])('rejects 21 times %s', (character) => {
    expect(parseForm({ label: character.repeat(21) })).toEqual(['label: presets:errors.labelTooLong']);
  });

  it.each(['', ' \t\u3000', '\u200B\u200F'])('rejects the blank text %j', (label) => {
    expect(parseForm({ label })).toEqual(['label: presets:errors.labelRequired']);
  });
});

describe('number fields', () => {
  it.each(['15', ' 15 ', '015', '١٥', '１５'])('reads %j as 15', (speed) => {
    expect(parseForm({ speed }).speed).toBe(15);
  });

  it.each(['16', '0', '', '-1', '1.5', '1e1', '0x5', 'fast'])('rejects the speed %j', (speed) => {
    expect(parseForm({ speed })).toEqual(['speed: presets:errors.range']);
  });

  it.each([
    ['volume', { volume: '21' }],
    ['autoSetCount', { autoSetEnabled: true, autoSetCount: '1' }],
    ['autoSetCount', { autoSetEnabled: true, autoSetCount: '61' }],
    ['passLimit', { passLimitEnabled: true, passLimit: '3' }],
    ['passLimit', { passLimitEnabled: true, passLimit: '121' }],
  ])('rejects %s in %j', (name, changes) => {
    expect(parseForm(changes)).toEqual([`${name}: presets:errors.range`]);
  });

  it('keeps a valid count while Auto Set is off', () => {
    expect(parseForm({ autoSetCount: '9' }).autoSetCount).toBe(9);
  });

  it('replaces an invalid hidden count with its default', () => {
    expect(parseForm({ autoSetCount: '99' }).autoSetCount).toBe(5);
    expect(parseForm({ autoSetEnabled: true, passLimitEnabled: true, passLimit: '1' }).passLimit).toBeNull();
  });
});
