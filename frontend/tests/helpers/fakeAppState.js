import { AppState } from 'react-native';

const listeners = new Set();

export function installFakeAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function notifyAppStateListeners(appState) {
  listeners.forEach((listener) => listener(appState));
}
