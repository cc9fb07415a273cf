import { api } from './baseApi';
import { dispatchMeetingsChanged } from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { getResponseItems } from './lists';
import { createQueryHook } from './queryHooks';

const CHANGED_TAGS = getChangedTags({ resource: 'proposal' });

// A proposal embeds its meeting, its ticket and the reader's conflicts, all of which invalidate `Meeting`.
const proposalApi = api.injectEndpoints({
  endpoints: (build) => ({
    listProposals: build.query({
      query: () => ({ url: '/meeting-proposals' }),
      transformResponse: getResponseItems,
      providesTags: ['Meeting'],
    }),
    getProposal: build.query({
      query: (proposalId) => ({ url: `/meeting-proposals/${proposalId}` }),
      providesTags: ['Meeting'],
    }),
    createProposal: build.mutation({
      query: (data) => ({ method: 'POST', url: '/meeting-proposals', data }),
      invalidatesTags: CHANGED_TAGS,
    }),
    acceptProposal: build.mutation({
      query: ({ proposalId, ...data }) => ({
        method: 'POST',
        url: `/meeting-proposals/${proposalId}/accept`,
        data,
      }),
      invalidatesTags: [...CHANGED_TAGS, ...getChangedTags({ resource: 'meeting' })],
      onQueryStarted: dispatchMeetingsChanged,
    }),
    dismissProposal: build.mutation({
      query: (proposalId) => ({ method: 'DELETE', url: `/meeting-proposals/${proposalId}` }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const useListProposalsQuery = createQueryHook(proposalApi.endpoints.listProposals);
export const useGetProposalQuery = createQueryHook(proposalApi.endpoints.getProposal);
export const { useCreateProposalMutation, useAcceptProposalMutation, useDismissProposalMutation } =
  proposalApi;
