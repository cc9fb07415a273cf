import { meetingsChanged } from '../store/appEvents';
import { api } from './baseApi';

/** Lists the `data` of every cached entry of an endpoint. */
export function listCachedData(state, endpointName) {
  return api.util
    .selectCachedArgsForQuery(state, endpointName)
    .map((queryArgument) => api.endpoints[endpointName].select(queryArgument)(state).data)
    .filter((data) => data !== undefined);
}

/**
 * Applies `recipe(draft)` to the cached entry of `queryArgument` or, if that is omitted, to every cached
 * entry of the endpoint. Dispatching it returns the patches, each of which has an `undo` method.
 */
export function patchCache(endpointName, recipe, queryArgument) {
  return (dispatch, getState) => {
    const queryArguments =
      queryArgument === undefined
        ? api.util.selectCachedArgsForQuery(getState(), endpointName)
        : [queryArgument];
    return queryArguments.map((argument) =>
      dispatch(api.util.updateQueryData(endpointName, argument, recipe)),
    );
  };
}

/**
 * Builds an `onQueryStarted` that dispatches `createPatch(argument, state)`, which returns a `patchCache`
 * action, before the request. It undoes the patches if the request fails.
 */
export function patchOptimistically(createPatch) {
  return (argument, { dispatch, getState, queryFulfilled }) => {
    const patches = dispatch(createPatch(argument, getState()));
    queryFulfilled.catch(() => patches.forEach((patch) => patch.undo()));
  };
}

/** Builds an `onQueryStarted` that dispatches `createAction(result, argument)` after a success. */
export function dispatchOnSuccess(createAction) {
  return async (argument, { dispatch, queryFulfilled }) => {
    const response = await queryFulfilled.catch(() => null);
    if (response) dispatch(createAction(response.data, argument));
  };
}

/** `onQueryStarted` of a mutation that affects the device calendar or the local reminders. */
export const dispatchMeetingsChanged = dispatchOnSuccess(() => meetingsChanged());

/** Caches `record` as the result of an endpoint that takes the record's id. */
export function cacheRecord(endpointName, record) {
  return api.util.upsertQueryEntries([{ endpointName, arg: record.id, value: record }]);
}
