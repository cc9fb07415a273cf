import { createSlice } from '@reduxjs/toolkit';
import { getDeviceLanguage } from '../locales';

const preferencesSlice = createSlice({
  name: 'preferences',
  // A null `language` follows the device.
  initialState: { language: null, hasAnsweredPushPrompt: false },
  reducers: {
    languageChosen(state, { payload: language }) {
      state.language = language;
    },
    pushPromptAnswered(state) {
      state.hasAnsweredPushPrompt = true;
    },
  },
  selectors: {
    selectHasAnsweredPushPrompt: (state) => state.hasAnsweredPushPrompt,
    selectLanguagePreference: (state) => state.language,
    selectLanguage: (state) => state.language ?? getDeviceLanguage(),
  },
});

export const { languageChosen, pushPromptAnswered } = preferencesSlice.actions;
export const { selectHasAnsweredPushPrompt, selectLanguagePreference, selectLanguage } =
  preferencesSlice.selectors;
export default preferencesSlice.reducer;
