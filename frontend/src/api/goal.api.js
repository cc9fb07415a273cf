import { api } from './baseApi';
import { patchCache, patchOptimistically } from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { getResponseItems } from './lists';
import { createQueryHook } from './queryHooks';

const CHANGED_TAGS = getChangedTags({ resource: 'goal' });

const goalApi = api.injectEndpoints({
  endpoints: (build) => ({
    listGoals: build.query({
      query: (projectId) => ({ url: `/projects/${projectId}/goals` }),
      transformResponse: getResponseItems,
      providesTags: ['Goal'],
    }),
    createGoal: build.mutation({
      query: ({ projectId, ...data }) => ({ method: 'POST', url: `/projects/${projectId}/goals`, data }),
      invalidatesTags: CHANGED_TAGS,
    }),
    updateGoal: build.mutation({
      query: ({ goalId, ...changes }) => ({ method: 'PATCH', url: `/goals/${goalId}`, data: changes }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: patchOptimistically(({ goalId, expectedValues, ...changes }) =>
        patchCache('listGoals', (goals) => {
          const goal = goals.find(({ id }) => id === goalId);
          if (goal) Object.assign(goal, changes);
        }),
      ),
    }),
    deleteGoal: build.mutation({
      query: (goalId) => ({ method: 'DELETE', url: `/goals/${goalId}` }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const useListGoalsQuery = createQueryHook(goalApi.endpoints.listGoals);
export const { useCreateGoalMutation, useUpdateGoalMutation, useDeleteGoalMutation } = goalApi;
