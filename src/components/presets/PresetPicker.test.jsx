import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { PresetPicker } from '@/components/presets/PresetPicker';
import { DEFAULT_SETTINGS } from '@/stimulation/settings';
import storedPresets from '@/store/fixtures/presets-v1.json';

import { pressButton } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/renderWithProviders';

function PickerScreen({ navigation, route }) {
  return <PresetPicker {...route.params} onSelect={(settings) => navigation.setParams({ settings })} />;
}

async function openPicker() {
  await AsyncStorage.setItem('presets', JSON.stringify(storedPresets));
  const { navigationRef } = await renderWithProviders(PickerScreen, { params: { settings: DEFAULT_SETTINGS } });

  await pressButton('Preset');

  return navigationRef;
}

beforeEach(() => jest.useFakeTimers());

it('passes on the settings of a preset without its label or id', async () => {
  const navigationRef = await openPicker();

  await pressButton(/Fox/);

  expect(navigationRef.getCurrentRoute().params.settings).toEqual({
    speed: 11,
    volume: 9,
    tone: 'low',
    autoSetEnabled: true,
    autoSetCount: 4,
    passLimit: null,
    outputMode: 'lightAndSound',
  });
  expect(screen.getByRole('button', { name: 'Preset: Fox' })).toBeOnTheScreen();
});

it('marks the preset as adjusted when the settings differ from it', async () => {
  const navigationRef = await openPicker();

  await pressButton(/Fox/);
  act(() => navigationRef.setParams({ settings: DEFAULT_SETTINGS }));

  expect(screen.getByText('Fox (adjusted)')).toBeOnTheScreen();
});

it('shortens the adjusted mark, but not its accessible name, with isLabelHidden', async () => {
  const navigationRef = await openPicker();

  await pressButton(/Fox/);
  act(() => navigationRef.setParams({ isLabelHidden: true, settings: DEFAULT_SETTINGS }));

  expect(screen.getByRole('button', { name: 'Preset: Fox (adjusted)' })).toHaveTextContent(/Fox\*$/);
});

it('closes its sheet when it becomes disabled', async () => {
  const navigationRef = await openPicker();

  act(() => navigationRef.setParams({ isDisabled: true }));

  expect(screen.queryByText('Choose a preset')).toBeNull();
});
