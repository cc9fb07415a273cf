import { api } from './baseApi';
import { getNotificationTag } from './changedTags';
import { getResponseItems } from './lists';

export const unreadTargetApi = api.injectEndpoints({
  endpoints: (build) => ({
    listUnreadTargets: build.query({
      query: () => ({ url: '/notifications/unread-targets' }),
      transformResponse: getResponseItems,
      providesTags: (targets = []) => [
        'Notification',
        ...targets.map(({ targetId }) => getNotificationTag(targetId)),
      ],
    }),
  }),
});

export const { useListUnreadTargetsQuery } = unreadTargetApi;
