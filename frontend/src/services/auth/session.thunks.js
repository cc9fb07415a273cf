import { isStaff, normalizeEmail } from '@kwitek/common';
import { getCalendars } from 'expo-localization';
import { createClientError, isUnconfirmedError } from '../../api/apiError';
import { sendRequest } from '../../api/httpClient';
import { sessionExpired, signedIn, signedOut } from '../../store/appEvents';
import {
  deletionRefused,
  deletionUnconfirmed,
  removalReported,
  selectAccount,
  selectExpiredEmail,
  selectIsDeletionUnconfirmed,
  selectIsTokenChanging,
  selectExpiredUserId,
  selectMembership,
  selectToken,
  selectUserId,
  tokenChangeFinished,
  tokenChangeStarted,
  tokenRestored,
} from '../../store/auth/session.slice';
import { linkReceived } from '../../store/pendingLink.slice';
import { selectLanguage } from '../../store/settings/preferences.slice';
import { eventRemovalRequested } from '../../store/sync/meetingSync.slice';
import {
  dequeueTokenRevocation,
  deleteToken,
  listTokensToRevoke,
  readToken,
  queueTokenRevocation,
  writeToken,
} from './storedTokens';

/** Returns the values with which the server writes this user's notifications and e-mails. */
export function getLocaleFields(state) {
  return { language: selectLanguage(state), timeZone: getCalendars()[0].timeZone };
}

/** Takes the response of a route that issues a token. */
export function startSession({ token, ...account }) {
  return async (dispatch, getState, { secureStorage }) => {
    await writeToken(secureStorage, token);
    dispatch(signedIn({ token, account }));
  };
}

export function authenticateUser(url, data) {
  return async (dispatch) => {
    dispatch(tokenChangeStarted());
    try {
      const session = await dispatch(sendRequest({ method: 'POST', url, data }));
      await dispatch(startSession(session));
    } finally {
      dispatch(tokenChangeFinished());
    }
  };
}

function isExpiredAccount(state, { email }) {
  return normalizeEmail(email) === selectExpiredEmail(state);
}

export function signIn(credentials) {
  return async (dispatch, getState) => {
    try {
      await dispatch(authenticateUser('/auth/login', credentials));
    } catch (error) {
      if (error.code === 'no_panel' && isExpiredAccount(getState(), credentials)) {
        dispatch(eventRemovalRequested());
      }
      throw error;
    }
  };
}

export function signUp(fields) {
  return (dispatch, getState) =>
    dispatch(authenticateUser('/auth/signup', { ...fields, ...getLocaleFields(getState()) }));
}

function openOnlyClientProject() {
  return (dispatch, getState) => {
    const membership = selectMembership(getState());
    if (isStaff(membership) || membership.projectIds.length !== 1) return;
    dispatch(linkReceived({ target: 'tickets', projectId: membership.projectIds[0] }));
  };
}

export function acceptInvite(fields) {
  return async (dispatch, getState) => {
    const previousToken = selectToken(getState());
    await dispatch(authenticateUser('/auth/invite/accept', { ...fields, ...getLocaleFields(getState()) }));
    dispatch(openOnlyClientProject());
    // Unlike a panel switch, an accepted invite starts a second sign-in on the server.
    if (previousToken) await dispatch(revokeToken(previousToken));
  };
}

export function switchPanel(panelId) {
  return async (dispatch, getState) => {
    // Concurrent switches would each get a token, and the first use of one revokes the others.
    if (selectIsTokenChanging(getState())) throw createClientError('cancelled');
    await dispatch(authenticateUser('/auth/switch-panel', { panelId }));
  };
}

/** Resolves once the revocation is queued. */
export function revokeToken(token) {
  return async (dispatch, getState, { secureStorage }) => {
    await queueTokenRevocation(secureStorage, token);
    dispatch(revokeQueuedTokens());
  };
}

/** A token whose logout request fails stays in the revocation queue until the next call. */
export function revokeQueuedTokens() {
  return async (dispatch, getState, { secureStorage }) => {
    for (const token of await listTokensToRevoke(secureStorage)) {
      const isRevoked = await dispatch(sendRequest({ method: 'POST', url: '/auth/logout', token })).then(
        () => true,
        (error) => error.status === 401,
      );
      if (isRevoked) await dequeueTokenRevocation(secureStorage, token);
    }
  };
}

export function signOut() {
  return async (dispatch, getState, { secureStorage }) => {
    const token = selectToken(getState());
    if (!token) return;

    dispatch(signedOut({ userId: selectUserId(getState()) }));
    await queueTokenRevocation(secureStorage, token);
    await deleteToken(secureStorage);
    dispatch(revokeQueuedTokens());
  };
}

/** `deletedErrorCode` is the server's response to `request` once the account or membership is gone. */
function requestDeletion(request, deletedErrorCode) {
  return async (dispatch, getState) => {
    try {
      await dispatch(sendRequest(request));
    } catch (error) {
      if (error.code === deletedErrorCode && selectIsDeletionUnconfirmed(getState())) return;
      if (isUnconfirmedError(error)) dispatch(deletionUnconfirmed());
      else if (error.status !== null) dispatch(deletionRefused());
      throw error;
    }
  };
}

/** Signs out after `request`, a deletion that revokes the token. */
function sendFinalRequest(request) {
  return async (dispatch, getState, { secureStorage }) => {
    const userId = selectUserId(getState());
    dispatch(tokenChangeStarted());
    try {
      await dispatch(requestDeletion(request, 'unauthenticated'));
      dispatch(signedOut({ userId }));
      await deleteToken(secureStorage);
    } finally {
      dispatch(tokenChangeFinished());
    }
  };
}

export function deleteAccount(confirmation) {
  return sendFinalRequest({ method: 'DELETE', url: '/me', data: confirmation });
}

export function deleteAccountWithoutPanel(credentials) {
  return async (dispatch, getState) => {
    const request = { method: 'POST', url: '/auth/account/delete', data: credentials };
    await dispatch(requestDeletion(request, 'invalid_credentials'));
    // Clears the drafts and unsent messages that were kept for this account's next sign-in.
    if (isExpiredAccount(getState(), credentials))
      dispatch(signedOut({ userId: selectExpiredUserId(getState()) }));
  };
}

/** Leaves the current panel. A user who has another one switches to it first, and so stays signed in. */
export function leavePanel() {
  return async (dispatch, getState) => {
    const { panel, panels } = selectAccount(getState());
    const nextPanel = panels.find(({ id }) => id !== panel.id);
    const request = { method: 'DELETE', url: '/me/membership', params: { panelId: panel.id } };
    if (!nextPanel) return dispatch(sendFinalRequest(request));

    await dispatch(switchPanel(nextPanel.id));
    return dispatch(sendRequest(request));
  };
}

/** A closed socket gives no reason, but the response to a request with the revoked token does. */
export function fetchSessionEndReason(revokedToken) {
  return async (dispatch) => {
    try {
      await dispatch(sendRequest({ url: '/me', token: revokedToken }));
    } catch (error) {
      if (error.reason === 'removed') dispatch(removalReported(error.panelName));
    }
  };
}

export function expireSession() {
  return async (dispatch, getState, { secureStorage }) => {
    // After a deletion whose response was lost, the revoked token is its confirmation.
    const isDeleted = selectIsDeletionUnconfirmed(getState());
    dispatch(isDeleted ? signedOut({ userId: selectUserId(getState()) }) : sessionExpired());
    await deleteToken(secureStorage);
  };
}

/** A sign-in needs both the rehydrated account and the stored token. */
export function restoreSession() {
  return async (dispatch, getState, { secureStorage }) => {
    const token = await readToken(secureStorage);
    const hasAccount = selectUserId(getState()) !== null;

    if (token && hasAccount) {
      dispatch(tokenRestored(token));
    } else if (token) {
      // On iOS the secure store survives a reinstall, and AsyncStorage does not.
      await queueTokenRevocation(secureStorage, token);
      await deleteToken(secureStorage);
    } else if (hasAccount) {
      await dispatch(expireSession());
    }
  };
}
