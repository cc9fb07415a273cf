import { api } from './baseApi';
import { undoOnFailure } from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { CURSOR_PAGINATION } from './lists';

const CHANGED_TAGS = getChangedTags({ resource: 'notification' });

export function getUnreadCount(data) {
  return data?.pages[0].unreadCount ?? 0;
}

function markCachedRead(isMatch, { isEveryNotification = false } = {}) {
  return api.util.updateQueryData('listNotifications', undefined, ({ pages }) => {
    const matches = pages.flatMap((page) => page.items).filter((item) => !item.read && isMatch(item));
    for (const notification of matches) notification.read = true;
    // `unreadCount` also covers the pages that are not loaded.
    pages[0].unreadCount = isEveryNotification ? 0 : Math.max(pages[0].unreadCount - matches.length, 0);
  });
}

export const notificationApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam: cursor }) => ({ url: '/notifications', params: { cursor } }),
      providesTags: ['Notification'],
    }),
    markNotificationRead: build.mutation({
      query: (notificationId) => ({
        method: 'PATCH',
        url: `/notifications/${notificationId}`,
        data: { read: true },
      }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted(notificationId, { dispatch, queryFulfilled }) {
        undoOnFailure(queryFulfilled, [dispatch(markCachedRead(({ id }) => id === notificationId))]);
      },
    }),
    markTargetRead: build.mutation({
      query: (targetId) => ({ method: 'POST', url: '/notifications/read-all', data: { targetId } }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted(targetId, { dispatch, queryFulfilled }) {
        undoOnFailure(queryFulfilled, [dispatch(markCachedRead((item) => item.targetId === targetId))]);
      },
    }),
    markAllRead: build.mutation({
      query: () => ({ method: 'POST', url: '/notifications/read-all', data: {} }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted(argument, { dispatch, queryFulfilled }) {
        undoOnFailure(queryFulfilled, [dispatch(markCachedRead(() => true, { isEveryNotification: true }))]);
      },
    }),
  }),
});

export const { useListNotificationsInfiniteQuery, useMarkAllReadMutation } = notificationApi;
