import { getUnreadCount, useListNotificationsInfiniteQuery } from '../../api/notification.api';

function selectUnreadCount({ data }) {
  return { unreadCount: getUnreadCount(data) };
}

export function useUnreadCount() {
  // `useActiveTarget` reads this list on the screens above the tabs too.
  return useListNotificationsInfiniteQuery(undefined, { selectFromResult: selectUnreadCount, isShown: true })
    .unreadCount;
}
