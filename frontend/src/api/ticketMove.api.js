import { api } from './baseApi';
import { cacheRecord, dispatchOnSuccess } from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { createQueryHook } from './queryHooks';

const ticketMoveApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMovePreview: build.query({
      query: ({ ticketId, projectId }) => ({
        url: `/tickets/${ticketId}/move-preview`,
        params: { projectId },
      }),
      providesTags: (preview, error, { ticketId }) => [{ type: 'Ticket', id: ticketId }],
    }),
    moveTicket: build.mutation({
      query: ({ ticketId, ...data }) => ({ method: 'PATCH', url: `/tickets/${ticketId}`, data }),
      invalidatesTags: (ticket, error, { ticketId }) => getChangedTags({ resource: 'ticket', id: ticketId }),
      onQueryStarted: dispatchOnSuccess((ticket) => cacheRecord('getTicket', ticket)),
    }),
  }),
});

export const useGetMovePreviewQuery = createQueryHook(ticketMoveApi.endpoints.getMovePreview);
export const { useMoveTicketMutation } = ticketMoveApi;
