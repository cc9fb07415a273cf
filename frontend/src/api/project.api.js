import { api } from './baseApi';
import { cacheRecord, dispatchOnSuccess, listCachedData } from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { getResponseItems } from './lists';
import { createQueryHook } from './queryHooks';

const CHANGED_TAGS = getChangedTags({ resource: 'project' });
const cacheSavedProject = dispatchOnSuccess((project) => cacheRecord('getProject', project));

export function findListedProject(state, projectId) {
  return listCachedData(state, 'listProjects')
    .flat()
    .find(({ id }) => id === projectId);
}

const projectApi = api.injectEndpoints({
  endpoints: (build) => ({
    listProjects: build.query({
      query: (filters) => ({ url: '/projects', params: filters }),
      transformResponse: getResponseItems,
      providesTags: ['Project'],
    }),
    getProject: build.query({
      query: (projectId) => ({ url: `/projects/${projectId}` }),
      providesTags: ['Project'],
    }),
    createProject: build.mutation({
      query: (data) => ({ method: 'POST', url: '/projects', data }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: cacheSavedProject,
    }),
    updateProject: build.mutation({
      query: ({ projectId, ...changes }) => ({
        method: 'PATCH',
        url: `/projects/${projectId}`,
        data: changes,
      }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: cacheSavedProject,
    }),
    setProjectMuted: build.mutation({
      query: ({ projectId, isMuted }) => ({
        method: 'PATCH',
        url: `/projects/${projectId}/notification-settings`,
        data: { isMuted },
      }),
      invalidatesTags: ['Project'],
      onQueryStarted: cacheSavedProject,
    }),
    deleteProject: build.mutation({
      query: ({ projectId, confirmName }) => ({
        method: 'DELETE',
        url: `/projects/${projectId}`,
        params: { confirmName },
      }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const useListProjectsQuery = createQueryHook(projectApi.endpoints.listProjects);
export const useGetProjectQuery = createQueryHook(projectApi.endpoints.getProject);
export const {
  useCreateProjectMutation,
  useUpdateProjectMutation,
  useSetProjectMutedMutation,
  useDeleteProjectMutation,
} = projectApi;
