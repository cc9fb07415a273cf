import { api } from './baseApi';
import { getResponseItems } from './lists';

const calendarApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCalendarItems: build.query({
      query: (range) => ({ url: '/calendar', params: range }),
      transformResponse: getResponseItems,
      providesTags: ['Calendar'],
    }),
  }),
});

export const { useListCalendarItemsQuery } = calendarApi;
