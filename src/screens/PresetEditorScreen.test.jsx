import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { PresetEditorScreen } from '@/screens/PresetEditorScreen';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';
import storedPresets from '@/store/fixtures/presets-v1.json';
import { readPresets } from '@/store/presetsStorage';

import { advanceTime, pressButton, typeText } from '../../test/interactions';
import { renderWithProviders } from '../../test/renderWithProviders';

const [FOX, OTHER_PRESET] = storedPresets.presets;

async function renderEditor(params = { settings: DEFAULT_SETTINGS }) {
  const { navigationRef } = await renderWithProviders(PresetEditorScreen, { params });

  // Lets redux-persist finish, so that the next AsyncStorage write is the editor's.
  await advanceTime(100);

  return navigationRef;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.setItem('presets', JSON.stringify(storedPresets));
});

describe('saving', () => {
  it('stores every field and shows the list', async () => {
    const navigationRef = await renderEditor({ settings: { ...DEFAULT_SETTINGS, volume: 13 } });

    await typeText('Label', ' AB ');
    await typeText('Speed', '١٢');
    await pressButton('High', 'radio');
    await pressButton('Stop after a number of passes', 'switch');
    await typeText('Passes per set', '30');
    await pressButton('Light only', 'radio');
    await pressButton('Save');

    expect((await readPresets())[2]).toMatchObject({
      label: 'AB',
      speed: 12,
      volume: 13,
      tone: 'high',
      passLimit: 30,
      outputMode: 'lightOnly',
    });
    expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.PRESETS);
  });

  it('replaces an edited preset', async () => {
    await renderEditor({ presetId: FOX.id });

    await typeText('Number of sets', '7');
    await pressButton('Save');

    expect(await readPresets()).toEqual([OTHER_PRESET, { ...FOX, autoSetCount: 7, updatedAt: expect.any(String) }]);
  });

  it('reports the save only after the write has finished', async () => {
    await renderEditor({ presetId: FOX.id });
    jest.spyOn(AsyncStorage, 'setItem').mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000)));

    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
    expect(screen.queryByText('Preset saved')).toBeNull();

    await advanceTime(1000);
    expect(screen.getByText('Preset saved')).toBeOnTheScreen();
  });

  it('keeps the form after a failed write, and saves it on the next attempt', async () => {
    await renderEditor();
    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

    await typeText('Label', 'AB');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/^The preset couldn’t be saved/);
    expect(await readPresets()).toEqual(storedPresets.presets);

    await pressButton('Save');
    expect((await readPresets())[2].label).toBe('AB');
  });

  it('explains that corrupt stored data prevents the save', async () => {
    await AsyncStorage.setItem('presets', '{damaged');
    await renderEditor();

    await typeText('Label', 'AB');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/your other presets can’t be opened/);
  });
});

describe('validation', () => {
  it.each([
    ['', 'Enter a label.'],
    ['iç', 'A preset with this label already exists. Choose another label.'],
  ])('rejects the label %j until it is changed', async (label, message) => {
    await renderEditor();

    await typeText('Label', label);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(message);

    await typeText('Label', 'AB');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('disables Save only while an invalid count is visible', async () => {
    await renderEditor({ presetId: FOX.id });

    await typeText('Number of sets', '61');
    expect(screen.getByRole('alert')).toHaveTextContent('2–60');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await pressButton('Auto Set', 'switch');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('leaving', () => {
  it('asks nothing when the form is unchanged', async () => {
    const navigationRef = await renderEditor();

    await pressButton('Back');

    expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.HOME);
  });

  it('discards changes only after confirmation', async () => {
    const navigationRef = await renderEditor();

    await typeText('Label', 'AB');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('AB');

    await pressButton('Back');
    await pressButton('Discard');
    expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.HOME);
  });

  it('deletes the preset without a swipe and shows the list', async () => {
    const navigationRef = await renderEditor({ presetId: FOX.id });

    await pressButton('Delete preset');
    await pressButton('Delete');

    expect(await readPresets()).toEqual([OTHER_PRESET]);
    expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.PRESETS);
  });
});
