import { isAnyOf } from '@reduxjs/toolkit';
import i18n from '../../locales';
import { appForegrounded, appStarted, connectionRestored, signedIn } from '../../store/appEvents';
import { connectivityChanged, selectActiveTargetId } from '../../store/appStatus.slice';
import {
  isDiscarded,
  messageDiscarded,
  messageQueued,
  messageRejected,
  messageRetried,
  selectNextPendingMessage,
  selectQueuedMessage,
} from '../../store/messages/offlineQueue.slice';
import { getErrorText, showFailureToast } from '../../utils/toast';
import { deleteDiscardedMessage, deliverMessage } from './offlineQueue.thunks';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

const isFlushTrigger = isAnyOf(
  messageQueued,
  messageRetried,
  messageDiscarded,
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
    const processMessage = isDiscarded(message) ? deleteDiscardedMessage : deliverMessage;
    const isSettled = await dispatch(processMessage(message));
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

function reportRejection({ payload: { messageId, error } }, { getState }) {
  const message = selectQueuedMessage(getState(), messageId);
  // An open thread shows the failure on the message itself.
  if (!message || message.threadId === selectActiveTargetId(getState())) return;
  showFailureToast(i18n.t('network.messageRejected', { reason: getErrorText(error) }));
}

export function registerOfflineQueueListeners(startListening) {
  startListening({ actionCreator: messageRejected, effect: reportRejection });
  startListening({
    predicate: (action, state) => isFlushTrigger(action) && selectNextPendingMessage(state) !== undefined,
    effect: flushOfflineQueue,
  });
}
