import { isAnyOf } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';
import { sendRequest } from '../api/httpClient';
import {
  appStarted,
  connectionRestored,
  meetingsChanged,
  pushReceived,
  signedIn,
  socketEventReceived,
} from './appEvents';
import { selectActiveTargetId } from './appStatus.slice';
import { selectHasLocalReminder } from './meetingSync.selectors';
import { pushPromptAnswered, selectHasAnsweredPushPrompt } from './preferences.slice';
import { selectIsSignedIn, selectToken } from './session.slice';

const PUSH_DATA_FIELDS = ['id', 'type', 'template', 'panelId', 'projectId', 'targetId', 'params'];

async function requestPushPermission(action, { dispatch, extra: { pushService }, getState }) {
  if (!selectIsSignedIn(getState()) || selectHasAnsweredPushPrompt(getState())) return;

  // From Android 13, `status` is `denied` both before the first prompt and after a denial.
  const permission = await pushService.getPermission();
  if (permission.granted || !permission.canAskAgain) return;

  const { granted } = await pushService.requestPermission();
  dispatch(pushPromptAnswered());
  // The first meeting sync ran before the answer, when iOS can refuse to schedule its reminders.
  if (granted) dispatch(meetingsChanged());
}

function registerPushTokenListener(startListening) {
  let registeredSessionToken = null;

  startListening({
    // The socket opens after every start and sign-in, and again after a failed attempt's network returns.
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

function shouldShowBanner(state, { template, targetId, params }) {
  if (targetId && targetId === selectActiveTargetId(state)) return false;
  return (
    template !== 'meeting_reminder' || !selectHasLocalReminder(state, { ...params, meetingId: targetId })
  );
}

function registerBannerListeners(startListening) {
  // A notification can arrive both as a push and on the socket.
  const receivedIds = new Set();

  async function showBanner({ title, body, data }, { extra: { localNotifications }, getState }) {
    if (!selectIsSignedIn(getState()) || receivedIds.has(data.id)) return;

    receivedIds.add(data.id);
    if (shouldShowBanner(getState(), data))
      await localNotifications.present({ id: data.id, title, body, data });
  }

  startListening({
    actionCreator: pushReceived,
    effect: ({ payload: push }, listenerApi) => showBanner(push, listenerApi),
  });
  startListening({
    predicate: (action) => socketEventReceived.match(action) && action.payload.event === 'notification.new',
    effect(action, listenerApi) {
      const notification = action.payload.payload;
      const data = pick(notification, PUSH_DATA_FIELDS);
      return showBanner({ title: notification.text, body: notification.preview, data }, listenerApi);
    },
  });
}

export function registerPushListeners(startListening) {
  startListening({ matcher: isAnyOf(appStarted, signedIn), effect: requestPushPermission });
  registerPushTokenListener(startListening);
  registerBannerListeners(startListening);
}
