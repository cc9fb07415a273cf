import { api } from './baseApi';
import { dispatchOnSuccess, spliceListData } from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { CURSOR_PAGINATION, findPageItem, removePageItem } from './lists';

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
        api.util.updateQueryData('listComments', ticketId, (draft) => {
          const cachedComment = findPageItem(draft, commentId);
          if (cachedComment) Object.assign(cachedComment, comment);
        }),
      ),
    }),
    deleteComment: build.mutation({
      query: ({ commentId }) => ({ method: 'DELETE', url: `/comments/${commentId}` }),
      invalidatesTags: getInvalidatedTags,
      onQueryStarted: dispatchOnSuccess((result, { commentId, ticketId }) =>
        spliceListData('listComments', ticketId, (draft) => removePageItem(draft, commentId)),
      ),
    }),
  }),
});

export const { useUpdateCommentMutation, useDeleteCommentMutation } = commentApi;
