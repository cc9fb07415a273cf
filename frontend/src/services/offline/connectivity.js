import NetInfo from '@react-native-community/netinfo';
import { addListener } from '@reduxjs/toolkit';
import { appForegrounded, connectionFailed, networkTypeChanged } from '../../store/appEvents';
import { connectivityChanged, selectConnectivity } from '../../store/appStatus.slice';

const HEALTH_CHECK_TIMEOUT_MS = 10_000;

function getConnectivity({ isConnected, isInternetReachable }, previousConnectivity) {
  if (isConnected === false) return 'offline';
  // `isInternetReachable` is null while a health check runs.
  const isReachable = isInternetReachable ?? previousConnectivity !== 'unreachable';
  return isReachable ? 'online' : 'unreachable';
}

/**
 * NetInfo's state can be stale in two cases: iOS reports no network change to an app in the background, and a
 * request can fail before NetInfo's next health check.
 */
function shouldRefreshConnectivity(action, state) {
  return (
    appForegrounded.match(action) ||
    (connectionFailed.match(action) && selectConnectivity(state) === 'online')
  );
}

/** Keeps the store's `connectivity` current, and returns a function that unsubscribes. */
export function watchConnectivity({ apiUrl, store }) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    reachabilityRequestTimeout: HEALTH_CHECK_TIMEOUT_MS,
    useNativeReachability: false,
  });

  let previousNetworkType;
  const removeNetInfoListener = NetInfo.addEventListener((networkState) => {
    const previousConnectivity = selectConnectivity(store.getState());
    const connectivity = getConnectivity(networkState, previousConnectivity);
    if (connectivity !== previousConnectivity) {
      store.dispatch(connectivityChanged(connectivity));
    } else if (previousNetworkType && networkState.type !== previousNetworkType) {
      store.dispatch(networkTypeChanged());
    }
    previousNetworkType = networkState.type;
  });
  const removeStoreListener = store.dispatch(
    addListener({ predicate: shouldRefreshConnectivity, effect: () => NetInfo.refresh() }),
  );

  return () => {
    removeNetInfoListener();
    removeStoreListener();
  };
}
