import { act } from '@testing-library/react-native';
import { HEALTH_CHECK_INTERVAL_MS } from '../../src/services/offline/connectivity';
import { SOCKET_WAIT_TIMEOUT_MS } from '../../src/services/offline/realtime.listeners';
import { notifyAppStateListeners } from './fakeAppState';
import { emitNetworkState, getConnectivity } from './fakeNetInfo';
import { getActiveSocket } from './fakeWebSocket';

// This duration exceeds the delay with which the app coalesces refetches.
const SETTLE_DURATION_MS = 300;

/** Advances the fake clock by `durationMs`, and applies the responses and renders scheduled within it. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `trigger`, then waits for the refetches that it causes. */
export async function runAndSettle(trigger) {
  await act(async () => {
    trigger();
  });
  await advanceTime();
}

export function dispatchAndSettle(store, action) {
  return runAndSettle(() => store.dispatch(action));
}

export async function setConnectivity(connectivity) {
  const wasUnreachable = getConnectivity() === 'unreachable';
  await runAndSettle(() => emitNetworkState(connectivity));
  if (connectivity === 'unreachable') await closeSocket();
  else if (wasUnreachable) await advanceTime(HEALTH_CHECK_INTERVAL_MS);
  await advanceTime(0);
}

/** The socket stays closed after `active`, so the app refetches when its wait for the socket times out. */
export async function setAppState(appState) {
  await emitAppState(appState);
  if (appState === 'active') await advanceTime(SOCKET_WAIT_TIMEOUT_MS);
  await advanceTime();
}

export function emitAppState(appState) {
  return runAndSettle(() => notifyAppStateListeners(appState));
}

export function openSocket() {
  return runAndSettle(() => getActiveSocket().emitOpen());
}

export function closeSocket(code = 1006) {
  return runAndSettle(() => getActiveSocket().close(code));
}

export function emitSocketEvent(event, payload) {
  return runAndSettle(() => getActiveSocket().emitFrame({ event, payload }));
}
