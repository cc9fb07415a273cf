import { createSlice } from '@reduxjs/toolkit';
import { union } from 'es-toolkit';

// Several times the 100 items of `GET /notifications/alerts`.
const MAX_SHOWN_ID_COUNT = 500;

/** Holds the ids of the notifications that this phone has shown, as a banner or in the list, latest first. */
const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { shownIds: [] },
  reducers: {
    notificationsShown(state, { payload: ids }) {
      state.shownIds = union(ids, state.shownIds).slice(0, MAX_SHOWN_ID_COUNT);
    },
  },
  selectors: { selectShownIds: (state) => state.shownIds },
});

export const { notificationsShown } = alertsSlice.actions;
export const { selectShownIds } = alertsSlice.selectors;
export default alertsSlice.reducer;
