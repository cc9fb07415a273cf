import isMatch from 'es-toolkit/compat/isMatch';
import { getPageItems } from '../../api/lists';
import { getUnreadCount, notificationApi } from '../../api/notification.api';
import { selectPanelId, selectUserId } from '../../store/auth/session.slice';
import { readQueued } from '../../store/notifications/pendingReads.slice';

const { listNotifications, markMatchesRead } = notificationApi.endpoints;

export function markNotificationAsRead({ id, read }) {
  return (dispatch, getState) => {
    // A locally scheduled reminder has no record on the server, and so no `id`.
    if (!id || read) return;
    dispatch(
      readQueued({
        notificationId: id,
        userId: selectUserId(getState()),
        panelId: selectPanelId(getState()),
      }),
    );
  };
}

export function markMatchesAsRead(conditions) {
  return (dispatch, getState) => {
    const { data } = listNotifications.select()(getState());
    const otherUnreadItems = getPageItems(data).filter((item) => !item.read && !isMatch(item, conditions));
    const mayHaveUnread = data === undefined || getUnreadCount(data) > otherUnreadItems.length;
    if (mayHaveUnread) dispatch(markMatchesRead.initiate(conditions, { track: false }));
  };
}
