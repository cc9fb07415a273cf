import { isAnyOf } from '@reduxjs/toolkit';
import { pickBy } from 'es-toolkit';
import { accountApi } from '../api/account.api';
import i18n from '../locales';
import { showErrorToast } from '../utils/toast';
import { appForegrounded, appStarted, connectionRestored, tokenRejected } from './appEvents';
import { connectivityChanged } from './appStatus.slice';
import { languageChosen, selectLanguage } from './preferences.slice';
import { selectAccount, selectIsAuthenticating, selectIsSignedIn, selectToken } from './session.slice';
import { expireSession, getLocaleFields, revokeRetiredTokens } from './session.thunks';

async function handleRejectedToken({ payload: { token } }, { condition, dispatch, getState }) {
  // A panel switch revokes the old token before its response delivers the new one.
  if (selectIsAuthenticating(getState())) await condition((action, state) => !selectIsAuthenticating(state));
  if (token !== selectToken(getState())) return;

  showErrorToast({ code: 'unauthenticated' });
  await dispatch(expireSession());
}

function applyLanguage(action, { getState }) {
  const language = selectLanguage(getState());
  if (language !== i18n.language) i18n.changeLanguage(language);
}

function sendLocaleFields(action, { dispatch, getState }) {
  if (!selectIsSignedIn(getState())) return;

  const { user } = selectAccount(getState());
  const changes = pickBy(getLocaleFields(getState()), (value, field) => value !== user[field]);
  if (Object.keys(changes).length > 0) {
    dispatch(accountApi.endpoints.updateAccount.initiate(changes, { track: false }));
  }
}

export function registerSessionListeners(startListening) {
  startListening({ actionCreator: tokenRejected, effect: handleRejectedToken });
  startListening({ matcher: isAnyOf(appStarted, appForegrounded, languageChosen), effect: applyLanguage });
  startListening({ matcher: isAnyOf(connectionRestored, languageChosen), effect: sendLocaleFields });
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, connectivityChanged, connectionRestored),
    effect: (action, { dispatch }) => dispatch(revokeRetiredTokens()),
  });
}
