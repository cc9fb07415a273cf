import { api } from './baseApi';
import { dispatchOnSuccess, patchCache } from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { getResponseItems } from './lists';
import { createQueryHook } from './queryHooks';

// A refusal invalidates the ticket too, because it means that the cached approvals are stale.
const WRITE_OPTIONS = {
  invalidatesTags: (approval, error, { ticketId }) => getChangedTags({ resource: 'ticket', id: ticketId }),
  onQueryStarted: dispatchOnSuccess((approval) =>
    patchCache(
      'listApprovals',
      (approvals) => [approval, ...approvals.filter(({ id }) => id !== approval.id)],
      approval.ticketId,
    ),
  ),
};

const approvalApi = api.injectEndpoints({
  endpoints: (build) => ({
    listApprovals: build.query({
      query: (ticketId) => ({ url: `/tickets/${ticketId}/approvals` }),
      transformResponse: getResponseItems,
      providesTags: (approvals, error, ticketId) => [{ type: 'Ticket', id: ticketId }],
    }),
    createApproval: build.mutation({
      query: ({ ticketId, ...data }) => ({ method: 'POST', url: `/tickets/${ticketId}/approvals`, data }),
      ...WRITE_OPTIONS,
    }),
    decideApproval: build.mutation({
      query: ({ approvalId, ticketId, ...data }) => ({
        method: 'POST',
        url: `/approvals/${approvalId}/decision`,
        data,
      }),
      ...WRITE_OPTIONS,
    }),
  }),
});

export const useListApprovalsQuery = createQueryHook(approvalApi.endpoints.listApprovals);
export const { useCreateApprovalMutation, useDecideApprovalMutation } = approvalApi;
