import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { sumBy } from 'es-toolkit';
import { isSessionEnd, sessionExpired, signedIn, signedOut } from '../appEvents';

// These describe the account whose token was revoked, until the next sign-in.
const NO_EXPIRED_SESSION = { expiredEmail: null, expiredUserId: null, removedPanelName: null };

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    token: null,
    account: null,
    ...NO_EXPIRED_SESSION,
    /** Requests in flight that replace or revoke the token. */
    tokenChangeCount: 0,
    /** The deletion of the account or of its last membership got no response, and no later one has disproved it. */
    isDeletionUnconfirmed: false,
  },
  reducers: {
    tokenRestored(state, { payload: token }) {
      state.token = token;
    },
    tokenChangeStarted(state) {
      state.tokenChangeCount += 1;
    },
    tokenChangeFinished(state) {
      state.tokenChangeCount -= 1;
    },
    deletionUnconfirmed(state) {
      state.isDeletionUnconfirmed = true;
    },
    deletionRefused(state) {
      state.isDeletionUnconfirmed = false;
    },
    removalReported(state, { payload: panelName }) {
      state.removedPanelName = panelName;
    },
    accountReceived(state, { payload: { token, account } }) {
      if (token !== state.token) return;
      state.isDeletionUnconfirmed = false;
      // An unchanged membership keeps its identity, so a refetch renders none of the rows that use it.
      state.account = copyWithStructuralSharing(original(state.account), account);
    },
    unreadCountReceived({ account }, { payload: unreadCount }) {
      const currentPanel = account?.panels.find(({ id }) => id === account.panel.id);
      if (currentPanel) currentPanel.unreadCount = unreadCount;
    },
    userPatched(state, { payload: { token, changes } }) {
      if (token === state.token) Object.assign(state.account.user, changes);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state, { payload }) => ({
        ...state,
        ...payload,
        isDeletionUnconfirmed: false,
        ...NO_EXPIRED_SESSION,
      }))
      .addCase(signedOut, (state) => ({ ...state, ...NO_EXPIRED_SESSION }))
      .addCase(sessionExpired, (state) => {
        const { id, email } = state.account.user;
        return { ...state, ...NO_EXPIRED_SESSION, expiredEmail: email, expiredUserId: id };
      })
      .addMatcher(isSessionEnd, (state) => ({
        ...state,
        token: null,
        account: null,
        isDeletionUnconfirmed: false,
      }));
  },
  selectors: {
    selectToken: (state) => state.token,
    selectIsSignedIn: (state) => state.token !== null,
    selectIsTokenChanging: (state) => state.tokenChangeCount > 0,
    selectIsDeletionUnconfirmed: (state) => state.isDeletionUnconfirmed,
    selectExpiredEmail: (state) => state.expiredEmail,
    selectExpiredUserId: (state) => state.expiredUserId,
    selectRemovedPanelName: (state) => state.removedPanelName,
    selectAccount: (state) => state.account,
    selectUserId: (state) => state.account?.user.id ?? null,
    selectPanelId: (state) => state.account?.panel.id ?? null,
    selectTotalUnreadCount: (state) => sumBy(state.account?.panels ?? [], ({ unreadCount }) => unreadCount),
    selectMembership: (state) => state.account?.membership ?? null,
  },
});

export const {
  tokenRestored,
  tokenChangeStarted,
  tokenChangeFinished,
  deletionUnconfirmed,
  deletionRefused,
  removalReported,
  accountReceived,
  unreadCountReceived,
  userPatched,
} = sessionSlice.actions;
export const {
  selectToken,
  selectIsSignedIn,
  selectIsTokenChanging,
  selectIsDeletionUnconfirmed,
  selectExpiredEmail,
  selectExpiredUserId,
  selectRemovedPanelName,
  selectAccount,
  selectUserId,
  selectPanelId,
  selectTotalUnreadCount,
  selectMembership,
} = sessionSlice.selectors;
export default sessionSlice.reducer;
