import { getUnreadCount, notificationApi } from '../api/notification.api';

const { listNotifications, markNotificationRead, markTargetRead } = notificationApi.endpoints;

export function readNotification({ id, read }) {
  return (dispatch) => {
    // A locally scheduled reminder has no record on the server, and so no `id`.
    if (id && !read) dispatch(markNotificationRead.initiate(id, { track: false }));
  };
}

export function readTargetNotifications(targetId) {
  return (dispatch, getState) => {
    const { data } = listNotifications.select()(getState());
    const mayHaveUnread = data === undefined || getUnreadCount(data) > 0;
    if (mayHaveUnread) dispatch(markTargetRead.initiate(targetId, { track: false }));
  };
}
