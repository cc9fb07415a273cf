import isMatch from 'es-toolkit/compat/isMatch';
import { api } from './baseApi';
import { patchCache, patchOptimistically } from './cacheUpdates';
import { getChangedTags, getNotificationTag } from './changedTags';
import { CURSOR_PAGINATION, getPageItems, getResponseItems } from './lists';
import { createInfiniteQueryHook, createQueryHook } from './queryHooks';

const CHANGED_TAGS = getChangedTags({ resource: 'notification' });

export function getUnreadCount(data) {
  return data?.pages[0].unreadCount ?? 0;
}

function listProvidedTags(items = []) {
  return ['Notification', ...items.map(({ targetId }) => getNotificationTag(targetId))];
}

function setReadFlags({ pages }, conditions) {
  const matches = pages
    .flatMap((page) => page.items)
    .filter((item) => !item.read && isMatch(item, conditions));
  for (const notification of matches) notification.read = true;
  pages[0].unreadCount = Math.max(pages[0].unreadCount - matches.length, 0);
}

/** Marks the cached notifications that have the fields of `conditions` as read. */
export function patchNotificationsRead(conditions) {
  return patchCache('listNotifications', (draft) => setReadFlags(draft, conditions));
}

export const notificationApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam: cursor }) => ({ url: '/notifications', params: { cursor } }),
      providesTags: (data) => listProvidedTags(getPageItems(data)),
    }),
    listUnreadTargets: build.query({
      query: () => ({ url: '/notifications/unread-targets' }),
      transformResponse: getResponseItems,
      providesTags: listProvidedTags,
    }),
    markNotificationRead: build.mutation({
      query: (notificationId) => ({
        method: 'PATCH',
        url: `/notifications/${notificationId}`,
        data: { read: true },
      }),
      // A refetch retries a failed request, so invalidating on a failure would loop.
      invalidatesTags: (notification) => (notification ? CHANGED_TAGS : []),
    }),
    markMatchesRead: build.mutation({
      query: (conditions) => ({ method: 'POST', url: '/notifications/read-all', data: conditions }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: patchOptimistically(patchNotificationsRead),
    }),
    markAllRead: build.mutation({
      query: () => ({ method: 'POST', url: '/notifications/read-all', data: {} }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: patchOptimistically(() =>
        patchCache('listNotifications', (draft) => {
          setReadFlags(draft, {});
          // `unreadCount` also covers the pages that are not loaded.
          draft.pages[0].unreadCount = 0;
        }),
      ),
    }),
  }),
});

export const useListNotificationsInfiniteQuery = createInfiniteQueryHook(
  notificationApi.endpoints.listNotifications,
);
export const useListUnreadTargetsQuery = createQueryHook(notificationApi.endpoints.listUnreadTargets);
export const { useMarkAllReadMutation } = notificationApi;
