import { isAnyOf } from '@reduxjs/toolkit';
import { isTemporaryError } from '../../api/apiError';
import { notificationApi, patchNotificationsRead } from '../../api/notification.api';
import { connectionRestored } from '../../store/appEvents';
import { readDequeued, readQueued, selectPendingReadIds } from '../../store/notifications/pendingReads.slice';

const { listNotifications, markNotificationRead } = notificationApi.endpoints;

// A fetched list has the pending notifications as unread, and shows that the server is reachable.
const isFlushTrigger = isAnyOf(readQueued, connectionRestored, listNotifications.matchFulfilled);

function patchPendingReads(action, { dispatch, getState }) {
  for (const id of selectPendingReadIds(getState())) dispatch(patchNotificationsRead({ id }));
}

async function flushPendingReads(action, { dispatch, getState, subscribe, unsubscribe }) {
  unsubscribe();
  let [notificationId] = selectPendingReadIds(getState());
  while (notificationId) {
    const { error } = await dispatch(markNotificationRead.initiate(notificationId, { track: false }));
    if (error && isTemporaryError(error)) break;
    dispatch(readDequeued(notificationId));
    [notificationId] = selectPendingReadIds(getState());
  }
  subscribe();
}

function shouldFlushReads(action, state) {
  return isFlushTrigger(action) && selectPendingReadIds(state).length > 0;
}

export function registerPendingReadListeners(startListening) {
  startListening({ predicate: shouldFlushReads, effect: patchPendingReads });
  startListening({ predicate: shouldFlushReads, effect: flushPendingReads });
}
