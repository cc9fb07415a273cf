import { findKey } from 'es-toolkit';

// As on Android, `isInternetReachable` says nothing about the server.
const NETWORK_STATES = {
  cellular: { type: 'cellular', isConnected: true, isInternetReachable: true },
  online: { type: 'wifi', isConnected: true, isInternetReachable: true },
  unreachable: { type: 'wifi', isConnected: true, isInternetReachable: true },
  offline: { type: 'none', isConnected: false, isInternetReachable: false },
};

const listeners = new Set();
let networkState = NETWORK_STATES.online;

export const fakeNetInfo = {
  configure: jest.fn(),
  refresh: jest.fn(async () => networkState),
  addEventListener(listener) {
    listeners.add(listener);
    listener(networkState);
    return () => listeners.delete(listener);
  },
};

export function emitNetworkState(connectivity) {
  networkState = NETWORK_STATES[connectivity];
  listeners.forEach((listener) => listener(networkState));
}

export function getConnectivity() {
  return findKey(NETWORK_STATES, (state) => state === networkState);
}
