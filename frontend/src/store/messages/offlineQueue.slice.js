import { createSelector, createSlice } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';
import { signedOut } from '../appEvents';
import { selectIsSignedIn, selectPanelId, selectUserId } from '../auth/session.slice';

const DISCARDED_MESSAGE_FIELDS = ['id', 'idempotencyKey', 'threadType', 'threadId', 'panelId', 'authorId'];

export function isDiscarded({ deliveryStatus }) {
  return deliveryStatus === 'discarded';
}

/** A mentioned member can lose access while the message is queued. Its retry then omits the mentions. */
export function hasRejectedMention({ error }) {
  return error?.reason === 'mention';
}

function updateMessage(state, messageId, changes) {
  const message = state.messages.find(({ id }) => id === messageId);
  if (message && !isDiscarded(message)) Object.assign(message, changes);
}

/**
 * Holds the unsent comments and chat messages of every account on the phone, oldest first. `deliveryStatus` is
 * `pending`, `failed` or `discarded`. The server may have stored a discarded message, so its ids stay, also
 * after a sign-out, until its deletion is confirmed.
 */
const offlineQueueSlice = createSlice({
  name: 'offlineQueue',
  initialState: { messages: [] },
  reducers: {
    messageQueued(state, { payload: message }) {
      state.messages.push(message);
    },
    messageRejected(state, { payload: { messageId, error } }) {
      updateMessage(state, messageId, { deliveryStatus: 'failed', error });
    },
    messageRetried(state, { payload: messageId }) {
      const message = state.messages.find(({ id }) => id === messageId);
      if (message && hasRejectedMention(message))
        Object.assign(message, { mentionedUserIds: [], mentionedUsers: [] });
      updateMessage(state, messageId, { deliveryStatus: 'pending', error: null });
    },
    messageDiscarded(state, { payload: messageId }) {
      state.messages = state.messages.map((message) =>
        message.id === messageId
          ? { ...pick(message, DISCARDED_MESSAGE_FIELDS), deliveryStatus: 'discarded' }
          : message,
      );
    },
    messageDequeued(state, { payload: messageId }) {
      const messageIndex = state.messages.findIndex(({ id }) => id === messageId);
      if (messageIndex !== -1) state.messages.splice(messageIndex, 1);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, (state, { payload: { userId } }) => {
      state.messages = state.messages.filter(
        (message) => message.authorId !== userId || isDiscarded(message),
      );
    });
  },
});

/** Selects the queued messages of the current account and panel. */
export const selectQueuedMessages = createSelector(
  [(state) => state.offlineQueue.messages, selectUserId, selectPanelId],
  (messages, userId, panelId) =>
    messages.filter((message) => message.authorId === userId && message.panelId === panelId),
);

export function selectQueuedMessage(state, messageId) {
  return selectQueuedMessages(state).find(({ id }) => id === messageId);
}

/** Selects the oldest message that awaits its delivery or its deletion. */
export function selectNextPendingMessage(state) {
  if (!selectIsSignedIn(state)) return undefined;
  return selectQueuedMessages(state).find(({ deliveryStatus }) => deliveryStatus !== 'failed');
}

export const { messageQueued, messageRejected, messageRetried, messageDiscarded, messageDequeued } =
  offlineQueueSlice.actions;
export default offlineQueueSlice.reducer;
