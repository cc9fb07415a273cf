import { api } from './baseApi';

export const { useGetTicketCountsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getTicketCounts: build.query({
      query: () => ({ url: '/tickets/counts' }),
      providesTags: ['TicketList'],
    }),
  }),
});
