import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { sessionExpired, signedIn, signedOut } from './appEvents';

const sessionSlice = createSlice({
  name: 'session',
  initialState: { token: null, account: null, isAuthenticating: false },
  reducers: {
    tokenRestored(state, { payload: token }) {
      state.token = token;
    },
    authenticationStarted(state) {
      state.isAuthenticating = true;
    },
    authenticationFinished(state) {
      state.isAuthenticating = false;
    },
    accountReceived(state, { payload: { token, account } }) {
      if (token !== state.token) return;
      // An unchanged membership keeps its identity, so a refetch renders none of the rows that use it.
      state.account = copyWithStructuralSharing(original(state.account), account);
    },
    userPatched(state, { payload: { token, changes } }) {
      if (token === state.token) Object.assign(state.account.user, changes);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state, { payload }) => ({ ...state, ...payload }))
      .addMatcher(isAnyOf(signedOut, sessionExpired), (state) => ({ ...state, token: null, account: null }));
  },
  selectors: {
    selectToken: (state) => state.token,
    selectIsSignedIn: (state) => state.token !== null,
    selectIsAuthenticating: (state) => state.isAuthenticating,
    selectAccount: (state) => state.account,
    selectUserId: (state) => state.account?.user.id ?? null,
    selectPanelId: (state) => state.account?.panel.id ?? null,
    selectMembership: (state) => state.account?.membership ?? null,
  },
});

export const { tokenRestored, authenticationStarted, authenticationFinished, accountReceived, userPatched } =
  sessionSlice.actions;
export const {
  selectToken,
  selectIsSignedIn,
  selectIsAuthenticating,
  selectAccount,
  selectUserId,
  selectPanelId,
  selectMembership,
} = sessionSlice.selectors;
export default sessionSlice.reducer;
