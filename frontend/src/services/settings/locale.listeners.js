import { isAnyOf } from '@reduxjs/toolkit';
import { pickBy } from 'es-toolkit';
import { accountApi } from '../../api/account.api';
import i18n from '../../locales';
import { appForegrounded, appStarted, connectionRestored, signedIn } from '../../store/appEvents';
import { accountReceived, selectAccount, selectIsSignedIn } from '../../store/auth/session.slice';
import {
  languageChosen,
  selectIsLanguageUnsent,
  selectLanguage,
  selectLanguagePreference,
} from '../../store/settings/preferences.slice';
import { getLocaleFields } from '../auth/session.thunks';

function applyLanguage(action, { getState }) {
  const language = selectLanguage(getState());
  if (language !== i18n.language) i18n.changeLanguage(language);
}

function sendLocaleFields(action, { dispatch, getState }) {
  const state = getState();
  if (!selectIsSignedIn(state)) return;

  const fields = getLocaleFields(state);
  if (selectIsLanguageUnsent(state)) fields.chosenLanguage = selectLanguagePreference(state);
  const changes = pickBy(fields, (value, field) => value !== selectAccount(state).user[field]);
  if (Object.keys(changes).length > 0) {
    dispatch(accountApi.endpoints.updateAccount.initiate(changes, { track: false }));
  }
}

export function registerLocaleListeners(startListening) {
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, languageChosen, signedIn, accountReceived),
    effect: applyLanguage,
  });
  startListening({ matcher: isAnyOf(connectionRestored, languageChosen), effect: sendLocaleFields });
}
