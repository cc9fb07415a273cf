import { api } from './baseApi';
import { patchCache, patchOptimistically } from './cacheUpdates';
import { getChangedTags, getNotificationTag } from './changedTags';
import { CURSOR_PAGINATION, getPageItems } from './lists';

const CHANGED_TAGS = getChangedTags({ resource: 'notification' });

export function getUnreadCount(data) {
  return data?.pages[0].unreadCount ?? 0;
}

function listProvidedTags(data) {
  return ['Notification', ...getPageItems(data).map(({ targetId }) => getNotificationTag(targetId))];
}

function markMatchesRead({ pages }, isMatch) {
  const matches = pages.flatMap((page) => page.items).filter((item) => !item.read && isMatch(item));
  for (const notification of matches) notification.read = true;
  pages[0].unreadCount = Math.max(pages[0].unreadCount - matches.length, 0);
}

export const notificationApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam: cursor }) => ({ url: '/notifications', params: { cursor } }),
      providesTags: listProvidedTags,
    }),
    markNotificationRead: build.mutation({
      query: (notificationId) => ({
        method: 'PATCH',
        url: `/notifications/${notificationId}`,
        data: { read: true },
      }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: patchOptimistically((notificationId) =>
        patchCache('listNotifications', (draft) => markMatchesRead(draft, ({ id }) => id === notificationId)),
      ),
    }),
    markTargetRead: build.mutation({
      query: (targetId) => ({ method: 'POST', url: '/notifications/read-all', data: { targetId } }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: patchOptimistically((targetId) =>
        patchCache('listNotifications', (draft) =>
          markMatchesRead(draft, (item) => item.targetId === targetId),
        ),
      ),
    }),
    markAllRead: build.mutation({
      query: () => ({ method: 'POST', url: '/notifications/read-all', data: {} }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: patchOptimistically(() =>
        patchCache('listNotifications', (draft) => {
          markMatchesRead(draft, () => true);
          // `unreadCount` also covers the pages that are not loaded.
          draft.pages[0].unreadCount = 0;
        }),
      ),
    }),
  }),
});

export const { useListNotificationsInfiniteQuery, useMarkAllReadMutation } = notificationApi;
