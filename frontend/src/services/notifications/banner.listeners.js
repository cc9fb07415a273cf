import { SOCKET_EVENTS } from '@kwitek/common';
import { getPageItems } from '../../api/lists';
import { notificationApi } from '../../api/notification.api';
import { pushReceived, socketEventReceived } from '../../store/appEvents';
import { selectActiveTargetId, selectIsForeground } from '../../store/appStatus.slice';
import { selectIsSignedIn } from '../../store/auth/session.slice';
import { notificationsShown } from '../../store/notifications/alerts.slice';
import { buildReminderId } from '../../utils/sync/reminderId';
import { claimServerReminder } from '../sync/meetingSync.thunks';
import { buildAlert } from './alert.thunks';

/** Resolves to whether the notification gets a banner. */
async function claimBanner({ template, targetId, params }, { dispatch, getState }) {
  if (targetId && targetId === selectActiveTargetId(getState())) return false;
  if (template !== 'meeting_reminder') return true;
  return dispatch(claimServerReminder(buildReminderId(targetId, params.startAt, params.reminderMinutes)));
}

export function registerBannerListeners(startListening) {
  // A notification can arrive both as a push and on the socket.
  const receivedIds = new Set();

  async function showBanner({ title, body, data }, { dispatch, extra: { localNotifications }, getState }) {
    if (!selectIsSignedIn(getState()) || receivedIds.has(data.id)) return;

    receivedIds.add(data.id);
    dispatch(notificationsShown([data.id]));
    if (await claimBanner(data, { dispatch, getState })) {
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
    effect: (action, listenerApi) => showBanner(buildAlert(action.payload.payload), listenerApi),
  });
  startListening({
    // iOS also mounts the screens in a background launch, where nobody sees the list.
    predicate: (action, state) =>
      notificationApi.endpoints.listNotifications.matchFulfilled(action) && selectIsForeground(state),
    effect({ payload }, { dispatch }) {
      const unreadItems = getPageItems(payload).filter(({ read }) => !read);
      dispatch(notificationsShown(unreadItems.map(({ id }) => id)));
    },
  });
}
