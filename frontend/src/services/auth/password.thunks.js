// Each `resume` thunk completes a request whose response was lost, if that request has set `sentPassword`.
// The user may have corrected the password before the retry, so the account ends with `password`.
import { sendRequest } from '../../api/httpClient';
import { revokeToken, startSession } from './session.thunks';

function requestSignIn(email, password) {
  return sendRequest({ method: 'POST', url: '/auth/login', data: { email, password } });
}

/** `token` defaults to the app's. */
export function changePassword({ currentPassword, password, token }) {
  return sendRequest({ method: 'PUT', url: '/me/password', data: { currentPassword, password }, token });
}

export function resumePasswordChange({ password }, sentPassword) {
  return changePassword({ currentPassword: sentPassword, password });
}

export function resumeSignUp({ email, password, name, panelName }, sentPassword) {
  return async (dispatch) => {
    const session = await dispatch(requestSignIn(email, sentPassword));
    const { token, user, panel } = session;
    const sendPatch = (url, data) => dispatch(sendRequest({ method: 'PATCH', url, data, token }));

    if (password !== sentPassword)
      await dispatch(changePassword({ currentPassword: sentPassword, password, token }));
    if (name && name !== user.name) await sendPatch('/me', { name });
    if (panelName && panelName !== panel.name && panel.ownerId === user.id)
      await sendPatch('/panel', { name: panelName });
    await dispatch(startSession(session));
  };
}

export function resumePasswordReset({ email, password }, sentPassword) {
  return async (dispatch) => {
    const isCorrected = password !== sentPassword;
    try {
      const { token } = await dispatch(requestSignIn(email, sentPassword));
      if (isCorrected) await dispatch(changePassword({ currentPassword: sentPassword, password, token }));
      await dispatch(revokeToken(token));
    } catch (error) {
      // The server returns `no_panel` only for the right password.
      if (error.code !== 'no_panel' || isCorrected) throw error;
    }
  };
}
