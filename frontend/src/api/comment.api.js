import { api } from './baseApi';
import { dispatchOnSuccess, patchCache } from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { CURSOR_PAGINATION, removePageItem, updatePageItem } from './lists';

function getInvalidatedTags(result, error, { ticketId }) {
  return getChangedTags({ resource: 'comment', ticketId });
}

export const commentApi = api.injectEndpoints({
  endpoints: (build) => ({
    listComments: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: ticketId, pageParam: cursor }) => ({
        url: `/tickets/${ticketId}/comments`,
        params: { cursor },
      }),
      providesTags: (result, error, ticketId) => [{ type: 'Comment', id: ticketId }],
    }),
    updateComment: build.mutation({
      query: ({ commentId, ticketId, ...changes }) => ({
        method: 'PATCH',
        url: `/comments/${commentId}`,
        data: changes,
      }),
      invalidatesTags: getInvalidatedTags,
      onQueryStarted: dispatchOnSuccess((comment, { commentId, ticketId }) =>
        patchCache('listComments', (draft) => updatePageItem(draft, commentId, comment), ticketId),
      ),
    }),
    deleteComment: build.mutation({
      query: ({ commentId }) => ({ method: 'DELETE', url: `/comments/${commentId}` }),
      invalidatesTags: getInvalidatedTags,
      onQueryStarted: dispatchOnSuccess((result, { commentId, ticketId }) =>
        patchCache('listComments', (draft) => removePageItem(draft, commentId), ticketId),
      ),
    }),
  }),
});

export const { useUpdateCommentMutation, useDeleteCommentMutation } = commentApi;
