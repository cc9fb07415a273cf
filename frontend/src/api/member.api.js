import { api } from './baseApi';
import { getChangedTags } from './changedTags';
import { getResponseItems } from './lists';
import { createQueryHook } from './queryHooks';

const CHANGED_TAGS = getChangedTags({ resource: 'member' });

const memberApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMembers: build.query({
      query: (filters) => ({ url: '/members', params: filters }),
      transformResponse: getResponseItems,
      providesTags: ['Member'],
    }),
    updateMember: build.mutation({
      query: ({ userId, ...changes }) => ({ method: 'PATCH', url: `/members/${userId}`, data: changes }),
      invalidatesTags: CHANGED_TAGS,
    }),
    removeMember: build.mutation({
      query: ({ userId, successorId }) => ({
        method: 'DELETE',
        url: `/members/${userId}`,
        params: { successorId },
      }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const useListMembersQuery = createQueryHook(memberApi.endpoints.listMembers);
export const { useUpdateMemberMutation, useRemoveMemberMutation } = memberApi;
