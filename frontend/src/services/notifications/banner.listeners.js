import { PUSH_DATA_FIELDS, SOCKET_EVENTS } from '@kwitek/common';
import { pick } from 'es-toolkit';
import { pushReceived, socketEventReceived } from '../../store/appEvents';
import { selectActiveTargetId } from '../../store/appStatus.slice';
import { selectIsSignedIn } from '../../store/auth/session.slice';
import { selectHasLocalReminder } from '../../store/sync/meetingSync.selectors';

function shouldShowBanner(state, { template, targetId, params }) {
  if (targetId && targetId === selectActiveTargetId(state)) return false;
  return (
    template !== 'meeting_reminder' || !selectHasLocalReminder(state, { ...params, meetingId: targetId })
  );
}

export function registerBannerListeners(startListening) {
  // A notification can arrive both as a push and on the socket.
  const receivedIds = new Set();

  async function showBanner({ title, body, data }, { extra: { localNotifications }, getState }) {
    if (!selectIsSignedIn(getState()) || receivedIds.has(data.id)) return;

    receivedIds.add(data.id);
    if (shouldShowBanner(getState(), data)) {
      await localNotifications.present({ id: data.id, title, body, data });
    }
  }

  startListening({
    actionCreator: pushReceived,
    effect: ({ payload: push }, listenerApi) => showBanner(push, listenerApi),
  });
  startListening({
    predicate: (action) =>
      socketEventReceived.match(action) && action.payload.event === SOCKET_EVENTS.notificationCreated,
    effect(action, listenerApi) {
      const notification = action.payload.payload;
      const data = pick(notification, PUSH_DATA_FIELDS);
      return showBanner({ title: notification.text, body: notification.preview, data }, listenerApi);
    },
  });
}
