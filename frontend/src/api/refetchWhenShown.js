import { NavigationContext } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import { useContext, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectStaleCutoffTime } from '../store/appStatus.slice';

const HOOK_SUFFIXES = { query: 'Query', infinitequery: 'InfiniteQuery' };

function addRefetchWhenShown(useQuery, useQueryState) {
  return function useShownQuery(argument, { isShown, ...options } = {}) {
    const query = useQuery(argument, options);
    const { refetch } = query;
    // Undefined outside a screen. `useIsFocused` would throw there, and render again on every change of focus.
    const navigation = useContext(NavigationContext);
    const staleCutoffTime = useSelector(selectStaleCutoffTime);
    // Prevents endless refetches after the phone's clock is set back.
    const handledStaleCutoffTimeRef = useRef(null);
    const { isStale } = useQueryState(argument, {
      skip: options.skip,
      selectFromResult: ({ isFetching, startedTimeStamp }) => ({
        isStale: !isFetching && startedTimeStamp < staleCutoffTime,
      }),
    });

    useEffect(() => {
      if (!isStale || handledStaleCutoffTimeRef.current === staleCutoffTime) return undefined;

      function refetchIfShown() {
        if (!(isShown ?? navigation?.isFocused() ?? true)) return;
        handledStaleCutoffTimeRef.current = staleCutoffTime;
        refetch();
      }

      refetchIfShown();
      return navigation?.addListener('focus', refetchIfShown);
    }, [isShown, isStale, navigation, refetch, staleCutoffTime]);

    return query;
  };
}

/**
 * An RTK Query module that extends every query hook. After `eventsMissed`, a hook refetches once its screen
 * has focus; invalidating tags would refetch the hidden screens too. The option `isShown` overrides the focus.
 */
export const refetchWhenShownModule = {
  name: Symbol('refetchWhenShown'),
  init: (api) => ({
    injectEndpoint(endpointName, { type }) {
      const suffix = HOOK_SUFFIXES[type];
      if (!suffix) return;

      const endpoint = api.endpoints[endpointName];
      const hook = addRefetchWhenShown(endpoint[`use${suffix}`], endpoint[`use${suffix}State`]);
      endpoint[`use${suffix}`] = hook;
      api[`use${upperFirst(endpointName)}${suffix}`] = hook;
    },
  }),
};
