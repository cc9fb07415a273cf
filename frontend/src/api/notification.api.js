import { api } from './baseApi';
import { undoOnFailure } from './cacheUpdates';
import { getChangedTags, getNotificationTag } from './changedTags';
import { CURSOR_PAGINATION } from './lists';

const CHANGED_TAGS = getChangedTags({ resource: 'notification' });

export function getUnreadCount(data) {
  return data?.pages[0].unreadCount ?? 0;
}

function listProvidedTags(data) {
  const notifications = data?.pages.flatMap((page) => page.items) ?? [];
  return ['Notification', ...notifications.map(({ targetId }) => getNotificationTag(targetId))];
}

function markMatchesRead({ pages }, isMatch) {
  const matches = pages.flatMap((page) => page.items).filter((item) => !item.read && isMatch(item));
  for (const notification of matches) notification.read = true;
  pages[0].unreadCount = Math.max(pages[0].unreadCount - matches.length, 0);
}

/** Builds an `onQueryStarted` that applies `recipe(draft, argument)` to the list and undoes it on failure. */
function updateListOptimistically(recipe) {
  return (argument, { dispatch, queryFulfilled }) => {
    const patch = dispatch(
      api.util.updateQueryData('listNotifications', undefined, (draft) => recipe(draft, argument)),
    );
    undoOnFailure(queryFulfilled, [patch]);
  };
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
      onQueryStarted: updateListOptimistically((draft, notificationId) => {
        markMatchesRead(draft, (notification) => notification.id === notificationId);
      }),
    }),
    markTargetRead: build.mutation({
      query: (targetId) => ({ method: 'POST', url: '/notifications/read-all', data: { targetId } }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: updateListOptimistically((draft, targetId) => {
        markMatchesRead(draft, (notification) => notification.targetId === targetId);
      }),
    }),
    markAllRead: build.mutation({
      query: () => ({ method: 'POST', url: '/notifications/read-all', data: {} }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: updateListOptimistically((draft) => {
        markMatchesRead(draft, () => true);
        // `unreadCount` also covers the pages that are not loaded.
        draft.pages[0].unreadCount = 0;
      }),
    }),
  }),
});

export const { useListNotificationsInfiniteQuery, useMarkAllReadMutation } = notificationApi;
