import { AppState } from 'react-native';
import { appBackgrounded, appForegrounded, appStarted, pushReceived } from '../store/appEvents';
import { selectIsForeground } from '../store/appStatus.slice';
import { watchAppUrls, watchNotificationTaps } from './incomingLinks';
import { watchConnectivity } from './offline/connectivity';
import { connectRealtime } from './offline/realtime';

function watchAppState({ store, flushStorage }) {
  function applyAppState(appState) {
    if (appState === 'background') store.dispatch(appBackgrounded());
    if (appState === 'active' && !selectIsForeground(store.getState())) store.dispatch(appForegrounded());
    // iOS is `inactive` under a system prompt, where the socket stays open, and in the app switcher,
    // where the user can end the app.
    if (appState === 'background' || appState === 'inactive') flushStorage();
  }

  // iOS can start the app in the background, and on Android the store outlives a destroyed activity.
  applyAppState(AppState.currentState);
  const subscription = AppState.addEventListener('change', applyAppState);
  return () => subscription.remove();
}

function watchPushes({ services, store }) {
  return services.pushService.onReceive((push) => store.dispatch(pushReceived(push)));
}

/** Connects a restored `runtime` to the device and the server, and returns a function that disconnects. */
export function startApp(runtime) {
  const stopFunctions = [
    watchConnectivity(runtime),
    watchAppState(runtime),
    watchPushes(runtime),
    watchNotificationTaps(runtime),
    watchAppUrls(runtime),
    connectRealtime(runtime),
  ];
  runtime.store.dispatch(appStarted());
  return () => stopFunctions.forEach((stopWatcher) => stopWatcher());
}
