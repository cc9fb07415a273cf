import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../appEvents';
import { selectPanelId, selectUserId } from '../auth/session.slice';

/** Holds a `{notificationId, userId, panelId}` per opened notification until the server has marked it read. */
const pendingReadsSlice = createSlice({
  name: 'pendingReads',
  initialState: { reads: [] },
  reducers: {
    readQueued(state, { payload: read }) {
      state.reads.push(read);
    },
    readDequeued(state, { payload: notificationId }) {
      state.reads = state.reads.filter((read) => read.notificationId !== notificationId);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, (state, { payload: { userId } }) => {
      state.reads = state.reads.filter((read) => read.userId !== userId);
    });
  },
});

/** Selects the notification ids of the current account and panel. */
export function selectPendingReadIds(state) {
  return state.pendingReads.reads
    .filter(({ userId, panelId }) => userId === selectUserId(state) && panelId === selectPanelId(state))
    .map(({ notificationId }) => notificationId);
}

export const { readQueued, readDequeued } = pendingReadsSlice.actions;
export default pendingReadsSlice.reducer;
