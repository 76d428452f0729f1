import { createAsyncThunk, createSlice, isFulfilled } from '@reduxjs/toolkit';

import { archivePresets, PresetError, readPresets, updatePresets } from '@/store/presetsStorage';
import { createId } from '@/utils/createId';
import { toLabelKey } from '@/utils/presetLabel';

export const loadPresets = createAsyncThunk('presets/load', readPresets);

/** Adds a preset, or replaces the one with `id`. Rejects with the code 'duplicateLabel' if another has its label. */
export const savePreset = createAsyncThunk('presets/save', ({ id = createId(), ...fields }) =>
  updatePresets((presets) => {
    const labelKey = toLabelKey(fields.label);
    const otherPresets = presets.filter((preset) => preset.id !== id);

    if (otherPresets.some((preset) => toLabelKey(preset.label) === labelKey)) {
      throw new PresetError('duplicateLabel', 'label must differ from the label of every other preset');
    }

    return [...otherPresets, { id, ...fields, updatedAt: new Date().toISOString() }];
  }),
);

export const deletePreset = createAsyncThunk('presets/delete', (id) =>
  updatePresets((presets) => presets.filter((preset) => preset.id !== id)),
);

export const startNewPresetList = createAsyncThunk('presets/startNewList', () => archivePresets().then(readPresets));

/** Mirrors the storage: `items` changes only after a read or a write has succeeded. */
export const presetsSlice = createSlice({
  name: 'presets',
  initialState: { items: [], status: 'loading' },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(loadPresets.rejected, (state, { error }) => {
        state.status = error.code === 'unreadable' ? 'unreadable' : 'readFailed';
      })
      .addMatcher(isFulfilled(loadPresets, savePreset, deletePreset, startNewPresetList), (_state, { payload }) => ({
        items: payload,
        status: 'loaded',
      })),
  selectors: {
    selectPreset: (state, id) => state.items.find((preset) => preset.id === id),
    selectPresetCount: (state) => state.items.length,
    selectPresets: (state) => state.items,
    selectPresetsStatus: (state) => state.status,
  },
});

export const { selectPreset, selectPresetCount, selectPresets, selectPresetsStatus } = presetsSlice.selectors;
