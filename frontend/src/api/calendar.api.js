import { api } from './baseApi';
import { getResponseItems } from './lists';
import { createQueryHook } from './queryHooks';

const calendarApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCalendarItems: build.query({
      query: (range) => ({ url: '/calendar', params: range }),
      transformResponse: getResponseItems,
      providesTags: ['Calendar'],
    }),
  }),
});

export const useListCalendarItemsQuery = createQueryHook(calendarApi.endpoints.listCalendarItems);
export const useCalendarQueryState = calendarApi.endpoints.listCalendarItems.useQueryState;

export function selectCalendarItems(state, range) {
  return calendarApi.endpoints.listCalendarItems.select(range)(state).data;
}

/** Refetches every subscribed range, and resolves when the requests have settled. */
export function refetchCalendar() {
  return (dispatch) => {
    dispatch(api.util.invalidateTags(['Calendar']));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
