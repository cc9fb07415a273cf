import { createSlice } from '@reduxjs/toolkit';
import { appBackgrounded, appForegrounded, connectionRestored, eventsMissed } from './appEvents';

const appStatusSlice = createSlice({
  name: 'appStatus',
  initialState: {
    /** `online`, `offline` (no network) or `unreachable` (a network, but no response from the server). */
    connectivity: 'online',
    isForeground: true,
    /** The ticket, or the project of the chat, that the user is reading. */
    activeTargetId: null,
    /** The time, in milliseconds, of the last change of the user's role or projects. */
    accessChangeTime: 0,
    /** A query whose latest request is one of these refetches when its screen is shown. */
    staleRequestIds: [],
    /** The time, in milliseconds, at which the socket last opened. */
    connectionTime: 0,
  },
  reducers: {
    connectivityChanged(state, { payload: connectivity }) {
      state.connectivity = connectivity;
    },
    accessChanged(state, { payload: accessChangeTime }) {
      state.accessChangeTime = accessChangeTime;
    },
    targetActivated(state, { payload: targetId }) {
      state.activeTargetId = targetId;
    },
    targetDeactivated(state, { payload: targetId }) {
      if (state.activeTargetId === targetId) state.activeTargetId = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(connectionRestored, (state, { payload: connectionTime }) => ({
        ...state,
        connectivity: 'online',
        connectionTime,
      }))
      .addCase(eventsMissed, (state, { payload: staleRequestIds }) => ({ ...state, staleRequestIds }))
      .addCase(appForegrounded, (state) => ({ ...state, isForeground: true }))
      .addCase(appBackgrounded, (state) => ({ ...state, isForeground: false }));
  },
  selectors: {
    selectConnectivity: (state) => state.connectivity,
    selectIsOffline: (state) => state.connectivity === 'offline',
    selectIsForeground: (state) => state.isForeground,
    selectAccessChangeTime: (state) => state.accessChangeTime,
    selectConnectionTime: (state) => state.connectionTime,
    selectStaleRequestIds: (state) => state.staleRequestIds,
    selectActiveTargetId: (state) => state.activeTargetId,
  },
});

export const { accessChanged, connectivityChanged, targetActivated, targetDeactivated } =
  appStatusSlice.actions;
export const {
  selectConnectivity,
  selectIsOffline,
  selectIsForeground,
  selectAccessChangeTime,
  selectConnectionTime,
  selectStaleRequestIds,
  selectActiveTargetId,
} = appStatusSlice.selectors;
export default appStatusSlice.reducer;
