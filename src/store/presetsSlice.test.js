import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '@/stimulation/settings';
import storedVersion1 from '@/store/fixtures/presets-v1.json';
import {
  deletePreset,
  loadPresets,
  presetsSlice,
  savePreset,
  selectPresets,
  selectPresetsStatus,
  startNewPresetList,
} from '@/store/presetsSlice';

const STORED_JSON = JSON.stringify(storedVersion1);
const [FOX] = storedVersion1.presets;

async function createLoadedStore() {
  const store = configureStore({ reducer: combineSlices(presetsSlice) });

  await store.dispatch(loadPresets());

  return store;
}

const getLabels = (store) => selectPresets(store.getState()).map(({ label }) => label);
const addPreset = (store, label) => store.dispatch(savePreset({ ...DEFAULT_SETTINGS, label })).unwrap();

beforeEach(() => AsyncStorage.setItem('presets', STORED_JSON));
afterEach(() => jest.restoreAllMocks());

it('opens format version 1', async () => {
  const store = await createLoadedStore();

  expect(selectPresets(store.getState())).toEqual(storedVersion1.presets);
});

it('applies every one of overlapping changes', async () => {
  const store = await createLoadedStore();

  await Promise.all([addPreset(store, 'A'), store.dispatch(deletePreset(FOX.id)), addPreset(store, 'B')]);

  expect(getLabels(await createLoadedStore())).toEqual(['İç', 'A', 'B']);
});

it('rejects the label of another preset', async () => {
  await expect(addPreset(await createLoadedStore(), 'FOX')).rejects.toMatchObject({ code: 'duplicateLabel' });
});

it('lets a preset change the case of its own label', async () => {
  const store = await createLoadedStore();

  await store.dispatch(savePreset({ ...FOX, label: 'FOX' }));

  expect(getLabels(store)).toEqual(['İç', 'FOX']);
});

it('keeps the list after a failed write, and accepts the next one', async () => {
  const store = await createLoadedStore();

  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(addPreset(store, 'A')).rejects.toMatchObject({ message: 'disk full' });
  expect(getLabels(store)).toEqual(['Fox', 'İç']);

  await addPreset(store, 'B');
  expect(getLabels(store)).toEqual(['Fox', 'İç', 'B']);
});

it('keeps the stored presets when a save follows a failed read', async () => {
  jest.spyOn(AsyncStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  const store = await createLoadedStore();

  expect(selectPresetsStatus(store.getState())).toBe('readFailed');

  await addPreset(store, 'A');
  expect(getLabels(store)).toEqual(['Fox', 'İç', 'A']);
});

it.each([
  ['truncated JSON', STORED_JSON.slice(0, 90)],
  ['an empty string', ''],
  ['null', 'null'],
  ['a newer format version', JSON.stringify({ ...storedVersion1, version: 2 })],
  ['an out-of-range volume', JSON.stringify({ version: 1, presets: [{ ...FOX, volume: 200 }] })],
])('never overwrites %s', async (_name, json) => {
  await AsyncStorage.setItem('presets', json);
  const store = await createLoadedStore();

  await expect(addPreset(store, 'A')).rejects.toMatchObject({ code: 'unreadable' });
  await store.dispatch(deletePreset(FOX.id));

  expect(selectPresetsStatus(store.getState())).toBe('unreadable');
  expect(await AsyncStorage.getItem('presets')).toBe(json);
});

describe('starting a new list', () => {
  beforeEach(() => AsyncStorage.setItem('presets', '{damaged'));

  it('archives the unreadable data', async () => {
    const store = await createLoadedStore();

    jest.spyOn(Date, 'now').mockReturnValue(1800000000000);
    await store.dispatch(startNewPresetList());

    expect(selectPresetsStatus(store.getState())).toBe('loaded');
    expect(await AsyncStorage.getItem('presets.archived.1800000000000')).toBe('{damaged');
  });

  it('removes nothing if the archive cannot be written', async () => {
    const store = await createLoadedStore();

    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await store.dispatch(startNewPresetList());

    expect(await AsyncStorage.getItem('presets')).toBe('{damaged');
  });
});
