import { api } from './baseApi';
import { dispatchOnSuccess, patchCache } from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { CURSOR_PAGINATION, removePageItem } from './lists';

export const messageApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMessages: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: projectId, pageParam: cursor }) => ({
        url: `/projects/${projectId}/messages`,
        params: { cursor },
      }),
      providesTags: (result, error, projectId) => [{ type: 'Message', id: projectId }],
    }),
    deleteMessage: build.mutation({
      query: ({ messageId }) => ({ method: 'DELETE', url: `/messages/${messageId}` }),
      invalidatesTags: (result, error, { projectId }) => getChangedTags({ resource: 'message', projectId }),
      onQueryStarted: dispatchOnSuccess((result, { messageId, projectId }) =>
        patchCache('listMessages', (draft) => removePageItem(draft, messageId), projectId),
      ),
    }),
  }),
});

export const { useDeleteMessageMutation } = messageApi;
