import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { isSessionEnd, sessionExpired, signedIn } from '../appEvents';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    token: null,
    account: null,
    /** The address of the account whose token was revoked, until the next sign-in. */
    expiredEmail: null,
    /** Requests in flight that replace or revoke the token. */
    tokenChangeCount: 0,
    /** A request to delete the account got no response, and no later one has shown that the account exists. */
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
    accountReceived(state, { payload: { token, account } }) {
      if (token !== state.token) return;
      state.isDeletionUnconfirmed = false;
      // An unchanged membership keeps its identity, so a refetch renders none of the rows that use it.
      state.account = copyWithStructuralSharing(original(state.account), account);
    },
    userPatched(state, { payload: { token, changes } }) {
      if (token === state.token) Object.assign(state.account.user, changes);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state, { payload }) => ({ ...state, ...payload, expiredEmail: null }))
      .addCase(sessionExpired, (state) => ({ ...state, expiredEmail: state.account.user.email }))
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
    selectAccount: (state) => state.account,
    selectUserId: (state) => state.account?.user.id ?? null,
    selectPanelId: (state) => state.account?.panel.id ?? null,
    selectMembership: (state) => state.account?.membership ?? null,
  },
});

export const {
  tokenRestored,
  tokenChangeStarted,
  tokenChangeFinished,
  deletionUnconfirmed,
  deletionRefused,
  accountReceived,
  userPatched,
} = sessionSlice.actions;
export const {
  selectToken,
  selectIsSignedIn,
  selectIsTokenChanging,
  selectIsDeletionUnconfirmed,
  selectExpiredEmail,
  selectAccount,
  selectUserId,
  selectPanelId,
  selectMembership,
} = sessionSlice.selectors;
export default sessionSlice.reducer;
