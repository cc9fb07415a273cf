import { createSelector, createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../appEvents';
import { selectIsSignedIn, selectPanelId, selectUserId } from '../auth/session.slice';

function updateMessage(state, messageId, changes) {
  const message = state.messages.find(({ id }) => id === messageId);
  if (message) Object.assign(message, changes);
}

/** Holds the unsent comments and chat messages of every account on the phone, oldest first. */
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
      updateMessage(state, messageId, { deliveryStatus: 'pending', error: null });
    },
    messageDequeued(state, { payload: messageId }) {
      const messageIndex = state.messages.findIndex(({ id }) => id === messageId);
      if (messageIndex !== -1) state.messages.splice(messageIndex, 1);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, (state, { payload: { userId } }) => {
      state.messages = state.messages.filter(({ authorId }) => authorId !== userId);
    });
  },
});

/** Selects the queued messages of the current account and panel. */
export const selectQueuedMessages = createSelector(
  [(state) => state.offlineQueue.messages, selectUserId, selectPanelId],
  (messages, userId, panelId) =>
    messages.filter((message) => message.authorId === userId && message.panelId === panelId),
);

export function selectNextPendingMessage(state) {
  if (!selectIsSignedIn(state)) return undefined;
  return selectQueuedMessages(state).find(({ deliveryStatus }) => deliveryStatus === 'pending');
}

export const { messageQueued, messageRejected, messageRetried, messageDequeued } = offlineQueueSlice.actions;
export default offlineQueueSlice.reducer;
