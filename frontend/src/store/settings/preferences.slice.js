import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { getDeviceLanguage } from '../../locales';
import { signedIn, signedOut } from '../appEvents';
import { accountReceived } from '../auth/session.slice';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    /** A copy of the account's `chosenLanguage`. Null follows the device. */
    language: null,
    /** True while `language` was chosen on this phone and the server has not stored it. */
    isLanguageUnsent: false,
    lastCurrency: null,
    hasAnsweredPushPrompt: false,
    hasAnsweredExactAlarmPrompt: false,
    isCalendarOnlyMine: false,
  },
  reducers: {
    languageChosen(state, { payload: language }) {
      state.language = language;
      state.isLanguageUnsent = true;
    },
    currencyUsed(state, { payload: currency }) {
      state.lastCurrency = currency;
    },
    calendarOnlyMineChanged(state, { payload: isOnlyMine }) {
      state.isCalendarOnlyMine = isOnlyMine;
    },
    exactAlarmPromptAnswered(state) {
      state.hasAnsweredExactAlarmPrompt = true;
    },
    pushPromptAnswered(state) {
      state.hasAnsweredPushPrompt = true;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedOut, (state) => ({ ...state, isLanguageUnsent: false }))
      .addMatcher(isAnyOf(signedIn, accountReceived), (state, { payload: { account } }) => {
        const { chosenLanguage } = account.user;
        if (chosenLanguage === state.language) state.isLanguageUnsent = false;
        if (!state.isLanguageUnsent) state.language = chosenLanguage;
      });
  },
  selectors: {
    selectIsCalendarOnlyMine: (state) => state.isCalendarOnlyMine,
    selectIsLanguageUnsent: (state) => state.isLanguageUnsent,
    selectHasAnsweredExactAlarmPrompt: (state) => state.hasAnsweredExactAlarmPrompt,
    selectHasAnsweredPushPrompt: (state) => state.hasAnsweredPushPrompt,
    selectLastCurrency: (state) => state.lastCurrency,
    selectLanguagePreference: (state) => state.language,
    selectLanguage: (state) => state.language ?? getDeviceLanguage(),
  },
});

export const {
  currencyUsed,
  calendarOnlyMineChanged,
  exactAlarmPromptAnswered,
  languageChosen,
  pushPromptAnswered,
} = preferencesSlice.actions;
export const {
  selectHasAnsweredExactAlarmPrompt,
  selectHasAnsweredPushPrompt,
  selectIsCalendarOnlyMine,
  selectIsLanguageUnsent,
  selectLanguagePreference,
  selectLanguage,
  selectLastCurrency,
} = preferencesSlice.selectors;
export default preferencesSlice.reducer;
