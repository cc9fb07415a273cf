import { createSlice } from '@reduxjs/toolkit';
import { isSessionEnd } from '../appEvents';

/** Downloads, by the file's `url`. They are kept here to outlive the rows that show them. */
const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: {},
  reducers: {
    /** Payload `{path, name, url}`. */
    downloadRequested(state, { payload: { url } }) {
      state[url] = { status: 'running', progress: 0 };
    },
    downloadProgressed(state, { payload: { url, progress } }) {
      if (state[url]?.status === 'running') state[url].progress = progress;
    },
    downloadCompleted(state, { payload: { url, uri } }) {
      state[url] = { status: 'completed', uri };
    },
    downloadFailed(state, { payload: { url } }) {
      state[url] = { status: 'failed' };
    },
    /** Also cancels a running download. */
    downloadCleared(state, { payload: { url } }) {
      delete state[url];
    },
  },
  extraReducers: (builder) => builder.addMatcher(isSessionEnd, () => ({})),
  selectors: {
    selectDownload: (state, url) => state[url],
  },
});

export const { downloadRequested, downloadProgressed, downloadCompleted, downloadFailed, downloadCleared } =
  downloadsSlice.actions;
export const { selectDownload } = downloadsSlice.selectors;
export default downloadsSlice.reducer;
