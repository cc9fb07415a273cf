import { api } from './baseApi';
import { getChangedTags } from './changedTags';
import { getResponseItems } from './lists';

const CHANGED_TAGS = getChangedTags({ resource: 'workspace' });

const workspaceApi = api.injectEndpoints({
  endpoints: (build) => ({
    listWorkspaces: build.query({
      query: () => ({ url: '/workspaces' }),
      transformResponse: getResponseItems,
      providesTags: ['Workspace'],
    }),
    createWorkspace: build.mutation({
      query: (data) => ({ method: 'POST', url: '/workspaces', data }),
      invalidatesTags: CHANGED_TAGS,
    }),
    updateWorkspace: build.mutation({
      query: ({ workspaceId, ...changes }) => ({
        method: 'PATCH',
        url: `/workspaces/${workspaceId}`,
        data: changes,
      }),
      invalidatesTags: CHANGED_TAGS,
    }),
    deleteWorkspace: build.mutation({
      query: (workspaceId) => ({ method: 'DELETE', url: `/workspaces/${workspaceId}` }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const {
  useListWorkspacesQuery,
  useCreateWorkspaceMutation,
  useUpdateWorkspaceMutation,
  useDeleteWorkspaceMutation,
} = workspaceApi;
