import { mapValues, pickBy, takeWhile } from 'es-toolkit';
import { api } from './baseApi';
import {
  cacheRecord,
  dispatchOnSuccess,
  listCachedData,
  patchCache,
  patchOptimistically,
} from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { CURSOR_PAGINATION, getPageItems, getResponseItems, removePageItem, updatePageItem } from './lists';
import { createInfiniteQueryHook, createQueryHook } from './queryHooks';

/** Joins array values with commas, and omits filters that are empty or false. */
function serializeFilters(filters = {}) {
  const parameters = mapValues(filters, (value) => (Array.isArray(value) ? value.join(',') : value));
  return pickBy(parameters, Boolean);
}

function getTicketTags(result, error, ticketId) {
  return [{ type: 'Ticket', id: ticketId }];
}

export function findListedTicket(state, ticketId) {
  return listCachedData(state, 'listTickets')
    .flatMap((data) => getPageItems(data))
    .find(({ id }) => id === ticketId);
}

/** Assigns `changes` to every cached copy of a ticket, and returns the patches. */
export function patchCachedTicket(ticketId, changes) {
  return (dispatch) => [
    ...dispatch(patchCache('getTicket', (ticket) => Object.assign(ticket, changes), ticketId)),
    ...dispatch(patchCache('listTickets', (draft) => updatePageItem(draft, ticketId, changes))),
  ];
}

const patchTicketOptimistically = patchOptimistically(({ ticketId, expectedValues, ...changes }) =>
  patchCachedTicket(ticketId, changes),
);

/**
 * Waits for the ticket's PATCHes that started before `request`. A PATCH expects the values of the previous one,
 * and a GET would replace them with older ones.
 */
function waitForEarlierUpdates(request) {
  const isTicketUpdate = ({ arg }) =>
    arg.endpointName === 'updateTicket' && arg.originalArgs.ticketId === request.ticketId;

  return (dispatch) => {
    const runningMutations = dispatch(api.util.getRunningMutationsThunk());
    const earlierMutations = takeWhile(runningMutations, ({ arg }) => arg.originalArgs !== request);
    return Promise.all(earlierMutations.filter(isTicketUpdate));
  };
}

const ticketApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTickets: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: filters, pageParam: cursor }) => ({
        url: '/tickets',
        params: { ...serializeFilters(filters), cursor },
      }),
      // Arguments that make the same request share one cache entry, so a new filter keeps stored lists readable.
      serializeQueryArgs: ({ queryArgs: filters }) => serializeFilters(filters),
      providesTags: ['TicketList'],
    }),
    getTicketCounts: build.query({
      query: () => ({ url: '/tickets/counts' }),
      providesTags: ['TicketList'],
    }),
    getTicket: build.query({
      async queryFn(ticketId, { dispatch }, extraOptions, baseQuery) {
        await dispatch(waitForEarlierUpdates({ ticketId }));
        return baseQuery({ url: `/tickets/${ticketId}` });
      },
      providesTags: getTicketTags,
    }),
    listStatusChanges: build.query({
      query: (ticketId) => ({ url: `/tickets/${ticketId}/status-changes` }),
      transformResponse: getResponseItems,
      providesTags: getTicketTags,
    }),
    listFieldChanges: build.query({
      query: (ticketId) => ({ url: `/tickets/${ticketId}/field-changes` }),
      transformResponse: getResponseItems,
      providesTags: getTicketTags,
    }),
    createTicket: build.mutation({
      query: (data) => ({ method: 'POST', url: '/tickets', data }),
      invalidatesTags: (ticket, error, { projectId, messageId }) => [
        ...getChangedTags({ resource: 'ticket' }),
        ...(messageId ? getChangedTags({ resource: 'message', projectId }) : []),
      ],
      onQueryStarted: dispatchOnSuccess((ticket) => cacheRecord('getTicket', ticket)),
    }),
    updateTicket: build.mutation({
      // `assignee` is the person of `assigneeId`, for the optimistic update only.
      async queryFn(request, { dispatch }, extraOptions, baseQuery) {
        const { ticketId, assignee, ...changes } = request;
        await dispatch(waitForEarlierUpdates(request));
        return baseQuery({ method: 'PATCH', url: `/tickets/${ticketId}`, data: changes });
      },
      invalidatesTags: (ticket, error, { ticketId }) => getChangedTags({ resource: 'ticket', id: ticketId }),
      onQueryStarted(request, lifecycleApi) {
        const patchTicket = () => patchTicketOptimistically(request, lifecycleApi);
        patchTicket();
        // A GET in flight predates this change, and its response replaces the patched ticket.
        lifecycleApi
          .dispatch(api.util.getRunningQueryThunk('getTicket', request.ticketId))
          ?.then(patchTicket);
      },
    }),
    deleteTicket: build.mutation({
      query: (ticketId) => ({ method: 'DELETE', url: `/tickets/${ticketId}` }),
      invalidatesTags: (result, error, ticketId) => getChangedTags({ resource: 'ticket', id: ticketId }),
      onQueryStarted: dispatchOnSuccess((result, ticketId) =>
        patchCache('listTickets', (draft) => removePageItem(draft, ticketId)),
      ),
    }),
  }),
});

export function prefetchTicketList(filters) {
  return ticketApi.endpoints.listTickets.initiate(filters, { subscribe: false, forceRefetch: true });
}

export const isTicketCreatedAction = ticketApi.endpoints.createTicket.matchFulfilled;

export const useListTicketsInfiniteQuery = createInfiniteQueryHook(ticketApi.endpoints.listTickets);
export const useGetTicketCountsQuery = createQueryHook(ticketApi.endpoints.getTicketCounts);
export const useGetTicketQuery = createQueryHook(ticketApi.endpoints.getTicket);
export const useListStatusChangesQuery = createQueryHook(ticketApi.endpoints.listStatusChanges);
export const useListFieldChangesQuery = createQueryHook(ticketApi.endpoints.listFieldChanges);
export const { useCreateTicketMutation, useUpdateTicketMutation, useDeleteTicketMutation } = ticketApi;
