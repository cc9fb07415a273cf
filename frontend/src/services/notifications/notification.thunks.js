import { getPageItems } from '../../api/lists';
import { getUnreadCount, notificationApi } from '../../api/notification.api';
import { selectPanelId } from '../../store/auth/session.slice';
import { switchPanel } from '../auth/session.thunks';

const { listNotifications, markNotificationRead, markTargetRead } = notificationApi.endpoints;

export function markNotificationAsRead({ id, read }) {
  return (dispatch) => {
    // A locally scheduled reminder has no record on the server, and so no `id`.
    if (id && !read) dispatch(markNotificationRead.initiate(id, { track: false }));
  };
}

export function markTargetAsRead(targetId) {
  return (dispatch, getState) => {
    const { data } = listNotifications.select()(getState());
    const otherUnreadItems = getPageItems(data).filter((item) => !item.read && item.targetId !== targetId);
    const mayHaveUnread = data === undefined || getUnreadCount(data) > otherUnreadItems.length;
    if (mayHaveUnread) dispatch(markTargetRead.initiate(targetId, { track: false }));
  };
}

/** Switches to the panel of a tapped system notification if it is another one, and marks it read. */
export function handleNotificationTap(notification) {
  return async (dispatch, getState) => {
    if (notification.panelId !== selectPanelId(getState())) await dispatch(switchPanel(notification.panelId));
    dispatch(markNotificationAsRead(notification));
  };
}
