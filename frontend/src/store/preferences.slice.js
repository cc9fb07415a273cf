import { createSlice } from '@reduxjs/toolkit';
import { getDeviceLanguage } from '../locales';

const preferencesSlice = createSlice({
  name: 'preferences',
  // A null `language` follows the device.
  initialState: { language: null },
  reducers: {
    languageChosen(state, { payload: language }) {
      state.language = language;
    },
  },
  selectors: {
    selectLanguagePreference: (state) => state.language,
    selectLanguage: (state) => state.language ?? getDeviceLanguage(),
  },
});

export const { languageChosen } = preferencesSlice.actions;
export const { selectLanguagePreference, selectLanguage } = preferencesSlice.selectors;
export default preferencesSlice.reducer;
