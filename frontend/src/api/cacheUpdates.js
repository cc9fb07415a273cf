import { createNextState, original } from '@reduxjs/toolkit';
import { meetingsChanged } from '../store/appEvents';
import { api } from './baseApi';

/** Lists the `data` of every cached entry of an endpoint. */
export function listCachedData(state, endpointName) {
  return api.util
    .selectCachedArgsForQuery(state, endpointName)
    .map((queryArgument) => api.endpoints[endpointName].select(queryArgument)(state).data)
    .filter((data) => data !== undefined);
}

/** Applies `recipe(draft)` to every cached entry of an endpoint, and returns the patches. */
export function patchEndpointData(endpointName, recipe) {
  return (dispatch, getState) =>
    api.util
      .selectCachedArgsForQuery(getState(), endpointName)
      .map((queryArgument) => dispatch(api.util.updateQueryData(endpointName, queryArgument, recipe)));
}

/**
 * Applies a `recipe` that inserts or removes list items. A plain `updateQueryData` clones every item
 * whose index shifts, which would render all their rows again.
 */
export function spliceListData(endpointName, queryArgument, recipe) {
  return api.util.updateQueryData(endpointName, queryArgument, (draft) =>
    createNextState(original(draft), recipe),
  );
}

/** Reverts the optimistic `patches` if the mutation fails. */
export function undoOnFailure(queryFulfilled, patches) {
  queryFulfilled.catch(() => patches.forEach((patch) => patch.undo()));
}

/** Builds an `onQueryStarted` that dispatches `createAction(result, argument)` after a success. */
export function dispatchOnSuccess(createAction) {
  return async (argument, { dispatch, queryFulfilled }) => {
    const response = await queryFulfilled.catch(() => null);
    if (response) dispatch(createAction(response.data, argument));
  };
}

/** `onQueryStarted` of a mutation that affects the device calendar or the local reminders. */
export const announceMeetingChange = dispatchOnSuccess(() => meetingsChanged());

/** Caches `record` as the result of an endpoint that takes the record's id. */
export function cacheRecord(endpointName, record) {
  return api.util.upsertQueryEntries([{ endpointName, arg: record.id, value: record }]);
}
