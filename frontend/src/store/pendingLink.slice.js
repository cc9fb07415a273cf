import { createSlice } from '@reduxjs/toolkit';

/** The link that waits for a sign-in, a panel switch or the navigator. A newer one replaces it. */
const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState: null,
  reducers: {
    linkReceived: (_state, { payload: link }) => link,
    linkHandled: () => null,
  },
  selectors: { selectPendingLink: (state) => state },
});

export const { linkReceived, linkHandled } = pendingLinkSlice.actions;
export const { selectPendingLink } = pendingLinkSlice.selectors;
export default pendingLinkSlice.reducer;
