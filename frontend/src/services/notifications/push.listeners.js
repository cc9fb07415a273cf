import { isAnyOf } from '@reduxjs/toolkit';
import { sendRequest } from '../../api/httpClient';
import { appStarted, connectionRestored, meetingsChanged, signedIn } from '../../store/appEvents';
import { selectIsSignedIn, selectToken } from '../../store/auth/session.slice';
import { pushPromptAnswered, selectHasAnsweredPushPrompt } from '../../store/settings/preferences.slice';

async function requestPushPermission(action, { dispatch, extra: { pushService }, getState }) {
  if (!selectIsSignedIn(getState()) || selectHasAnsweredPushPrompt(getState())) return;

  const permission = await pushService.getPermission();
  if (permission.granted || !permission.canAskAgain) return;

  const { granted } = await pushService.requestPermission();
  dispatch(pushPromptAnswered());
  // The sync runs again, because iOS can reject reminders that are scheduled before permission is granted.
  if (granted) dispatch(meetingsChanged());
}

function registerPushTokenListener(startListening) {
  let registeredSessionToken = null;

  startListening({
    // `connectionRestored` follows every start, sign-in and reconnect, so a failed registration is retried.
    actionCreator: connectionRestored,
    async effect(action, { dispatch, extra: { pushService }, getState }) {
      const token = selectToken(getState());
      if (token === registeredSessionToken) return;

      const pushToken = await pushService.register();
      if (!pushToken || token !== selectToken(getState())) return;

      const request = sendRequest({ method: 'PUT', url: '/me/push-token', data: { token: pushToken } });
      registeredSessionToken = await dispatch(request).then(
        () => token,
        () => null,
      );
    },
  });
}

export function registerPushListeners(startListening) {
  startListening({ matcher: isAnyOf(appStarted, signedIn), effect: requestPushPermission });
  registerPushTokenListener(startListening);
}
