import { createSlice } from '@reduxjs/toolkit';

export const languageSlice = createSlice({
  name: 'language',
  // Null follows the device's language.
  initialState: { code: null },
  reducers: {
    languageSelected(state, { payload }) {
      state.code = payload;
    },
  },
  selectors: {
    selectLanguageCode: (state) => state.code,
  },
});

export const { languageSelected } = languageSlice.actions;
export const { selectLanguageCode } = languageSlice.selectors;
