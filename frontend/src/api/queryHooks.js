// After `eventsMissed`, each query refetches once its screen is shown. Invalidating tags would refetch the
// hidden screens too. The API files therefore export these hooks, and not those that RTK Query generates.
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectStaleRequestIds } from '../store/appStatus.slice';

/** Refetches a query that has a `staleRequestId` once the screen has focus. `isShown` replaces that condition. */
function useRefetchWhenShown(refetch, { staleRequestId, isShown }) {
  // Undefined outside a screen. `useIsFocused` would throw there, and render again on every change of focus.
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!staleRequestId || isShown === false) return undefined;
    if (isShown || !navigation || navigation.isFocused()) {
      refetch();
      return undefined;
    }
    return navigation.addListener('focus', () => refetch());
  }, [isShown, staleRequestId, navigation, refetch]);
}

/** Returns the endpoint's `useQuery`, with the added option `isShown`. */
export function createQueryHook({ useQuery, useQueryState }) {
  return function useEndpointQuery(argument, { isShown, ...options } = {}) {
    const query = useQuery(argument, options);
    const staleRequestIds = useSelector(selectStaleRequestIds);
    // The caller's `selectFromResult` can omit these fields from `query`.
    const { staleRequestId } = useQueryState(argument, {
      skip: options.skip,
      selectFromResult: ({ isFetching, requestId }) => ({
        staleRequestId: !isFetching && staleRequestIds.includes(requestId) ? requestId : null,
      }),
    });
    useRefetchWhenShown(query.refetch, { staleRequestId, isShown });
    return query;
  };
}

export function createInfiniteQueryHook({ useInfiniteQuery, useInfiniteQueryState }) {
  return createQueryHook({ useQuery: useInfiniteQuery, useQueryState: useInfiniteQueryState });
}
