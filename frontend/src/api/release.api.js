import { api } from './baseApi';
import { getChangedTags } from './changedTags';
import { CURSOR_PAGINATION } from './lists';
import { createInfiniteQueryHook } from './queryHooks';

const CHANGED_TAGS = getChangedTags({ resource: 'release' });

/** A client can read a release's file only through this path, which records the download. */
export function getReleaseFilePath(releaseId, fileName) {
  return `/releases/${releaseId}/files/${encodeURIComponent(fileName)}`;
}

const releaseApi = api.injectEndpoints({
  endpoints: (build) => ({
    listReleases: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: projectId, pageParam: cursor }) => ({
        url: `/projects/${projectId}/releases`,
        params: { cursor },
      }),
      providesTags: ['Release'],
    }),
    listDownloads: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: releaseId, pageParam: cursor }) => ({
        url: `/releases/${releaseId}/downloads`,
        params: { cursor },
      }),
      providesTags: ['Release'],
    }),
    createRelease: build.mutation({
      query: ({ projectId, ...data }) => ({ method: 'POST', url: `/projects/${projectId}/releases`, data }),
      invalidatesTags: CHANGED_TAGS,
    }),
    updateRelease: build.mutation({
      query: ({ releaseId, ...changes }) => ({
        method: 'PATCH',
        url: `/releases/${releaseId}`,
        data: changes,
      }),
      invalidatesTags: CHANGED_TAGS,
    }),
    deleteRelease: build.mutation({
      query: (releaseId) => ({ method: 'DELETE', url: `/releases/${releaseId}` }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const useListReleasesInfiniteQuery = createInfiniteQueryHook(releaseApi.endpoints.listReleases);
export const useListDownloadsInfiniteQuery = createInfiniteQueryHook(releaseApi.endpoints.listDownloads);
export const { useCreateReleaseMutation, useUpdateReleaseMutation, useDeleteReleaseMutation } = releaseApi;
