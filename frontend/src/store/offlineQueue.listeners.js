import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, appStarted, connectionRestored, signedIn } from './appEvents';
import { connectivityChanged } from './appStatus.slice';
import { messageQueued, messageRetried, selectNextPendingMessage } from './offlineQueue.slice';
import { deliverMessage } from './offlineQueue.thunks';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

const isFlushTrigger = isAnyOf(
  messageQueued,
  messageRetried,
  appStarted,
  appForegrounded,
  signedIn,
  connectivityChanged,
  connectionRestored,
);

async function flushOfflineQueue(action, { dispatch, getState, subscribe, take, unsubscribe }) {
  // One flush at a time keeps the messages in order.
  unsubscribe();
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let message = selectNextPendingMessage(getState());

  while (message) {
    const isSettled = await dispatch(deliverMessage(message));
    if (isSettled) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } else {
      await take(isFlushTrigger, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    message = selectNextPendingMessage(getState());
  }
  subscribe();
}

export function registerOfflineQueueListeners(startListening) {
  startListening({
    predicate: (action, state) => isFlushTrigger(action) && selectNextPendingMessage(state) !== undefined,
    effect: flushOfflineQueue,
  });
}
