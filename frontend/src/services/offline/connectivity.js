import NetInfo from '@react-native-community/netinfo';
import { addListener } from '@reduxjs/toolkit';
import { httpClient } from '../../api/httpClient';
import {
  appForegrounded,
  connectionFailed,
  connectionRestored,
  networkTypeChanged,
} from '../../store/appEvents';
import {
  connectivityChanged,
  selectConnectivity,
  selectIsForeground,
  selectIsOffline,
} from '../../store/appStatus.slice';

const HEALTH_CHECK_TIMEOUT_MS = 10_000;
export const HEALTH_CHECK_INTERVAL_MS = 5000;

async function checkHealth(apiUrl) {
  const response = await httpClient
    .head('/health', { baseURL: apiUrl, timeout: HEALTH_CHECK_TIMEOUT_MS })
    .catch(() => null);
  return response?.status === 200;
}

/** Checks the server until it responds, the network is lost or the app leaves the foreground. */
async function pollHealth({ dispatch, extra, getState }, { delay, pause }) {
  while (selectIsForeground(getState()) && !selectIsOffline(getState())) {
    const isReachable = await pause(checkHealth(extra.apiUrl));
    const connectivity = selectConnectivity(getState());
    if (isReachable) {
      if (connectivity === 'unreachable') dispatch(connectivityChanged('online'));
      return;
    }
    if (connectivity === 'online') dispatch(connectivityChanged('unreachable'));
    await delay(HEALTH_CHECK_INTERVAL_MS);
  }
}

/** Runs one `pollHealth` at a time, and cancels it when the socket opens. */
async function handleConnectionFailure(action, listenerApi) {
  listenerApi.unsubscribe();
  const pollingTask = listenerApi.fork((forkApi) => pollHealth(listenerApi, forkApi));
  await Promise.race([pollingTask.result, listenerApi.take(connectionRestored.match)]);
  pollingTask.cancel();
  listenerApi.subscribe();
}

/** Keeps the store's `connectivity` current, and returns a function that unsubscribes. */
export function watchConnectivity({ store }) {
  // On Android, `isInternetReachable` alternates between the system's result and that of NetInfo's own
  // request, even with `useNativeReachability: false`. It is therefore neither computed nor read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let previousNetworkType;
  function applyNetworkState({ isConnected, type }) {
    // `isConnected` is null while it is unknown.
    const isOffline = isConnected === false;
    if (isOffline !== selectIsOffline(store.getState())) {
      store.dispatch(connectivityChanged(isOffline ? 'offline' : 'online'));
    } else if (previousNetworkType && type !== previousNetworkType) {
      store.dispatch(networkTypeChanged());
    }
    previousNetworkType = type;
  }

  const removeNetInfoListener = NetInfo.addEventListener(applyNetworkState);
  const removeFailureListener = store.dispatch(
    addListener({ actionCreator: connectionFailed, effect: handleConnectionFailure }),
  );
  // iOS reports no network change to an app in the background.
  const removeForegroundListener = store.dispatch(
    addListener({ actionCreator: appForegrounded, effect: () => NetInfo.refresh() }),
  );

  return () => {
    removeNetInfoListener();
    removeFailureListener();
    removeForegroundListener();
  };
}
