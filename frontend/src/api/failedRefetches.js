import { createSelector } from '@reduxjs/toolkit';
import { isTemporaryError } from './apiError';
import { api } from './baseApi';

function isFailedRefetch({ status, data, error }) {
  return status === 'rejected' && data !== undefined && isTemporaryError(error) && error.code !== 'offline';
}

/** Selects the mounted queries that show cached data because their last request failed. */
export const selectFailedRefetches = createSelector(
  [(state) => state[api.reducerPath].queries, (state) => state[api.reducerPath].subscriptions],
  (queries, subscriptions) =>
    Object.keys(queries)
      .filter((cacheKey) => Object.keys(subscriptions[cacheKey] ?? {}).length > 0)
      .map((cacheKey) => queries[cacheKey])
      .filter(isFailedRefetch),
);

export function retryFailedRefetches() {
  return (dispatch, getState) => {
    for (const { endpointName, originalArgs } of selectFailedRefetches(getState())) {
      dispatch(api.util.prefetch(endpointName, originalArgs, { force: true }));
    }
  };
}
