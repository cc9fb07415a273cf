import { getUnreadCount, useListNotificationsInfiniteQuery } from '../../api/notification.api';

function selectUnreadCount({ data }) {
  return { unreadCount: getUnreadCount(data) };
}

export function useUnreadCount() {
  return useListNotificationsInfiniteQuery(undefined, { selectFromResult: selectUnreadCount }).unreadCount;
}
