import { remove } from 'es-toolkit';
import { api } from './baseApi';
import { patchCache, patchOptimistically } from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { getResponseItems } from './lists';
import { createQueryHook } from './queryHooks';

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
    renameWorkspace: build.mutation({
      query: ({ workspaceId, name }) => ({
        method: 'PATCH',
        url: `/workspaces/${workspaceId}`,
        data: { name },
      }),
      invalidatesTags: CHANGED_TAGS,
    }),
    moveWorkspace: build.mutation({
      query: ({ workspaceId, order }) => ({
        method: 'PATCH',
        url: `/workspaces/${workspaceId}`,
        data: { order },
      }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: patchOptimistically(({ workspaceId, order }) =>
        patchCache('listWorkspaces', (workspaces) => {
          const movedWorkspaces = remove(workspaces, ({ id }) => id === workspaceId);
          workspaces.splice(order, 0, ...movedWorkspaces);
        }),
      ),
    }),
    deleteWorkspace: build.mutation({
      query: (workspaceId) => ({ method: 'DELETE', url: `/workspaces/${workspaceId}` }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const useListWorkspacesQuery = createQueryHook(workspaceApi.endpoints.listWorkspaces);
export const {
  useCreateWorkspaceMutation,
  useRenameWorkspaceMutation,
  useMoveWorkspaceMutation,
  useDeleteWorkspaceMutation,
} = workspaceApi;
