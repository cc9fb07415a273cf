import { api } from './baseApi';
import { getChangedTags } from './changedTags';
import { createQueryHook } from './queryHooks';

const panelApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPanel: build.query({
      query: () => ({ url: '/panel' }),
      providesTags: ['Panel'],
    }),
    updatePanel: build.mutation({
      query: (changes) => ({ method: 'PATCH', url: '/panel', data: changes }),
      invalidatesTags: getChangedTags({ resource: 'panel' }),
    }),
  }),
});

export const useGetPanelQuery = createQueryHook(panelApi.endpoints.getPanel);
export const { useUpdatePanelMutation } = panelApi;
