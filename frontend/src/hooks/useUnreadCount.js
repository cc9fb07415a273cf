import { getUnreadCount, useListNotificationsInfiniteQuery } from '../api/notification.api';

function selectUnreadCount({ data, isUninitialized }) {
  // After the cache is cleared, the hook subscribes again only if it renders. `isUninitialized` ensures that.
  return { unreadCount: getUnreadCount(data), isUninitialized };
}

export function useUnreadCount() {
  return useListNotificationsInfiniteQuery(undefined, { selectFromResult: selectUnreadCount }).unreadCount;
}
