import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './appEvents';

function getEntryKey(membership, draftKey) {
  return `${membership.panelId}:${draftKey}`;
}

const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { byUserId: {} },
  reducers: {
    draftSaved(state, { payload: { membership, draftKey, draft } }) {
      state.byUserId[membership.userId] ??= {};
      state.byUserId[membership.userId][getEntryKey(membership, draftKey)] = draft;
    },
    draftCleared(state, { payload: { membership, draftKey } }) {
      delete state.byUserId[membership.userId]?.[getEntryKey(membership, draftKey)];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, (state, { payload: { userId } }) => {
      delete state.byUserId[userId];
    });
  },
  selectors: {
    selectDraft: (state, membership, draftKey) =>
      state.byUserId[membership.userId]?.[getEntryKey(membership, draftKey)],
  },
});

export const { draftSaved, draftCleared } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
export default draftsSlice.reducer;
