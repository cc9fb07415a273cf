import { api } from './baseApi';
import { getChangedTags } from './changedTags';
import { getResponseItems } from './lists';
import { createQueryHook } from './queryHooks';

const CHANGED_TAGS = getChangedTags({ resource: 'invite' });

const inviteApi = api.injectEndpoints({
  endpoints: (build) => ({
    listInvites: build.query({
      query: () => ({ url: '/invites' }),
      transformResponse: getResponseItems,
      providesTags: ['Invite'],
    }),
    createInvite: build.mutation({
      query: (data) => ({ method: 'POST', url: '/invites', data }),
      invalidatesTags: CHANGED_TAGS,
    }),
    resendInvite: build.mutation({
      query: ({ inviteId, ...data }) => ({ method: 'POST', url: `/invites/${inviteId}/resend`, data }),
      invalidatesTags: CHANGED_TAGS,
    }),
    revokeInvite: build.mutation({
      query: (inviteId) => ({ method: 'DELETE', url: `/invites/${inviteId}` }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const useListInvitesQuery = createQueryHook(inviteApi.endpoints.listInvites);
export const { useCreateInviteMutation, useResendInviteMutation, useRevokeInviteMutation } = inviteApi;
